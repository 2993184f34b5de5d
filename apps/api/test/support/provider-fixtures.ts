import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import type { Coordinates } from '../../src/common/schemas/coordinates.schema.js';
import { startOpenMeteoStub, type OpenMeteoStub } from './open-meteo-stub.js';

export const CARCAVELOS = { lat: 38.679, lon: -9.336 };
export const MADRID = { lat: 40.417, lon: -3.704 };
/** Goa, more than 150 km from a usable tide station. */
export const UNGAUGED_COAST = { lat: 15.55, lon: 73.75 };

let pointCount = 0;

/** A point off the Portuguese coast that shares no cache entry or wind grid with an earlier one. */
export function createUncachedPoint(): Coordinates {
  pointCount += 1;
  return { lat: 38.5, lon: -10 - pointCount / 4 };
}

/** Starts a stub for this test file, and restores its default answers before each test. */
export async function useOpenMeteoStub(): Promise<OpenMeteoStub> {
  const stub = await startOpenMeteoStub();
  beforeEach(() => stub.reset());
  afterAll(() => stub.close());
  return stub;
}

/** Freezes `Date` at `startTime`. It only ever advances, as the cache and the quota expect. */
export function useFrozenClock(startTime = '2027-07-01T09:20:00.000Z') {
  let timeMs = Date.parse(startTime);
  beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: timeMs }));
  afterEach(() => void vi.useRealTimers());
  return {
    advance(durationMs: number) {
      timeMs += durationMs;
      vi.setSystemTime(timeMs);
    },
  };
}
