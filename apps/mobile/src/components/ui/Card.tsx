import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** `hero` is a screen's main card; `gradient` is the sky-to-sand highlight. */
  variant?: 'plain' | 'hero' | 'gradient';
}

export function Card({ variant = 'plain', style, children, ...props }: CardProps) {
  const { colors, cardShadow } = useTheme();
  return (
    <View
      style={[
        styles.card,
        variant === 'hero' && styles.hero,
        { backgroundColor: colors.card, boxShadow: cardShadow },
        style,
      ]}
      {...props}
    >
      {variant === 'gradient' && (
        <LinearGradient
          colors={[colors.gradientStart, colors.gradientEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
  hero: { padding: spacing.xl, borderRadius: radius.hero },
  gradient: { borderRadius: radius.card },
});
