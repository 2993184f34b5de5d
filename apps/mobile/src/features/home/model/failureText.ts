import type { Bounds } from '../../../domain/common/statistics';
import type { FactorFailure } from '../../../domain/plan/types';
import type { CompassPoint } from '../../../domain/units/compass';
import {
  ceilToDisplayValue,
  convertToMetric,
  floorToDisplayValue,
  type Unit,
} from '../../../domain/units/conversion';
import type { Formatter } from '../../../i18n/createFormatter';

/** Rounds away from the limit, so that 25.2 against a limit of 25 never reads "25, limit 25". */
function roundAwayFromLimit(observed: Bounds, limit: number, unit: Unit): Bounds {
  const roundValue = observed.min > limit ? ceilToDisplayValue : floorToDisplayValue;
  return {
    min: convertToMetric(roundValue(observed.min, unit), unit),
    max: convertToMetric(roundValue(observed.max, unit), unit),
  };
}

function describeRangeFailure(
  failure: FactorFailure & { observed: Bounds; limit: number },
  format: Formatter,
) {
  const isWind = failure.factor === 'wind';
  const unit = isWind ? format.units.wind : format.units.temperature;
  return {
    formatValue: isWind ? format.formatWind : format.formatTemperature,
    observed: roundAwayFromLimit(failure.observed, failure.limit, unit),
  };
}

/** One sentence or two that set what the forecast says against the routine's limit. */
export function formatFailure(failure: FactorFailure, format: Formatter): string {
  const { t, units } = format;
  const formatPoint = (point: CompassPoint) => t(`weather.compass.${point}`);
  switch (failure.reason) {
    case 'tooCold':
    case 'tooHot':
    case 'tooCalm':
    case 'tooWindy': {
      const { formatValue, observed } = describeRangeFailure(failure, format);
      return t(`home.${failure.isAllDay ? 'allDayFailure' : 'failure'}.${failure.reason}`, {
        observed: formatValue(observed),
        limit: formatValue(failure.limit),
      });
    }
    case 'tooGusty':
      return t('home.failure.tooGusty', {
        observed: format.formatWind(
          roundAwayFromLimit(failure.observed, failure.limit, units.wind).max,
        ),
        limit: format.formatWind(failure.limit),
      });
    case 'rainLikely':
    case 'uvTooHigh':
    case 'wavesTooHigh': {
      const formatValue = {
        rainLikely: format.formatPercent,
        uvTooHigh: (uvIndex: number) => format.formatNumber(Math.ceil(uvIndex * 10) / 10),
        wavesTooHigh: format.formatHeight,
      }[failure.reason];
      return t(`home.failure.${failure.reason}`, {
        observed: formatValue(failure.observed.max),
        limit: formatValue(failure.limit),
      });
    }
    case 'wrongWindDirection':
      return t('home.failure.wrongWindDirection', {
        observed: formatPoint(failure.observed),
        limit: failure.limit.map(formatPoint).join(', '),
      });
    case 'leaveTooEarly':
    case 'homeTooLate':
      return t(`home.failure.${failure.reason}`, {
        observed: format.formatTime(failure.observed),
        limit: format.formatLocalTime(failure.limit),
      });
    case 'tooLittleDaylight':
      if (failure.observed === 0) return t('home.failure.noDaylightLeft');
      return t('home.failure.tooLittleDaylight', {
        observed: format.formatDuration(failure.observed),
        limit: format.formatDuration(failure.limit),
      });
    default:
      return t(`home.failure.${failure.reason}`);
  }
}

/** A few words for a chip, with the worst temperature or wind: "Too cool · 16°". */
export function formatFailureLabel(failure: FactorFailure, format: Formatter): string {
  const label = format.t(`weather.reason.${failure.reason}`);
  switch (failure.reason) {
    case 'tooCold':
    case 'tooHot':
    case 'tooCalm':
    case 'tooWindy': {
      const { formatValue, observed } = describeRangeFailure(failure, format);
      return `${label} · ${formatValue(observed.min > failure.limit ? observed.max : observed.min)}`;
    }
    default:
      return label;
  }
}
