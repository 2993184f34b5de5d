import { buildForecastHour } from '../../../test/builders';
import type { ForecastHour } from '../forecast/types';
import { listCautions } from './cautions';
import { summarizeConditions } from './conditions';

const listHourCautions = (values: Partial<ForecastHour>) =>
  listCautions(summarizeConditions([buildForecastHour(values)]));

test.each([
  [{ waveM: 2 }, 'highWaves', 2],
  [{ gustKmh: 50 }, 'strongGusts', 50],
  [{ uvIndex: 8 }, 'highUv', 8],
  [{ waterTempC: 14.9 }, 'coldWater', 14.9],
])('%j raises %s', (values, kind, value) => {
  expect(listHourCautions(values)).toEqual([{ kind, value }]);
});

test('values just inside the thresholds raise nothing', () => {
  expect(listHourCautions({ waveM: 1.9, gustKmh: 49, uvIndex: 7.9, waterTempC: 15 })).toEqual([]);
});

test('a missing water temperature is not cold water', () => {
  expect(listHourCautions({ waterTempC: null })).toEqual([]);
});
