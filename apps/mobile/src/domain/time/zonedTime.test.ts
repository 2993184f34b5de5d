import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { getDurationMin, toIsoString } from './instant';
import { getDayBounds, getLocalClock, getLocalDate, resolveLocalTime } from './zonedTime';

test('reads the local clock across the date line', () => {
  expect(getLocalClock('2027-12-31T10:05:00Z', 'Pacific/Kiritimati')).toEqual({
    date: '2028-01-01',
    time: '00:05',
    hour: 0,
    minute: 5,
  });
});

test.each([
  ['an ordinary time', '2027-06-12', '08:30', '2027-06-12T07:30:00.000Z'],
  ['a time just after the spring change', '2027-03-28', '02:00', '2027-03-28T01:00:00.000Z'],
  ['a skipped time, moved forward', '2027-03-28', '01:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated time, at its first occurrence', '2027-10-31', '01:30', '2027-10-31T00:30:00.000Z'],
])('resolves %s in Lisbon', (_description, date, time, expected) => {
  expect(toIsoString(resolveLocalTime(date, time, 'Europe/Lisbon'))).toBe(expected);
});

test.each([
  ['2027-06-12', 'Europe/Lisbon', 24],
  ['2027-03-28', 'Europe/Lisbon', 23],
  ['2027-10-31', 'Europe/Lisbon', 25],
  // Havana changes at midnight, so this date has no 00:00.
  ['2027-03-14', 'America/Havana', 23],
])('%s in %s lasts %i hours', (date, timezone, expectedHours) => {
  expect(getDurationMin(getDayBounds(date, timezone))).toBe(expectedHours * 60);
});

test('the bounds of a local date contain exactly its instants', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  const timezones = fc.constantFrom('Europe/Lisbon', 'America/Santiago', 'Asia/Kolkata');
  const property = fc.property(instants, timezones, (epochMs, timezone) => {
    const date = getLocalDate(epochMs, timezone);
    const { startMs, endMs } = getDayBounds(date, timezone);
    const edges = [startMs - 1, startMs, endMs - 1, endMs];
    const matches = edges.map((edgeMs) => getLocalDate(edgeMs, timezone) === date);
    expect(matches).toEqual([false, true, true, false]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
