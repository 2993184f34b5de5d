import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { MapRegion, Position } from '../../../domain/map/mercator';
import { listArrowAnchors, type Viewport } from '../../../domain/wind/arrowLattice';
import type { WindField } from '../../../domain/wind/windField';
import { useTheme } from '../../../theme/ThemeProvider';
import { drawWindArrows } from '../model/drawWindArrows';

interface WindArrowsProps {
  field: WindField;
  origin: Position;
  viewport: Viewport;
  region: SharedValue<MapRegion>;
  hourIndex: SharedValue<number>;
}

/** Records a new picture on the UI thread whenever the map or the hour moves. */
export function WindArrows({ field, origin, viewport, region, hourIndex }: WindArrowsProps) {
  const { colors, isNight } = useTheme();
  const outlineColor = isNight ? colors.background : colors.card;
  const anchors = useDerivedValue(() => listArrowAnchors(origin, region.get(), viewport));
  const picture = useDerivedValue(() => {
    const frame = { anchors: anchors.get(), field, hourIndex: hourIndex.get(), outlineColor };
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
