import type { Coordinates } from '../../src/common/schemas/coordinates.schema.js';
import { DAY_MS, HOUR_MS } from '../../src/common/time/durations.js';
import type {
  MarineHour,
  WeatherHour,
} from '../../src/modules/weather-provider/weather-provider.js';
import type { DayProfile } from './day-profiles.js';

const WARMEST_SOLAR_HOUR = 14;
const DAILY_TEMPERATURE_RANGE_C = 7;
const MIN_WET_RAIN_PCT = 45;
/** One day's wind and waves turn into the next day's within this long of solar midnight. */
const TRANSITION_HOURS = 2;
const SEMIDIURNAL_TIDE_PERIOD_MS = 12.42 * HOUR_MS;

export type ProfileSelector = (dayIndex: number) => DayProfile;

const computeCosine = (turns: number) => Math.cos(2 * Math.PI * turns);
const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** A smooth pattern in [-1, 1] that drifts with time and repeats about every 100 km. */
function computePattern({ lat, lon }: Coordinates, timeMs: number, phase: number): number {
  const days = timeMs / DAY_MS;
  return (
    0.6 * computeCosine(lon * 0.9 + lat * 0.4 - days * 0.7 + phase) +
    0.4 * computeCosine(lat * 1.1 - lon * 0.3 + days * 0.45 + phase * 2)
  );
}

/** Mild everywhere, so that the default routine finds good days in every season. */
function computePeakTemperatureC({ lat }: Coordinates, timeMs: number): number {
  const warmth = Math.max(0, 1 - Math.abs(lat) / 60);
  const northernSummer = computeCosine((timeMs / DAY_MS - 205) / 365.25);
  const seasonalSwingC = 14 * warmth * (1 - warmth) * Math.sign(lat);
  return 21 + 9 * warmth + seasonalSwingC * northernSummer * 0.6;
}

/** The day's profile and the solar time at the midpoint of the hour that starts at `timeMs`. */
function locateHour({ lon }: Coordinates, timeMs: number, selectProfile: ProfileSelector) {
  const solarHours = timeMs / HOUR_MS + 0.5 + lon / 15;
  const dayIndex = Math.floor(solarHours / 24);
  const solarHour = solarHours - dayIndex * 24;
  const profile = selectProfile(dayIndex);
  const adjacentProfile = selectProfile(dayIndex + (solarHour < 12 ? -1 : 1));
  const hoursFromMidnight = 12 - Math.abs(solarHour - 12);
  const adjacentWeight = Math.max(0, 1 - hoursFromMidnight / TRANSITION_HOURS) / 2;
  const blendValue = (key: 'windKmh' | 'windDirDeg' | 'waveM') =>
    profile[key] + (adjacentProfile[key] - profile[key]) * adjacentWeight;
  return { solarHour, profile, blendValue };
}

export function simulateWeatherHour(
  point: Coordinates,
  timeMs: number,
  selectProfile: ProfileSelector,
): WeatherHour {
  const { solarHour, profile, blendValue } = locateHour(point, timeMs, selectProfile);
  const dailyWarmth = (1 + computeCosine((solarHour - WARMEST_SOLAR_HOUR) / 24)) / 2;
  const tempC =
    computePeakTemperatureC(point, timeMs) -
    DAILY_TEMPERATURE_RANGE_C * (1 - dailyWarmth) +
    0.5 * computePattern(point, timeMs, 0.3);
  const windKmh =
    (blendValue('windKmh') + profile.seaBreezeKmh * dailyWarmth ** 2) *
    (1 + 0.3 * computePattern(point, timeMs, 0));
  const rainPct = Math.round(profile.getRainPct(solarHour));
  const isWet = rainPct >= MIN_WET_RAIN_PCT;
  const sunHeight = Math.max(0, computeCosine((solarHour - 12) / 24));

  return {
    time: new Date(timeMs).toISOString(),
    tempC: roundToTenth(tempC),
    apparentTempC: roundToTenth(tempC + 1.5 * sunHeight - windKmh / 12),
    windKmh: roundToTenth(windKmh),
    gustKmh: roundToTenth(windKmh * 1.35 + 3),
    windDirDeg:
      Math.round(blendValue('windDirDeg') + 35 * computePattern(point, timeMs, 0.6)) % 360,
    rainPct,
    weatherCode: isWet ? profile.wetWeatherCode : profile.dryWeatherCode,
    uvIndex: roundToTenth(sunHeight ** 2 * (isWet ? 0.3 : 1) * (10 - Math.abs(point.lat) / 10)),
  };
}

export function simulateMarineHour(
  point: Coordinates,
  timeMs: number,
  selectProfile: ProfileSelector,
): MarineHour {
  const { blendValue } = locateHour(point, timeMs, selectProfile);
  const waveM = blendValue('waveM') * (1 + 0.15 * computePattern(point, timeMs, 0.8));
  const tideLevel = computeCosine(timeMs / SEMIDIURNAL_TIDE_PERIOD_MS + point.lon / 180);
  return {
    time: new Date(timeMs).toISOString(),
    waveM: roundToTenth(waveM),
    wavePeriodS: roundToTenth(6 + 1.8 * waveM),
    waterTempC: roundToTenth(computePeakTemperatureC(point, timeMs) - 2 - Math.abs(point.lat) / 20),
    seaLevelM: Math.round(80 * tideLevel) / 100,
  };
}
