import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getScreenPoint, type MapRegion, type Position } from '../../../domain/map/mercator';
import type { Viewport } from '../../../domain/wind/arrowLattice';

export interface MapAnchorProps {
  position: Position;
  region: SharedValue<MapRegion>;
  viewport: Viewport;
}

const ANCHOR_SIZE = 48;

/** Keeps its child centred on `position` while the map moves. Touches pass through to the map. */
export function MapAnchor(props: MapAnchorProps & { children: ReactNode }) {
  const { position, region, viewport, children } = props;
  const anchorStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint(position, region.get(), viewport.center);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.anchor, anchorStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: -ANCHOR_SIZE / 2,
    left: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
