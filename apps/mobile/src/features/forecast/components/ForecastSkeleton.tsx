import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Columns } from '../../../components/ui/Columns';
import { Skeleton } from '../../../components/ui/Skeleton';
import { FORECAST_DAY_COUNT } from '../../../domain/time/dateSelection';
import { radius, spacing } from '../../../theme/tokens';
import { EXCERPT_ROW_COUNT } from '../model/hourTable';

function ListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Card style={styles.list}>
      <Skeleton width={96} height={22} />
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="30%" height={18} />
          <Skeleton width="55%" height={24} borderRadius={radius.pill} />
        </View>
      ))}
    </Card>
  );
}

export function ForecastSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Columns
        start={
          <>
            <Skeleton height={116} borderRadius={radius.card} />
            <ListSkeleton rowCount={EXCERPT_ROW_COUNT} />
          </>
        }
        end={<ListSkeleton rowCount={FORECAST_DAY_COUNT} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
