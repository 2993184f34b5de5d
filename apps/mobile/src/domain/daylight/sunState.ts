import { getPosition } from 'suncalc';

import type { PlaceLocation } from '../records/place';
import { addDays } from '../time/calendar';
import { toEpochMs, type Instant, type Interval } from '../time/instant';
import { getDayBounds } from '../time/zonedTime';
import { getDaylight, getDaylightAt, type Daylight } from './daylight';

export type SunPhase = 'dawn' | 'day' | 'dusk' | 'night';

export interface SunState {
  phase: SunPhase;
  /** Between sunrise and sunset. The Auto theme follows this. */
  isSunUp: boolean;
  /** 0 to 1: from sunrise to sunset while the sun is up, otherwise from sunset to sunrise. */
  arcProgress: number;
  altitudeDeg: number;
}

/** Dawn and dusk span civil twilight and the golden hour. */
const TWILIGHT_ALTITUDE_DEG = 6;

function getSunPhase(altitudeDeg: number, azimuthDeg: number): SunPhase {
  if (altitudeDeg > TWILIGHT_ALTITUDE_DEG) return 'day';
  if (altitudeDeg < -TWILIGHT_ALTITUDE_DEG) return 'night';
  return azimuthDeg < 180 ? 'dawn' : 'dusk';
}

function getNight(place: PlaceLocation, daylight: Daylight, epochMs: number): Interval {
  const { date, polar, startMs, endMs } = daylight;
  if (polar === 'night') return getDayBounds(date, place.timezone);
  return epochMs < startMs
    ? { startMs: getDaylight(place, addDays(date, -1)).endMs, endMs: startMs }
    : { startMs: endMs, endMs: getDaylight(place, addDays(date, 1)).startMs };
}

export function getSunState(place: PlaceLocation, instant: Instant): SunState {
  const epochMs = toEpochMs(instant);
  const daylight = getDaylightAt(place, epochMs);
  const isSunUp = epochMs >= daylight.startMs && epochMs < daylight.endMs;
  const arc = isSunUp ? daylight : getNight(place, daylight, epochMs);
  const { altitude, azimuth } = getPosition(new Date(epochMs), place.lat, place.lon);
  return {
    phase: getSunPhase(altitude, azimuth),
    isSunUp,
    arcProgress: Math.min(1, (epochMs - arc.startMs) / (arc.endMs - arc.startMs)),
    altitudeDeg: altitude,
  };
}
