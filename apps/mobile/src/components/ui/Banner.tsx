import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { toneRoles, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, container } = toneRoles[tone];
  // Only the first message is spoken, because "Updated 5 minutes ago" changes every minute.
  const [initialMessage] = useState(message);
  useAnnouncement(tone === 'warning' || tone === 'error' ? initialMessage : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Icon icon={icon} color={foreground} size={18} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.banner,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: size.touchTarget,
    maxWidth: '38%',
    minHeight: size.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
