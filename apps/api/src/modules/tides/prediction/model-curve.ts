import { HOUR_MS } from '../../../common/time/durations.js';
import type { SeaLevel } from '../tides.types.js';
import { normalizeExtremes, type Extreme, type Level, type TideCurve } from './tide-curve.js';

/** Returns the vertex of the parabola through three hourly levels, if the middle one turns. */
function interpolateExtreme(previous: Level, current: Level, next: Level): Extreme[] {
  const riseBeforeM = current.heightM - previous.heightM;
  const riseAfterM = next.heightM - current.heightM;
  const isHigh = riseBeforeM > 0 && riseAfterM <= 0;
  const isLow = riseBeforeM < 0 && riseAfterM >= 0;
  if (!(isHigh || isLow) || next.timeMs - previous.timeMs !== 2 * HOUR_MS) return [];

  const slopeM = (riseBeforeM + riseAfterM) / 2;
  const offsetHours = slopeM / (riseBeforeM - riseAfterM);
  return [
    {
      timeMs: current.timeMs + offsetHours * HOUR_MS,
      heightM: current.heightM + (slopeM * offsetHours) / 2,
      type: isHigh ? 'high' : 'low',
    },
  ];
}

/** The provider supplies hourly sea levels and no highs or lows. */
export function buildModelCurve(seaLevels: SeaLevel[]): TideCurve {
  const hourlyLevels = seaLevels.map(({ time, heightM }) => ({
    timeMs: Date.parse(time),
    heightM,
  }));
  const extremes = hourlyLevels
    .slice(1, -1)
    .flatMap((level, index) =>
      interpolateExtreme(hourlyLevels[index]!, level, hourlyLevels[index + 2]!),
    );
  return { extremes: normalizeExtremes(extremes), hourlyLevels };
}
