import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { MapRegion, Position } from '../../../domain/map/mercator';
import { listArrowAnchors, type Viewport } from '../../../domain/wind/arrowLattice';
import type { WindField } from '../../../domain/wind/windField';
import type { MapInsets } from '../../../platform/map';
import { useTheme } from '../../../theme/ThemeProvider';
import { drawWindArrows } from '../model/drawWindArrows';

/** The strip above the bottom inset that holds the map provider's logo. */
const LOGO_HEIGHT = 28;

interface WindArrowsProps {
  field: WindField;
  origin: Position;
  viewport: Viewport;
  insets: MapInsets;
  region: SharedValue<MapRegion>;
  hourIndex: SharedValue<number>;
}

/** Records a new picture on the UI thread whenever the map or the hour moves. */
export function WindArrows({
  field,
  origin,
  viewport,
  insets,
  region,
  hourIndex,
}: WindArrowsProps) {
  const { colors, isNight } = useTheme();
  const style = {
    outlineColor: isNight ? colors.background : colors.card,
    top: insets.top,
    bottom: viewport.height - insets.bottom - LOGO_HEIGHT,
  };
  const anchors = useDerivedValue(() => listArrowAnchors(origin, region.get(), viewport));
  const picture = useDerivedValue(() => {
    const frame = { anchors: anchors.get(), field, hourIndex: hourIndex.get(), ...style };
    return createPicture((canvas) => drawWindArrows(canvas, frame));
  });
  return (
    <View aria-hidden style={styles.overlay}>
      <Canvas style={{ width: viewport.width, height: viewport.height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
