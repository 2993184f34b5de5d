import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SceneHeader } from '../../../components/scene/SceneHeader';
import type { SceneState } from '../../../components/scene/sceneState';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface PreviewHeaderProps {
  scene: SceneState;
  title: string;
  subtitle: string;
  onPressClose: () => void;
}

export function PreviewHeader({ scene, title, subtitle, onPressClose }: PreviewHeaderProps) {
  const { t } = useTranslation();
  return (
    <SceneHeader scene={scene}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="bodyStrong">{subtitle}</Text>
        </View>
        <IconButton icon={X} variant="glass" label={t('common.close')} onPress={onPressClose} />
      </View>
    </SceneHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
