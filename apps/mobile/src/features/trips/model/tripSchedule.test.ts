import {
  buildInstant,
  buildPlace,
  buildTrip,
  TEST_NOW,
  TEST_TIMEZONE,
  TEST_TODAY,
  TEST_TOMORROW,
} from '../../../../test/builders';
import {
  adjustEndDate,
  getFirstRemainingDate,
  groupTrips,
  listForecastDates,
} from './tripSchedule';

const place = buildPlace();

function buildDayTrip(date: string) {
  return buildTrip({ startDate: date, endDate: date });
}

describe('groupTrips', () => {
  it('lists the nearest trip first in each phase', () => {
    const trips = ['2027-08-01', '2027-01-01', TEST_TODAY, '2027-05-01', '2027-07-01'].map(
      buildDayTrip,
    );
    const sections = groupTrips(trips, [place], TEST_NOW);
    expect(
      sections.map(({ key, data }) => [key, ...data.map(({ trip }) => trip.startDate)]),
    ).toEqual([
      ['current', TEST_TODAY],
      ['upcoming', '2027-07-01', '2027-08-01'],
      ['past', '2027-05-01', '2027-01-01'],
    ]);
  });

  it('takes the phase from the date at the place', () => {
    const honolulu = buildPlace({ timezone: 'Pacific/Honolulu' });
    expect(groupTrips([buildDayTrip(TEST_TODAY)], [honolulu], TEST_NOW)[0]?.key).toBe('upcoming');
  });
});

describe('getFirstRemainingDate', () => {
  const currentTrip = { startDate: '2027-06-10', endDate: '2027-06-20' };
  const afterSunset = buildInstant(TEST_TODAY, '22:30');

  it('is the start date of an upcoming trip', () => {
    expect(getFirstRemainingDate(buildDayTrip('2027-07-01'), place, TEST_NOW)).toBe('2027-07-01');
  });

  it('is today during a trip', () => {
    expect(getFirstRemainingDate(currentTrip, place, TEST_NOW)).toBe(TEST_TODAY);
  });

  it('is tomorrow after sunset', () => {
    expect(getFirstRemainingDate(currentTrip, place, afterSunset)).toBe(TEST_TOMORROW);
  });

  it('stays within the trip on its last evening', () => {
    expect(getFirstRemainingDate(buildDayTrip(TEST_TODAY), place, afterSunset)).toBe(TEST_TODAY);
  });
});

it('lists only the trip dates that the forecast covers', () => {
  const trip = { startDate: '2027-06-17', endDate: '2027-06-25' };
  expect(listForecastDates(trip, TEST_TIMEZONE, TEST_NOW)).toEqual(['2027-06-17', '2027-06-18']);
});

describe('adjustEndDate', () => {
  const trip = { startDate: '2027-07-01', endDate: '2027-07-03' };

  it('keeps an end date that is not before the new start date', () => {
    expect(adjustEndDate(trip, '2027-07-03')).toBe('2027-07-03');
  });

  it('keeps the length when the start date passes the end date', () => {
    expect(adjustEndDate(trip, '2027-07-30')).toBe('2027-08-01');
  });
});
