import { expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/common/time/durations.js';
import { windGridSchema } from '../../src/modules/wind-grid/wind-grid.schemas.js';
import { CARCAVELOS, createUncachedPoint, useFrozenClock } from '../support/provider-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const clock = useFrozenClock('2027-07-01T09:59:00.000Z');

async function getWindGrid(point = CARCAVELOS) {
  const response = await server.request.get('/wind-grid').query(point).expect(200);
  return windGridSchema.parse(response.body);
}

it('lists 5 × 5 points by latitude, then by longitude', async () => {
  const { latitudes, longitudes, points } = await getWindGrid();
  expect(latitudes).toEqual([38.4, 38.55, 38.7, 38.85, 39]);
  expect(longitudes).toEqual([-9.6, -9.45, -9.3, -9.15, -9]);
  expect(points).toHaveLength(25);
  expect(points[7]).toMatchObject({ lat: 38.55, lon: -9.3 });
});

it('has wind that varies between points', async () => {
  const { points } = await getWindGrid();
  expect(new Set(points.map(({ windKmh }) => windKmh[0])).size).toBeGreaterThan(5);
});

it('agrees with the forecast at a lattice point', async () => {
  const { times, points } = await getWindGrid();
  const { body } = await server.request.get('/forecast?lat=38.7&lon=-9.3').expect(200);
  expect(body.hours).toContainEqual(
    expect.objectContaining({
      time: times[10],
      windKmh: points[12]?.windKmh[10],
      gustKmh: points[12]?.gustKmh[10],
      windDirDeg: points[12]?.windDirDeg[10],
    }),
  );
});

it('still reaches 48 hours ahead just before its cache entry expires', async () => {
  const point = createUncachedPoint();
  const { issuedAt } = await getWindGrid(point);
  clock.advance(3 * HOUR_MS - MINUTE_MS);
  const grid = await getWindGrid(point);
  expect(grid.issuedAt).toBe(issuedAt);
  expect(Date.parse(String(grid.times.at(-1))) + HOUR_MS).toBeGreaterThan(
    Date.now() + 48 * HOUR_MS,
  );
  expect(grid.points[0]?.gustKmh).not.toContain(null);
});

it('rejects a missing coordinate', async () => {
  const response = await server.request.get('/wind-grid?lat=1').expect(400);
  expect(response.body.error.details).toMatchObject([{ field: 'lon' }]);
});
