import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { TidesService } from '../../src/modules/tides/tides.service.js';
import { resolveDataPath } from '../support/data-directory.js';
import { computeMean, measureTimingErrorMinutes } from '../support/tide-accuracy.js';

interface PublishedTable {
  lat: number;
  lon: number;
  datum: string;
  extremes: { time: string; heightM: number; type: 'high' | 'low' }[];
}

describe.each([
  ['Boston, a reference station', 'noaa-8443970.json'],
  ['Hull, a subordinate station', 'noaa-8444351.json'],
  ['Santa Barbara, a mixed tide', 'noaa-9411340.json'],
])('the NOAA table of %s', (name, fileName) => {
  const table = JSON.parse(
    readFileSync(resolveDataPath('tides', fileName), 'utf8'),
  ) as PublishedTable;
  const expected = table.extremes.map((extreme) => ({
    ...extreme,
    timeMs: Date.parse(extreme.time),
  }));
  const { tidePoints, tideSource } = new TidesService().getTides({
    lat: table.lat,
    lon: table.lon,
    start: new Date(expected[0]!.timeMs),
    end: new Date(expected.at(-1)!.timeMs),
    marine: { status: 'failed' },
  });
  const actual = tidePoints.flatMap(({ time, heightM, type }) =>
    type === 'intermediate' ? [] : [{ timeMs: Date.parse(time), heightM, type }],
  );

  it('is predicted with a mean timing error under 10 minutes', () => {
    const errorMinutes = measureTimingErrorMinutes(actual, expected);
    console.info(`${name}: ${errorMinutes.toFixed(1)} min over ${expected.length} extremes`);

    expect(errorMinutes).toBeLessThan(10);
  });

  it('is predicted with a mean height error under 0.1 m', () => {
    const errorsM = expected.map(({ timeMs, heightM }) => {
      const [nearest] = actual.toSorted(
        (first, second) => Math.abs(first.timeMs - timeMs) - Math.abs(second.timeMs - timeMs),
      );
      return Math.abs(nearest!.heightM - heightM);
    });
    console.info(`${name}: ${computeMean(errorsM).toFixed(3)} m`);

    expect(computeMean(errorsM)).toBeLessThan(0.1);
  });

  it('has the same datum', () => {
    expect(tideSource.datum).toBe(table.datum);
  });
});
