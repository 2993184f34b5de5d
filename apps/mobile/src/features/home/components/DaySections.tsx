import { useTranslation } from 'react-i18next';

import { Columns } from '../../../components/ui/Columns';
import { GroupTitle } from '../../../components/ui/GroupTitle';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { ConditionTiles } from '../../../components/weather/ConditionTiles';
import { hasWindow } from '../../../domain/plan/computePlan';
import type { HomeModel } from '../hooks/useHome';
import { ConfidenceRow } from './ConfidenceRow';
import { TimelineSkeleton } from './HomeSkeleton';
import { MissingForecastCard } from './MissingForecastCard';
import { NowCard } from './NowCard';
import { OutingList } from './OutingList';
import { PlanCard } from './PlanCard';
import { TimelineCard } from './timeline/TimelineCard';

interface DaySectionsProps {
  home: HomeModel;
  onPressRoutine: () => void;
}

/** The cards of the selected date, in one column or two. */
export function DaySections({ home, onPressRoutine }: DaySectionsProps) {
  const { t } = useTranslation();
  const { isWide } = useScreenLayout();
  const { input, plan, details, remote } = home;

  const conditions = details.conditions && (
    <>
      <GroupTitle>
        {t(hasWindow(plan) ? 'home.conditions.visit' : 'home.conditions.day')}
      </GroupTitle>
      <ConditionTiles conditions={details.conditions} />
    </>
  );

  return (
    <Columns
      start={
        <>
          {remote.problem && !remote.data ? (
            <MissingForecastCard
              problem={remote.problem}
              isRetrying={remote.isFetching}
              onPressRetry={remote.retry}
            />
          ) : (
            <PlanCard input={input} plan={plan} details={details} onPressRoutine={onPressRoutine} />
          )}
          {isWide && conditions}
        </>
      }
      end={
        <>
          <NowCard evaluation={home.nowEvaluation} timezone={input.place.timezone} />
          {home.areTidesLoading ? <TimelineSkeleton /> : <TimelineCard input={input} plan={plan} />}
          {!isWide && conditions}
          {hasWindow(plan) && <OutingList place={input.place} plan={plan} />}
          {remote.data && <ConfidenceRow input={input} level={details.confidence.level} />}
        </>
      }
    />
  );
}
