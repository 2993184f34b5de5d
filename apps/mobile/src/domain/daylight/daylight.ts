import { getTimes, times as sunTimeConfig } from 'suncalc';

import { memoizeByReference } from '../common/memoize';
import type { PlaceLocation } from '../records/place';
import { addDays, type LocalDate } from '../time/calendar';
import type { Interval } from '../time/instant';
import { getDayBounds, getLocalDate, resolveLocalTime } from '../time/zonedTime';

/** The interval is the date's daylight: empty in polar night, the whole date in polar day. */
export interface Daylight extends Interval {
  date: LocalDate;
  /** Null when the sun does not rise, or is already up from the previous date. */
  sunrise: Date | null;
  /** Null when the sun does not set. It may fall after midnight. */
  sunset: Date | null;
  polar: 'day' | 'night' | null;
}

// getTimes solves every configured event, and the five twilight pairs would take most of its time.
const sunriseRows = sunTimeConfig.filter(([, morningName]) => morningName === 'sunrise');
sunTimeConfig.splice(0, sunTimeConfig.length, ...sunriseRows);

function computeDaylight({ lat, lon, timezone }: PlaceLocation, date: LocalDate): Daylight {
  // Local noon selects the solar day, which keeps a sunset after midnight with its own date.
  const noon = new Date(resolveLocalTime(date, '12:00', timezone));
  const { sunrise, sunset, alwaysUp, alwaysDown } = getTimes(noon, lat, lon);
  const day = getDayBounds(date, timezone);
  if (alwaysDown) {
    return { date, sunrise, sunset, polar: 'night', startMs: day.startMs, endMs: day.startMs };
  }
  return {
    date,
    sunrise,
    sunset,
    polar: alwaysUp ? 'day' : null,
    startMs: sunrise?.getTime() ?? day.startMs,
    endMs: sunset?.getTime() ?? day.endMs,
  };
}

const getDaylightCache = memoizeByReference<PlaceLocation, Map<LocalDate, Daylight>>(
  () => new Map(),
);

export function getDaylight(place: PlaceLocation, date: LocalDate): Readonly<Daylight> {
  const cache = getDaylightCache(place);
  const daylight = cache.get(date) ?? computeDaylight(place, date);
  cache.set(date, daylight);
  return daylight;
}

/** The daylight of the instant's date, or of the previous date while that sun has not set. */
export function getDaylightAt(place: PlaceLocation, epochMs: number): Daylight {
  const date = getLocalDate(epochMs, place.timezone);
  const previous = getDaylight(place, addDays(date, -1));
  return epochMs < previous.endMs ? previous : getDaylight(place, date);
}
