import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { ForecastHour } from '../../../domain/forecast/types';
import type { LocalDate } from '../../../domain/time/calendar';
import type { Formatter } from '../../../i18n/createFormatter';
import { spacing } from '../../../theme/tokens';
import { BADGE_COLUMN_KEYS } from '../model/hourBadges';
import { EXCERPT_ROW_COUNT, getExcerpt, type HourTableData } from '../model/hourTable';
import { HourColumns } from './HourColumns';
import { HourRow } from './HourRow';
import { HourTableLegend } from './HourTableLegend';

interface HourTableProps {
  table: HourTableData;
  today: LocalDate;
  format: Formatter;
  isExpanded: boolean;
  onPressHour: (hour: ForecastHour) => void;
  onPressToggle: () => void;
}

function DayHeading({ label, format }: { label: string; format: Formatter }) {
  return (
    <View style={styles.heading}>
      <HourColumns
        lead={
          <View>
            <Text role="heading" variant="cardTitle">
              {label}
            </Text>
            {/* Grows with the text size as a row's lead does, so that both wrap together. */}
            <Text aria-hidden variant="bodyStrong" style={styles.sizer}>
              00:00 00 00°
            </Text>
          </View>
        }
      >
        {BADGE_COLUMN_KEYS.map((key) => (
          <Text
            key={key}
            aria-hidden
            variant="label"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.column}
          >
            {format.t(key)}
          </Text>
        ))}
      </HourColumns>
    </View>
  );
}

export function HourTable({ table, today, format, isExpanded, ...handlers }: HourTableProps) {
  const { t } = format;
  const rows = isExpanded ? table.rows : getExcerpt(table.rows);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.hour.time}>
          {row.date !== rows[index - 1]?.date && (
            <DayHeading label={format.formatDayLabel(row.date, today)} format={format} />
          )}
          <HourRow row={row} format={format} onPress={() => handlers.onPressHour(row.hour)} />
        </Fragment>
      ))}
      <HourTableLegend rows={rows} />
      {table.missingHourCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('forecast.table.missingHours', { count: table.missingHourCount })}
        </Text>
      )}
      {table.rows.length > EXCERPT_ROW_COUNT && (
        <Button
          variant="text"
          aria-expanded={isExpanded}
          label={
            isExpanded
              ? t('forecast.table.showFewer')
              : t('forecast.table.showAll', { total: table.rows.length })
          }
          onPress={handlers.onPressToggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  sizer: { height: 0, opacity: 0 },
  column: { flex: 1 },
});
