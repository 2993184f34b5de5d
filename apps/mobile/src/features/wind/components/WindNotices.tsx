import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Banner } from '../../../components/ui/Banner';
import { FreshnessBanner } from '../../../components/weather/FreshnessBanner';
import { getLocalDate } from '../../../domain/time/zonedTime';
import type { Formatter } from '../../../i18n/createFormatter';
import { useNow } from '../../../services/device/clockStore';
import type { RemoteData } from '../../../services/forecast/remoteData';
import { formatDayAndTime } from '../../forecast/model/formatDayAndTime';
import type { HourControl } from '../hooks/useHourControl';
import type { WindData } from '../hooks/useWindData';

interface WindNoticesProps {
  remote: RemoteData<WindData>;
  laterSelection: HourControl['laterSelection'];
  format: Formatter;
}

export function WindNotices({ remote, laterSelection, format }: WindNoticesProps) {
  const now = useNow();
  if (!remote.data) return null;
  const selection =
    laterSelection &&
    (laterSelection.hour
      ? formatDayAndTime(format, laterSelection.hour, now)
      : format.formatDayLabel(laterSelection.date, getLocalDate(now, format.timezone)));
  return (
    <>
      <FreshnessBanner remote={remote} issuedAt={remote.data.grid.issuedAt} />
      {selection && !remote.data.isExpired && (
        <Banner
          icon={CalendarClock}
          tone="positive"
          message={format.t('wind.beyondRange', { selection })}
        />
      )}
    </>
  );
}
