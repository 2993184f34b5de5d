import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import House from 'lucide-react-native/icons/house';
import Navigation from 'lucide-react-native/icons/navigation';
import { Linking } from 'react-native';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { showToast } from '../../../components/ui/toastStore';
import type { WindowPlan } from '../../../domain/plan/types';
import type { Place } from '../../../domain/records/place';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAdapters } from '../../../services/ServicesProvider';
import { buildCalendarFile } from '../model/calendarFile';
import { buildDirectionsUrl } from '../model/directionsUrl';

/** The rest of a plan: the return, later windows, directions and the calendar file. */
export function OutingList({ place, plan }: { place: Place; plan: WindowPlan }) {
  const format = useFormatter(place.timezone);
  const { t, formatTime } = format;
  const { shareFile } = useAdapters();

  function openDirections() {
    Linking.openURL(buildDirectionsUrl(place)).catch(() =>
      showToast({ message: t('home.details.directionsFailed') }),
    );
  }

  function shareCalendarFile() {
    shareFile(buildCalendarFile(place, plan, format)).catch(() =>
      showToast({ message: t('home.details.calendarFailed') }),
    );
  }

  return (
    <ListGroup title={t('home.details.title')}>
      <ListRow icon={House} title={t('home.details.homeAt')} value={formatTime(plan.homeAt)} />
      {plan.laterWindows.map(({ leaveAt, windowStart, windowEnd }) => (
        <ListRow
          key={leaveAt}
          icon={ClockArrowUp}
          title={t('home.details.laterWindow', { time: formatTime(leaveAt) })}
          subtitle={t('home.plan.window', {
            range: format.formatTimeRange(windowStart, windowEnd),
          })}
        />
      ))}
      <ListRow icon={Navigation} title={t('home.details.directions')} onPress={openDirections} />
      <ListRow
        icon={CalendarPlus}
        title={t('home.details.addToCalendar')}
        onPress={shareCalendarFile}
      />
    </ListGroup>
  );
}
