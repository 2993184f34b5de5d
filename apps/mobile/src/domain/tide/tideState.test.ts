import { buildTidePoints } from '../../../test/builders';
import type { TidePoint } from '../forecast/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../time/instant';
import { getTideDirection, getTideState, listTideExtremes, sampleTideCurve } from './tideState';

const LOW_MS = Date.parse('2027-06-12T10:20:00Z');
const HIGH_MS = LOW_MS + 372 * MINUTE_MS;
const allPoints = buildTidePoints(LOW_MS, LOW_MS - DAY_MS, LOW_MS + DAY_MS);

describe.each([
  ['extremes and intermediate points', allPoints],
  ['extremes only', allPoints.filter((point) => point.type !== 'intermediate')],
])('with %s', (_description, points) => {
  test('the height follows the cosine between extremes', () => {
    expect(getTideState(points, LOW_MS + 124 * MINUTE_MS)?.heightM).toBeCloseTo(1.25, 6);
  });

  test('gives the direction and the surrounding extremes', () => {
    expect(getTideState(points, LOW_MS + HOUR_MS)).toMatchObject({
      direction: 'rising',
      previousExtreme: { type: 'low', timeMs: LOW_MS },
      nextExtreme: { type: 'high', timeMs: HIGH_MS },
    });
  });

  test('the level runs from 0 at low tide to 1 at high tide', () => {
    expect([LOW_MS, HIGH_MS].map((timeMs) => getTideState(points, timeMs)?.level)).toEqual([0, 1]);
  });

  test.each([-2, 2])('there is no state %i days outside the points', (dayCount) => {
    expect(getTideState(points, LOW_MS + dayCount * DAY_MS)).toBeNull();
  });

  test('lists the extremes of a half-open interval', () => {
    const extremes = listTideExtremes(points, { startMs: LOW_MS, endMs: HIGH_MS });
    expect(extremes).toEqual([{ type: 'low', timeMs: LOW_MS, heightM: 0.5 }]);
  });
});

test('equal rounded heights take their direction from the extreme', () => {
  const points = (['intermediate', 'high', 'intermediate'] as const).map<TidePoint>(
    (type, index) => ({ time: toIsoString(index * HOUR_MS), heightM: 3, type }),
  );
  const directions = [0.5, 1.5].map((hours) => getTideDirection(points, hours * HOUR_MS));
  expect(directions).toEqual(['rising', 'falling']);
});

test('the curve includes both ends of the interval', () => {
  const curve = sampleTideCurve(allPoints, { startMs: LOW_MS, endMs: LOW_MS + HOUR_MS }, 30);
  expect(curve.map(({ timeMs }) => (timeMs - LOW_MS) / MINUTE_MS)).toEqual([0, 30, 60]);
});

test('the curve is empty without points', () => {
  expect(sampleTideCurve([], { startMs: LOW_MS, endMs: HIGH_MS })).toEqual([]);
});
