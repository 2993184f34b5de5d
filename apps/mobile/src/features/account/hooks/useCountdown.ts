import { useEffect, useState } from 'react';

/** Whole seconds until `endMs`. It reads the clock, because timers stall in the background. */
export function useCountdown(endMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = Math.max(0, Math.ceil((endMs - nowMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
