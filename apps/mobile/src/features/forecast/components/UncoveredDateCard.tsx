import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import type { LocalDate } from '../../../domain/time/calendar';
import { getForecastArrivalDate } from '../../../domain/time/dateSelection';
import { capitalizeText } from '../../../i18n/createFormatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { spacing } from '../../../theme/tokens';

interface UncoveredDateCardProps {
  date: LocalDate;
  today: LocalDate;
  onPressOpenPlan: () => void;
}

/** Replaces the table when the forecast has no hour of the selected date. */
export function UncoveredDateCard({ date, today, onPressOpenPlan }: UncoveredDateCardProps) {
  const { t, formatDate } = useFormatter();
  const arrivalDate = getForecastArrivalDate(date);
  return (
    <Card style={styles.card}>
      <Chip
        icon={CalendarClock}
        tone="neutral"
        label={capitalizeText(formatDate(date, 'long'))}
        style={styles.date}
      />
      <Text role="heading" variant="heading">
        {t('home.noData.title')}
      </Text>
      <Text color="textSecondary">
        {arrivalDate > today
          ? t('forecast.uncovered.arrival', { date: formatDate(arrivalDate, 'long') })
          : t('forecast.uncovered.message')}
      </Text>
      <Button variant="tonal" label={t('forecast.uncovered.openPlan')} onPress={onPressOpenPlan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  date: { alignSelf: 'flex-start' },
});
