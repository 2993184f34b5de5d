import Globe from 'lucide-react-native/icons/globe';

import { isDeviceTime } from '../../domain/time/zoneOffset';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../services/device/clockStore';
import { Banner } from '../ui/Banner';

/** Labels times as the beach's. Renders nothing while the phone's clock agrees with it. */
export function BeachTimeNote({ timezone }: { timezone: string }) {
  const { t, formatTime } = useFormatter(timezone);
  const now = useNow();
  if (isDeviceTime(timezone, now)) return null;
  return (
    <Banner
      icon={Globe}
      tone="neutral"
      message={t('weather.beachTime', { time: formatTime(now) })}
    />
  );
}
