import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import type { TripDates } from '../../../domain/records/trip';
import type { LocalDate } from '../../../domain/time/calendar';
import { useFormatter } from '../../../i18n/useFormatter';
import { toneRoles } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import { getTripPhase } from '../model/tripSchedule';
import { formatTripDates } from '../model/tripText';

interface TripHeadingProps {
  placeName: string;
  trip: TripDates;
  today: LocalDate;
  /** A line above the name. */
  timing?: string;
  /** False while the end date is invalid. */
  hasDates?: boolean;
}

/** A calendar tile of the start date, beside the place and the dates. */
export function TripHeading({ placeName, trip, today, timing, hasDates = true }: TripHeadingProps) {
  const format = useFormatter();
  const { colors } = useTheme();
  const { foreground, container } =
    toneRoles[getTripPhase(trip, today) === 'past' ? 'neutral' : 'positive'];
  return (
    <View style={styles.heading}>
      <View aria-hidden style={[styles.tile, { backgroundColor: colors[container] }]}>
        <Text variant="micro" color={foreground} maxFontSizeMultiplier={1.2} style={styles.month}>
          {format.formatDate(trip.startDate, 'month')}
        </Text>
        <Text variant="heading" color={foreground} maxFontSizeMultiplier={1.2}>
          {Number(trip.startDate.slice(-2))}
        </Text>
      </View>
      <View style={styles.texts}>
        {!!timing && (
          <Text variant="label" color="primary">
            {timing}
          </Text>
        )}
        <Text variant="cardTitle" numberOfLines={2}>
          {placeName}
        </Text>
        {hasDates && (
          <Text variant="caption" color="textSecondary">
            {formatTripDates(trip, today, format)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 54,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radius.field,
  },
  month: { textTransform: 'uppercase' },
  texts: { flex: 1 },
});
