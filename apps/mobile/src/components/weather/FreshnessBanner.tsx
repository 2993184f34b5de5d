import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { getAgeMs, isStale } from '../../domain/comfort/staleness';
import { useFormatter } from '../../i18n/useFormatter';
import { useNow } from '../../services/device/clockStore';
import type { RemoteStatus } from '../../services/forecast/remoteData';
import { Banner } from '../ui/Banner';

export const problemIcons = { offline: CloudOff, unavailable: CloudAlert };

interface FreshnessBannerProps {
  remote: RemoteStatus;
  issuedAt: string | null;
}

/** Says that the data on screen is stale, and why. Renders nothing while it is current. */
export function FreshnessBanner({ remote, issuedAt }: FreshnessBannerProps) {
  const { t, formatUpdateAge } = useFormatter();
  const now = useNow();
  const { problem, isFetching, retry } = remote;
  if (!issuedAt || (!problem && !isStale(issuedAt, now))) return null;
  const labels = [
    problem && t(`weather.data.${problem}`),
    t('weather.data.stale'),
    formatUpdateAge(getAgeMs(issuedAt, now)),
  ];
  return (
    <Banner
      icon={problem ? problemIcons[problem] : Clock}
      message={labels.filter(Boolean).join(' · ')}
      action={{ label: t(isFetching ? 'weather.data.retrying' : 'common.retry'), onPress: retry }}
    />
  );
}
