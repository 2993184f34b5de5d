import Globe from 'lucide-react-native/icons/globe';

import { getZoneOffsetMin } from '../../domain/time/zoneOffset';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../services/device/clockStore';
import { Banner } from '../ui/Banner';

/** Labels times as the beach's. Renders nothing while the phone's clock agrees with it. */
export function BeachTimeNote({ timezone }: { timezone: string }) {
  const { t, formatTime } = useFormatter(timezone);
  const now = useNow();
  if (getZoneOffsetMin(now, timezone) + now.getTimezoneOffset() === 0) return null;
  return (
    <Banner
      icon={Globe}
      tone="neutral"
      message={t('weather.beachTime', { time: formatTime(now) })}
    />
  );
}
