import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../theme/tokens';
import { useScreenLayout } from '../ui/useScreenLayout';
import { BeachScene } from './BeachScene';
import type { SceneState } from './sceneState';

/** Heights below the title: open sky, the sea and sand, and the sand behind the date selector. */
const PORTRAIT_HEIGHTS = { sky: 58, shore: 56, fade: 60, scale: 1 };
const LANDSCAPE_HEIGHTS = { sky: 4, shore: 28, fade: 50, scale: 0.6 };

/** The scene from the top edge of a screen, with `children` as a title row in its sky. */
export function SceneHeader({ scene, children }: { scene: SceneState; children: ReactNode }) {
  const { width, insets, isShort, getSidePadding } = useScreenLayout();
  const [titleHeight, setTitleHeight] = useState(50);
  const { sky, shore, fade, scale } = isShort ? LANDSCAPE_HEIGHTS : PORTRAIT_HEIGHTS;
  const paddingTop = insets.top + spacing.sm;
  const horizonY = paddingTop + titleHeight + sky;

  return (
    <View style={{ paddingTop, paddingBottom: sky + shore }}>
      <View style={styles.scene}>
        <BeachScene
          scene={scene}
          width={width}
          height={horizonY + shore + fade}
          horizonY={horizonY}
          arcHeight={36}
          scale={scale}
          fadeHeight={fade}
          hasParasol={!isShort}
        />
      </View>
      <View
        onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}
        style={{ paddingHorizontal: getSidePadding(size.twoColumnMax) }}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
