import {
  buildForecast,
  buildInstant,
  buildPlanInput,
  limitGoodHours,
  TEST_TIMEZONE,
  TEST_TODAY,
  TEST_TOMORROW,
} from '../../../../test/builders';
import { getLocalClock } from '../../../domain/time/zonedTime';
import { buildHourTable, getExcerpt, type HourTableRow } from './hourTable';

const forecast = buildForecast({ overrideHour: limitGoodHours([11, 14]) });

function listHours(rows: HourTableRow[]): number[] {
  return rows.map(({ hour }) => getLocalClock(hour.time, TEST_TIMEZONE).hour);
}

function buildRows(date: string, selectedTime?: string): HourTableRow[] {
  const selectedHour = selectedTime ? buildInstant(date, selectedTime).toISOString() : null;
  return buildHourTable(buildPlanInput({ forecast, date }), selectedHour).rows;
}

it.each([
  [TEST_TODAY, 8],
  [TEST_TOMORROW, 0],
])('starts the table of %s at hour %d', (date, expectedHour) => {
  expect(listHours(buildRows(date))[0]).toBe(expectedHour);
});

it('marks the best hours of the selected date only', () => {
  expect(listHours(buildRows(TEST_TOMORROW).filter((row) => row.isBest))).toEqual([11, 12, 13]);
});

it('counts the hours that the forecast lacks', () => {
  const input = buildPlanInput({ forecast: buildForecast({ dayCount: 2 }) });
  expect(buildHourTable(input, null).missingHourCount).toBe(24);
});

it('has no rows when only the following date has hours', () => {
  const input = buildPlanInput({ forecast: buildForecast({ startDate: '2027-06-14' }) });
  expect(buildHourTable(input, null).rows).toEqual([]);
});

describe('the excerpt', () => {
  it('starts with the table when the best hours are among its first rows', () => {
    expect(listHours(getExcerpt(buildRows(TEST_TODAY)))).toEqual([8, 9, 10, 11, 12, 13]);
  });

  it('otherwise starts an hour before the best hours', () => {
    expect(listHours(getExcerpt(buildRows(TEST_TOMORROW)))).toEqual([10, 11, 12, 13, 14, 15]);
  });

  it('stays when one of its rows is selected', () => {
    expect(listHours(getExcerpt(buildRows(TEST_TOMORROW, '15:00')))[0]).toBe(10);
  });

  it.each([1, 9, 20])('includes the selected hour %d', (hour) => {
    const time = `${String(hour).padStart(2, '0')}:00`;
    expect(listHours(getExcerpt(buildRows(TEST_TOMORROW, time)))).toContain(hour);
  });
});
