import type { Ref } from 'react';

import type { MapRegion, Position } from '../domain/map/mercator';

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_MAP_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** At this zoom the world is wider than any screen, so a region has one longitude span. */
export const MIN_MAP_ZOOM = 3;

export interface MapHandle {
  /** Animates unless Reduce Motion is on, and reports the move through both region callbacks. */
  moveToRegion: (region: MapRegion) => void;
}

/** A north-up, flat map that fills its parent and follows the Day or Night theme. */
export interface MapProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  /**
   * The edges that panels cover. A region's centre is the centre of the remaining area, and the
   * provider's logo stays inside that area.
   */
  insets?: MapInsets;
  /** Called on every frame of a move. */
  onRegionChange?: (region: MapRegion) => void;
  onRegionChangeComplete?: (region: MapRegion) => void;
  onPress?: (position: Position) => void;
}
