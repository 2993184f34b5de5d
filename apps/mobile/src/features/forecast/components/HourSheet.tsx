import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { ConditionTiles } from '../../../components/weather/ConditionTiles';
import { factorIcons } from '../../../components/weather/factorIcons';
import { getSkyKey } from '../../../components/weather/SkyIcon';
import { summarizeConditions } from '../../../domain/comfort/conditions';
import { assessConfidence } from '../../../domain/comfort/confidence';
import { isSuitable } from '../../../domain/plan/checkHour';
import type { PlanInput } from '../../../domain/plan/types';
import { useFormatter } from '../../../i18n/useFormatter';
import { toneRoles } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';
import { formatDayAndTime } from '../model/formatDayAndTime';
import { explainHour, type HourFactor } from '../model/hourFactors';
import type { HourTableRow } from '../model/hourTable';
import { confidenceTones } from '../model/tones';

const STATUS_STYLES = {
  pass: { icon: Check, tone: 'positive' },
  fail: { icon: X, tone: 'error' },
  unchecked: { icon: Minus, tone: 'neutral' },
} as const;

function FactorRow({ factor, status, title, detail }: HourFactor) {
  const { t } = useFormatter();
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <View
      accessible
      aria-label={[title, detail, t(`forecast.hour.status.${status}`)].join(', ')}
      style={styles.factor}
    >
      <IconCircle icon={factorIcons[factor]} tone={tone} size={34} />
      <View style={styles.factorTexts}>
        <Text variant="bodyStrong">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={icon} color={toneRoles[tone].foreground} />
    </View>
  );
}

function HourDetails({ input, row }: { input: PlanInput; row: HourTableRow }) {
  const format = useFormatter(input.place.timezone);
  const { t } = format;
  const { routine, forecast, now } = input;
  const hours = [row.hour];
  const { check, factors } = explainHour(input, row.hour, format);
  const conditions = summarizeConditions(hours)!;
  const { level } = assessConfidence({ hours, routine, tideSource: forecast.tideSource, now });
  const negativeVerdict = check.reasons.length > 0 ? 'unsuitable' : 'unchecked';
  return (
    <>
      <View style={styles.chips}>
        {row.isBest && <Chip icon={Star} tone="warning" label={t('forecast.table.bestHour')} />}
        {conditions.sky && (
          <Chip tone="neutral" label={t(getSkyKey(conditions.sky, row.isSunUp))} />
        )}
        <Chip tone={confidenceTones[level]} label={t(`weather.confidence.${level}`)} />
      </View>
      <Card style={styles.card}>
        <Text role="heading" variant="cardTitle">
          {t(`forecast.hour.${isSuitable(check) ? 'suitable' : negativeVerdict}`)}
        </Text>
        {factors.map((factor) => (
          <FactorRow key={factor.factor} {...factor} />
        ))}
      </Card>
      <ConditionTiles conditions={conditions} />
    </>
  );
}

interface HourSheetProps {
  input: PlanInput;
  row: HourTableRow;
  isOpen: boolean;
  onClose: () => void;
}

/** One hour in full, and why it does or does not suit the routine. */
export function HourSheet({ input, row, isOpen, onClose }: HourSheetProps) {
  const format = useFormatter(input.place.timezone);
  return (
    <Sheet
      isOpen={isOpen}
      title={formatDayAndTime(format, row.hour.time, input.now)}
      onClose={onClose}
    >
      <HourDetails input={input} row={row} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { gap: spacing.md },
  factor: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factorTexts: { flex: 1 },
});
