import * as Location from 'expo-location';

import { nativeLocation, POSITION_TIMEOUT_MS } from './nativeLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);

function buildLocation(latitude: number, longitude: number): Location.LocationObject {
  const unknowns = { altitude: null, accuracy: null, altitudeAccuracy: null, heading: null };
  return { timestamp: 0, coords: { latitude, longitude, speed: null, ...unknowns } };
}

function setPermission(granted: boolean) {
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
    status: granted ? Location.PermissionStatus.GRANTED : Location.PermissionStatus.DENIED,
    canAskAgain: false,
    expires: 'never',
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  setPermission(true);
  library.getLastKnownPositionAsync.mockResolvedValue(null);
});

it('reports a denied permission', async () => {
  setPermission(false);
  expect(await nativeLocation.requestPosition()).toEqual({ problem: 'denied' });
});

it('returns a recent position without waiting for a new one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(buildLocation(38.7, -9.1));
  expect(await nativeLocation.requestPosition()).toEqual({ position: { lat: 38.7, lon: -9.1 } });
});

it('requests a new position when there is no recent one', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(buildLocation(43.3, -2));
  expect(await nativeLocation.requestPosition()).toEqual({ position: { lat: 43.3, lon: -2 } });
});

it('reports disabled location services as unavailable', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await nativeLocation.requestPosition()).toEqual({ problem: 'unavailable' });
});

it('reports a timeout as unavailable', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = nativeLocation.requestPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
  expect(await result).toEqual({ problem: 'unavailable' });
});
