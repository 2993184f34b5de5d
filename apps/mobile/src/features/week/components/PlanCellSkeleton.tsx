import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/ui/Skeleton';
import { radius } from '../../../theme/tokens';
import { CELL_HEIGHT, CELL_INSET } from './PlanCell';

export function PlanCellSkeleton() {
  return (
    <View style={styles.cell}>
      <Skeleton height={CELL_HEIGHT} borderRadius={radius.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: CELL_INSET },
});
