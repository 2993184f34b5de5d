import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'danger';

const VARIANT_ROLES: Record<ButtonVariant, { background?: ColorRole; foreground: ColorRole }> = {
  primary: { foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'errorContainer', foreground: 'error' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_ROLES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.primary, colors.primaryDeep]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size={18} color={colors[foreground]} />}
        {icon && !isLoading && <Icon icon={icon} color={foreground} />}
        <Text
          variant={variant === 'text' ? 'bodyStrong' : 'cardTitle'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  textButton: { minHeight: size.touchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
