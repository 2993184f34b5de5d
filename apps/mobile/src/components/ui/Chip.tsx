import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { toneRoles, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A read-only status label. */
export function Chip({ label, icon, tone = 'positive', style }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, container } = toneRoles[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[container] }, style]}>
      {icon && <Icon icon={icon} color={foreground} size={15} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: spacing.lg,
  },
  label: { flexShrink: 1 },
});
