import { SectionList, StyleSheet, View } from 'react-native';

import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import type { Place } from '../../../domain/records/place';
import { spacing } from '../../../theme/tokens';
import { ForecastCredits } from '../../places/components/ForecastCredits';
import { LocalTimesNote } from '../../places/components/LocalTimesNote';
import { useGridLayout } from '../hooks/useGridLayout';
import { useWeekOverview } from '../hooks/useWeekOverview';
import { StatusLegend } from './StatusLegend';
import { WeekColumnHeader } from './WeekColumnHeader';
import { WeekRow } from './WeekRow';
import { WeekSummary } from './WeekSummary';

export function WeekGrid({ places }: { places: Place[] }) {
  const { insets } = useScreenLayout();
  const { sidePadding } = useGridLayout();
  const week = useWeekOverview(places);
  const bestPlan = week.isLoading ? undefined : week.bestOuting?.plan;
  const blockStyle = [styles.block, { paddingHorizontal: sidePadding }];

  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={week.sections}
      keyExtractor={({ place }) => place.id}
      initialNumToRender={8}
      windowSize={7}
      renderSectionHeader={({ section }) => (
        <WeekColumnHeader today={section.today} hasTitle={week.sections.length > 1} />
      )}
      renderItem={({ item }) => (
        <WeekRow
          {...item}
          now={week.now}
          bestDate={bestPlan?.placeId === item.place.id ? bestPlan.date : null}
        />
      )}
      ListHeaderComponent={
        <View style={blockStyle}>
          <WeekSummary week={week} />
          <LocalTimesNote places={places} />
        </View>
      }
      ListFooterComponent={
        <View style={blockStyle}>
          <StatusLegend />
          <ForecastCredits places={places} />
        </View>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, paddingVertical: spacing.sm },
});
