import Car from 'lucide-react-native/icons/car';

import { Banner } from '../../../components/ui/Banner';
import { hasWindow } from '../../../domain/plan/computePlan';
import { useFormatter } from '../../../i18n/useFormatter';
import { MissingForecastCard } from '../../home/components/MissingForecastCard';
import { NoWindowCard } from '../../home/components/NoWindowCard';
import { WindowCard } from '../../home/components/WindowCard';
import type { PlanPreview } from '../hooks/usePlanPreview';

export function PreviewPlanCard({ preview }: { preview: PlanPreview }) {
  const { t, formatDuration } = useFormatter();
  const { input, plan, details, remote } = preview;

  if (remote.problem && !remote.data) {
    return (
      <MissingForecastCard
        problem={remote.problem}
        isRetrying={remote.isFetching}
        onPressRetry={remote.retry}
      />
    );
  }
  if (!hasWindow(plan)) return <NoWindowCard input={input} plan={plan} />;
  const duration = formatDuration(input.routine.travelMin);
  return (
    <WindowCard input={input} plan={plan} details={details}>
      <Banner icon={Car} tone="neutral" message={t('sharing.travelNote', { duration })} />
    </WindowCard>
  );
}
