import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { ESTIMATE_MARK, MISSING_MARK } from '../model/hourBadges';
import type { HourTableRow } from '../model/hourTable';
import { CheckMark } from './HourRow';

function LegendEntry({ icon, text }: { icon?: ReactNode; text: string }) {
  return (
    <View style={styles.entry}>
      {icon}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Explains the marks that `rows` show. Screen readers hear them in each row instead. */
export function HourTableLegend({ rows }: { rows: readonly HourTableRow[] }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {rows.some((row) => row.isBest) && (
        <LegendEntry
          icon={<Icon icon={Star} color="warning" size={13} />}
          text={t('forecast.table.bestHour')}
        />
      )}
      {rows.some((row) => row.isWindInRange) && (
        <LegendEntry icon={<CheckMark />} text={t('forecast.table.windInRange')} />
      )}
      {rows.some(({ hour }) => hour.waterTempC === null) && (
        <LegendEntry text={`${ESTIMATE_MARK} ${t('forecast.table.fromAir')}`} />
      )}
      {rows.some(({ hour }) => hour.rainPct === null) && (
        <LegendEntry text={`${MISSING_MARK} ${t('common.unavailable')}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingTop: spacing.sm,
  },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
