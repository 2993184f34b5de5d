import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheetStore } from './sheetStore';

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);
  return (
    <BottomSheetModalProvider>
      <View
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.fill}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
