import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../theme/tokens';

const LEAD_WIDTH = 126;
const CELLS_WIDTH = 166;
const MAX_TEXT_SCALE = 2;

/**
 * The table's grid: a lead, then equal cells. On a narrow screen or with large text the cells wrap
 * below the lead, in every row alike.
 */
export function HourColumns({ lead, children }: { lead: ReactNode; children: ReactNode }) {
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  return (
    <View style={styles.row}>
      <View style={[styles.group, styles.lead, { minWidth: LEAD_WIDTH * textScale }]}>{lead}</View>
      <View style={[styles.group, styles.cells, { flexBasis: CELLS_WIDTH * textScale }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  lead: { flexGrow: 1, gap: 6 },
  cells: { flexGrow: 1, flexShrink: 1 },
});
