import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { BeachScene } from './scene/BeachScene';
import { FAIR_SCENE, type SceneState } from './scene/sceneState';
import { IconCircle } from './ui/IconCircle';
import { Text } from './ui/Text';
import { useScreenLayout } from './ui/useScreenLayout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  weather?: SceneState['weather'];
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

const SCENE_WIDTH = 232;
const SCENE_HEIGHT = 156;

/** An illustrated message that fills a screen: empty, expired, offline or failed. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  weather = 'clear',
  children,
}: EmptyStateProps) {
  const { colors, isNight } = useTheme();
  const { isShort } = useScreenLayout();
  return (
    <View style={[styles.container, isShort && styles.row]}>
      <View style={styles.illustration}>
        <View style={styles.scene}>
          <BeachScene
            scene={{ ...FAIR_SCENE, weather, phase: isNight ? 'night' : 'day' }}
            width={SCENE_WIDTH}
            height={SCENE_HEIGHT}
            horizonY={84}
            arcHeight={56}
          />
        </View>
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <IconCircle icon={icon} tone={tone} size={56} />
        </View>
      </View>
      <View style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  row: { flexDirection: 'row', gap: spacing.xxxl, paddingVertical: 0 },
  illustration: { alignItems: 'center' },
  scene: { borderRadius: radius.hero + spacing.md, overflow: 'hidden' },
  badge: { marginTop: -33, padding: 5, borderRadius: radius.pill },
  content: { flexShrink: 1, width: '100%', maxWidth: 380, gap: spacing.sm },
  actions: { gap: spacing.sm, paddingTop: spacing.md },
});
