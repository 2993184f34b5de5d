import { buildTrip } from '../../../test/builders';
import { tripSchema } from './trip';

const parseTrip = (endDate: string) =>
  tripSchema.safeParse(buildTrip({ startDate: '2027-03-01', endDate }));

test.each([
  ['one day', '2027-03-01'],
  ['60 days across a clock change', '2027-04-29'],
])('accepts a trip of %s', (_description, endDate) => {
  expect(parseTrip(endDate).success).toBe(true);
});

test.each([
  ['2027-02-28', 'endBeforeStart'],
  ['2027-04-30', 'tripTooLong'],
  ['2027-04-31', 'invalidDate'],
])('rejects the end date %s as %s', (endDate, message) => {
  expect(parseTrip(endDate).error?.issues[0]).toMatchObject({ path: ['endDate'], message });
});
