import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BeachScene } from '../../../components/scene/BeachScene';
import type { SceneState } from '../../../components/scene/sceneState';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { size, spacing } from '../../../theme/tokens';

interface HomeHeaderProps {
  placeName: string;
  summary: string;
  scene: SceneState;
  onPressPlace: () => void;
  onPressRoutine: () => void;
}

/** Heights below the title: open sky, the sea and sand, and the sand behind the date selector. */
const PORTRAIT_HEIGHTS = { sky: 58, shore: 56, fade: 60, scale: 1 };
const LANDSCAPE_HEIGHTS = { sky: 4, shore: 28, fade: 50, scale: 0.6 };

export function HomeHeader({
  placeName,
  summary,
  scene,
  onPressPlace,
  onPressRoutine,
}: HomeHeaderProps) {
  const { t } = useTranslation();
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
        style={[styles.titleRow, { paddingHorizontal: getSidePadding(size.twoColumnMax) }]}
      >
        <Touchable
          aria-label={t('selection.switcher.open', { name: placeName })}
          accessibilityHint={summary}
          style={styles.placeButton}
          onPress={onPressPlace}
        >
          <View style={styles.name}>
            <Text variant="heading" numberOfLines={2} style={styles.nameText}>
              {placeName}
            </Text>
            <Icon icon={ChevronDown} />
          </View>
          <Text variant="bodyStrong" style={styles.summary}>
            {summary || ' '}
          </Text>
        </Touchable>
        <IconButton
          icon={SlidersHorizontal}
          variant="glass"
          label={t('home.editRoutine')}
          onPress={onPressRoutine}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, pointerEvents: 'none' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  placeButton: { flexShrink: 1, gap: 2 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nameText: { flexShrink: 1 },
  summary: { opacity: 0.8 },
});
