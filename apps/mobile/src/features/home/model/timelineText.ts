import { isSuitable, type HourCheck } from '../../../domain/plan/checkHour';
import type { Timeline } from '../../../domain/plan/timeline';
import type { TidePoint } from '../../../domain/forecast/types';
import { getTideHeight, listTideExtremes } from '../../../domain/tide/tideState';
import type { Formatter } from '../../../i18n/createFormatter';

/** The values of an hour, and whether it suits the routine. */
export function describeHour(check: HourCheck, tidePoints: TidePoint[], format: Formatter) {
  const { t } = format;
  const { hour, timeMs, reasons } = check;
  const heightM = getTideHeight(tidePoints, timeMs);
  const values = [
    format.formatTime(timeMs),
    hour && format.formatTemperature(hour.tempC),
    hour && format.formatWind(hour.windKmh),
    heightM !== null && t('home.timeline.tideHeight', { height: format.formatHeight(heightM) }),
  ];
  const passedLabel = t(isSuitable(check) ? 'home.timeline.suitable' : 'weather.planStatus.noData');
  return {
    values: values.filter(Boolean).join(' · '),
    verdict: reasons.map((reason) => t(`weather.reason.${reason}`)).join(' · ') || passedLabel,
  };
}

/** What the chart shows, for a screen reader. */
export function summarizeTimeline(timeline: Timeline, tidePoints: TidePoint[], format: Formatter) {
  const { t, formatTime } = format;
  const tides = listTideExtremes(tidePoints, timeline).map(({ type, timeMs }) =>
    t(`home.plan.tide.${type}`, { time: formatTime(timeMs) }),
  );
  const count = timeline.checks.filter(isSuitable).length;
  return [...tides, t('home.timeline.suitableHours', { count })].join(' ');
}
