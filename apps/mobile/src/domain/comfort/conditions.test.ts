import { buildForecastHour } from '../../../test/builders';
import { summarizeConditions } from './conditions';

test('a range skips missing values and does not read them as 0', () => {
  const hours = [1, null, 2].map((waveM) => buildForecastHour({ waveM }));
  expect(summarizeConditions(hours)?.waveM).toEqual({ min: 1, max: 2, mean: 1.5 });
});

test('a value that every hour lacks is null', () => {
  expect(summarizeConditions([buildForecastHour({ rainPct: null })])?.rainPct).toBeNull();
});

test('the wind direction is averaged around north', () => {
  const hours = [350, 30].map((windDirDeg) => buildForecastHour({ windDirDeg }));
  expect(summarizeConditions(hours)?.windDirDeg).toBeCloseTo(10);
});
