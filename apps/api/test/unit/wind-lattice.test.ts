import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findLatticeWindow } from '../../src/modules/wind-grid/wind-lattice.js';

const createPoints = (maxLat: number, maxLon: number) =>
  fc.record({
    lat: fc.double({ min: -maxLat, max: maxLat, noNaN: true }),
    lon: fc.double({ min: -maxLon, max: maxLon, noNaN: true }),
  });

it('gives neighbouring beaches the same window', () => {
  expect(findLatticeWindow({ lat: 38.679, lon: -9.336 })).toEqual(
    findLatticeWindow({ lat: 38.693, lon: -9.372 }),
  );
});

it('surrounds the point with two lattice lines on each side', () => {
  fc.assert(
    fc.property(createPoints(89, 178), (point) => {
      const { latitudes, longitudes } = findLatticeWindow(point);
      expect(latitudes.filter((lat) => lat < point.lat).length).toBeOneOf([2, 3]);
      expect(longitudes.filter((lon) => lon < point.lon).length).toBeOneOf([2, 3]);
    }),
    { seed: 1 },
  );
});

it('stays within valid coordinates at the poles and the antimeridian', () => {
  fc.assert(
    fc.property(createPoints(90, 180), (point) => {
      const { latitudes, longitudes } = findLatticeWindow(point);
      expect(Math.max(...latitudes.map(Math.abs))).toBeLessThanOrEqual(90);
      expect(Math.max(...longitudes.map(Math.abs))).toBeLessThanOrEqual(180);
    }),
    { seed: 1, examples: [[{ lat: 90, lon: 180 }], [{ lat: -16.8, lon: -180 }]] },
  );
});
