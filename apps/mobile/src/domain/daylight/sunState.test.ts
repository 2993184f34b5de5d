import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildInstant, buildPlace, TEST_TODAY } from '../../../test/builders';
import { REYKJAVIK, TROMSO } from '../../../test/planning';
import { getSunState } from './sunState';

const getLisbonState = (time: string) => getSunState(buildPlace(), buildInstant(TEST_TODAY, time));

test.each([
  ['03:00', 'night', false],
  ['06:00', 'dawn', false],
  ['06:20', 'dawn', true],
  ['13:00', 'day', true],
  ['21:15', 'dusk', false],
])('at %s in June, Lisbon is in %s', (time, phase, isSunUp) => {
  expect(getLisbonState(time)).toMatchObject({ phase, isSunUp });
});

test.each(['13:37', '01:37'])('the arc is half done at %s, solar noon or midnight', (time) => {
  expect(getLisbonState(time).arcProgress).toBeCloseTo(0.5, 2);
});

test.each([
  ['just before a sunset after midnight', REYKJAVIK, '2027-06-22T00:01:00Z', true],
  ['at midnight in polar day', TROMSO, '2027-06-21T22:30:00Z', true],
  ['at noon in polar night', TROMSO, '2027-12-21T11:00:00Z', false],
])('isSunUp %s', (_description, place, instant, expected) => {
  expect(getSunState(place, instant).isSunUp).toBe(expected);
});

test('arc progress stays between 0 and 1 all year in Tromsø', () => {
  const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  const property = fc.property(instants, (epochMs) => {
    const { arcProgress } = getSunState(TROMSO, epochMs);
    expect(arcProgress).toBeGreaterThanOrEqual(0);
    expect(arcProgress).toBeLessThanOrEqual(1);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
