import { readFileSync } from 'node:fs';
import { stations } from '@neaps/tide-database';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Coordinates } from '../../../src/common/schemas/coordinates.schema.js';
import { DAY_MS, HOUR_MS } from '../../../src/common/time/durations.js';
import { CATALOG_URL, parseCatalog } from '../../../src/modules/beaches/starter-beaches.js';
import {
  getStationCoordinates,
  isUsableStation,
} from '../../../src/modules/tides/stations/nearby-stations.js';
import { classifyTideSite } from '../../../src/modules/tides/tide-site.js';
import { tidePointSchema, tideSourceSchema } from '../../../src/modules/tides/tides.schemas.js';
import { TidesService } from '../../../src/modules/tides/tides.service.js';
import type { MarineData } from '../../../src/modules/tides/tides.types.js';
import { CARCAVELOS } from '../../support/provider-fixtures.js';
import { buildSeaLevels, WEEK } from '../../support/tide-accuracy.js';

const UNGAUGED_GOA = { lat: 15.55, lon: 73.75 };
const service = new TidesService();

function buildMarineData(rangeM: number): MarineData {
  const start = new Date(WEEK.start.getTime() - DAY_MS);
  return { status: 'available', seaLevels: buildSeaLevels({ start, highTimeMs: 0, rangeM }) };
}

function getTides(place: Coordinates, marine = buildMarineData(2)) {
  return service.getTides({ ...place, ...WEEK, marine });
}

describe('a coast with a station', () => {
  it('describes the station', () => {
    expect(getTides(CARCAVELOS).tideSource).toEqual({
      kind: 'station',
      confidence: 'high',
      stationName: 'Cascais',
      locality: 'Cascais',
      distanceKm: expect.closeTo(7.2, 0) as number,
      datum: 'LAT',
      stationsDisagree: false,
    });
  });

  it('credits the source of the station', () => {
    expect(getTides(CARCAVELOS).attributions[0]?.text).toContain('TICON-4');
  });

  it.each(['none', 'failed'] as const)('keeps its tide when the marine status is %s', (status) => {
    expect(getTides(CARCAVELOS, { status })).toEqual(getTides(CARCAVELOS));
  });

  it('has points past both ends of the range', () => {
    const { tidePoints } = getTides(CARCAVELOS);

    expect(Date.parse(tidePoints[0]!.time)).toBeLessThan(WEEK.start.getTime() - 3 * HOUR_MS);
    expect(Date.parse(tidePoints.at(-1)!.time)).toBeGreaterThan(WEEK.end.getTime() + 3 * HOUR_MS);
  });

  it('is negligible in the Baltic', () => {
    expect(getTides({ lat: 54.447, lon: 18.57 })).toMatchObject({
      tideSource: { kind: 'negligible' },
      tidePoints: [],
    });
  });
});

describe('any station', () => {
  const gaugeArbitrary = fc
    .constantFrom(...stations.filter(isUsableStation))
    .map(getStationCoordinates);

  it('returns alternating highs and lows', () => {
    fc.assert(
      fc.property(gaugeArbitrary, (gauge) => {
        const extremes = getTides(gauge).tidePoints.filter(({ type }) => type !== 'intermediate');
        return extremes.every(({ type }, index) => type !== extremes[index - 1]?.type);
      }),
      { seed: 1 },
    );
  });

  it('returns points in time order, at most an hour apart', () => {
    fc.assert(
      fc.property(gaugeArbitrary, (gauge) => {
        const timesMs = getTides(gauge).tidePoints.map(({ time }) => Date.parse(time));
        const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
        return gapsMs.every((gapMs) => gapMs > 0 && gapMs <= HOUR_MS);
      }),
      { seed: 2 },
    );
  });
});

describe('a coast without a station', () => {
  it('uses the modelled sea level at low confidence', () => {
    const { tideSource, tidePoints } = getTides(UNGAUGED_GOA);

    expect(tideSource).toMatchObject({ kind: 'model', confidence: 'low', stationName: null });
    expect(tidePoints.map(({ type }) => type)).toContain('high');
  });

  it.each<[string, MarineData, string]>([
    ['a mean range of 0.14 m', buildMarineData(0.14), 'negligible'],
    ['a mean range of 0.16 m', buildMarineData(0.16), 'model'],
    ['no marine data', { status: 'none' }, 'inland'],
    ['a failed request', { status: 'failed' }, 'unavailable'],
    ['waves but no sea level', { status: 'available', seaLevels: [] }, 'unavailable'],
  ])('with %s', (_name, marine, kind) => {
    expect(getTides(UNGAUGED_GOA, marine).tideSource.kind).toBe(kind);
  });
});

describe('an estuary or lagoon inside the coastline', () => {
  it.each([
    ['Alburrica', 38.655, -9.087, 'Cascais'],
    ['Rosário', 38.677, -9.013, 'Cascais'],
    ['Alcochete', 38.75, -8.973, 'Cascais'],
    ['Falkenstein', 53.563, 9.765, 'Cranz'],
    ['Övelgönne', 53.544, 9.905, 'Cranz'],
    ['Matilda Bay', -31.979, 115.822, 'Perth Barrack Street Jetty'],
  ])('%s gets a station even without marine data', (_name, lat, lon, stationName) => {
    expect(getTides({ lat, lon }, { status: 'none' }).tideSource).toMatchObject({
      kind: 'station',
      stationName,
    });
  });

  it('gets the modelled sea level where there is no station', () => {
    const riaDeAveiro = { lat: 40.729, lon: -8.649 };

    expect(getTides(riaDeAveiro).tideSource.kind).toBe('model');
  });
});

describe('away from the sea', () => {
  it.each([
    ['Brussels', 50.85, 4.35],
    ['Orlando', 28.54, -81.38],
    ['Sacramento', 38.58, -121.49],
    ['Lake Garda', 45.5, 10.6],
    ['Lake Michigan', 41.91, -87.62],
    ['Windermere', 54.36, -2.93],
    ['Philadelphia', 39.953, -75.165],
    ['Pinhal Novo', 38.63, -8.91],
    ['Wannsee', 52.438, 13.179],
    ['Lake Geneva', 46.21, 6.16],
    ['Lake Washington', 47.635, -122.276],
    ['the lake of Lacanau', 44.98, -1.13],
    ['the lake of Carcans, 4 km from the sea,', 45.068, -1.14],
  ])('%s is inland even with marine data', (_name, lat, lon) => {
    expect(getTides({ lat, lon })).toMatchObject({
      tideSource: { kind: 'inland' },
      tidePoints: [],
    });
  });

  it('a point at the gauge of a tidal river keeps it', () => {
    const bordeaux = stations.find(({ id }) => id === 'ticon/bordeaux-196-fra-refmar')!;

    expect(getTides(getStationCoordinates(bordeaux)).tideSource.stationName).toBe('Bordeaux');
  });
});

it('classifies no starter beach as inland', () => {
  const catalog = parseCatalog(readFileSync(CATALOG_URL));

  expect(catalog.filter((beach) => classifyTideSite(beach).kind === 'inland')).toEqual([]);
});

it('returns a valid prediction anywhere, the poles and the antimeridian included', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -900, max: 900 }),
      fc.integer({ min: -1800, max: 1800 }),
      (latTenths, lonTenths) => {
        const { tideSource, tidePoints } = getTides({ lat: latTenths / 10, lon: lonTenths / 10 });
        expect(tideSourceSchema.safeParse(tideSource).error).toBeUndefined();
        expect(tidePointSchema.array().safeParse(tidePoints).error).toBeUndefined();
      },
    ),
    {
      seed: 1,
      examples: [
        [900, 0],
        [-900, 1800],
        [-168, 1800],
        [-168, -1800],
      ],
    },
  );
});
