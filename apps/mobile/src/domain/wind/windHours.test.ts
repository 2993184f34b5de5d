import {
  buildForecast,
  buildInstant,
  buildPlace,
  TEST_NOW,
  TEST_TIMEZONE,
  TEST_TODAY,
  TEST_TOMORROW,
} from '../../../test/builders';
import { buildWindGrid } from '../../../test/buildWindGrid';
import { createWindField } from './windField';
import { findSelectedIndex, listWindHours, sliceWindGrid } from './windHours';

const grid = buildWindGrid({ overrideWind: ({ hourIndex }) => ({ windKmh: hourIndex }) });
const getIsoTime = (date: string, time: string) => buildInstant(date, time).toISOString();

describe('sliceWindGrid', () => {
  const slice = sliceWindGrid(grid, buildInstant(TEST_TODAY, '10:40'));

  it('covers 48 hours from the current one', () => {
    expect([slice.times[0], slice.times.length]).toEqual([getIsoTime(TEST_TODAY, '10:00'), 48]);
  });

  it('keeps the values aligned with the times', () => {
    expect(slice.points[0]?.windKmh[0]).toBe(2);
  });

  it('keeps the last hour once all have passed', () => {
    expect(sliceWindGrid(grid, buildInstant('2027-06-20', '10:00')).times).toEqual(
      grid.times.slice(-1),
    );
  });
});

describe('listWindHours', () => {
  const field = createWindField(grid);

  it('prefers the forecast of the beach', () => {
    const hours = listWindHours(grid.times, field, buildPlace(), buildForecast());
    expect(hours[3]?.beachWind?.windKmh).toBe(12);
  });

  it('falls back to the grid', () => {
    const hours = listWindHours(grid.times, field, buildPlace(), undefined);
    expect(hours[3]?.beachWind?.windKmh).toBeCloseTo(3);
  });
});

it.each([
  ['today', TEST_TODAY, null, 0],
  ['an hour', TEST_TODAY, '15:00', 7],
  ['an hour that has passed', TEST_TODAY, '06:00', 0],
  ['tomorrow, at noon', TEST_TOMORROW, null, 28],
  ['a date whose noon is past the end', '2027-06-14', null, 47],
  ['an hour past the end', '2027-06-14', '08:00', null],
  ['a date past the end', '2027-06-15', null, null],
])('finds the index of %s', (_, date, time, expectedIndex) => {
  const hour = time && getIsoTime(date, time);
  const { times } = sliceWindGrid(grid, TEST_NOW);
  expect(findSelectedIndex(times, { date, hour, timezone: TEST_TIMEZONE, now: TEST_NOW })).toBe(
    expectedIndex,
  );
});
