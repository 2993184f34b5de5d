import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { Chip } from '../../../components/ui/Chip';
import { FreshnessBanner, problemIcons } from '../../../components/weather/FreshnessBanner';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import { MessageCard } from '../../home/components/MessageCard';
import type { WeekOverview } from '../hooks/useWeekOverview';
import { BestOutingCard, BestOutingSkeleton } from './BestOutingCard';

function Highlight({ week }: { week: WeekOverview }) {
  const { t } = useTranslation();
  // Until every forecast is in, the best outing could still change.
  if (week.isLoading) return <BestOutingSkeleton />;
  if (week.bestOuting) return <BestOutingCard outing={week.bestOuting} now={week.now} />;
  if (!week.oldestIssuedAt) return null;
  return (
    <MessageCard
      chips={<Chip {...planStatusStyles.none} label={t('week.noGoodDay')} />}
      title={t('week.none.title')}
      paragraphs={[t('week.none.message')]}
    />
  );
}

/** What is wrong with the forecasts, if anything, and the best outing that they give. */
export function WeekSummary({ week }: { week: WeekOverview }) {
  const { t } = useTranslation();
  const { count, problem, isFetching, retry } = week.missing;
  const retryLabel = t(isFetching ? 'weather.data.retrying' : 'common.retry');
  return (
    <>
      {problem && (
        <Banner
          icon={problemIcons[problem]}
          message={`${t(`weather.data.${problem}`)} · ${t('week.missing', { count })}`}
          action={{ label: retryLabel, onPress: retry }}
        />
      )}
      <FreshnessBanner remote={week.loaded} issuedAt={week.oldestIssuedAt} />
      <Highlight week={week} />
    </>
  );
}
