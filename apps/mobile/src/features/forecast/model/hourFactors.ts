import { getDaylightAt, type Daylight } from '../../../domain/daylight/daylight';
import type { ForecastHour } from '../../../domain/forecast/types';
import { checkHour, getFactorStatus, type FactorStatus } from '../../../domain/plan/checkHour';
import { createCheckContext } from '../../../domain/plan/dayChecks';
import { FACTOR_BY_REASON, listActiveFactors, type Factor } from '../../../domain/plan/factors';
import type { PlanInput } from '../../../domain/plan/types';
import { isTidal } from '../../../domain/tide/tidePreference';
import { getTideState } from '../../../domain/tide/tideState';
import { HOUR_MS, toEpochMs } from '../../../domain/time/instant';
import { getCompassPoint } from '../../../domain/units/compass';
import type { Formatter } from '../../../i18n/createFormatter';

interface FactorValues {
  /** What the forecast says. Null when it lacks the value, and absent when there is none. */
  observed?: string | null;
  /** What the routine asks for. */
  expected: string;
}

export interface HourFactor {
  factor: Factor;
  status: FactorStatus;
  /** The reason for a failure, else the factor's name. */
  title: string;
  detail: string;
}

function describeDaylight({ sunrise, sunset, polar }: Daylight, { t, formatTime }: Formatter) {
  if (polar === 'day') return t('forecast.hour.polarDay');
  const events = [
    sunrise && t('forecast.hour.sunrise', { time: formatTime(sunrise) }),
    sunset && t('forecast.hour.sunset', { time: formatTime(sunset) }),
  ];
  return events.filter(Boolean).join(' · ');
}

function describeTide({ routine, forecast }: PlanInput, timeMs: number, format: Formatter) {
  const { t } = format;
  const tide = getTideState(forecast.tidePoints, timeMs + HOUR_MS / 2);
  const direction = tide && t(`weather.tidePreference.${tide.direction}`);
  return {
    observed: tide && `${direction}, ${format.formatHeight(tide.heightM)}`,
    expected: t('forecast.hour.choice', {
      choice: t(`weather.tidePreference.${routine.tidePref}`),
    }),
  };
}

function getFactorValues(
  factor: Factor,
  input: PlanInput,
  hour: ForecastHour,
  format: Formatter,
): FactorValues {
  const { t, formatTemperature, formatWind, formatLocalTime } = format;
  const { routine } = input;
  const timeMs = toEpochMs(hour.time);
  const describeMaximum = (
    value: number | null,
    limit: number,
    formatValue: (value: number) => string,
  ) => ({
    observed: value === null ? null : formatValue(value),
    expected: t('forecast.hour.limit', { limit: formatValue(limit) }),
  });
  const describeRange = (observed: string, range: string) => ({
    observed,
    expected: t('forecast.hour.range', { range }),
  });

  // A personal limit is set whenever its factor is active.
  switch (factor) {
    case 'daylight':
      return { expected: describeDaylight(getDaylightAt(input.place, timeMs), format) };
    case 'temperature':
      return describeRange(
        formatTemperature(hour.tempC),
        formatTemperature({ min: routine.tempMinC, max: routine.tempMaxC }),
      );
    case 'wind':
      return describeRange(
        formatWind(hour.windKmh),
        formatWind({ min: routine.windMinKmh, max: routine.windMaxKmh }),
      );
    case 'rain':
      return describeMaximum(hour.rainPct, routine.maxRainPct, format.formatPercent);
    case 'tide':
      return describeTide(input, timeMs, format);
    case 'uv':
      return describeMaximum(hour.uvIndex, routine.maxUvIndex!, format.formatNumber);
    case 'gust':
      return describeMaximum(hour.gustKmh, routine.maxGustKmh!, formatWind);
    case 'wave':
      return describeMaximum(hour.waveM, routine.maxWaveM!, format.formatHeight);
    case 'windDirection': {
      const direction = t(`weather.compass.${getCompassPoint(hour.windDirDeg)}`);
      const choices = routine.windDirections!.map((point) => t(`weather.compass.${point}`));
      return {
        observed: t('weather.windFrom', { direction }),
        expected: t('forecast.hour.choice', { choice: choices.join(', ') }),
      };
    }
    case 'earliestLeave':
      return {
        expected: t('forecast.hour.limit', { limit: formatLocalTime(routine.earliestLeaveTime!) }),
      };
    case 'latestHome':
      return {
        expected: t('forecast.hour.limit', { limit: formatLocalTime(routine.latestHomeTime!) }),
      };
  }
}

/** Checks `hour` against the routine, and explains each factor. Failures come first. */
export function explainHour(input: PlanInput, hour: ForecastHour, format: Formatter) {
  const { t } = format;
  const timeMs = toEpochMs(hour.time);
  const { date } = getDaylightAt(input.place, timeMs);
  const check = checkHour(createCheckContext({ ...input, date }), timeMs);
  const factors = listActiveFactors(input.routine)
    .filter((factor) => factor !== 'tide' || isTidal(input.forecast.tideSource))
    .map((factor): HourFactor => {
      const reason = check.reasons.find((candidate) => FACTOR_BY_REASON[candidate] === factor);
      const { observed, expected } = getFactorValues(factor, input, hour, format);
      const values = [observed === null ? t('common.unavailable') : observed, expected];
      return {
        factor,
        status: getFactorStatus(check, factor),
        title: t(reason ? `weather.reason.${reason}` : `weather.factor.${factor}`),
        detail: values.filter(Boolean).join(' · '),
      };
    })
    .sort((a, b) => Number(b.status === 'fail') - Number(a.status === 'fail'));
  return { check, factors };
}
