import { getWindComfort } from '../../../domain/comfort/badges';
import { findRange } from '../../../domain/common/statistics';
import type { WindGrid } from '../../../domain/forecast/types';
import { getCompassPoint } from '../../../domain/units/compass';
import type { WindSample } from '../../../domain/wind/windField';
import type { Formatter } from '../../../i18n/createFormatter';

/** "Gusts 38 · From NW". */
export function describeGustAndDirection(wind: WindSample, { t, formatWindValue }: Formatter) {
  const direction = t(`weather.compass.${getCompassPoint(wind.windDirDeg)}`);
  return [
    wind.gustKmh === null
      ? t('wind.gustsUnavailable')
      : t('wind.gusts', { gust: formatWindValue(wind.gustKmh) }),
    t('weather.windFrom', { direction }),
  ].join(' · ');
}

/** "26 km/h at the beach · Fair". */
export function describeBeachWind(wind: WindSample | null, { t, formatWind }: Formatter): string {
  if (!wind) return t('wind.noValue');
  return [
    t('wind.atBeach', { speed: formatWind(wind.windKmh) }),
    t(`forecast.comfort.${getWindComfort(wind.windKmh)}`),
  ].join(' · ');
}

/** What the arrows show, for screen readers. */
export function describeAreaWind(grid: WindGrid, hourIndex: number, format: Formatter) {
  const range = findRange(grid.points.map((point) => point.windKmh[hourIndex]));
  return range && format.t('wind.areaSummary', { range: format.formatWind(range) });
}
