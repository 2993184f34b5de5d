import { stations } from '@neaps/tide-database';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Coordinates } from '../../../src/common/schemas/coordinates.schema.js';
import {
  findNearbyStations,
  getStationCoordinates,
  isUsableStation,
} from '../../../src/modules/tides/stations/nearby-stations.js';
import { selectStation } from '../../../src/modules/tides/stations/select-station.js';
import { rateConfidence } from '../../../src/modules/tides/tide-source.js';
import {
  BARRIER_COASTS,
  compareStations,
  getStation,
  listShorePoints,
} from '../../support/tide-accuracy.js';

const OCEAN_CITY = { lat: 38.38, lon: -75.064 };
const OCEAN_CITY_PIER_ID = 'noaa/8570280';

function requireSelection(place: Coordinates) {
  const selection = selectStation(place, findNearbyStations(place));
  if (!selection) throw new Error(`No station is selected at ${place.lat}, ${place.lon}.`);
  return selection;
}

describe('on an open coast', () => {
  it.each([
    ['Ocean City', OCEAN_CITY, OCEAN_CITY_PIER_ID],
    ['Lacanau', { lat: 45.001, lon: -1.203 }, 'ticon/mimizan-6144-fra-refmar'],
    ['Cap Ferret', { lat: 44.64, lon: -1.258 }, 'ticon/mimizan-6144-fra-refmar'],
    ['Long Beach Island', { lat: 39.64, lon: -74.18 }, 'noaa/8534720'],
    ['Fire Island', { lat: 40.643, lon: -73.155 }, 'noaa/8534720'],
  ])('%s gets the ocean tide and not that of its lagoon', (_name, place, referenceId) => {
    const { station } = requireSelection(place);

    expect(compareStations(station, getStation(referenceId))).toBeLessThan(30);
  });

  it.each(BARRIER_COASTS)('$name is mostly within 30 minutes of the ocean tide', (coast) => {
    const errors = listShorePoints(coast, 10).map((point) =>
      compareStations(requireSelection(point).station, getStation(coast.referenceId)),
    );

    expect(errors.filter((minutes) => minutes <= 30).length).toBeGreaterThanOrEqual(8);
  });

  it('prefers the better of two records of one gauge', () => {
    const matosinhos = { lat: 41.176, lon: -8.693 };

    expect(requireSelection(matosinhos).station.id).toBe('ticon/vigo-vigo-esp-ieo');
  });

  it.each([
    ['Scheveningen', { lat: 52.113, lon: 4.278 }, 'Scheveningen'],
    ['Omaha Beach', { lat: 49.371, lon: -0.88 }, 'Ouistreham'],
  ])('%s does not get a distant gauge that the tide reaches earlier', (_name, place, expected) => {
    expect(requireSelection(place).station.name).toBe(expected);
  });

  it('ignores an open-coast gauge past a cape where two tides meet', () => {
    const nausetBeach = { lat: 41.81, lon: -69.936 };

    expect(requireSelection(nausetBeach).station.name).toBe('Chatham Harbor');
  });
});

describe('in sheltered water', () => {
  it.each([
    ['Arcachon Bay', { lat: 44.655, lon: -1.198 }, 'Arcachon Eyrac'],
    ['San Francisco Bay', { lat: 37.763, lon: -122.273 }, 'Alameda'],
    ['Waitematā Harbour', { lat: -36.847, lon: 174.831 }, 'Auckland'],
  ])('a beach in %s keeps the gauge of its bay', (_name, place, stationName) => {
    expect(requireSelection(place).station.name).toBe(stationName);
  });
});

describe('on an isthmus', () => {
  it.each([
    ['north of Cape Cod', { lat: 41.739, lon: -70.38 }, 'Barnstable Harbor'],
    ['south of Cape Cod', { lat: 41.636, lon: -70.335 }, 'Hyannis Port'],
    ['north of Panama', { lat: 9.6, lon: -79.62 }, 'Cristobal'],
    ['west of Auckland', { lat: -36.954, lon: 174.468 }, 'Manukau'],
  ])('a beach %s gets a gauge on its own side', (_name, place, stationName) => {
    expect(requireSelection(place).station.name).toBe(stationName);
  });

  it('selects no station when the only ones are on the other sea', () => {
    const caribbeanShore = { lat: 9.6, lon: -79.62 };
    const pacificStations = findNearbyStations(caribbeanShore).filter(
      ({ station }) => station.name === 'Balboa',
    );

    expect(pacificStations).not.toEqual([]);
    expect(selectStation(caribbeanShore, pacificStations)).toBeNull();
  });
});

describe('at a gauge', () => {
  it('keeps a lagoon gauge that is next to the ocean', () => {
    const lagoonGauge = getStation('noaa/8570255');

    expect(requireSelection(getStationCoordinates(lagoonGauge)).station).toBe(lagoonGauge);
  });

  it('keeps any gauge, or another record of it', () => {
    fc.assert(
      fc.property(fc.constantFrom(...stations.filter(isUsableStation)), (gauge) => {
        const { station, distanceKm } = requireSelection(getStationCoordinates(gauge));
        return distanceKm < 0.001 || station.name === gauge.name;
      }),
      { seed: 1 },
    );
  });
});

describe('confidence', () => {
  it.each([
    [10, false, 'high'],
    [10.1, false, 'medium'],
    [50, false, 'medium'],
    [50.1, false, 'low'],
    [10, true, 'medium'],
    [50, true, 'low'],
    [150, true, 'low'],
  ])('at %d km with stationsDisagree %s is %s', (distanceKm, stationsDisagree, expected) => {
    expect(rateConfidence({ distanceKm, stationsDisagree, isGaugeSheltered: false })).toBe(
      expected,
    );
  });

  it('is not high when an ocean beach has only a lagoon gauge', () => {
    const capFerret = { lat: 44.64, lon: -1.258 };
    const lagoonGauges = findNearbyStations(capFerret).filter(({ distanceKm }) => distanceKm <= 10);

    expect(rateConfidence(selectStation(capFerret, lagoonGauges)!)).toBe('medium');
  });

  it('reports disagreement where a nearer gauge is hours later', () => {
    expect(requireSelection(OCEAN_CITY).stationsDisagree).toBe(true);
  });

  it('reports no disagreement among consistent gauges', () => {
    expect(requireSelection({ lat: 37.806, lon: -122.455 }).stationsDisagree).toBe(false);
  });
});
