import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '../pager';

export function NativePager({ pageIndex, onChangePage, children }: PagerProps) {
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(pageIndex);
  const nativeIndexRef = useRef(pageIndex);

  useEffect(() => {
    // After a swipe the native view is already settling on `pageIndex`.
    if (pageIndex === nativeIndexRef.current) return;
    nativeIndexRef.current = pageIndex;
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    else pagerRef.current?.setPage(pageIndex);
  }, [pageIndex, isMotionReduced]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      style={styles.pager}
      onPageSelected={({ nativeEvent }) => {
        nativeIndexRef.current = nativeEvent.position;
        onChangePage(nativeEvent.position);
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
