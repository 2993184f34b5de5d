import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { problemIcons } from '../../../components/weather/FreshnessBanner';
import type { RemoteProblem } from '../../../services/forecast/remoteData';

interface MissingDataStateProps {
  /** The translation namespace whose `missing` messages name the data. */
  namespace: 'weather' | 'wind';
  problem: RemoteProblem;
  isRetrying: boolean;
  onPressRetry: () => void;
  onPressChangePlace: () => void;
}

/** The first request failed, and nothing is cached. */
export function MissingDataState({ namespace, problem, ...props }: MissingDataStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={problemIcons[problem]}
      tone="warning"
      weather="cloudy"
      title={t(`${namespace}.missing.${problem}.title`)}
      message={t(`${namespace}.missing.${problem}.message`)}
    >
      <Button
        icon={RefreshCw}
        label={t('common.retry')}
        isLoading={props.isRetrying}
        onPress={props.onPressRetry}
      />
      <Button variant="text" label={t('forecast.changeBeach')} onPress={props.onPressChangePlace} />
    </EmptyState>
  );
}
