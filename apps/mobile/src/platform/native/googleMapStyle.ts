import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '../../theme/mapColors';

function paintFeature(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hideFeature(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** A quiet map in the app's palette, so that pins and wind arrows stand out. */
export function createGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    paintFeature('all', 'geometry', colors.land),
    paintFeature('all', 'labels.text.fill', colors.label),
    paintFeature('all', 'labels.text.stroke', colors.land),
    paintFeature('poi.park', 'geometry', colors.park),
    paintFeature('road', 'geometry', colors.road),
    paintFeature('water', 'geometry', colors.water),
    hideFeature('all', 'labels.icon'),
    hideFeature('poi.business', 'all'),
    hideFeature('transit', 'all'),
  ];
}
