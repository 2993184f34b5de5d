import { buildForecast, buildInstant, TEST_NOW, TEST_TODAY } from '../../../test/builders';
import { formatTime } from '../../../test/planning';
import { findForecastHour, getTableInterval, listForecastHours } from './forecastHours';

const forecastWithGap = buildForecast({ overrideHour: ({ hour }) => (hour === 3 ? null : {}) });

test.each([
  ['without gaps', buildForecast()],
  ['after a gap', forecastWithGap],
])('finds the hour that contains an instant, %s', (_description, forecast) => {
  expect(findForecastHour(forecast, TEST_NOW)?.time).toBe('2027-06-12T07:00:00.000Z');
});

test.each([
  ['in a gap', buildInstant(TEST_TODAY, '03:30')],
  ['before the forecast', '2027-06-01T00:00:00Z'],
  ['after the forecast', '2027-07-01T00:00:00Z'],
])('finds no hour %s', (_description, instant) => {
  expect(findForecastHour(forecastWithGap, instant)).toBeNull();
});

test.each([
  [TEST_TODAY, '08:00'],
  ['2027-06-18', '00:00'],
])('the table of %s has 48 hours from %s', (date, expectedStart) => {
  const forecast = buildForecast();
  const hours = listForecastHours(forecast, getTableInterval(date, forecast.timezone, TEST_NOW));
  expect([hours.length, formatTime(hours[0]?.time ?? null)]).toEqual([48, expectedStart]);
});
