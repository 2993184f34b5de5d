import { interpolateColor } from 'react-native-reanimated';

import { windColors } from '../../../theme/windColors';

/** The colour scale ends where wind comfort turns poor. Arrows keep growing beyond it. */
export const SCALE_MAX_KMH = 30;

const SPEED_STOPS = windColors.map((_, index) => (index / (windColors.length - 1)) * SCALE_MAX_KMH);

/** One colour per whole km/h, because interpolating for each arrow of each frame is slow. */
const COLOR_BY_SPEED = Array.from({ length: SCALE_MAX_KMH + 1 }, (_, speedKmh) =>
  interpolateColor(speedKmh, SPEED_STOPS, [...windColors]),
);

export function getWindColor(speedKmh: number): string {
  'worklet';
  return COLOR_BY_SPEED[Math.min(Math.round(speedKmh), SCALE_MAX_KMH)]!;
}
