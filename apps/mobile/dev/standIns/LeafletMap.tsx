import 'leaflet/dist/leaflet.css';

import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { wrapLongitude, type MapRegion, type Position } from '../../src/domain/map/mercator';
import { MIN_MAP_ZOOM, NO_MAP_INSETS, type MapInsets, type MapProps } from '../../src/platform/map';
import { useAdapters } from '../../src/services/ServicesProvider';
import { getMapColors } from '../../src/theme/mapColors';
import { useTheme } from '../../src/theme/ThemeProvider';
import { durationMs } from '../../src/theme/tokens';

const MAP_OPTIONS: Leaflet.MapOptions = {
  minZoom: MIN_MAP_ZOOM,
  maxZoom: 16,
  zoomSnap: 0,
  // An animated zoom emits no move events, so overlays could not follow it.
  zoomAnimation: false,
  fadeAnimation: false,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
};

function toPosition({ lat, lng }: Leaflet.LatLng): Position {
  return { lat, lon: wrapLongitude(lng) };
}

/** From the container's centre to the centre of the area inside the insets. */
function getCenterOffset({ top, right, bottom, left }: MapInsets) {
  return Leaflet.point((left - right) / 2, (top - bottom) / 2);
}

function getRegion(map: Leaflet.Map, insets: MapInsets): MapRegion {
  const center = map.unproject(map.project(map.getCenter()).add(getCenterOffset(insets)));
  return { ...toPosition(center), zoom: map.getZoom() };
}

function getContainerCenter(map: Leaflet.Map, { lat, lon, zoom }: MapRegion, insets: MapInsets) {
  return map.unproject(map.project([lat, lon], zoom).subtract(getCenterOffset(insets)), zoom);
}

/** The browser's map: Leaflet over the coastline tiles of the API's dev entry. */
export function LeafletMap({ ref, initialRegion, insets = NO_MAP_INSETS, ...handlers }: MapProps) {
  const colors = getMapColors(useTheme().isNight);
  const { baseUrl } = useAdapters().server;
  const isMotionReduced = useReducedMotion();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Leaflet.Map>(null);
  const regionRef = useRef(initialRegion);
  const isRealigningRef = useRef(false);

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      const options = { animate: !isMotionReduced, duration: durationMs.long / 1000 };
      const map = mapRef.current;
      map?.flyTo(getContainerCenter(map, region, insets), region.zoom, options);
    },
  }));

  const handleMove = useEffectEvent((map: Leaflet.Map, isComplete: boolean) => {
    if (isRealigningRef.current) return;
    regionRef.current = getRegion(map, insets);
    (isComplete ? handlers.onRegionChangeComplete : handlers.onRegionChange)?.(regionRef.current);
  });
  const handleClick = useEffectEvent((event: Leaflet.LeafletMouseEvent) =>
    handlers.onPress?.(toPosition(event.latlng)),
  );
  /** Keeps the region in the centre after the size or the insets change. */
  const realignMap = useEffectEvent(() => {
    const [map, region] = [mapRef.current, regionRef.current];
    isRealigningRef.current = true;
    map?.invalidateSize({ pan: false });
    map?.setView(getContainerCenter(map, region, insets), region.zoom, { animate: false });
    isRealigningRef.current = false;
  });

  useEffect(() => {
    const container = containerRef.current!;
    const map = Leaflet.map(container, MAP_OPTIONS);
    mapRef.current = map;
    map.on('move', () => handleMove(map, false));
    map.on('moveend', () => handleMove(map, true));
    map.on('click', (event) => handleClick(event));
    const observer = new ResizeObserver(() => realignMap());
    observer.observe(container);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => realignMap(), [insets.top, insets.right, insets.bottom, insets.left]);

  useEffect(() => {
    const query = new URLSearchParams({ land: colors.land, label: colors.label });
    const tiles = Leaflet.tileLayer(`${baseUrl}/dev/map-tiles/{z}/{x}/{y}?${query}`, {
      crossOrigin: true,
    }).addTo(mapRef.current!);
    return () => void tiles.remove();
  }, [baseUrl, colors]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.water }}
    />
  );
}
