import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Columns } from '../../../components/ui/Columns';
import { Skeleton } from '../../../components/ui/Skeleton';
import { spacing } from '../../../theme/tokens';

export function TimelineSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={90} height={20} />
      <Skeleton height={110} borderRadius={spacing.lg} />
      {[0, 1, 2, 3, 4].map((laneIndex) => (
        <Skeleton key={laneIndex} height={10} />
      ))}
    </Card>
  );
}

export function HomeSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Columns
        start={
          <Card variant="hero" style={styles.card}>
            <Skeleton width={132} height={28} borderRadius={spacing.lg} />
            <Skeleton width={170} height={72} borderRadius={spacing.lg} />
            <Skeleton width="65%" height={18} />
            <Skeleton height={14} />
            <Skeleton width="45%" height={14} />
          </Card>
        }
        end={
          <>
            <Card style={styles.card}>
              <Skeleton width={52} height={20} />
              <Skeleton width={150} height={28} borderRadius={spacing.lg} />
            </Card>
            <TimelineSkeleton />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
