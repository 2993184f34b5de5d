import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { BeachTimeNote } from '../../../components/weather/BeachTimeNote';
import { DataFooter } from '../../../components/weather/DataFooter';
import { FreshnessBanner } from '../../../components/weather/FreshnessBanner';
import { getIssuedAt } from '../../../domain/comfort/staleness';
import type { Place } from '../../../domain/records/place';
import { useFormatter } from '../../../i18n/useFormatter';
import { playSelectionHaptic } from '../../../platform/haptics';
import { size, spacing } from '../../../theme/tokens';
import { SyncBanner } from '../../account/components/SyncBanner';
import { PlaceSwitcherSheet } from '../../selection/components/PlaceSwitcherSheet';
import { selectDate } from '../../selection/hooks/useSelection';
import { DateSelector } from '../components/DateSelector';
import { DaySections } from '../components/DaySections';
import { HomeHeader } from '../components/HomeHeader';
import { HomeScrollView } from '../components/HomeScrollView';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { useHome } from '../hooks/useHome';
import { describeCurrentConditions } from '../model/currentConditions';

export function HomeView({ place }: { place: Place }) {
  const router = useRouter();
  const format = useFormatter(place.timezone);
  const { getSidePadding } = useScreenLayout();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const home = useHome(place);
  const { forecast, input } = home;

  function openRoutine() {
    router.navigate({ pathname: '/routine', params: { placeId: place.id } });
  }

  return (
    <>
      <HomeScrollView>
        <HomeHeader
          {...describeCurrentConditions(place, forecast, input.now, format)}
          placeName={place.name}
          onPressPlace={() => setIsSwitcherOpen(true)}
          onPressRoutine={openRoutine}
        />
        <DateSelector
          days={home.days}
          selectedDate={input.date}
          isLoading={home.isLoading}
          onSelectDate={(date) => {
            playSelectionHaptic();
            selectDate(place, date);
          }}
        />
        <View style={[styles.content, { paddingHorizontal: getSidePadding(size.twoColumnMax) }]}>
          <FreshnessBanner remote={home.remote} issuedAt={getIssuedAt(forecast)} />
          <SyncBanner />
          <BeachTimeNote timezone={place.timezone} />
          {home.isLoading ? (
            <HomeSkeleton />
          ) : (
            <DaySections home={home} onPressRoutine={openRoutine} />
          )}
          <DataFooter attributions={input.forecast.attributions} isSimulated={forecast.simulated} />
        </View>
      </HomeScrollView>
      <PlaceSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
