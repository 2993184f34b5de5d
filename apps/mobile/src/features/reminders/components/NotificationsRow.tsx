import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function NotificationsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const { permission } = useNotificationPermission();
  return (
    <ListRow
      icon={Bell}
      title={t('reminders.title')}
      value={permission ? t(`reminders.permission.${permission}.label`) : undefined}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
