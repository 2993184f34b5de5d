import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui/IconButton';
import { playToggleHaptic } from '../../../platform/haptics';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminder, type ReminderProps } from '../hooks/useReminder';

/** Pins the place's one reminder to `date`, asking for permission on first use. */
export function ReminderBell(props: ReminderProps) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const { isOn, hasPlanWindow, setEnabled } = useReminder(props);
  if (permission === null || permission === 'unsupported') return null;
  if (!isOn && !hasPlanWindow) return null;

  async function toggleReminder() {
    playToggleHaptic();
    if (isOn) setEnabled(false);
    else if (permission === 'granted' || (await requestPermission())) setEnabled(true);
  }

  const allowedIcon = isOn ? BellRing : Bell;
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={permission === 'denied' ? BellOff : allowedIcon}
      label={t('reminders.bell')}
      variant={isOn ? 'filled' : 'tonal'}
      onPress={() => void toggleReminder()}
    />
  );
}
