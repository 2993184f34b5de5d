import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { useScreenLayout } from '../ui/useScreenLayout';
import { BeachScene } from './BeachScene';
import type { SceneState } from './sceneState';

interface SceneCardProps {
  scene: SceneState;
  /** A chip that sits in the sky. */
  badge: ReactNode;
  children: ReactNode;
}

/** The picture's heights at scale 1. A taller picture is drawn larger, up to `MAX_SCALE`. */
const HEIGHTS = { picture: 160, shore: 65, arc: 28 };
const MAX_SCALE = 1.4;
/** Below the badge: a strip of sky and the shore. */
const MIN_SCENERY_HEIGHT = 84;

/** A main card with the scene above its content, or beside it on a wide screen. */
export function SceneCard({ scene, badge, children }: SceneCardProps) {
  const { isWide } = useScreenLayout();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = Math.min(height / HEIGHTS.picture, MAX_SCALE);
  return (
    <Card variant="hero" style={[styles.card, isWide && styles.wideCard]}>
      <View
        style={[styles.picture, isWide ? styles.sidePicture : styles.topPicture]}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        {width > 0 && (
          <View style={styles.canvas}>
            <BeachScene
              scene={scene}
              width={width}
              height={height}
              horizonY={height - HEIGHTS.shore * scale}
              arcHeight={HEIGHTS.arc * scale}
              scale={scale}
            />
          </View>
        )}
        {badge}
      </View>
      <View style={[styles.content, isWide && styles.sideContent]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  wideCard: { flexDirection: 'row' },
  picture: {
    alignItems: 'flex-start',
    padding: spacing.md,
    paddingBottom: MIN_SCENERY_HEIGHT,
    borderTopLeftRadius: radius.hero,
    overflow: 'hidden',
  },
  topPicture: { borderTopRightRadius: radius.hero },
  sidePicture: { width: '40%', borderBottomLeftRadius: radius.hero },
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  content: { gap: spacing.md, padding: spacing.lg },
  sideContent: { flex: 1, justifyContent: 'center' },
});
