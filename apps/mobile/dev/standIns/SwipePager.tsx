import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { PagerProps } from '../../src/platform/pager';

const MIN_SWIPE_DISTANCE = 50;

/** A window-wide pager that follows a finger or a mouse. */
export function SwipePager({ pageIndex, onChangePage, children }: PagerProps) {
  const { width } = useWindowDimensions();
  const lastIndex = children.length - 1;
  const position = useSharedValue(pageIndex);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  useEffect(() => position.set(withTiming(pageIndex)), [position, pageIndex]);

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) =>
      position.set(clamp(pageIndex - translationX / width, 0, lastIndex)),
    )
    .onEnd(({ translationX }) => {
      const step = Math.abs(translationX) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(translationX);
      const nextIndex = clamp(pageIndex + step, 0, lastIndex);
      position.set(withTiming(nextIndex));
      onChangePage(nextIndex);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.viewport}>
        <Animated.View style={[styles.row, { width: width * children.length }, rowStyle]}>
          {children.map((page) => (
            <View key={page.key} style={{ width }}>
              {page}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row' },
});
