import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { WindHour } from '../../../domain/wind/windHours';
import type { Formatter } from '../../../i18n/createFormatter';
import { playSelectionHaptic } from '../../../platform/haptics';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, size } from '../../../theme/tokens';
import type { HourControl } from '../hooks/useHourControl';
import { getWindColor, SCALE_MAX_KMH } from '../model/windScale';
import { AdjustableHour } from './AdjustableHour';

const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 32;
const CURSOR_WIDTH = 8;

interface HourSliderProps {
  hours: readonly WindHour[];
  control: HourControl;
  format: Formatter;
}

/** One bar per hour for the wind at the beach. A drag moves `hourIndex` on the UI thread. */
export function HourSlider({ hours, control, format }: HourSliderProps) {
  const { hourIndex, startDrag, commitIndex } = control;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barPitch = width / hours.length;
  const lastIndex = hours.length - 1;
  const maxKmh = Math.max(SCALE_MAX_KMH, ...hours.map(({ beachWind }) => beachWind?.windKmh ?? 0));

  function moveCursor(x: number) {
    'worklet';
    const nextIndex = clamp(x / barPitch - 0.5, 0, lastIndex);
    if (Math.round(nextIndex) !== Math.round(hourIndex.get())) scheduleOnRN(playSelectionHaptic);
    hourIndex.set(nextIndex);
  }

  const pan = Gesture.Pan()
    .withTestId('hour-slider')
    .enabled(width > 0)
    .minDistance(0)
    .onBegin(({ x }) => {
      scheduleOnRN(startDrag);
      moveCursor(x);
    })
    .onUpdate(({ x }) => moveCursor(x))
    .onFinalize(() => scheduleOnRN(commitIndex, Math.round(hourIndex.get())));

  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (hourIndex.get() + 0.5) * barPitch - CURSOR_WIDTH / 2 }],
  }));

  return (
    <AdjustableHour hours={hours} hourIndex={hourIndex} format={format} onChange={commitIndex}>
      <GestureDetector gesture={pan}>
        <View
          testID="hour-bars"
          style={styles.track}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {hours.map(({ time, beachWind }) => (
            <View
              key={time}
              style={[
                styles.bar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    ((beachWind?.windKmh ?? 0) / maxKmh) * MAX_BAR_HEIGHT,
                  ),
                  backgroundColor: beachWind ? getWindColor(beachWind.windKmh) : colors.outline,
                },
              ]}
            />
          ))}
          <Animated.View
            style={[
              styles.cursor,
              { backgroundColor: colors.text, borderColor: colors.card },
              cursorStyle,
            ]}
          />
        </View>
      </GestureDetector>
    </AdjustableHour>
  );
}

const styles = StyleSheet.create({
  track: { height: size.touchTarget, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: 0.75, borderRadius: 3 },
  cursor: {
    position: 'absolute',
    top: 3,
    bottom: -3,
    left: 0,
    width: CURSOR_WIDTH,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
