import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import type { NotificationPermission } from '../../../platform/reminderScheduler';
import type { Tone } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';

const PERMISSION_STYLES: Record<NotificationPermission, { icon: LucideIcon; tone: Tone }> = {
  granted: { icon: BellRing, tone: 'positive' },
  undetermined: { icon: Bell, tone: 'positive' },
  denied: { icon: BellOff, tone: 'warning' },
  unsupported: { icon: BellOff, tone: 'neutral' },
};

interface PermissionCardProps {
  permission: NotificationPermission;
  onPressAllow: () => void;
  onPressSettings: () => void;
}

export function PermissionCard({ permission, onPressAllow, onPressSettings }: PermissionCardProps) {
  const { t } = useTranslation();
  return (
    <Card variant="hero" style={styles.card}>
      <IconCircle {...PERMISSION_STYLES[permission]} size={56} />
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="heading">
          {t(`reminders.permission.${permission}.title`)}
        </Text>
        <Text color="textSecondary">{t(`reminders.permission.${permission}.message`)}</Text>
      </View>
      {permission === 'undetermined' && (
        <Button label={t('reminders.allow')} onPress={onPressAllow} />
      )}
      {(permission === 'granted' || permission === 'denied') && (
        <Button
          label={t('reminders.openSettings')}
          variant={permission === 'denied' ? 'primary' : 'tonal'}
          onPress={onPressSettings}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  texts: { gap: spacing.xs },
});
