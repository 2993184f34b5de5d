import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import type { Confidence } from '../../../domain/comfort/confidence';
import type { LocalDate } from '../../../domain/time/calendar';
import { useFormatter } from '../../../i18n/useFormatter';
import { spacing } from '../../../theme/tokens';
import { confidenceTones } from '../model/tones';

export function ConfidenceCard({ confidence, date }: { confidence: Confidence; date: LocalDate }) {
  const { t, formatDate } = useFormatter();
  const { level, leadTimeLevel, reasons } = confidence;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <IconCircle icon={Gauge} tone={confidenceTones[level]} size={44} />
        <View style={styles.text}>
          <Text variant="cardTitle">{t(`weather.confidence.${level}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('forecast.source.forDate', { date: formatDate(date, 'long') })}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Icon icon={CalendarClock} color="textSecondary" size={18} />
        <Text color="textSecondary" style={styles.text}>
          {t(`forecast.source.leadTime.${leadTimeLevel}`)}
        </Text>
      </View>
      {reasons.map((reason) => (
        <View key={reason} style={styles.row}>
          <Icon icon={ArrowDown} color="warning" size={18} />
          <Text color="warning" style={styles.text}>
            {t(`forecast.source.reason.${reason}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
