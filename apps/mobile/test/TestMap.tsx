import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapProps } from '../src/platform/map';

/** Drive it with `fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region)`. */
export function TestMap({ ref, onRegionChange, onRegionChangeComplete }: MapProps) {
  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      onRegionChange?.(region);
      onRegionChangeComplete?.(region);
    },
  }));
  return <View testID="map" />;
}
