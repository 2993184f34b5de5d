import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconCircle } from '../../../../components/ui/IconCircle';
import { Text } from '../../../../components/ui/Text';
import { factorIcons } from '../../../../components/weather/factorIcons';
import { useFormatter } from '../../../../i18n/useFormatter';
import { useTheme } from '../../../../theme/ThemeProvider';
import { radius, spacing } from '../../../../theme/tokens';
import { useEntranceProgress } from '../../hooks/useIllustrationMotion';
import { EXAMPLE_OUTING } from '../../model/panels';

const TRACK_WIDTH = 124;
const TRACK_HEIGHT = 4;
const THUMB_SIZE = 12;

interface LimitRowProps {
  icon: LucideIcon;
  label: string;
  /** The selected part of the track. */
  range: { left: number; width: number };
  staggerIndex: number;
  isActive: boolean;
}

function LimitRow({ icon, label, range, staggerIndex, isActive }: LimitRowProps) {
  const { colors } = useTheme();
  const progress = useEntranceProgress(isActive, staggerIndex);
  const rangeStyle = useAnimatedStyle(() => ({
    left: range.left * progress.get(),
    width: TRACK_WIDTH + (range.width - TRACK_WIDTH) * progress.get(),
  }));
  const thumbStyle = [styles.thumb, { backgroundColor: colors.card, borderColor: colors.chart }];
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} size={32} />
      <View style={styles.limit}>
        <Text allowFontScaling={false} variant="label">
          {label}
        </Text>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <Animated.View style={[styles.range, { backgroundColor: colors.chart }, rangeStyle]}>
            <View style={thumbStyle} />
            <View style={thumbStyle} />
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

/** A miniature of the routine form, whose ranges narrow one after another. */
export function ExampleLimits({ isActive }: { isActive: boolean }) {
  const { t, formatTemperature, formatWind } = useFormatter();
  const { tempRangeC, windRangeKmh } = EXAMPLE_OUTING;
  const limits = [
    { factor: 'tide', label: t('weather.tidePreference.nearLow'), range: { left: 0, width: 38 } },
    { factor: 'temperature', label: formatTemperature(tempRangeC), range: { left: 58, width: 44 } },
    { factor: 'wind', label: formatWind(windRangeKmh), range: { left: 0, width: 62 } },
  ] as const;
  return (
    <View style={styles.rows}>
      {limits.map(({ factor, ...limit }, index) => (
        <LimitRow
          key={factor}
          {...limit}
          icon={factorIcons[factor]}
          staggerIndex={2 * (index + 1)}
          isActive={isActive}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, padding: 2, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  limit: { gap: 6, paddingBottom: spacing.xs },
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, borderRadius: radius.pill },
  range: {
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderWidth: 2.5, borderRadius: radius.pill },
});
