import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { problemIcons } from '../../../components/weather/FreshnessBanner';
import type { RemoteProblem } from '../../../services/forecast/remoteData';
import { MessageCard } from './MessageCard';

interface MissingForecastCardProps {
  problem: RemoteProblem;
  isRetrying: boolean;
  onPressRetry: () => void;
}

/** The first request failed, and nothing is cached. */
export function MissingForecastCard({
  problem,
  isRetrying,
  onPressRetry,
}: MissingForecastCardProps) {
  const { t } = useTranslation();
  return (
    <MessageCard
      chips={
        <Chip icon={problemIcons[problem]} tone="warning" label={t(`weather.data.${problem}`)} />
      }
      title={t(`weather.missing.${problem}.title`)}
      paragraphs={[t(`weather.missing.${problem}.message`)]}
    >
      <Button
        icon={RefreshCw}
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onPressRetry}
      />
    </MessageCard>
  );
}
