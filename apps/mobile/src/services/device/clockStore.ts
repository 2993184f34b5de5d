import { create } from 'zustand';

import { MINUTE_MS } from '../../domain/time/instant';

/** Whole minutes keep a plan's "leave at 10:30" valid until 10:31. */
function getCurrentMinute(): Date {
  return new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

const useClockStore = create(() => ({ now: getCurrentMinute() }));

/** Publishes the time now and at the start of each minute. Returns the function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function publishTime() {
    const now = getCurrentMinute();
    if (now.getTime() !== useClockStore.getState().now.getTime()) useClockStore.setState({ now });
    timer = setTimeout(publishTime, now.getTime() + MINUTE_MS - Date.now());
  }
  publishTime();
  return () => clearTimeout(timer);
}

/** The current minute. The component renders again when it changes. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}
