import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getRegionFromBounds, type MapRegion } from '../../domain/map/mercator';
import { getMapColors } from '../../theme/mapColors';
import { useTheme } from '../../theme/ThemeProvider';
import { durationMs } from '../../theme/tokens';
import { MIN_MAP_ZOOM, NO_MAP_INSETS, type MapProps } from '../map';
import { createGoogleMapStyle } from './googleMapStyle';

function toCamera({ lat, lon, zoom }: MapRegion) {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

export function GoogleMap({ ref, initialRegion, insets = NO_MAP_INSETS, ...handlers }: MapProps) {
  const { isNight } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const regionRef = useRef(initialRegion);
  const [viewWidth, setViewWidth] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => createGoogleMapStyle(getMapColors(isNight)), [isNight]);

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      const camera = toCamera(region);
      if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration: durationMs.long });
    },
  }));

  // Keeps the region in the centre after the size or the insets change.
  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(toCamera(regionRef.current));
  }, [isReady, viewWidth, insets.top, insets.right, insets.bottom, insets.left]);

  /** Google reports the bounds of the area inside the padding. */
  function reportRegion(bounds: Region, listener: MapProps['onRegionChange']) {
    const width = viewWidth - insets.left - insets.right;
    if (!isReady || width <= 0 || bounds.longitudeDelta === 0) return;
    const north = bounds.latitude + bounds.latitudeDelta / 2;
    const south = bounds.latitude - bounds.latitudeDelta / 2;
    const { longitude: centerLon, longitudeDelta: lonSpan } = bounds;
    regionRef.current = getRegionFromBounds({ north, south, centerLon, lonSpan }, width);
    listener?.(regionRef.current);
  }

  function reportPress({ latitude, longitude }: LatLng) {
    handlers.onPress?.({ lat: latitude, lon: longitude });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        customMapStyle={mapStyle}
        initialCamera={toCamera(initialRegion)}
        // Android crashes when padding is set before the map is ready.
        mapPadding={isReady ? insets : undefined}
        paddingAdjustmentBehavior="never"
        minZoomLevel={MIN_MAP_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChange={(bounds) => reportRegion(bounds, handlers.onRegionChange)}
        onRegionChangeComplete={(bounds) => reportRegion(bounds, handlers.onRegionChangeComplete)}
        onPress={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
        onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      />
    </View>
  );
}
