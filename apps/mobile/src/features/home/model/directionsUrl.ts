import { Platform } from 'react-native';

import type { PlaceLocation } from '../../../domain/records/place';

/** A link that the phone's maps app opens as a route to the place. */
export function buildDirectionsUrl({ lat, lon }: PlaceLocation): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`;
}
