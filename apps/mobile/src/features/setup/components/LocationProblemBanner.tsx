import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import type { PositionProblem } from '../../../platform/location';
import { useAdapters } from '../../../services/ServicesProvider';

export function LocationProblemBanner({ problem }: { problem?: PositionProblem }) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  if (!problem) return null;
  const settingsAction = {
    label: t('setup.location.openSettings'),
    onPress: () => void location.openSystemSettings(),
  };
  return (
    <Banner
      icon={LocateOff}
      message={t(`setup.location.${problem}`)}
      action={problem === 'denied' ? settingsAction : undefined}
    />
  );
}
