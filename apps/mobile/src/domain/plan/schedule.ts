import type { RoutineSettings } from '../records/routine';
import type { LocalDate } from '../time/calendar';
import { MINUTE_MS, type Interval } from '../time/instant';
import { getDayBounds, resolveLocalTime } from '../time/zonedTime';

/**
 * The time at the beach that "leave no earlier than" and "home by" allow on a date. An unset limit
 * leaves its end infinite. "Home by 00:00" is the midnight that ends the date.
 */
export function getAllowedInterval(
  { earliestLeaveTime, latestHomeTime, travelMin }: RoutineSettings,
  date: LocalDate,
  timezone: string,
): Interval {
  const travelMs = travelMin * MINUTE_MS;
  const resolveHomeTime = (time: string) =>
    time === '00:00' ? getDayBounds(date, timezone).endMs : resolveLocalTime(date, time, timezone);
  return {
    startMs: earliestLeaveTime
      ? resolveLocalTime(date, earliestLeaveTime, timezone) + travelMs
      : -Infinity,
    endMs: latestHomeTime ? resolveHomeTime(latestHomeTime) - travelMs : Infinity,
  };
}
