import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import type { SetupRequest } from '../model/setupParams';

export function LinkWarning({ request }: { request: SetupRequest }) {
  const { t } = useTranslation();
  if (!request.hasInvalidValues) return null;
  return <Banner icon={TriangleAlert} message={t('setup.link.invalidValues')} />;
}
