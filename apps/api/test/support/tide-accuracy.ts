import { stationsById, type Station } from '@neaps/tide-database';
import type { Coordinates } from '../../src/common/schemas/coordinates.schema.js';
import { HOUR_MS, MINUTE_MS } from '../../src/common/time/durations.js';
import { isSea } from '../../src/modules/tides/coast/masks.js';
import { predictExtremes } from '../../src/modules/tides/prediction/station-curve.js';
import type { Extreme } from '../../src/modules/tides/prediction/tide-curve.js';
import type { SeaLevel } from '../../src/modules/tides/tides.types.js';

export const WEEK = {
  start: new Date('2027-03-01T00:00:00Z'),
  end: new Date('2027-03-08T00:00:00Z'),
};

export function getStation(id: string): Station {
  const station = stationsById.get(id);
  if (!station) throw new Error(`Station ${id} is not in the tide database.`);
  return station;
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The mean time from each of `expected` to the nearest of `actual` with the same type. */
export function measureTimingErrorMinutes(
  actual: Omit<Extreme, 'heightM'>[],
  expected: Omit<Extreme, 'heightM'>[],
): number {
  const errorsMs = expected.map(({ timeMs, type }) =>
    Math.min(
      ...actual
        .filter((other) => other.type === type)
        .map((other) => Math.abs(other.timeMs - timeMs)),
    ),
  );
  return computeMean(errorsMs) / MINUTE_MS;
}

/** The timing error of `station` as a substitute for `reference`, over `WEEK`. */
export function compareStations(station: Station, reference: Station): number {
  const expected = predictExtremes(reference, WEEK).filter(
    ({ timeMs }) => timeMs >= WEEK.start.getTime() && timeMs <= WEEK.end.getTime(),
  );
  return measureTimingErrorMinutes(predictExtremes(station, WEEK), expected);
}

export interface BarrierCoast {
  name: string;
  /** An open-coast gauge that stands for the whole stretch. */
  referenceId: string;
  latitudes: [number, number];
  /** A longitude in the sea, and the direction from it to the shore. */
  seaLon: number;
  landward: 'east' | 'west';
}

/** Coasts backed by lagoons or estuaries, other than those that the rule was fitted to. */
export const BARRIER_COASTS: BarrierCoast[] = [
  {
    name: 'Outer Banks',
    referenceId: 'noaa/8651370',
    latitudes: [35.3, 36.8],
    seaLon: -75.3,
    landward: 'west',
  },
  {
    name: 'Grand Strand',
    referenceId: 'noaa/8661070',
    latitudes: [33.25, 33.8],
    seaLon: -78.5,
    landward: 'west',
  },
  {
    name: 'Central Florida',
    referenceId: 'noaa/8721604',
    latitudes: [27.2, 29.2],
    seaLon: -80,
    landward: 'west',
  },
  {
    name: 'South Florida',
    referenceId: 'noaa/8722670',
    latitudes: [25.8, 27],
    seaLon: -79.9,
    landward: 'west',
  },
  {
    name: 'Landes and Médoc',
    referenceId: 'ticon/mimizan-6144-fra-refmar',
    latitudes: [43.7, 45.4],
    seaLon: -1.6,
    landward: 'east',
  },
  {
    name: 'Northern New South Wales',
    referenceId: 'ticon/yamba-60130-aus-bom',
    latitudes: [-30.2, -27.95],
    seaLon: 153.8,
    landward: 'west',
  },
];

/** Returns evenly spaced points about 100 m inland of the ocean shore. */
export function listShorePoints(coast: BarrierCoast, pointCount: number): Coordinates[] {
  const [southLat, northLat] = coast.latitudes;
  const stepDegrees = coast.landward === 'east' ? 0.0005 : -0.0005;
  return Array.from({ length: pointCount }, (_, index) => {
    const lat = southLat + ((northLat - southLat) * index) / (pointCount - 1);
    let lon = coast.seaLon;
    while (isSea(lat, lon)) lon += stepDegrees;
    return { lat, lon: lon + 2 * stepDegrees };
  });
}

/** Returns ten days of hourly levels of a pure semidiurnal tide. */
export function buildSeaLevels(tide: {
  start: Date;
  highTimeMs: number;
  rangeM: number;
}): SeaLevel[] {
  return Array.from({ length: 240 }, (_, hour) => {
    const timeMs = tide.start.getTime() + hour * HOUR_MS;
    const radians = (2 * Math.PI * (timeMs - tide.highTimeMs)) / (12.42 * HOUR_MS);
    return { time: new Date(timeMs).toISOString(), heightM: (tide.rangeM / 2) * Math.cos(radians) };
  });
}
