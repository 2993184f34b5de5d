import { buildPlace } from '../../../test/builders';
import { formatTime, REYKJAVIK, TROMSO } from '../../../test/planning';
import { listDates } from '../time/calendar';
import { getDurationMin } from '../time/instant';
import { getLocalDate } from '../time/zonedTime';
import { getDaylight } from './daylight';

test('gives sunrise and sunset at Carcavelos in June', () => {
  const { sunrise, sunset } = getDaylight(buildPlace(), '2027-06-12');
  expect([formatTime(sunrise), formatTime(sunset)]).toEqual(['06:12', '21:02']);
});

test('keeps a sunset after midnight with its own date', () => {
  const { endMs } = getDaylight(REYKJAVIK, '2027-06-21');
  expect(getLocalDate(endMs, REYKJAVIK.timezone)).toBe('2027-06-22');
});

test('finds the right solar day in a zone 14 hours ahead of UTC', () => {
  const place = { lat: 1.98, lon: -157.47, timezone: 'Pacific/Kiritimati' };
  expect(getLocalDate(getDaylight(place, '2027-01-01').startMs, place.timezone)).toBe('2027-01-01');
});

test.each([
  ['2027-06-21', 'day', 1440],
  ['2027-12-21', 'night', 0],
])('%s in Tromsø is polar %s', (date, polar, expectedMin) => {
  const daylight = getDaylight(TROMSO, date);
  expect(daylight).toMatchObject({ polar, sunrise: null, sunset: null });
  expect(getDurationMin(daylight)).toBe(expectedMin);
});

test('daylight intervals never overlap over a year in Tromsø', () => {
  const edges = listDates('2027-01-01', '2027-12-31').flatMap((date) => {
    const { startMs, endMs } = getDaylight(TROMSO, date);
    return [startMs, endMs];
  });
  expect(edges).toEqual([...edges].sort((a, b) => a - b));
});
