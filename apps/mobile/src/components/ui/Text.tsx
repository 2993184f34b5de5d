import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { typography, type TextVariant } from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

/** Large variants are already legible, and would overflow at the full system scale. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  figure: 1.3,
  title: 1.4,
  heading: 1.6,
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
