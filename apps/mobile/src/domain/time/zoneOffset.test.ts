import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { getZoneOffsetMin, isValidTimezone } from './zoneOffset';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

const TIMEZONES = [
  'UTC',
  'Europe/Lisbon',
  'Africa/Casablanca',
  'America/Los_Angeles',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

test("agrees with dayjs's timezone plugin", () => {
  const seconds = fc.integer({ min: Date.UTC(2020, 0) / 1000, max: Date.UTC(2035, 0) / 1000 });
  const property = fc.property(seconds, fc.constantFrom(...TIMEZONES), (second, timezone) => {
    // Adding 0 turns the plugin's -0 into 0.
    const expected =
      dayjs(second * 1000)
        .tz(timezone)
        .utcOffset() + 0;
    expect(getZoneOffsetMin(second * 1000, timezone)).toBe(expected);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1000 });
});

test.each([
  ['2027-03-28T00:59:59.999Z', 0],
  ['2027-03-28T01:00:00.000Z', 60],
  ['2027-10-31T00:59:59.999Z', 60],
  ['2027-10-31T01:00:00.000Z', 0],
])('Lisbon at %s is %i minutes east of UTC', (instant, expected) => {
  expect(getZoneOffsetMin(instant, 'Europe/Lisbon')).toBe(expected);
});

test.each([
  ['America/Ciudad_Juarez', -360],
  ['America/Coyhaique', -180],
  ['America/Nuuk', -60],
  ['Asia/Yangon', 390],
  ['Europe/Kyiv', 180],
  ['Pacific/Kanton', 780],
])('reads %s without passing that recent name to Intl', (timezone, expected) => {
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat');
  expect(getZoneOffsetMin('2027-07-01T12:00:00Z', timezone)).toBe(expected);
  expect(createFormat.mock.lastCall?.[1]?.timeZone).not.toBe(timezone);
  createFormat.mockRestore();
});

test.each([
  ['Europe/Lisbon', true],
  ['Europe/Atlantis', false],
  ['', false],
])('isValidTimezone(%j) is %s', (timezone, expected) => {
  expect(isValidTimezone(timezone)).toBe(expected);
});
