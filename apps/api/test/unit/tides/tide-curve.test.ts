import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../src/common/time/durations.js';
import { buildModelCurve } from '../../../src/modules/tides/prediction/model-curve.js';
import {
  buildTidePoints,
  computeMeanRangeM,
  normalizeExtremes,
  type Extreme,
} from '../../../src/modules/tides/prediction/tide-curve.js';
import { buildSeaLevels } from '../../support/tide-accuracy.js';

function buildExtreme(type: Extreme['type'], hours: number, heightM: number): Extreme {
  return { type, timeMs: hours * HOUR_MS, heightM };
}

describe('normalizeExtremes', () => {
  it('keeps the higher of two consecutive highs', () => {
    const higher = buildExtreme('high', 2, 1.2);

    expect(normalizeExtremes([buildExtreme('high', 0, 1), higher])).toEqual([higher]);
  });

  it('keeps the lower of two consecutive lows', () => {
    const lower = buildExtreme('low', 0, 0.1);

    expect(normalizeExtremes([lower, buildExtreme('low', 2, 0.2)])).toEqual([lower]);
  });

  it('reduces a double low water to its lower low', () => {
    const lower = buildExtreme('low', 0, 0.1);
    const doubleLow = [lower, buildExtreme('high', 1.5, 0.35), buildExtreme('low', 3, 0.25)];

    expect(normalizeExtremes(doubleLow)).toEqual([lower]);
  });

  it('keeps the small half cycle of a mixed tide', () => {
    const extremes = [buildExtreme('high', 0, 1), buildExtreme('low', 2.9, 0.93)];

    expect(normalizeExtremes(extremes)).toEqual(extremes);
  });
});

describe('computeMeanRangeM', () => {
  it('averages the rises and falls', () => {
    const extremes = [
      buildExtreme('low', 0, 0),
      buildExtreme('high', 6, 2),
      buildExtreme('low', 12, 1),
    ];

    expect(computeMeanRangeM(extremes)).toBe(1.5);
  });

  it('ignores a surge that builds over days', () => {
    expect(computeMeanRangeM([buildExtreme('low', 0, 0), buildExtreme('high', 48, 0.6)])).toBe(0);
  });
});

describe('buildTidePoints', () => {
  it('replaces an hourly level with the extreme of the same minute', () => {
    const curve = {
      extremes: [buildExtreme('high', 1.001, 2)],
      hourlyLevels: [{ timeMs: HOUR_MS, heightM: 2 }],
    };

    expect(buildTidePoints(curve, { start: new Date(0), end: new Date(2 * HOUR_MS) })).toEqual([
      { time: '1970-01-01T01:00:00.000Z', heightM: 2, type: 'high' },
    ]);
  });
});

describe('buildModelCurve', () => {
  it('finds a high between hourly levels to within 2 minutes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 120, max: 600 }), (highMinutes) => {
        const highTimeMs = highMinutes * MINUTE_MS;
        const { extremes } = buildModelCurve(
          buildSeaLevels({ start: new Date(0), highTimeMs, rangeM: 2 }),
        );
        const high = extremes.find(({ type }) => type === 'high');
        expect(Math.abs(high!.timeMs - highTimeMs)).toBeLessThan(2 * MINUTE_MS);
      }),
      { seed: 1 },
    );
  });

  it('reports no extreme at the edge of a gap', () => {
    const seaLevels = buildSeaLevels({ start: new Date(0), highTimeMs: 4 * HOUR_MS, rangeM: 2 });
    const levelsAroundGap = [...seaLevels.slice(0, 3), ...seaLevels.slice(7, 9)];

    expect(buildModelCurve(levelsAroundGap).extremes).toEqual([]);
  });
});
