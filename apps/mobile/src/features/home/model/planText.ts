import type { Caution } from '../../../domain/comfort/cautions';
import type { OutingTide, PlanDetails } from '../../../domain/plan/outingDetails';
import type { RoutineChange } from '../../../domain/plan/routineChange';
import type { WindowPlan } from '../../../domain/plan/types';
import type { LocalDate } from '../../../domain/time/calendar';
import { MINUTE_MS, toEpochMs } from '../../../domain/time/instant';
import { getLocalDate } from '../../../domain/time/zonedTime';
import type { Formatter } from '../../../i18n/createFormatter';

/** Beaufort forces 0–1, 2–3, 4, and 5 or more. */
function getWindStrength(windKmh: number) {
  if (windKmh < 6) return 'calm';
  if (windKmh < 20) return 'light';
  return windKmh < 29 ? 'steady' : 'strong';
}

function formatTide({ extreme, direction }: OutingTide, { t, formatTime }: Formatter): string {
  return extreme
    ? t(`home.plan.tide.${extreme.type}`, { time: formatTime(extreme.timeMs) })
    : t(`home.plan.tide.${direction}`);
}

/** Why the window is good, in up to three sentences. */
export function formatPlanReason(
  plan: WindowPlan,
  details: PlanDetails,
  format: Formatter,
): string {
  const { t } = format;
  const { tide, conditions } = details;
  const sentences = [
    conditions &&
      t(`home.plan.weather.${getWindStrength(conditions.windKmh.mean)}`, {
        temperature: format.formatTemperature(conditions.tempC.mean),
      }),
    tide && formatTide(tide, format),
    plan.status === 'ok' && t('home.plan.goodUntil', { time: format.formatTime(plan.goodUntil) }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** A countdown when the person leaves today, and otherwise the plan's day. */
export function formatLeaveStatus(
  plan: WindowPlan,
  now: Date,
  today: LocalDate,
  format: Formatter,
): string {
  if (getLocalDate(plan.leaveAt, format.timezone) !== today) {
    return format.formatDayLabel(plan.date, today);
  }
  const remainingMin = (toEpochMs(plan.leaveAt) - now.getTime()) / MINUTE_MS;
  return remainingMin < 1
    ? format.t('home.plan.leaveNow')
    : format.t('home.plan.countdown', { duration: format.formatDuration(remainingMin) });
}

export function formatCaution({ kind, value }: Caution, format: Formatter): string {
  const valueFormatters = {
    highWaves: format.formatHeight,
    strongGusts: format.formatWind,
    highUv: (uvIndex: number) => format.formatNumber(Math.round(uvIndex)),
    coldWater: format.formatTemperature,
  };
  return format.t(`home.caution.${kind}`, { value: valueFormatters[kind](value) });
}

export function formatRoutineChange(change: RoutineChange, format: Formatter): string {
  const { t } = format;
  switch (change.field) {
    case 'tempMinC':
    case 'tempMaxC':
      return t(`home.change.${change.field}`, { amount: `${change.displayDelta}°` });
    case 'windMinKmh':
    case 'windMaxKmh': {
      const amount = `${change.displayDelta}\u00A0${t(`common.unit.${format.units.wind}`)}`;
      return t(`home.change.${change.field}`, { amount });
    }
    case 'maxRainPct':
      return t('home.change.maxRainPct', { amount: format.formatPercent(change.value) });
    case 'stayMin':
      return t('home.change.stayMin', { amount: format.formatDuration(change.value) });
    case 'tidePref':
      return t('home.change.tidePref');
    case 'earliestLeaveTime':
    case 'latestHomeTime':
      return t(`home.change.${change.field}`, { time: format.formatLocalTime(change.value) });
  }
}
