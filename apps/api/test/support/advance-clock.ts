import dayjs, { type ManipulateType } from 'dayjs';
import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward until the current test ends. */
export function advanceClock(amount: number, unit: ManipulateType): void {
  vi.setSystemTime(dayjs().add(amount, unit).toDate());
  onTestFinished(() => void vi.useRealTimers());
}
