import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the platform's feedback: a ripple on Android, a fade elsewhere. */
export function Touchable({ style, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const hasRipple = Platform.OS === 'android';
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={({ pressed }) => [
        hasRipple && styles.rippleBounds,
        style,
        pressed && !hasRipple && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
});
