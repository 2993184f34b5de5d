import { Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { getOscillation } from '../../hooks/useIllustrationMotion';

interface OscillatorProps {
  loop: DerivedValue<number>;
  x: number;
  y: number;
  /** Periods in each loop; a whole number, so that the loop has no jump. */
  frequency: number;
  /** The largest displacement, in design units and radians. */
  amplitude: { x?: number; y?: number; angle?: number };
  children: ReactNode;
}

/** Moves Skia nodes back and forth about `x`, `y`. */
export function Oscillator({ loop, x, y, frequency, amplitude, children }: OscillatorProps) {
  const { x: amplitudeX = 0, y: amplitudeY = 0, angle = 0 } = amplitude;
  const transform = useDerivedValue(() => {
    const oscillation = getOscillation(loop.get(), frequency);
    return [
      { translateX: x + amplitudeX * oscillation },
      { translateY: y + amplitudeY * oscillation },
      { rotate: angle * oscillation },
    ];
  });
  return <Group transform={transform}>{children}</Group>;
}
