import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationMs, size } from '../../theme/tokens';

export type ThumbName = 'lower' | 'upper';

interface SliderGestureOptions {
  /** Null on a slider with one thumb. */
  lowerIndex: number | null;
  upperIndex: number;
  lastIndex: number;
  /** Zero until the track has been measured. */
  stopWidth: number;
  onMove: (thumb: ThumbName, stopIndex: number) => void;
}

/** The track is inset by half of a thumb's touch target at each end. */
export const TRACK_INSET = size.touchTarget / 2;
const ACTIVATION_DISTANCE = 4;
const SCROLL_DISTANCE = 12;

/** Moves the thumbs on the UI thread. Positions are stop indexes, fractional while animating. */
export function useSliderGesture(options: SliderGestureOptions) {
  const { lowerIndex, upperIndex, lastIndex, stopWidth, onMove } = options;
  const lower = useSharedValue(lowerIndex ?? 0);
  const upper = useSharedValue(upperIndex);
  const touchStartX = useSharedValue(0);
  const drag = useSharedValue<{ thumb: ThumbName; offset: number } | null>(null);

  useEffect(() => {
    if (drag.get()) return;
    lower.set(withTiming(lowerIndex ?? 0, { duration: durationMs.short }));
    upper.set(withTiming(upperIndex, { duration: durationMs.short }));
  }, [drag, lower, upper, lowerIndex, upperIndex]);

  function getPosition(x: number): number {
    'worklet';
    return (x - TRACK_INSET) / stopWidth;
  }

  function findNearestThumb(position: number): ThumbName {
    'worklet';
    return lowerIndex !== null && position < (lower.get() + upper.get()) / 2 ? 'lower' : 'upper';
  }

  function moveThumb(thumb: ThumbName, position: number) {
    'worklet';
    const [min, max] = thumb === 'lower' ? [0, upper.get()] : [lower.get(), lastIndex];
    const stopIndex = Math.round(clamp(position, min, max));
    const thumbPosition = thumb === 'lower' ? lower : upper;
    if (stopIndex === thumbPosition.get()) return;
    thumbPosition.set(stopIndex);
    scheduleOnRN(onMove, thumb, stopIndex);
  }

  const pan = Gesture.Pan()
    .enabled(stopWidth > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(({ x }) => touchStartX.set(x))
    .onStart(({ x }) => {
      const startPosition = getPosition(touchStartX.get());
      // When one thumb covers the other, the direction of the drag chooses between them.
      const isCovered = (upper.get() - lower.get()) * stopWidth < ACTIVATION_DISTANCE * 2;
      const direction = Math.sign(x - touchStartX.get());
      const thumb = findNearestThumb(
        isCovered ? upper.get() + direction * lastIndex : startPosition,
      );
      // A thumb that is held off-centre keeps its distance from the finger.
      const offset = (thumb === 'lower' ? lower : upper).get() - startPosition;
      drag.set({ thumb, offset: Math.abs(offset * stopWidth) <= TRACK_INSET ? offset : 0 });
    })
    .onUpdate(({ x }) => {
      const current = drag.get();
      if (current) moveThumb(current.thumb, getPosition(x) + current.offset);
    })
    .onFinalize(() => drag.set(null));

  const tap = Gesture.Tap()
    .enabled(stopWidth > 0)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(({ x }) => moveThumb(findNearestThumb(getPosition(x)), getPosition(x)));

  return { gesture: Gesture.Race(pan, tap), lower, upper };
}
