import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { getRegionFromBounds, getScreenPoint, projectPosition, unprojectPoint } from './mercator';

const CENTER = { x: 200, y: 300 };

it('projects the edge of the Web Mercator world to the top', () => {
  expect(projectPosition({ lat: 85.051129, lon: 0 }).y).toBeCloseTo(0, 6);
});

it('unprojects what it projects', () => {
  const position = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -179, max: 179, noNaN: true }),
  });
  fc.assert(
    fc.property(position, ({ lat, lon }) => {
      expect(unprojectPoint(projectPosition({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 8) as number,
        lon: expect.closeTo(lon, 8) as number,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps a position across the antimeridian next to the centre', () => {
  const region = { lat: -17, lon: 179.5, zoom: 0 };
  expect(getScreenPoint({ lat: -17, lon: -179.5 }, region, CENTER).x).toBeCloseTo(200 + 256 / 360);
});

it('centres a region between the projected edges of its bounds', () => {
  const region = getRegionFromBounds({ north: 70, south: 50, centerLon: 10, lonSpan: 20 }, 400);
  const top = getScreenPoint({ lat: 70, lon: 10 }, region, CENTER).y;
  const bottom = getScreenPoint({ lat: 50, lon: 10 }, region, CENTER).y;
  expect((top + bottom) / 2).toBeCloseTo(CENTER.y);
});

it.each([45, -315])('derives the zoom from a longitude span of %d°', (lonSpan) => {
  expect(getRegionFromBounds({ north: 1, south: -1, centerLon: 180, lonSpan }, 256).zoom).toBe(3);
});
