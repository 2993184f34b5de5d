import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import type { RemoteData } from '../../../services/forecast/remoteData';

export function PointProblemBanner({ point }: { point: RemoteData<object> }) {
  const { t } = useTranslation();
  if (point.data || !point.problem) return null;
  return (
    <Banner
      icon={CloudOff}
      message={t(`setup.point.${point.problem}`)}
      action={{ label: t('common.retry'), onPress: point.retry }}
    />
  );
}
