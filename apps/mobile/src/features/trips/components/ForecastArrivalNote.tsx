import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { LocalDate } from '../../../domain/time/calendar';
import { getForecastArrivalDate } from '../../../domain/time/dateSelection';
import { useFormatter } from '../../../i18n/useFormatter';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';

/** For a trip that starts beyond the forecast. */
export function ForecastArrivalNote({ startDate }: { startDate: LocalDate }) {
  const { t, formatDate } = useFormatter();
  const { colors } = useTheme();
  return (
    <View style={[styles.note, { backgroundColor: colors.background }]}>
      <Icon icon={CalendarClock} color="primary" />
      <View style={styles.texts}>
        <Text variant="label">
          {t('home.noData.arrival', { date: formatDate(getForecastArrivalDate(startDate)) })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('trips.outlook.knownAlready')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  texts: { flex: 1 },
});
