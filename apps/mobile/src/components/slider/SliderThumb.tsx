import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { radius, size } from '../../theme/tokens';

interface SliderThumbProps {
  label: string;
  valueText: string;
  position: SharedValue<number>;
  lastIndex: number;
  /** A screen reader's swipe: one stop up or down. */
  onStep: (direction: 1 | -1) => void;
}

const KNOB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SliderThumb({ label, valueText, position, lastIndex, onStep }: SliderThumbProps) {
  const { colors, isNight } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    left: `${(100 * position.get()) / lastIndex}%`,
  }));
  return (
    <Animated.View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[styles.target, positionStyle]}
    >
      <View
        style={[
          styles.knob,
          {
            backgroundColor: isNight ? colors.text : colors.card,
            borderColor: colors.outline,
            boxShadow: `0 2px 6px ${colors.shadowStrong}`,
          },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderWidth: 1, borderRadius: radius.pill },
});
