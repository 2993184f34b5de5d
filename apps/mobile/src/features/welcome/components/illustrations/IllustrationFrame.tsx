import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeachScene } from '../../../../components/scene/BeachScene';
import type { SceneState } from '../../../../components/scene/sceneState';
import { useTheme } from '../../../../theme/ThemeProvider';
import type { IllustrationLayout } from '../../hooks/useWelcomeLayout';

export interface IllustrationProps {
  layout: IllustrationLayout;
  /** Only the visible panel animates. */
  isActive: boolean;
}

interface IllustrationFrameProps {
  layout: IllustrationLayout;
  scene: SceneState;
  /** Skia nodes in design units, with the origin at the centre of the horizon. */
  drawing: ReactNode;
  /** The card that floats in the sky. */
  children: ReactNode;
}

const CARD_AREA = { width: 330, height: 170, centerY: -160 };
/** Keeps the cards' text smaller than the panel's title on a tablet. */
const MAX_CARD_SCALE = 1.35;

/** The beach behind a panel. It is decorative: the panel's text says the same. */
export function IllustrationFrame({ layout, scene, drawing, children }: IllustrationFrameProps) {
  const { isNight } = useTheme();
  const { width, height, scale, horizonY } = layout;
  return (
    <View aria-hidden testID="illustration" style={[styles.frame, { width, height }]}>
      <BeachScene
        {...layout}
        scene={isNight ? { ...scene, phase: 'night' } : scene}
        scale={2 * scale}
        arcHeight={74 * scale}
        hasParasol={false}
      >
        <Group transform={[{ translateX: width / 2 }, { translateY: horizonY }, { scale }]}>
          {drawing}
        </Group>
      </BeachScene>
      <View
        style={[
          styles.cards,
          {
            top: horizonY + CARD_AREA.centerY * scale - CARD_AREA.height / 2,
            left: (width - CARD_AREA.width) / 2,
            transform: [{ scale: Math.min(scale, MAX_CARD_SCALE) }],
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  cards: {
    position: 'absolute',
    width: CARD_AREA.width,
    height: CARD_AREA.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
