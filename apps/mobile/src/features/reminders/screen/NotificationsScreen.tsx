import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../../components/ui/Columns';
import { GroupTitle } from '../../../components/ui/GroupTitle';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAdapters } from '../../../services/ServicesProvider';
import { PermissionCard } from '../components/PermissionCard';
import { ReminderCard } from '../components/ReminderCard';
import { useActiveReminders } from '../hooks/useActiveReminders';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

function ReminderList() {
  const { t } = useTranslation();
  const reminders = useActiveReminders();
  return (
    <>
      <GroupTitle>{t('reminders.list.title')}</GroupTitle>
      {reminders.map(({ place, date }) => (
        <ReminderCard key={place.id} place={place} date={date} />
      ))}
      {reminders.length === 0 && (
        <ListGroup>
          <ListRow
            icon={Bell}
            tone="neutral"
            title={t('reminders.list.emptyTitle')}
            subtitle={t('reminders.list.emptyMessage')}
          />
        </ListGroup>
      )}
    </>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useAdapters().reminderScheduler;
  const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
  const goBack = useGoBack('/settings');

  const permissionSection = permission && (
    <>
      <PermissionCard
        permission={permission}
        onPressAllow={() => void requestPermission()}
        onPressSettings={openSystemSettings}
      />
      {permission === 'granted' && openExactAlarmSettings && (
        <ListGroup>
          <ListRow
            icon={AlarmClock}
            title={t('reminders.exactAlarm.title')}
            subtitle={t('reminders.exactAlarm.subtitle')}
            onPress={() => void openExactAlarmSettings()}
          />
        </ListGroup>
      )}
    </>
  );
  const isSupported = permission !== 'unsupported';

  return (
    <ScreenFrame title={t('reminders.title')} onPressBack={goBack} hasColumns={isSupported}>
      {isSupported ? (
        <Columns start={permissionSection} end={<ReminderList />} />
      ) : (
        permissionSection
      )}
    </ScreenFrame>
  );
}
