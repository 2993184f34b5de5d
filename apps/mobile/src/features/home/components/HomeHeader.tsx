import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SceneHeader } from '../../../components/scene/SceneHeader';
import type { SceneState } from '../../../components/scene/sceneState';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { spacing } from '../../../theme/tokens';

interface HomeHeaderProps {
  placeName: string;
  summary: string;
  scene: SceneState;
  onPressPlace: () => void;
  onPressRoutine: () => void;
}

export function HomeHeader({
  placeName,
  summary,
  scene,
  onPressPlace,
  onPressRoutine,
}: HomeHeaderProps) {
  const { t } = useTranslation();
  return (
    <SceneHeader scene={scene}>
      <View style={styles.titleRow}>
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
    </SceneHeader>
  );
}

const styles = StyleSheet.create({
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
