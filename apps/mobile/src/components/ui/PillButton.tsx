import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, spacing } from '../../theme/tokens';
import { controlVariantRoles, type ControlVariant } from './controlVariants';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  variant?: ControlVariant;
}

/** A compact action or choice. Mark a chosen one with `variant="filled"` and `aria-checked`. */
export function PillButton({
  label,
  icon,
  trailingIcon,
  variant = 'tonal',
  style,
  ...props
}: PillButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = controlVariantRoles[variant];
  return (
    <Touchable style={[styles.pill, { backgroundColor: colors[background] }, style]} {...props}>
      {icon && <Icon icon={icon} color={foreground} size={17} />}
      <Text variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={17} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
