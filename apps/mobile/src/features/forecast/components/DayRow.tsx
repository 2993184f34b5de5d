import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { PlanStatusIcon } from '../../../components/weather/PlanStatusIcon';
import { planStatusStyles } from '../../../components/weather/planStatusStyles';
import { getSkyKey, SkyIcon } from '../../../components/weather/SkyIcon';
import type { Bounds } from '../../../domain/common/statistics';
import type { Plan } from '../../../domain/plan/types';
import type { DailySummary } from '../../../domain/plan/week';
import type { LocalDate } from '../../../domain/time/calendar';
import { capitalizeText, type Formatter } from '../../../i18n/createFormatter';
import { toneRoles } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';

const DAY_WIDTH = 46;
const WINDOW_WIDTH = 70;

/** The day's temperatures as a segment of the week's. */
function TemperatureBar({ day, week }: { day: Bounds; week: Bounds }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View style={{ flex: day.min - week.min }} />
      <LinearGradient
        colors={[colors.chart, colors.warm]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.segment, { flex: Math.max(day.max - day.min, 0.5) }]}
      />
      <View style={{ flex: week.max - day.max }} />
    </View>
  );
}

function WindowBadge({ plan, format }: { plan: Plan; format: Formatter }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, container } = toneRoles[planStatusStyles[plan.status].tone];
  return (
    <View
      style={[
        styles.window,
        { minWidth: WINDOW_WIDTH * fontScale, backgroundColor: colors[container] },
      ]}
    >
      {plan.status !== 'ok' && <PlanStatusIcon status={plan.status} size={13} />}
      {plan.windowStart && (
        <Text variant="label" color={foreground} style={styles.windowText}>
          {format.formatTime(plan.windowStart)}
        </Text>
      )}
    </View>
  );
}

interface DayRowProps {
  summary: DailySummary;
  weekTempC: Bounds | null;
  today: LocalDate;
  format: Formatter;
  isSelected: boolean;
  onPress: () => void;
}

export function DayRow({ summary, weekTempC, today, format, isSelected, onPress }: DayRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { t, formatTemperature } = format;
  const { date, plan, conditions, daytimeConditions } = summary;
  const sky = daytimeConditions?.sky ?? null;
  const tempC = conditions?.tempC;
  const range = tempC && { min: formatTemperature(tempC.min), max: formatTemperature(tempC.max) };
  const spokenTexts = [
    format.formatDayLabel(date, today),
    sky && t(getSkyKey(sky, true)),
    range && t('forecast.week.range', range),
    t(`weather.planStatus.${plan.status}`),
    plan.windowStart && format.formatTimeRange(plan.windowStart, plan.windowEnd),
  ];
  return (
    <Touchable
      aria-label={spokenTexts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      style={[styles.row, isSelected && { borderColor: colors.primary }]}
      onPress={onPress}
    >
      <Text variant="bodyStrong" style={{ minWidth: DAY_WIDTH * fontScale }}>
        {date === today
          ? t('common.todayShort')
          : capitalizeText(format.formatDate(date, 'weekdayShort'))}
      </Text>
      {tempC && range && weekTempC ? (
        <View style={styles.temperatures}>
          <SkyIcon sky={sky} isSunUp size={19} />
          <Text color="textSecondary">{range.min}</Text>
          <TemperatureBar day={tempC} week={weekTempC} />
          <Text variant="bodyStrong">{range.max}</Text>
        </View>
      ) : (
        <Text color="textSecondary" style={styles.missing}>
          {t('weather.planStatus.noData')}
        </Text>
      )}
      <WindowBadge plan={plan} format={format} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  temperatures: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  missing: { flexGrow: 1 },
  track: { flex: 1, minWidth: 16, height: 6, flexDirection: 'row', borderRadius: radius.pill },
  segment: { borderRadius: radius.pill },
  window: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
  windowText: { fontSize: 12 },
});
