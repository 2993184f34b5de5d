import { StyleSheet, View } from 'react-native';

import { GroupTitle } from '../../../components/ui/GroupTitle';
import { addDays, listDates, type LocalDate } from '../../../domain/time/calendar';
import { FORECAST_DAY_COUNT } from '../../../domain/time/dateSelection';
import { useFormatter } from '../../../i18n/useFormatter';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { GRID_PADDING, useGridLayout } from '../hooks/useGridLayout';
import { DayLabels } from './DayLabels';

interface WeekColumnHeaderProps {
  today: LocalDate;
  /** True when other places are on another date. */
  hasTitle: boolean;
}

export function WeekColumnHeader({ today, hasTitle }: WeekColumnHeaderProps) {
  const { t, formatDate } = useFormatter();
  const { colors } = useTheme();
  const { gridMargin, nameColumnWidth } = useGridLayout();
  return (
    <View
      style={[
        styles.header,
        { paddingHorizontal: gridMargin + GRID_PADDING, backgroundColor: colors.background },
      ]}
    >
      {hasTitle && (
        <GroupTitle>{t('week.localToday', { date: formatDate(today, 'long') })}</GroupTitle>
      )}
      <View style={{ paddingLeft: nameColumnWidth }}>
        <DayLabels dates={listDates(today, addDays(today, FORECAST_DAY_COUNT - 1))} today={today} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
});
