import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { playSelectionHaptic } from '../../platform/haptics';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, spacing } from '../../theme/tokens';
import { findNearestStopIndex } from './sliderStops';
import { SliderThumb } from './SliderThumb';
import { TRACK_INSET, useSliderGesture, type ThumbName } from './useSliderGesture';

export interface SliderValue {
  label: string;
  value: number;
  /** The value with its unit, for screen readers. */
  valueText: string;
  onChange: (stop: number) => void;
}

interface SliderProps {
  /** The selectable values, ascending. They are spaced evenly, so the scale can be non-linear. */
  stops: readonly number[];
  /** Makes it a range slider. */
  lower?: SliderValue;
  upper: SliderValue;
}

const TRACK_HEIGHT = 6;

export function Slider({ stops, ...values }: SliderProps) {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const lastIndex = stops.length - 1;
  const lowerIndex = values.lower ? findNearestStopIndex(stops, values.lower.value) : null;
  const upperIndex = findNearestStopIndex(stops, values.upper.value);

  function selectStop(thumb: ThumbName, stopIndex: number) {
    const stop = stops[stopIndex];
    if (stop === undefined) return;
    playSelectionHaptic();
    values[thumb]?.onChange(stop);
  }

  const { gesture, lower, upper } = useSliderGesture({
    lowerIndex,
    upperIndex,
    lastIndex,
    stopWidth: trackWidth / lastIndex,
    onMove: selectStop,
  });
  const rangeStyle = useAnimatedStyle(() => ({
    left: `${(100 * lower.get()) / lastIndex}%`,
    width: `${(100 * Math.max(0, upper.get() - lower.get())) / lastIndex}%`,
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.slider}>
        <View
          style={[styles.track, { backgroundColor: colors.border }]}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.range, { backgroundColor: colors.chart }, rangeStyle]} />
        </View>
        <View style={styles.thumbs}>
          {values.lower && lowerIndex !== null && (
            <SliderThumb
              label={values.lower.label}
              valueText={values.lower.valueText}
              position={lower}
              lastIndex={lastIndex}
              onStep={(direction) =>
                selectStop('lower', Math.min(lowerIndex + direction, upperIndex))
              }
            />
          )}
          <SliderThumb
            label={values.upper.label}
            valueText={values.upper.valueText}
            position={upper}
            lastIndex={lastIndex}
            onStep={(direction) =>
              selectStop('upper', Math.max(upperIndex + direction, lowerIndex ?? 0))
            }
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns a knob at either end with the content beside it.
  slider: { height: size.touchTarget, justifyContent: 'center', marginHorizontal: -spacing.sm },
  track: { height: TRACK_HEIGHT, marginHorizontal: TRACK_INSET, borderRadius: radius.pill },
  // As wide as the track, so that a percentage places a thumb's left edge.
  thumbs: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 2 * TRACK_INSET },
  range: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radius.pill },
});
