import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Follows a shared index as React state, up to `maxValue`. Only the calling component renders, and
 * only when the whole number changes.
 */
export function useRoundedValue(sharedValue: SharedValue<number>, maxValue: number): number {
  const [roundedValue, setRoundedValue] = useState(() => Math.round(sharedValue.get()));
  useAnimatedReaction(
    () => Math.round(sharedValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setRoundedValue, current);
    },
  );
  return Math.min(roundedValue, maxValue);
}
