import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/ui/Card';
import { IconButton } from '../../src/components/ui/IconButton';
import { Sheet } from '../../src/components/ui/Sheet';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import { addDays, listDates, type LocalDate } from '../../src/domain/time/calendar';
import { capitalizeText } from '../../src/i18n/createFormatter';
import { useFormatter } from '../../src/i18n/useFormatter';
import type { DatePickerProps } from '../../src/platform/datePicker';
import { useTheme } from '../../src/theme/ThemeProvider';
import { radius, size, spacing } from '../../src/theme/tokens';

/** Six weeks from a Monday, so that the sheet has the same height in every month. */
function listGridDates(monthStart: dayjs.Dayjs): LocalDate[] {
  const firstDate = addDays(monthStart.format('YYYY-MM-DD'), -((monthStart.day() + 6) % 7));
  return listDates(firstDate, addDays(firstDate, 41));
}

function MonthCalendar({
  value,
  onSelect,
}: {
  value: LocalDate;
  onSelect: (date: LocalDate) => void;
}) {
  const { locale, formatDate } = useFormatter();
  const { colors } = useTheme();
  const [monthStart, setMonthStart] = useState(dayjs(value).startOf('month'));
  const dates = listGridDates(monthStart);
  const monthName = monthStart
    .toDate()
    .toLocaleDateString(locale, { month: 'long', year: 'numeric' });

  function moveMonth(monthCount: number) {
    setMonthStart(monthStart.add(monthCount, 'month'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="cardTitle" style={styles.month}>
          {capitalizeText(monthName)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="tonal"
          label="Previous month"
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="tonal"
          label="Next month"
          onPress={() => moveMonth(1)}
        />
      </View>
      <View style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={date}
            variant="micro"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {capitalizeText(formatDate(date, 'weekdayShort'))}
          </Text>
        ))}
      </View>
      <View role="radiogroup" style={styles.grid}>
        {dates.map((date) => {
          const isSelected = date === value;
          const dayColor = monthStart.isSame(date, 'month') ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={date}
              role="radio"
              testID={`calendar-${date}`}
              aria-label={formatDate(date, 'long')}
              aria-checked={isSelected}
              style={styles.column}
              onPress={() => onSelect(date)}
            >
              <View style={[styles.day, isSelected && { backgroundColor: colors.primary }]}>
                <Text
                  variant={dayColor === 'text' ? 'bodyStrong' : 'caption'}
                  color={isSelected ? 'onPrimary' : dayColor}
                >
                  {dayjs(date).date()}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

export function CalendarDatePicker({ isOpen, title, value, onChange, onClose }: DatePickerProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <MonthCalendar
        key={value}
        value={value}
        onSelect={(date) => {
          onChange(date);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  month: { flex: 1, paddingLeft: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%', alignItems: 'center' },
  day: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
