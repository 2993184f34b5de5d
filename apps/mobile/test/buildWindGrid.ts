import type { WindGrid } from '../src/domain/forecast/types';
import { floorToHour, HOUR_MS, toIsoString, type Instant } from '../src/domain/time/instant';
import { TEST_NOW } from './builders';

interface WindValues {
  windKmh: number | null;
  gustKmh: number | null;
  windDirDeg: number | null;
}

interface WindGridOptions {
  issuedAt?: Instant;
  overrideWind?: (cell: { lat: number; lon: number; hourIndex: number }) => Partial<WindValues>;
}

const LATITUDES = [38.4, 38.55, 38.7, 38.85, 39];
const LONGITUDES = [-9.6, -9.45, -9.3, -9.15, -9];

/** 52 hours of a 26 km/h north-westerly around the test place. */
export function buildWindGrid({
  issuedAt = TEST_NOW,
  overrideWind,
}: WindGridOptions = {}): WindGrid {
  const times = Array.from({ length: 52 }, (_, index) =>
    toIsoString(floorToHour(issuedAt) + index * HOUR_MS),
  );
  const points = LATITUDES.flatMap((lat) =>
    LONGITUDES.map((lon) => {
      const values = times.map((_, hourIndex) => ({
        windKmh: 26,
        gustKmh: 38,
        windDirDeg: 315,
        ...overrideWind?.({ lat, lon, hourIndex }),
      }));
      return {
        lat,
        lon,
        windKmh: values.map((value) => value.windKmh),
        gustKmh: values.map((value) => value.gustKmh),
        windDirDeg: values.map((value) => value.windDirDeg),
      };
    }),
  );
  return {
    times,
    latitudes: LATITUDES,
    longitudes: LONGITUDES,
    points,
    source: 'Test provider',
    issuedAt: toIsoString(issuedAt),
    attributions: [{ text: 'Wind data by Test provider', url: 'https://example.com/' }],
    simulated: false,
    refreshFailed: false,
  };
}
