import { buildWindGrid } from '../../../test/buildWindGrid';
import { createWindField, sampleWind } from './windField';

const GRID_POINT = { lat: 38.7, lon: -9.3 };
const BETWEEN_COLUMNS = { lat: 38.7, lon: -9.375 };

function buildField(
  overrideWind?: NonNullable<Parameters<typeof buildWindGrid>[0]>['overrideWind'],
) {
  return createWindField(buildWindGrid({ overrideWind }));
}

it('gives a grid point its own values', () => {
  const field = buildField(({ lat, lon }) =>
    lat === 38.85 && lon === -9.6 ? { windKmh: 10, gustKmh: 14, windDirDeg: 90 } : {},
  );
  const wind = sampleWind(field, { lat: 38.85, lon: -9.6 }, 0)!;
  expect([wind.windKmh, wind.gustKmh!, wind.windDirDeg].map(Math.round)).toEqual([10, 14, 90]);
});

it('interpolates the speed between points', () => {
  const field = buildField(({ lon }) => ({ windKmh: lon < -9.4 ? 10 : 20 }));
  expect(sampleWind(field, BETWEEN_COLUMNS, 0)?.windKmh).toBeCloseTo(15);
});

it('interpolates 350° and 20° through north', () => {
  const field = buildField(({ lon }) => ({ windDirDeg: lon < -9.4 ? 350 : 20 }));
  expect(sampleWind(field, BETWEEN_COLUMNS, 0)?.windDirDeg).toBeCloseTo(5);
});

it('interpolates between hours', () => {
  const field = buildField(({ hourIndex }) => ({ windKmh: hourIndex * 8 }));
  expect(sampleWind(field, GRID_POINT, 1.25)?.windKmh).toBeCloseTo(10);
});

it('does not count a missing neighbour as calm', () => {
  const field = buildField(({ lon }) => (lon < -9.4 ? { windKmh: null } : {}));
  expect(sampleWind(field, { lat: 38.7, lon: -9.34 }, 0)?.windKmh).toBeCloseTo(26);
});

it('has no wind where most neighbours are missing', () => {
  const field = buildField(({ lon }) => (lon < -9.4 ? { windDirDeg: null } : {}));
  expect(sampleWind(field, { lat: 38.7, lon: -9.42 }, 0)).toBeNull();
});

it('reports a missing gust as null', () => {
  const field = buildField(() => ({ gustKmh: null }));
  expect(sampleWind(field, GRID_POINT, 0)?.gustKmh).toBeNull();
});

it.each([
  { lat: 38.39, lon: -9.3 },
  { lat: 39.01, lon: -9.3 },
  { lat: 38.7, lon: -9.61 },
  { lat: 38.7, lon: -8.99 },
])('has no wind outside the grid, at %j', (position) => {
  expect(sampleWind(buildField(), position, 0)).toBeNull();
});
