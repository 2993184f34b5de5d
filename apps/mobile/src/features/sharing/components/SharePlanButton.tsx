import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from '../../../components/ui/IconButton';
import { useSharePlan, type PlanToShare } from '../hooks/useSharePlan';

export function SharePlanButton(plan: PlanToShare) {
  const { t } = useTranslation();
  const { sharePlan, isSharing } = useSharePlan(plan);
  return (
    <IconButton
      icon={Platform.OS === 'android' ? Share2 : Share}
      variant="tonal"
      label={t('sharing.share.button')}
      isLoading={isSharing}
      onPress={sharePlan}
    />
  );
}
