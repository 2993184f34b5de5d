import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { PlanStatusIcon } from '../../../components/weather/PlanStatusIcon';
import { countGoodDays } from '../../../domain/plan/week';
import { useFormatter } from '../../../i18n/useFormatter';
import { spacing } from '../../../theme/tokens';
import type { RoutineFormState } from '../hooks/useRoutineForm';
import { useWeekPreview } from '../hooks/useWeekPreview';

export function WeekPreview({ state }: { state: RoutineFormState }) {
  const { t, formatDate } = useFormatter();
  const preview = useWeekPreview(state);

  if (preview.status !== 'ready') {
    return (
      <View style={styles.preview}>
        <Text color="textSecondary" style={styles.summary}>
          {t(`routine.preview.${preview.status}`)}
        </Text>
        {preview.status === 'loading' && <Skeleton width={140} height={18} />}
      </View>
    );
  }

  const count = countGoodDays(preview.plans);
  const dayLabels = preview.plans.map(({ date, status }) =>
    t('routine.preview.day', {
      day: formatDate(date, 'weekday'),
      status: t(`weather.planStatus.${status}`),
    }),
  );
  return (
    <View style={styles.preview}>
      <Text accessibilityLiveRegion="polite" variant="bodyStrong" style={styles.summary}>
        {count > 0 ? t('routine.preview.goodDays', { count }) : t('routine.preview.noGoodDay')}
      </Text>
      <View accessible role="img" aria-label={dayLabels.join('. ')} style={styles.days}>
        {preview.plans.map(({ date, status }) => (
          <PlanStatusIcon key={date} status={status} size={18} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  summary: { flex: 1 },
  days: { flexDirection: 'row', gap: 3 },
});
