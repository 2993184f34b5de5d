import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '../../../../platform/haptics';
import { GUTTER_WIDTH } from '../../model/timelineLayout';

interface CursorOptions {
  hourCount: number;
  hourWidth: number;
  /** The selected hour, or -1. */
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
}

/** Moves the cursor on the UI thread, and reports the hour once the finger lifts. */
export function useTimelineCursor(options: CursorOptions) {
  const { hourCount, hourWidth, selectedIndex, onSelectIndex } = options;
  const cursorIndex = useSharedValue(selectedIndex);

  useEffect(() => cursorIndex.set(selectedIndex), [cursorIndex, selectedIndex]);

  function moveCursor({ x }: { x: number }) {
    'worklet';
    const index = Math.min(hourCount - 1, Math.max(0, Math.floor((x - GUTTER_WIDTH) / hourWidth)));
    if (index === cursorIndex.get()) return;
    cursorIndex.set(index);
    scheduleOnRN(playSelectionHaptic);
  }

  function commitCursor(event: { x: number }) {
    'worklet';
    moveCursor(event);
    scheduleOnRN(onSelectIndex, cursorIndex.get());
  }

  // The offsets leave vertical drags to the scroll view.
  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(moveCursor)
    .onEnd(commitCursor);
  const tap = Gesture.Tap().maxDistance(8).onEnd(commitCursor);

  return { cursorIndex, gesture: Gesture.Race(pan, tap) };
}
