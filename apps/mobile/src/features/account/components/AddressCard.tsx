import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';

interface AddressCardProps {
  label: string;
  email: string;
  variant?: 'plain' | 'gradient';
}

const AVATAR_SIZE = 48;
const LINE_BREAK_OPPORTUNITY = '\u200B';

/** Shows the whole address, however long: the person decides by it. */
export function AddressCard({ label, email, variant }: AddressCardProps) {
  const { colors } = useTheme();
  return (
    <Card variant={variant} style={styles.card}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
        <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={1}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text aria-label={email} variant="bodyStrong">
          {email.replace('@', `${LINE_BREAK_OPPORTUNITY}@`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { flex: 1 },
});
