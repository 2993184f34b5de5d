import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Place } from '../../../domain/records/place';
import { findSelectedIndex } from '../../../domain/wind/windHours';
import { selectHour, useSelectedDate, useSelectedHour } from '../../selection/hooks/useSelection';

const PLAYBACK_STEP_MS = 450;

/**
 * The hour on the map. While it is dragged or played it lives in `hourIndex` alone, on the UI
 * thread; the selection follows when the drag ends or the playback stops.
 */
export function useHourControl(place: Place, times: readonly string[]) {
  const { date, now } = useSelectedDate(place);
  const hour = useSelectedHour(place);
  const selectedIndex =
    times.length > 0 ? findSelectedIndex(times, { date, hour, timezone: place.timezone, now }) : 0;
  const hourIndex = useSharedValue(selectedIndex ?? 0);
  const isDraggingRef = useRef(false);
  const playbackIndexRef = useRef(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const lastIndex = times.length - 1;

  function commitIndex(index: number) {
    isDraggingRef.current = false;
    setIsPlaying(false);
    hourIndex.set(index);
    selectHour(place, times[Math.min(index, lastIndex)]!);
  }

  const advancePlayback = useEffectEvent(() => {
    if (playbackIndexRef.current >= lastIndex) return commitIndex(lastIndex);
    playbackIndexRef.current += 1;
    // Under Reduce Motion, withTiming jumps from hour to hour.
    const timing = { duration: PLAYBACK_STEP_MS, easing: Easing.linear };
    hourIndex.set(withTiming(playbackIndexRef.current, timing));
  });

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => advancePlayback(), PLAYBACK_STEP_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  useEffect(() => {
    if (!isPlaying && !isDraggingRef.current) hourIndex.set(selectedIndex ?? 0);
  }, [hourIndex, selectedIndex, isPlaying]);

  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  return {
    hourIndex,
    isPlaying,
    /** The selection, when it is later than the map's last hour. */
    laterSelection: selectedIndex === null ? { date, hour } : null,
    commitIndex,
    startDrag: () => {
      isDraggingRef.current = true;
      if (isPlaying) setIsPlaying(false);
    },
    togglePlayback: () => {
      const currentIndex = Math.round(hourIndex.get());
      if (isPlaying) return commitIndex(currentIndex);
      playbackIndexRef.current = currentIndex < lastIndex ? currentIndex : 0;
      hourIndex.set(playbackIndexRef.current);
      setIsPlaying(true);
    },
  };
}

export type HourControl = ReturnType<typeof useHourControl>;
