import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../../../theme/ThemeProvider';
import { radius, spacing } from '../../../../theme/tokens';
import { useEntranceProgress } from '../../hooks/useIllustrationMotion';

interface FloatingPaneProps {
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that rises into the sky when its panel becomes active. */
export function FloatingPane({ isActive, style, children }: FloatingPaneProps) {
  const { colors, floatingShadow } = useTheme();
  const progress = useEntranceProgress(isActive, 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 24 * (1 - progress.get()) }, { scale: 0.9 + 0.1 * progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.pane,
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: floatingShadow },
        style,
        entranceStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pane: {
    maxWidth: '100%',
    padding: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.card,
  },
});
