import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useTheme } from '../../theme/ThemeProvider';
import { radius, size } from '../../theme/tokens';
import { controlVariantRoles, type ControlVariant } from './controlVariants';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: ControlVariant;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isLoading = false,
  disabled,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = controlVariantRoles[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
