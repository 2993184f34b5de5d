import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../../../../components/ui/Text';
import type { TidePoint } from '../../../../domain/forecast/types';
import { isSuitable, type HourCheck } from '../../../../domain/plan/checkHour';
import type { Formatter } from '../../../../i18n/createFormatter';
import { useTheme } from '../../../../theme/ThemeProvider';
import { radius, spacing } from '../../../../theme/tokens';
import { describeHour } from '../../model/timelineText';

interface TimelineReadoutProps {
  checks: HourCheck[];
  tidePoints: TidePoint[];
  cursorIndex: SharedValue<number>;
  format: Formatter;
}

/** The only part of Home that renders while the timeline is dragged. */
export function TimelineReadout({ checks, tidePoints, cursorIndex, format }: TimelineReadoutProps) {
  const { colors } = useTheme();
  const [hourIndex, setHourIndex] = useState(-1);
  useAnimatedReaction(
    () => cursorIndex.get(),
    (index) => scheduleOnRN(setHourIndex, index),
  );
  const check = checks[hourIndex];
  const { values, verdict } = check
    ? describeHour(check, tidePoints, format)
    : { values: format.t('home.timeline.hint'), verdict: format.t('home.timeline.legend') };
  const verdictColor = check && isSuitable(check) ? 'primary' : 'textSecondary';
  return (
    <View
      testID="timeline-readout"
      style={[styles.readout, { backgroundColor: colors.background }]}
    >
      <Text variant="label">{values}</Text>
      <Text variant="caption" color={verdictColor}>
        {verdict}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
});
