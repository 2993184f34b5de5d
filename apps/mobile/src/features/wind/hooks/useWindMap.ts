import { useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { MapRegion, Position } from '../../../domain/map/mercator';
import type { Place } from '../../../domain/records/place';
import { findNearestNode } from '../../../domain/wind/arrowLattice';
import { sampleWind } from '../../../domain/wind/windField';
import { playSelectionHaptic } from '../../../platform/haptics';
import type { MapHandle } from '../../../platform/map';
import { useHourControl } from './useHourControl';
import { useMapLayout } from './useMapLayout';
import type { WindData } from './useWindData';

export function useWindMap(place: Place, data: WindData | undefined) {
  const layout = useMapLayout();
  const control = useHourControl(place, data?.grid.times ?? []);
  const mapRef = useRef<MapHandle>(null);
  const beach = useMemo(() => ({ lat: place.lat, lon: place.lon }), [place.lat, place.lon]);
  const beachRegion = { ...beach, zoom: layout.initialZoom };
  // Shared, so that the overlays follow the map without a render.
  const region = useSharedValue<MapRegion>(beachRegion);
  const [calloutPosition, setCalloutPosition] = useState<Position | null>(null);

  /** A tap on the open arrow, or where there is none, closes the callout. */
  function toggleCallout(tap: Position) {
    const node = findNearestNode(beach, region.get().zoom, tap);
    const isOpen = node.lat === calloutPosition?.lat && node.lon === calloutPosition.lon;
    const hasArrow = data && sampleWind(data.field, node, control.hourIndex.get()) !== null;
    if (isOpen || !hasArrow) return setCalloutPosition(null);
    playSelectionHaptic();
    setCalloutPosition(node);
  }

  return {
    layout,
    control,
    mapRef,
    beach,
    beachRegion,
    region,
    calloutPosition,
    toggleCallout,
    trackRegion: (nextRegion: MapRegion) => region.set(nextRegion),
    recenterMap: () => mapRef.current?.moveToRegion(beachRegion),
  };
}
