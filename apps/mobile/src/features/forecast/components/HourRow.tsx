import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getSkyKey, SkyIcon } from '../../../components/weather/SkyIcon';
import { getSkyCondition } from '../../../domain/comfort/skyCondition';
import type { Formatter } from '../../../i18n/createFormatter';
import { toneRoles } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, size, spacing } from '../../../theme/tokens';
import { BADGE_COLUMN_KEYS, listHourBadges, type HourBadge } from '../model/hourBadges';
import type { HourTableRow } from '../model/hourTable';
import { HourColumns } from './HourColumns';

export function CheckMark({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.checkMark, { backgroundColor: colors.primary }, style]}>
      <Icon icon={Check} color="onPrimary" size={10} />
    </View>
  );
}

function Badge({ text, tone, hasCheckMark }: HourBadge) {
  const { colors } = useTheme();
  const { foreground, container } = toneRoles[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Text
        adjustsFontSizeToFit
        variant="label"
        color={foreground}
        numberOfLines={1}
        style={styles.badgeText}
      >
        {text}
      </Text>
      {hasCheckMark && <CheckMark style={styles.corner} />}
    </View>
  );
}

interface HourRowProps {
  row: HourTableRow;
  format: Formatter;
  onPress: () => void;
}

export function HourRow({ row, format, onPress }: HourRowProps) {
  const { colors } = useTheme();
  const { t } = format;
  const { hour, isSunUp, isBest, isSelected } = row;
  const sky = getSkyCondition(hour.weatherCode);
  const temperature = format.formatTemperature(hour.tempC);
  const badges = listHourBadges(row, format);
  const time = format.formatTime(hour.time);
  const spokenTexts = [
    time,
    isBest && t('forecast.table.bestHour'),
    sky && t(getSkyKey(sky, isSunUp)),
    temperature,
    ...badges.map(({ spokenText }, index) =>
      t('forecast.table.labelledValue', { label: t(BADGE_COLUMN_KEYS[index]!), value: spokenText }),
    ),
  ];
  return (
    <Touchable
      aria-label={spokenTexts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      style={[
        styles.row,
        isBest && { backgroundColor: colors.bestHour },
        isSelected && { borderColor: colors.primary },
      ]}
      onPress={onPress}
    >
      <HourColumns
        lead={
          <>
            <Text variant="bodyStrong" style={styles.time}>
              {/* "3 PM" is as narrow as "15:00". */}
              {format.splitTime(hour.time).period ? format.formatAxisHour(hour.time) : time}
            </Text>
            <View style={styles.star}>
              {isBest && <Icon icon={Star} color="warning" size={13} />}
            </View>
            <SkyIcon sky={sky} isSunUp={isSunUp} size={19} />
            <Text variant="bodyStrong">{temperature}</Text>
          </>
        }
      >
        {badges.map((badge, index) => (
          <Badge key={BADGE_COLUMN_KEYS[index]} {...badge} />
        ))}
      </HourColumns>
    </Touchable>
  );
}

const SELECTION_BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    padding: spacing.sm - SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.field,
  },
  time: { minWidth: 46 },
  star: { width: 13 },
  badge: { flex: 1, alignItems: 'center', paddingVertical: 3, borderRadius: radius.pill },
  badgeText: { fontSize: 12 },
  checkMark: { padding: 2, borderRadius: radius.pill },
  corner: { position: 'absolute', top: -5, right: -2 },
});
