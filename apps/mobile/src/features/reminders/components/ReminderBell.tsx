import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { showToast } from '../../../components/ui/toastStore';
import { playToggleHaptic } from '../../../platform/haptics';
import { useAdapters } from '../../../services/ServicesProvider';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminder, type ReminderProps } from '../hooks/useReminder';

/** Pins the place's one reminder to `date`, asking for permission on first use. */
export function ReminderBell(props: ReminderProps) {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useAdapters().reminderScheduler;
  const { permission, requestPermission } = useNotificationPermission();
  const { isOn, hasPlanWindow, setEnabled } = useReminder(props);
  if (permission === null || permission === 'unsupported') return null;
  if (!isOn && !hasPlanWindow) return null;

  async function enableWithPermission() {
    if (!(await requestPermission())) return;
    setEnabled(true);
    if (!openExactAlarmSettings) return;
    // Android 14 withholds exact alarms by default, and has no prompt for them.
    showToast({
      message: t('reminders.exactAlarm.hint'),
      action: { label: t('reminders.action.open'), onPress: () => void openExactAlarmSettings() },
    });
  }

  function toggleReminder() {
    playToggleHaptic();
    if (isOn || permission === 'granted') setEnabled(!isOn);
    else void enableWithPermission();
  }

  const allowedIcon = isOn ? BellRing : Bell;
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={permission === 'denied' ? BellOff : allowedIcon}
      label={t('reminders.bell')}
      variant={isOn ? 'filled' : 'tonal'}
      onPress={toggleReminder}
    />
  );
}
