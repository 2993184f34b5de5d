import { SECOND_MS } from '../../../common/time/durations.js';
import type { MarineHour, WeatherHour, WindHour } from '../weather-provider.js';
import type { Hourly, Variable } from './open-meteo.schemas.js';

/** WMO codes from drizzle upwards report precipitation; lower ones report cloud or fog. */
const FIRST_PRECIPITATION_CODE = 51;

interface Row {
  time: string;
  /** The value in this row: an instant value at the start of the hour. */
  readInstant: (variable: Variable) => number | null;
  /** The value in the next row, which is where the provider reports a total over this hour. */
  readHourTotal: (variable: Variable) => number | null;
}

function listRows(hourly: Hourly): Row[] {
  return hourly.time.map((unixSeconds, index) => ({
    time: new Date(unixSeconds * SECOND_MS).toISOString(),
    readInstant: (variable) => hourly[variable]?.[index] ?? null,
    readHourTotal: (variable) => hourly[variable]?.[index + 1] ?? null,
  }));
}

/** A row's code reports the sky at that instant, but precipitation over the preceding hour. */
function readWeatherCode(row: Row): number | null {
  const startCode = row.readInstant('weather_code');
  const endCode = row.readHourTotal('weather_code');
  const isDry = (code: number | null) => code !== null && code < FIRST_PRECIPITATION_CODE;
  return isDry(startCode) && isDry(endCode) ? startCode : endCode;
}

function mapWindRow(row: Row): WindHour {
  return {
    time: row.time,
    windKmh: row.readInstant('wind_speed_10m'),
    gustKmh: row.readHourTotal('wind_gusts_10m'),
    windDirDeg: row.readInstant('wind_direction_10m'),
  };
}

/** The last row only completes the hour before it. */
function listCompleteRows(hourly: Hourly): Row[] {
  return listRows(hourly).slice(0, -1);
}

export function mapWindHours(hourly: Hourly): WindHour[] {
  return listCompleteRows(hourly).map(mapWindRow);
}

export function mapWeatherHours(hourly: Hourly): WeatherHour[] {
  return listCompleteRows(hourly).map((row) => ({
    ...mapWindRow(row),
    tempC: row.readInstant('temperature_2m'),
    apparentTempC: row.readInstant('apparent_temperature'),
    rainPct: row.readHourTotal('precipitation_probability'),
    weatherCode: readWeatherCode(row),
    uvIndex: row.readHourTotal('uv_index'),
  }));
}

/** Omits hours without any value: all of them inland, and those past the model's horizon. */
export function mapMarineHours(hourly: Hourly): MarineHour[] {
  return listRows(hourly)
    .map((row) => ({
      time: row.time,
      waveM: row.readInstant('wave_height'),
      wavePeriodS: row.readInstant('wave_period'),
      waterTempC: row.readInstant('sea_surface_temperature'),
      seaLevelM: row.readInstant('sea_level_height_msl'),
    }))
    .filter(({ time, ...values }) => Object.values(values).some((value) => value !== null));
}
