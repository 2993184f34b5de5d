import { buildInstant, buildPlace, buildTrip, TEST_NOW } from '../../../test/builders';
import { REYKJAVIK, TROMSO } from '../../../test/planning';
import { getDefaultDate, getForecastArrivalDate, listSelectorDates } from './dateSelection';

describe('listSelectorDates', () => {
  const place = buildPlace();

  test.each(['00:00', '23:30'])(
    'acceptance check 8: at %s before the spring change, Lisbon has seven consecutive dates',
    (time) => {
      expect(listSelectorDates(place, [], buildInstant('2027-03-27', time))).toEqual([
        '2027-03-27',
        '2027-03-28',
        '2027-03-29',
        '2027-03-30',
        '2027-03-31',
        '2027-04-01',
        '2027-04-02',
      ]);
    },
  );

  test('a 25-hour date is one entry', () => {
    const dates = listSelectorDates(place, [], buildInstant('2027-10-31', '00:10'));
    expect(dates.slice(0, 2)).toEqual(['2027-10-31', '2027-11-01']);
  });

  test('adds trip dates once and in order', () => {
    const trips = [
      buildTrip({ startDate: '2027-07-01', endDate: '2027-07-01' }),
      buildTrip({ startDate: '2027-06-17', endDate: '2027-06-19' }),
    ];
    const dates = listSelectorDates(place, trips, TEST_NOW);
    expect(dates.slice(5)).toEqual(['2027-06-17', '2027-06-18', '2027-06-19', '2027-07-01']);
  });

  test.each([
    ['a finished trip', { startDate: '2027-06-01', endDate: '2027-06-05' }],
    ['the past dates of a current trip', { startDate: '2027-06-01', endDate: '2027-06-13' }],
    ["another place's trip", { placeId: 'other' }],
  ])('omits %s', (_description, overrides) => {
    expect(listSelectorDates(place, [buildTrip(overrides)], TEST_NOW)).toHaveLength(7);
  });
});

test.each([
  ['before sunset', buildPlace(), '2027-06-12', '20:50', '2027-06-12'],
  ['after sunset', buildPlace(), '2027-06-12', '21:10', '2027-06-13'],
  ['before a sunset after midnight', REYKJAVIK, '2027-06-21', '23:55', '2027-06-21'],
  ['in polar day', TROMSO, '2027-06-21', '23:55', '2027-06-21'],
  ['in polar night', TROMSO, '2027-12-21', '12:00', '2027-12-21'],
])('the default date %s', (_description, place, date, time, expected) => {
  expect(getDefaultDate(place, buildInstant(date, time, place.timezone))).toBe(expected);
});

test('the forecast arrives when a date becomes the last of the week', () => {
  expect(getForecastArrivalDate('2027-07-03')).toBe('2027-06-27');
});
