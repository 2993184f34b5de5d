import { isAfterMidnight, type RoutineSettings } from '../records/routine';
import { addDays, type LocalDate } from '../time/calendar';
import { MINUTE_MS, type Interval } from '../time/instant';
import { resolveLocalTime, type LocalTime } from '../time/zonedTime';

function resolveHomeTime(date: LocalDate, time: LocalTime, timezone: string): number {
  return resolveLocalTime(isAfterMidnight(time) ? addDays(date, 1) : date, time, timezone);
}

/**
 * The time at the beach that "leave no earlier than" and "home by" allow on a date. An unset limit
 * leaves its end infinite.
 */
export function getAllowedInterval(
  { earliestLeaveTime, latestHomeTime, travelMin }: RoutineSettings,
  date: LocalDate,
  timezone: string,
): Interval {
  const travelMs = travelMin * MINUTE_MS;
  return {
    startMs: earliestLeaveTime
      ? resolveLocalTime(date, earliestLeaveTime, timezone) + travelMs
      : -Infinity,
    endMs: latestHomeTime ? resolveHomeTime(date, latestHomeTime, timezone) - travelMs : Infinity,
  };
}
