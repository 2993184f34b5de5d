import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { GroupTitle } from '../../../components/ui/GroupTitle';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { removeDuplicates } from '../../../domain/common/statistics';
import { useNow } from '../../../services/device/clockStore';
import { size, spacing } from '../../../theme/tokens';
import { SyncBanner } from '../../account/components/SyncBanner';
import { SyncStatus } from '../../account/components/SyncStatus';
import { ForecastCredits } from '../../places/components/ForecastCredits';
import { LocalTimesNote } from '../../places/components/LocalTimesNote';
import { listForecastDates, type TripSection } from '../model/tripSchedule';
import { TripCard } from './TripCard';

export function TripList({ sections }: { sections: TripSection[] }) {
  const { t } = useTranslation();
  const { isWide, tabBarClearance, getSidePadding } = useScreenLayout();
  const activeEntries = sections.flatMap(({ key, data }) => (key === 'past' ? [] : data));
  const now = useNow();
  const forecastPlaces = removeDuplicates(
    activeEntries
      .filter(({ trip, place }) => listForecastDates(trip, place.timezone, now).length > 0)
      .map(({ place }) => place),
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ trip }) => trip.id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <GroupTitle>{t(`trips.phase.${section.key}`)}</GroupTitle>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <TripCard {...item} isFirst={item === activeEntries[0]} />
        </View>
      )}
      ListHeaderComponent={SyncBanner}
      ListFooterComponent={
        <View style={styles.footer}>
          <LocalTimesNote places={forecastPlaces} />
          <SyncStatus />
          <ForecastCredits places={forecastPlaces} />
        </View>
      }
      contentContainerStyle={{
        paddingHorizontal: getSidePadding(isWide ? size.twoColumnMax : size.singleColumnMax),
        paddingBottom: tabBarClearance,
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 6 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
