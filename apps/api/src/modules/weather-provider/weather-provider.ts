import type { Attribution } from '../../common/schemas/attribution.schema.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';

/** Hours that `fetchWind` returns for each point, starting with the current one. */
export const WIND_HOUR_COUNT = 53;

/** Every hour describes `[time, time + 1 h)`; `time` is an ISO UTC string on the hour. */
export interface WindHour {
  time: string;
  windKmh: number | null;
  gustKmh: number | null;
  windDirDeg: number | null;
}

export interface WeatherHour extends WindHour {
  tempC: number | null;
  apparentTempC: number | null;
  rainPct: number | null;
  weatherCode: number | null;
  uvIndex: number | null;
}

export interface MarineHour {
  time: string;
  waveM: number | null;
  wavePeriodS: number | null;
  waterTempC: number | null;
  seaLevelM: number | null;
}

/** The upstream source of forecasts. Each method rejects with a `ProviderError`. */
export abstract class WeatherProvider {
  /** Shown to users as the source. */
  abstract readonly name: string;
  /** Prefixes cache keys, so that one provider's data is never served as another's. */
  abstract readonly cacheNamespace: string;
  abstract readonly simulated: boolean;
  abstract readonly weatherAttribution: Attribution;
  abstract readonly marineAttribution: Attribution;

  /** From two days ago to nine days ahead. */
  abstract fetchWeather(point: Coordinates, signal: AbortSignal): Promise<WeatherHour[]>;
  /** The same range, or no hour where the provider models no sea. */
  abstract fetchMarine(point: Coordinates, signal: AbortSignal): Promise<MarineHour[]>;
  /** One series for each of `points`, in their order. */
  abstract fetchWind(points: Coordinates[], signal: AbortSignal): Promise<WindHour[][]>;
}
