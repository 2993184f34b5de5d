import { useRef } from 'react';

/** Ignores each call after the first, so that a double tap saves and closes a form only once. */
export function useCallOnce<Args extends unknown[]>(action: (...args: Args) => void) {
  const wasCalledRef = useRef(false);
  return (...args: Args) => {
    if (wasCalledRef.current) return;
    wasCalledRef.current = true;
    action(...args);
  };
}
