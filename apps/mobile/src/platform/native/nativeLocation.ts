import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { MINUTE_MS } from '../../domain/time/instant';
import type { DeviceLocation, PositionResult } from '../location';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
export const POSITION_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout, and indoors it may never settle. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestPosition(): Promise<PositionResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'denied' };
    const recentLocation = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
    });
    const { coords } = recentLocation ?? (await getCurrentPosition());
    return { position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    // Location services are off, or no position arrived in time.
    return { problem: 'unavailable' };
  }
}

export const nativeLocation: DeviceLocation = {
  requestPosition,
  openSystemSettings: () => Linking.openSettings(),
};
