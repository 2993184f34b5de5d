import { getScreenPoint, type MapRegion, type Position } from '../map/mercator';
import { findNearestNode, listArrowAnchors } from './arrowLattice';

const BEACH = { lat: 38.679, lon: -9.336 };
const REGION = { ...BEACH, zoom: 11 };
const VIEWPORT = { width: 390, height: 844, center: { x: 195, y: 320 } };

const formatPosition = ({ lat, lon }: Position) => `${lat.toFixed(6)} ${lon.toFixed(6)}`;

function listPositions(region: MapRegion): string[] {
  return listArrowAnchors(BEACH, region, VIEWPORT).map(({ position }) => formatPosition(position));
}

it('draws each arrow where the map shows its coordinates', () => {
  const region = { lat: 38.71, lon: -9.4, zoom: 11.3 };
  const errors = listArrowAnchors(BEACH, region, VIEWPORT).map(({ x, y, position }) => {
    const point = getScreenPoint(position, region, VIEWPORT.center);
    return Math.hypot(point.x - x, point.y - y);
  });
  expect(Math.max(...errors)).toBeCloseTo(0);
});

it.each([
  ['pans', { lat: 38.69, lon: -9.32, zoom: 11 }],
  ['zooms in', { ...BEACH, zoom: 12.2 }],
])('keeps an arrow on its coordinates when the map %s', (_, region) => {
  const arrow = findNearestNode(BEACH, 11, { lat: 38.7, lon: -9.3 });
  expect(listPositions(region)).toContain(formatPosition(arrow));
});

it.each([3, 10.5, 11.49, 20])('draws a bounded number of arrows at zoom %d', (zoom) => {
  expect(listPositions({ ...BEACH, zoom }).length).toBeLessThan(350);
});

it('leaves the beach to its marker', () => {
  expect(listPositions(REGION)).not.toContain(formatPosition(BEACH));
});

it('resolves a tap beside the marker to the beach', () => {
  expect(findNearestNode(BEACH, 11, { lat: 38.68, lon: -9.335 })).toBe(BEACH);
});
