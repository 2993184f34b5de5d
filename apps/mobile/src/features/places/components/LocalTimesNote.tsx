import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { isDeviceTime } from '../../../domain/time/zoneOffset';
import type { PlaceLocation } from '../../../domain/records/place';
import { useNow } from '../../../services/device/clockStore';

/** Labels a list's times as local. Renders nothing while every place has the phone's time. */
export function LocalTimesNote({ places }: { places: readonly PlaceLocation[] }) {
  const { t } = useTranslation();
  const now = useNow();
  if (places.every(({ timezone }) => isDeviceTime(timezone, now))) return null;
  return <Banner icon={Globe} tone="neutral" message={t('week.localTimes')} />;
}
