import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import type { Viewport } from '../../../domain/wind/arrowLattice';
import type { MapInsets } from '../../../platform/map';
import { size, spacing } from '../../../theme/tokens';

const SIDE_PANEL_WIDTH = 340;
const ESTIMATED_PANEL_HEIGHT = 200;
/** At this zoom the wind grid fills a screen whose longer side is `PHONE_LENGTH` points. */
const PHONE_ZOOM = 11;
const PHONE_LENGTH = 850;

/** Places the panel below the map, or beside it in landscape, and derives the area it leaves. */
export function useMapLayout() {
  const screen = useScreenLayout();
  const [mapSize, setMapSize] = useState({ width: screen.width, height: screen.height });
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const [headerHeight, setHeaderHeight] = useState(size.touchTarget + spacing.sm);
  const { width, height } = mapSize;

  const sidePadding = screen.getSidePadding(width);
  const headerTop = screen.insets.top + spacing.md;
  const panelBottom = screen.tabBarClearance - spacing.xs;
  const top = headerTop + headerHeight;
  const right = screen.insets.right;
  const bottom = screen.isShort ? panelBottom : panelBottom + panelHeight;
  const left = screen.isShort ? sidePadding + SIDE_PANEL_WIDTH : screen.insets.left;

  const insets = useMemo<MapInsets>(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left],
  );
  const viewport = useMemo<Viewport>(() => {
    const center = { x: (width + left - right) / 2, y: (height + top - bottom) / 2 };
    return { width, height, center };
  }, [width, height, top, right, bottom, left]);

  const panelMargin = screen.getSidePadding(size.singleColumnMax);
  return {
    insets,
    viewport,
    initialZoom: PHONE_ZOOM + Math.max(0, Math.log2(Math.max(width, height) / PHONE_LENGTH)),
    headerStyle: { top: headerTop, left: sidePadding, right: sidePadding },
    noticesStyle: { marginLeft: screen.isShort ? SIDE_PANEL_WIDTH + spacing.md : 0 },
    panelStyle: screen.isShort
      ? { bottom: panelBottom, left: sidePadding, width: SIDE_PANEL_WIDTH }
      : { bottom: panelBottom, left: panelMargin, right: panelMargin },
    measureMap: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A hidden tab can measure zero.
      if (layout.width > 0) setMapSize({ width: layout.width, height: layout.height });
    },
    measureHeader: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.height > 0) setHeaderHeight(layout.height);
    },
    measurePanel: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.height > 0) setPanelHeight(layout.height);
    },
  };
}
