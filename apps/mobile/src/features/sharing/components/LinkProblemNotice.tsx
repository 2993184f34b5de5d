import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { problemIcons } from '../../../components/weather/FreshnessBanner';
import type { LinkProblem } from '../hooks/useSharedPlan';

interface LinkProblemNoticeProps {
  problem: LinkProblem;
  isRetrying: boolean;
  onPressRetry: () => void;
  onPressHome: () => void;
}

const ICONS = { ...problemIcons, expired: ClockAlert, unknown: Unlink };

export function LinkProblemNotice({
  problem,
  isRetrying,
  onPressRetry,
  onPressHome,
}: LinkProblemNoticeProps) {
  const { t } = useTranslation();
  const canRetry = problem === 'offline' || problem === 'unavailable';
  return (
    <EmptyState
      icon={ICONS[problem]}
      tone="warning"
      weather={canRetry ? 'cloudy' : 'partlyCloudy'}
      title={t(`sharing.problem.${problem}.title`)}
      message={t(`sharing.problem.${problem}.message`)}
    >
      {canRetry && (
        <Button
          icon={RefreshCw}
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={onPressRetry}
        />
      )}
      <Button
        variant={canRetry ? 'text' : 'primary'}
        label={t('sharing.openApp')}
        onPress={onPressHome}
      />
    </EmptyState>
  );
}
