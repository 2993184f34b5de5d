import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { computeWeekPlans, countGoodDays } from '../../../domain/plan/week';
import type { LocalDate } from '../../../domain/time/calendar';
import { useFormatter } from '../../../i18n/useFormatter';
import { radius, spacing } from '../../../theme/tokens';
import { GRID_PADDING, useGridLayout } from '../hooks/useGridLayout';
import type { WeekEntry } from '../model/weekSections';
import { PlanCell } from './PlanCell';
import { PlanCellSkeleton } from './PlanCellSkeleton';

interface WeekRowProps extends WeekEntry {
  now: Date;
  /** Set when the week's best outing is at this place. */
  bestDate: LocalDate | null;
}

export const WeekRow = memo(function WeekRow({
  now,
  bestDate,
  isLoading,
  ...subject
}: WeekRowProps) {
  const { name, timezone } = subject.place;
  const format = useFormatter(timezone);
  const { t } = format;
  const { gridMargin, nameColumnWidth } = useGridLayout();
  const plans = computeWeekPlans(subject, now);
  const count = countGoodDays(plans);
  const hasNameColumn = nameColumnWidth > 0;

  return (
    <Card style={[styles.card, hasNameColumn && styles.wideCard, { marginHorizontal: gridMargin }]}>
      <View style={[styles.titles, hasNameColumn ? { width: nameColumnWidth } : styles.titleLine]}>
        <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {plans.some(({ status }) => status !== 'noData') && (
          <Text variant="caption" color="textSecondary">
            {count > 0 ? t('week.goodDays', { count }) : t('week.noGoodDay')}
          </Text>
        )}
      </View>
      <View style={[styles.cells, hasNameColumn && styles.wideCells]}>
        {plans.map((plan) =>
          isLoading ? (
            <PlanCellSkeleton key={plan.date} />
          ) : (
            <PlanCell
              key={plan.date}
              plan={plan}
              placeName={name}
              format={format}
              isBest={plan.date === bestDate}
            />
          ),
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, padding: GRID_PADDING, borderRadius: radius.card - 2 },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  titles: { paddingHorizontal: spacing.sm + 2, paddingVertical: 6 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  cells: { flexDirection: 'row' },
  wideCells: { flex: 1 },
});
