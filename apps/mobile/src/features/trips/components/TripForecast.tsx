import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { FreshnessBanner } from '../../../components/weather/FreshnessBanner';
import { getIssuedAt } from '../../../domain/comfort/staleness';
import { computePlan } from '../../../domain/plan/computePlan';
import { countGoodDays } from '../../../domain/plan/week';
import type { Place } from '../../../domain/records/place';
import { countDaysBetween, type LocalDate } from '../../../domain/time/calendar';
import { FORECAST_DAY_COUNT } from '../../../domain/time/dateSelection';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { useNow } from '../../../services/device/clockStore';
import { EMPTY_FORECAST } from '../../../services/forecast/emptyForecast';
import { useForecast } from '../../../services/forecast/useForecast';
import { size, spacing } from '../../../theme/tokens';
import { useRoutine } from '../../selection/hooks/useSelection';
import { DayLabels } from '../../week/components/DayLabels';
import { PlanCell } from '../../week/components/PlanCell';
import { PlanCellSkeleton } from '../../week/components/PlanCellSkeleton';

interface TripForecastProps {
  place: Place;
  /** The trip's dates within the forecast; at least one. */
  dates: LocalDate[];
  endDate: LocalDate;
}

/** The trip's plans as far as the forecast reaches. */
export function TripForecast({ place, dates, endDate }: TripForecastProps) {
  const format = useFormatter(place.timezone);
  const { t } = format;
  const now = useNow();
  const routine = useRoutine(place.id);
  const remote = useForecast(place);
  const forecast = remote.data ?? EMPTY_FORECAST;
  const isLoading = !remote.data && !remote.problem;
  const plans = dates.map((date) => computePlan({ place, routine, forecast, date, now }));
  const laterDayCount = countDaysBetween(dates.at(-1) ?? endDate, endDate);

  function formatSummary(): string {
    if (!remote.data)
      return t(remote.problem ? `weather.missing.${remote.problem}.title` : 'common.loading');
    const count = countGoodDays(plans);
    return count > 0 ? t('trips.outlook.goodDays', { count }) : t('trips.outlook.noGoodDay');
  }

  return (
    <View style={styles.forecast}>
      <View>
        <Text variant="bodyStrong">{formatSummary()}</Text>
        {laterDayCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('trips.outlook.laterDays', { count: laterDayCount })}
          </Text>
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.grid}
        contentContainerStyle={styles.gridContent}
      >
        <View style={{ flex: dates.length, minWidth: dates.length * size.touchTarget }}>
          <DayLabels dates={dates} today={getLocalDate(now, place.timezone)} />
          <View style={styles.cells}>
            {plans.map((plan) =>
              isLoading ? (
                <PlanCellSkeleton key={plan.date} />
              ) : (
                <PlanCell key={plan.date} plan={plan} placeName={place.name} format={format} />
              ),
            )}
          </View>
        </View>
        <View style={{ flex: FORECAST_DAY_COUNT - dates.length }} />
      </ScrollView>
      <FreshnessBanner remote={remote} issuedAt={getIssuedAt(forecast)} />
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { gap: spacing.sm },
  grid: { marginHorizontal: -spacing.sm, marginBottom: -spacing.xs },
  gridContent: { flexGrow: 1 },
  cells: { flexDirection: 'row', paddingTop: 2 },
});
