import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import type { PlanDetails } from '../../../domain/plan/outingDetails';
import type { PlanInput, WindowPlan } from '../../../domain/plan/types';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { spacing } from '../../../theme/tokens';
import { formatLeaveStatus, formatPlanReason } from '../model/planText';
import { ChipRow } from './ChipRow';
import { OutingChips } from './OutingChips';

interface WindowCardProps {
  input: PlanInput;
  plan: WindowPlan;
  details: PlanDetails;
  /** Round buttons beside the leave time. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The answer: when to leave, and why. */
export function WindowCard({ input, plan, details, actions, children }: WindowCardProps) {
  const { place, routine, now } = input;
  const format = useFormatter(place.timezone);
  const { t, formatTime, formatDuration } = format;
  const { isNarrow } = useScreenLayout();
  const { digits, period } = format.splitTime(plan.leaveAt);
  const leaveLabel = t(`home.plan.${plan.leavesOnPreviousDate ? 'leaveDayBefore' : 'leaveAt'}`);
  const [endReason] = details.endReasons;
  const partialLines = [
    t('home.plan.partial', {
      duration: formatDuration(plan.durationMin),
      stay: formatDuration(routine.stayMin),
    }),
    endReason &&
      t('home.plan.partialEnd', {
        time: formatTime(plan.windowEnd),
        reason: t(`weather.reason.${endReason}`),
      }),
  ];

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.row}>
        {plan.status === 'ok' ? (
          <Chip icon={Sparkles} label={t('home.plan.perfect')} />
        ) : (
          <Chip {...planStatusStyles.partial} label={t('weather.planStatus.partial')} />
        )}
        <Text variant="label" color="textSecondary">
          {formatLeaveStatus(plan, now, getLocalDate(now, place.timezone), format)}
        </Text>
      </View>
      <View>
        <View style={[styles.row, styles.leaveRow]}>
          <View accessible aria-label={`${leaveLabel} ${formatTime(plan.leaveAt)}`}>
            <Text variant="bodyStrong" color="textSecondary">
              {leaveLabel}
            </Text>
            <View style={styles.time}>
              <Text variant={isNarrow ? 'figure' : 'display'}>{digits}</Text>
              {!!period && <Text variant="heading">{period}</Text>}
            </View>
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
        <Text variant="cardTitle">
          {t('home.plan.window', {
            range: format.formatTimeRange(plan.windowStart, plan.windowEnd),
          })}
        </Text>
        <Text color="textSecondary" style={styles.reason}>
          {formatPlanReason(plan, details, format)}
        </Text>
      </View>
      {plan.status === 'partial' && (
        <Banner icon={Hourglass} message={partialLines.filter(Boolean).join('\n')} />
      )}
      {details.cautions.length + details.uncheckedFactors.length > 0 && (
        <ChipRow>
          <OutingChips details={details} />
        </ChipRow>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  leaveRow: { alignItems: 'flex-end' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  reason: { paddingTop: spacing.xs },
});
