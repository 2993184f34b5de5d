import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCycleProfile } from '../../dev/weather/day-profiles.js';
import { simulateWeatherHour } from '../../dev/weather/simulate-hour.js';
import { HOUR_MS, MINUTE_MS } from '../../src/common/time/durations.js';
import { buildForecastHours, getCoveredRange } from '../../src/modules/forecast/forecast-hours.js';
import type { WeatherHour } from '../../src/modules/weather-provider/weather-provider.js';
import { CARCAVELOS } from '../support/provider-fixtures.js';

const issuedAt = new Date('2027-07-01T09:00:00Z');

function buildHour(leadHours: number, overrides?: Partial<WeatherHour>) {
  const timeMs = issuedAt.getTime() + leadHours * HOUR_MS;
  return buildForecastHours({
    weatherHours: [{ ...simulateWeatherHour(CARCAVELOS, timeMs, getCycleProfile), ...overrides }],
    marineHours: [],
    range: getCoveredRange(issuedAt),
    source: 'Test',
    issuedAt,
  })[0];
}

it.each([
  [48, 'high'],
  [49, 'medium'],
  [120, 'medium'],
  [121, 'low'],
])('rates a lead time of %i hours as %s', (leadHours, confidence) => {
  expect(buildHour(leadHours)?.confidence).toBe(confidence);
});

it.each(['tempC', 'windKmh', 'windDirDeg'])('omits an hour without %s', (field) => {
  expect(buildHour(1, { [field]: null })).toBeUndefined();
});

it('covers seven local dates and 48 hours from the last, while the response is cached', () => {
  const zones = ['Europe/Lisbon', 'Asia/Kolkata', 'Pacific/Kiritimati', 'America/Los_Angeles'];
  // Both weeks contain a 25-hour day: in Lisbon, then in Los Angeles.
  const buildTimes = fc.date({
    min: new Date('2027-10-22'),
    max: new Date('2027-11-09'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.constantFrom(...zones), buildTimes, fc.nat(59), (timeZone, builtAt, ageMin) => {
      const { start, end } = getCoveredRange(builtAt);
      const parseLocalDate = (timeMs: number) =>
        Date.parse(new Date(timeMs).toLocaleDateString('sv', { timeZone }));
      const today = parseLocalDate(builtAt.getTime() + ageMin * MINUTE_MS);

      expect(parseLocalDate(start.getTime() - 1)).toBeLessThan(today);
      expect(parseLocalDate(end.getTime() - 48 * HOUR_MS)).toBeGreaterThanOrEqual(
        today + 6 * 24 * HOUR_MS,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
