import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { Columns } from '../../../components/ui/Columns';
import { GroupTitle } from '../../../components/ui/GroupTitle';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { BeachTimeNote } from '../../../components/weather/BeachTimeNote';
import { ConditionTiles } from '../../../components/weather/ConditionTiles';
import { DataFooter } from '../../../components/weather/DataFooter';
import { FreshnessBanner } from '../../../components/weather/FreshnessBanner';
import { getIssuedAt } from '../../../domain/comfort/staleness';
import { hasWindow } from '../../../domain/plan/computePlan';
import { useGoBack } from '../../../hooks/useGoBack';
import { useFormatter } from '../../../i18n/useFormatter';
import { size, spacing } from '../../../theme/tokens';
import { DateSelector } from '../../home/components/DateSelector';
import { HomeScrollView } from '../../home/components/HomeScrollView';
import { HomeSkeleton } from '../../home/components/HomeSkeleton';
import { describeCurrentConditions } from '../../home/model/currentConditions';
import { buildSetupParams } from '../../setup/model/setupParams';
import { PreviewHeader } from '../components/PreviewHeader';
import { PreviewPlanCard } from '../components/PreviewPlanCard';
import { RoutineSummary } from '../components/RoutineSummary';
import { SaveBar } from '../components/SaveBar';
import { usePlanPreview } from '../hooks/usePlanPreview';
import type { SharedPlan } from '../hooks/useSharedPlan';

export function SharedPlanView({ sharedPlan }: { sharedPlan: SharedPlan }) {
  const { placeSnapshot: place, routineSnapshot: routine } = sharedPlan;
  const router = useRouter();
  const goBack = useGoBack();
  const format = useFormatter(place.timezone);
  const { t } = format;
  const { getSidePadding } = useScreenLayout();
  const preview = usePlanPreview(sharedPlan);
  const { plan, details } = preview;
  const { forecast, date, now } = preview.input;
  const sceneTime = hasWindow(plan) ? new Date(plan.windowStart) : now;

  function openSetup() {
    router.navigate({ pathname: '/setup', params: buildSetupParams(place, routine, date) });
  }

  return (
    <>
      <HomeScrollView>
        <PreviewHeader
          scene={describeCurrentConditions(place, forecast, sceneTime, format).scene}
          title={place.name}
          subtitle={t('sharing.subtitle', { date: format.formatDate(sharedPlan.date) })}
          onPressClose={goBack}
        />
        <DateSelector
          days={preview.days}
          selectedDate={date}
          isLoading={preview.isLoading}
          onSelectDate={preview.selectDate}
        />
        <View style={[styles.content, { paddingHorizontal: getSidePadding(size.twoColumnMax) }]}>
          {preview.hasDatePassed && (
            <Banner icon={CalendarClock} message={t('sharing.datePassed')} />
          )}
          <FreshnessBanner remote={preview.remote} issuedAt={getIssuedAt(forecast)} />
          <BeachTimeNote timezone={place.timezone} />
          {preview.isLoading ? (
            <HomeSkeleton />
          ) : (
            <Columns
              start={
                <>
                  <PreviewPlanCard preview={preview} />
                  {details.conditions && (
                    <>
                      <GroupTitle>
                        {t(`home.conditions.${hasWindow(plan) ? 'visit' : 'day'}`)}
                      </GroupTitle>
                      <ConditionTiles conditions={details.conditions} />
                    </>
                  )}
                </>
              }
              end={<RoutineSummary routine={routine} />}
            />
          )}
          <DataFooter attributions={forecast.attributions} isSimulated={forecast.simulated} />
        </View>
      </HomeScrollView>
      <SaveBar onPressSave={openSetup} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
