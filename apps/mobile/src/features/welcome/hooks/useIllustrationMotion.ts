import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { durationMs } from '../../../theme/tokens';

const LOOP_DURATION_MS = 7000;
/** The frame that Reduce Motion shows. */
const INITIAL_LOOP_PROGRESS = 0.35;
const STAGGER_MS = 130;

/** Cycles from 0 to 1 on the UI thread while `isActive`, and resumes where it stopped. */
export function useLoopProgress(isActive: boolean): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const cycleCount = useSharedValue(INITIAL_LOOP_PROGRESS);
  useEffect(() => {
    if (!isActive || isMotionReduced) return;
    const timing = { duration: LOOP_DURATION_MS, easing: Easing.linear };
    cycleCount.set(withRepeat(withTiming(cycleCount.get() + 1, timing), -1));
    return () => cancelAnimation(cycleCount);
  }, [cycleCount, isActive, isMotionReduced]);
  return useDerivedValue(() => cycleCount.get() % 1);
}

/** Goes from 0 to 1 when the panel becomes active, later for each `staggerIndex`. */
export function useEntranceProgress(isActive: boolean, staggerIndex: number): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: durationMs.long, easing: Easing.out(Easing.cubic) };
    const delayMs = isActive ? (staggerIndex + 1) * STAGGER_MS : 0;
    progress.set(withDelay(delayMs, withTiming(isActive ? 1 : 0, timing)));
  }, [progress, isActive, isMotionReduced, staggerIndex]);
  return progress;
}

/** A sine wave from −1 to 1 with `frequency` periods in each loop. */
export function getOscillation(loopProgress: number, frequency: number): number {
  'worklet';
  return Math.sin(2 * Math.PI * frequency * loopProgress);
}
