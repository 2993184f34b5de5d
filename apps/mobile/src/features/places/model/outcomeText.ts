import { hasWindow } from '../../../domain/plan/computePlan';
import type { Plan } from '../../../domain/plan/types';
import type { Formatter } from '../../../i18n/createFormatter';

/** A plan in two short lines: the leave time and window, or the status and its first reason. */
export function formatOutcome(
  plan: Plan,
  format: Formatter,
): { headline: string; detail: string | null } {
  const { t } = format;
  if (hasWindow(plan)) {
    const leaveKey = plan.leavesOnPreviousDate ? 'places.leaveDayBefore' : 'places.leaveAt';
    return {
      headline: t(leaveKey, { time: format.formatTime(plan.leaveAt) }),
      detail: format.formatTimeRange(plan.windowStart, plan.windowEnd),
    };
  }
  const [failure] = plan.failures;
  return {
    headline: t(`weather.planStatus.${plan.status}`),
    detail: failure ? t(`weather.reason.${failure.reason}`) : null,
  };
}
