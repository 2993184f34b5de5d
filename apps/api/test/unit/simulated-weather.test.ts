import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCycleProfile } from '../../dev/weather/day-profiles.js';
import { simulateWeatherHour } from '../../dev/weather/simulate-hour.js';
import type { Coordinates } from '../../src/common/schemas/coordinates.schema.js';
import { DAY_MS, HOUR_MS } from '../../src/common/time/durations.js';

const FIRST_DAY_INDEX = Date.parse('2027-01-01') / DAY_MS;

/** Rates a day for the default routine, with `daylightHours` centred on solar noon. */
function rateDay(point: Coordinates, dayIndex: number, daylightHours: number): string {
  const sunriseHour = Math.round(12 - point.lon / 15 - daylightHours / 2);
  const suitability = Array.from({ length: daylightHours }, (_, index) => {
    const timeMs = dayIndex * DAY_MS + (sunriseHour + index) * HOUR_MS;
    const hour = simulateWeatherHour(point, timeMs, getCycleProfile);
    const tempC = Number(hour.tempC);
    return tempC >= 18 && tempC <= 32 && Number(hour.windKmh) <= 25 && Number(hour.rainPct) <= 30;
  });
  if (suitability.some((isSuitable, index) => isSuitable && suitability[index + 1])) return 'good';
  return suitability.includes(true) ? 'partial' : 'poor';
}

it('holds good, partial and poor days in any six days, at any beach and day length', () => {
  const weeks = fc.record({
    lat: fc.integer({ min: -7500, max: 7500 }).map((hundredths) => hundredths / 100),
    lon: fc.integer({ min: -18000, max: 18000 }).map((hundredths) => hundredths / 100),
    dayOfYear: fc.nat(365),
    daylightFraction: fc.double({ min: -1, max: 1, noNaN: true }),
  });
  fc.assert(
    fc.property(weeks, ({ dayOfYear, daylightFraction, ...point }) => {
      // Days last 12 hours at the equator, and from 3 to 24 hours at the polar circles.
      const swingHours = 12 * Math.min(1, Math.abs(point.lat) / 66) ** 2;
      const daylightHours = Math.max(3, Math.round(12 + swingHours * daylightFraction));
      const ratings = Array.from({ length: 6 }, (_, index) =>
        rateDay(point, FIRST_DAY_INDEX + dayOfYear + index, daylightHours),
      );
      expect(new Set(ratings)).toEqual(new Set(['good', 'partial', 'poor']));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
