import BellDot from 'lucide-react-native/icons/bell-dot';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';

import { Banner } from '../../../components/ui/Banner';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { reconcileReminders } from '../../../services/reminders/reconcileReminders';
import { useServices } from '../../../services/ServicesProvider';
import { selectDate } from '../../selection/hooks/useSelection';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminder, type ReminderProps } from '../hooks/useReminder';
import { LeadTimeBanner } from './LeadTimeBanner';

/** One line that says when the place's reminder rings, or why it does not. */
export function ReminderStatus({ place, date }: ReminderProps) {
  const { t, formatTime, formatDate } = useFormatter(place.timezone);
  const services = useServices();
  const { requestPermission, openSystemSettings } = useNotificationPermission();
  const { state, leadMin, setLeadMin } = useReminder({ place, date });
  const leadTimeProps = { leadMin, onChange: setLeadMin };

  switch (state.kind) {
    case 'hidden':
      return null;
    case 'scheduled': {
      const isDayBefore = getLocalDate(state.scheduledFor, place.timezone) < date;
      const message = t(`reminders.status.${isDayBefore ? 'scheduledDayBefore' : 'scheduled'}`, {
        time: formatTime(state.scheduledFor),
      });
      return (
        <LeadTimeBanner icon={BellRing} tone="positive" message={message} {...leadTimeProps} />
      );
    }
    case 'waiting':
      return (
        <LeadTimeBanner
          icon={BellDot}
          tone="neutral"
          message={t('reminders.status.waiting')}
          {...leadTimeProps}
        />
      );
    case 'fired': {
      const message = t('reminders.status.fired', { time: formatTime(state.scheduledFor) });
      return <Banner icon={Check} tone="neutral" message={message} />;
    }
    case 'otherDate':
      return (
        <Banner
          icon={CalendarClock}
          tone="neutral"
          message={t('reminders.status.otherDate', { date: formatDate(state.date) })}
          action={{
            label: t('reminders.action.show'),
            onPress: () => selectDate(place, state.date),
          }}
        />
      );
    case 'denied':
    case 'needsPermission':
    case 'failed': {
      const actions = {
        denied: { label: t('reminders.action.open'), onPress: openSystemSettings },
        needsPermission: {
          label: t('reminders.action.allow'),
          onPress: () => void requestPermission(),
        },
        failed: { label: t('common.retry'), onPress: () => void reconcileReminders(services) },
      };
      const message = t(`reminders.status.${state.kind}`);
      return <Banner icon={BellOff} message={message} action={actions[state.kind]} />;
    }
  }
}
