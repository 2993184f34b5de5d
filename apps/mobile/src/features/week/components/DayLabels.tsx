import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import type { LocalDate } from '../../../domain/time/calendar';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { GRID_MAX_FONT_SCALE } from './PlanCell';

/** The headings of a row of cells. Screen readers skip them, since each cell names its date. */
export function DayLabels({ dates, today }: { dates: LocalDate[]; today: LocalDate }) {
  const { t, formatDate } = useFormatter();
  return (
    <View aria-hidden style={styles.row}>
      {dates.map((date) => {
        const isToday = date === today;
        const weekday = capitalizeText(formatDate(date, 'weekdayShort')).slice(0, 3);
        return (
          <View key={date} style={styles.day}>
            <Text
              variant="micro"
              color={isToday ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {isToday ? t('common.todayShort') : weekday}
            </Text>
            <Text
              variant="bodyStrong"
              color={isToday ? 'primary' : 'text'}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {Number(date.slice(-2))}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});
