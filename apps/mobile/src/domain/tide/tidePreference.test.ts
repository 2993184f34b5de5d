import { buildTidePoints } from '../../../test/builders';
import { DAY_MS, MINUTE_MS } from '../time/instant';
import { exceedsTideWindow, matchesTidePreference } from './tidePreference';

test.each([
  [-91, false],
  [-90, true],
  [90, true],
  [91, false],
])('%i minutes from low tide matches nearLow: %s', (offsetMin, expected) => {
  const points = buildTidePoints(DAY_MS, 0, 2 * DAY_MS);
  expect(matchesTidePreference(points, 'nearLow', DAY_MS + offsetMin * MINUTE_MS)).toBe(expected);
});

test.each([
  ['nearHigh', 181, true],
  ['nearLow', 180, false],
  ['rising', 240, false],
] as const)(
  '%s with a %i-minute stay exceeds the tide window: %s',
  (tidePref, stayMin, expected) => {
    expect(exceedsTideWindow({ tidePref, stayMin })).toBe(expected);
  },
);
