import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { exceedsTideWindow } from '../../../domain/tide/tidePreference';
import { useRoutineValues } from '../hooks/useRoutineValues';

/** It belongs below the stay's slider, where appearing cannot move the slider during a drag. */
export function TideWindowNote() {
  const { t } = useTranslation();
  if (!exceedsTideWindow(useRoutineValues())) return null;
  return <Banner icon={Info} message={t('routine.tideWindowNote')} />;
}
