import { memoizeByArguments } from '../common/memoize';
import { addDays, type LocalDate } from './calendar';
import { DAY_MS, MINUTE_MS, toEpochMs, type Instant, type Interval } from './instant';
import { getZoneOffsetMin } from './zoneOffset';

/** A 24-hour clock time, `HH:mm`. */
export type LocalTime = string;

export interface LocalClock {
  date: LocalDate;
  time: LocalTime;
  hour: number;
  minute: number;
}

/** A Date whose UTC fields hold the zone's local time. Format it with `timeZone: 'UTC'`. */
function toWallClockDate(instant: Instant, timezone: string): Date {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getZoneOffsetMin(epochMs, timezone) * MINUTE_MS);
}

export function getLocalClock(instant: Instant, timezone: string): LocalClock {
  const wallClock = toWallClockDate(instant, timezone);
  const isoText = wallClock.toISOString();
  return {
    date: isoText.slice(0, 10),
    time: isoText.slice(11, 16),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

export function getLocalDate(instant: Instant, timezone: string): LocalDate {
  return getLocalClock(instant, timezone).date;
}

/**
 * Epoch milliseconds of a local date and time. A time that occurs twice resolves to its first
 * occurrence; a time that a transition skips moves forward by the length of the gap.
 */
export const resolveLocalTime = memoizeByArguments(
  (date: LocalDate, time: LocalTime, timezone: string): number => {
    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    const [beforeMs, afterMs] = [
      wallClockMs - getZoneOffsetMin(wallClockMs - DAY_MS, timezone) * MINUTE_MS,
      wallClockMs - getZoneOffsetMin(wallClockMs + DAY_MS, timezone) * MINUTE_MS,
    ];
    const isMatch = (epochMs: number) =>
      toWallClockDate(epochMs, timezone).getTime() === wallClockMs;
    return !isMatch(beforeMs) && isMatch(afterMs) ? afterMs : beforeMs;
  },
);

/** The local date as an interval: 23 or 25 hours long when the clocks change. */
export const getDayBounds = memoizeByArguments(
  (date: LocalDate, timezone: string): Readonly<Interval> => ({
    startMs: resolveLocalTime(date, '00:00', timezone),
    endMs: resolveLocalTime(addDays(date, 1), '00:00', timezone),
  }),
);
