import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useScreenLayout } from './useScreenLayout';

/** Stacks `start` above `end` on a narrow screen, and sets them side by side on a wide one. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }) {
  const { isWide } = useScreenLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
});
