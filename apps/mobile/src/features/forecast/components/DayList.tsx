import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { findRange } from '../../../domain/common/statistics';
import type { DailySummary } from '../../../domain/plan/week';
import type { LocalDate } from '../../../domain/time/calendar';
import type { Formatter } from '../../../i18n/createFormatter';
import { spacing } from '../../../theme/tokens';
import { DayRow } from './DayRow';

interface DayListProps {
  summaries: readonly DailySummary[];
  selectedDate: LocalDate;
  today: LocalDate;
  format: Formatter;
  onPressDate: (date: LocalDate) => void;
}

export function DayList({ summaries, selectedDate, today, format, onPressDate }: DayListProps) {
  const weekTempC = findRange(
    summaries.flatMap(({ conditions }) => [conditions?.tempC.min, conditions?.tempC.max]),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle">
          {format.t('forecast.week.title')}
        </Text>
        <Text aria-hidden variant="label" color="textSecondary">
          {format.t('forecast.week.hint')}
        </Text>
      </View>
      {summaries.map((summary) => (
        <DayRow
          key={summary.date}
          summary={summary}
          weekTempC={weekTempC}
          today={today}
          format={format}
          isSelected={summary.date === selectedDate}
          onPress={() => onPressDate(summary.date)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
  },
});
