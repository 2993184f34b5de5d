/**
 * The only source of zone offsets in the app.
 *
 * dayjs's timezone plugin passes on Node and is wrong on Hermes: 1.11 returns UTC, and 1.12 relies
 * on `formatToParts`, which mislabels "GMT+1" on iOS. `format()` without `timeZoneName` is correct
 * on both platforms.
 */
import { memoizeByArguments } from '../common/memoize';
import { DAY_MS, MINUTE_MS, toEpochMs, type Instant } from './instant';

/**
 * Hermes throws for a name that the system's zone database lacks, and an Android phone that no
 * longer gets updates lacks the recent ones. Each maps to an older name with the same offsets today.
 */
const OLDER_ZONE_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

const getFormatter = memoizeByArguments(
  (timezone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: OLDER_ZONE_NAMES.get(timezone) ?? timezone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

function readOffsetMin(epochMs: number, timezone: string): number {
  const text = getFormatter(timezone).format(epochMs);
  const fields = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)/.exec(text);
  if (!fields) throw new Error(`Cannot parse local time "${text}" for timezone "${timezone}"`);
  const [, month, day, year, hour, minute] = fields;
  // With hour12: false, some engines format midnight as hour 24 of the day that it begins.
  const localMs = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hour) % 24,
    Number(minute),
  );
  return localMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

const getOffsetAtUtcMidnight = memoizeByArguments((dayIndex: number, timezone: string) =>
  readOffsetMin(dayIndex * DAY_MS, timezone),
);

/** Minutes east of UTC. Intl is slow, so only a UTC day with a transition is read per instant. */
export function getZoneOffsetMin(instant: Instant, timezone: string): number {
  const epochMs = toEpochMs(instant);
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const offsetMin = getOffsetAtUtcMidnight(dayIndex, timezone);
  return offsetMin === getOffsetAtUtcMidnight(dayIndex + 1, timezone)
    ? offsetMin
    : readOffsetMin(epochMs, timezone);
}

export function isValidTimezone(timezone: string): boolean {
  try {
    getFormatter(timezone);
    return true;
  } catch {
    return false;
  }
}

/** True when the phone's clock agrees with `timezone` at `now`. */
export function isDeviceTime(timezone: string, now: Date): boolean {
  return getZoneOffsetMin(now, timezone) + now.getTimezoneOffset() === 0;
}
