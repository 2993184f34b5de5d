import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { PlanStatusIcon } from '../../../components/weather/PlanStatusIcon';
import type { PlanStatus } from '../../../domain/plan/types';
import type { LocalDate } from '../../../domain/time/calendar';
import { FORECAST_DAY_COUNT } from '../../../domain/time/dateSelection';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, size, spacing } from '../../../theme/tokens';

interface DateSelectorProps {
  /** The week, then any trip dates. */
  days: { date: LocalDate; status: PlanStatus }[];
  selectedDate: LocalDate;
  isLoading: boolean;
  onSelectDate: (date: LocalDate) => void;
}

const GAP = 5;
const MAX_FONT_SCALE = 1.2;

export function DateSelector({ days, selectedDate, isLoading, onSelectDate }: DateSelectorProps) {
  const { t, formatDate } = useFormatter();
  const { colors } = useTheme();
  const { width, isShort, getSidePadding } = useScreenLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const sidePadding = getSidePadding(size.twoColumnMax);
  const rowWidth = width - 2 * sidePadding;
  const dayWidth = Math.max(size.touchTarget, (rowWidth + GAP) / FORECAST_DAY_COUNT - GAP);
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const scrollX = Math.max(0, selectedIndex * (dayWidth + GAP) - (rowWidth - dayWidth) / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('home.dates')}
      showsHorizontalScrollIndicator={false}
      // A native scroll view clamps the offset until its content has been laid out.
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollX, animated: false })}
      style={styles.scroll}
      contentContainerStyle={[styles.row, { paddingHorizontal: sidePadding }]}
    >
      {days.map(({ date, status }, index) => {
        const isSelected = date === selectedDate;
        const isTripDate = index >= FORECAST_DAY_COUNT;
        const selectedColor = isSelected ? 'onPrimary' : undefined;
        const weekday = capitalizeText(formatDate(date, 'weekdayShort')).slice(0, 3);
        const captionProps = {
          variant: 'micro',
          color: selectedColor ?? 'textSecondary',
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        } as const;
        const statusMark = isLoading ? (
          <Skeleton width={16} height={16} />
        ) : (
          <PlanStatusIcon status={status} color={selectedColor} />
        );
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'long')}: ${t(`weather.planStatus.${status}`)}`}
            style={[
              styles.day,
              isShort && styles.inlineDay,
              { width: dayWidth, boxShadow: `0 4px 7px ${colors.shadow}` },
              { backgroundColor: isSelected ? colors.primary : colors.card },
            ]}
            onPress={() => onSelectDate(date)}
          >
            <Text {...captionProps}>{index === 0 ? t('common.todayShort') : weekday}</Text>
            <Text variant="cardTitle" color={selectedColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {Number(date.slice(-2))}
            </Text>
            {isTripDate ? <Text {...captionProps}>{formatDate(date, 'month')}</Text> : statusMark}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  row: { gap: GAP, paddingBottom: spacing.md },
  day: {
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.banner,
  },
  inlineDay: { flexDirection: 'row', gap: 6 },
});
