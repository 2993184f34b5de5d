import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { GroupTitle } from '../../../components/ui/GroupTitle';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { size, spacing } from '../../../theme/tokens';
import { SyncBanner } from '../../account/components/SyncBanner';
import { SyncStatus } from '../../account/components/SyncStatus';
import { LocalTimesNote } from '../../places/components/LocalTimesNote';
import type { TripSection } from '../model/tripSchedule';
import { TripCard } from './TripCard';

export function TripList({ sections }: { sections: TripSection[] }) {
  const { t } = useTranslation();
  const { isWide, tabBarClearance, getSidePadding } = useScreenLayout();
  const activeEntries = sections.flatMap(({ key, data }) => (key === 'past' ? [] : data));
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
          <LocalTimesNote places={activeEntries.map(({ place }) => place)} />
          <SyncStatus />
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
