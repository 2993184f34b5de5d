import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectEnvironment, type Environment } from '../../../common/config/environment.js';
import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import { ProviderError } from '../provider-error.js';
import {
  WIND_HOUR_COUNT,
  type MarineHour,
  type WeatherHour,
  type WeatherProvider,
  type WindHour,
} from '../weather-provider.js';
import { mapMarineHours, mapWeatherHours, mapWindHours } from './open-meteo.mapper.js';
import {
  locationsSchema,
  MARINE_VARIABLES,
  WEATHER_VARIABLES,
  WIND_VARIABLES,
  type Hourly,
} from './open-meteo.schemas.js';
import { parseRetryAfter } from './parse-retry-after.js';

const FORECAST_RANGE = { past_days: '2', forecast_days: '10' };
const NO_DATA_REASON = 'No data is available for this location';

interface ProviderResponse {
  status: HttpStatus;
  headers: Headers;
  text: string;
}

function parseHourlies({ status, headers, text }: ProviderResponse, pointCount: number): Hourly[] {
  if (status !== HttpStatus.OK) {
    const retryAt = parseRetryAfter(headers.get('Retry-After'));
    throw new ProviderError(`HTTP_${status}`, { retryAt });
  }
  try {
    const locations = locationsSchema.refine(({ length }) => length === pointCount);
    return locations.parse(JSON.parse(text)).map(({ hourly }) => hourly);
  } catch (cause) {
    throw new ProviderError('INVALID_BODY', { cause });
  }
}

@Injectable()
export class OpenMeteoProvider implements WeatherProvider {
  readonly name = 'Open-Meteo';
  readonly cacheNamespace = 'open-meteo';
  readonly simulated = false;
  readonly weatherAttribution = {
    text: 'Weather data by Open-Meteo.com',
    url: 'https://open-meteo.com/',
  };
  readonly marineAttribution = {
    text: 'Marine data by Open-Meteo.com, from Copernicus Marine, Météo-France, DWD and ECMWF',
    url: 'https://open-meteo.com/en/docs/marine-weather-api',
  };

  constructor(@InjectEnvironment() private readonly environment: Environment) {}

  async fetchWeather(point: Coordinates, signal: AbortSignal): Promise<WeatherHour[]> {
    const response = await this.sendRequest(
      this.environment.OPEN_METEO_FORECAST_URL,
      [point],
      { hourly: WEATHER_VARIABLES.join(), ...FORECAST_RANGE },
      signal,
    );
    return parseHourlies(response, 1).flatMap(mapWeatherHours);
  }

  async fetchMarine(point: Coordinates, signal: AbortSignal): Promise<MarineHour[]> {
    const response = await this.sendRequest(
      this.environment.OPEN_METEO_MARINE_URL,
      [point],
      { hourly: MARINE_VARIABLES.join(), ...FORECAST_RANGE },
      signal,
    );
    if (response.status === HttpStatus.BAD_REQUEST && response.text.includes(NO_DATA_REASON)) {
      return [];
    }
    return parseHourlies(response, 1).flatMap(mapMarineHours);
  }

  async fetchWind(points: Coordinates[], signal: AbortSignal): Promise<WindHour[][]> {
    const response = await this.sendRequest(
      this.environment.OPEN_METEO_FORECAST_URL,
      points,
      {
        hourly: WIND_VARIABLES.join(),
        // The extra row carries the gust of the last hour.
        forecast_hours: String(WIND_HOUR_COUNT + 1),
        // The default prefers land cells, which would give points at sea the wind of the shore.
        cell_selection: 'nearest',
      },
      signal,
    );
    return parseHourlies(response, points.length).map(mapWindHours);
  }

  private async sendRequest(
    baseUrl: string,
    points: Coordinates[],
    parameters: Record<string, string>,
    signal: AbortSignal,
  ): Promise<ProviderResponse> {
    const url = new URL(baseUrl);
    url.search = new URLSearchParams({
      latitude: points.map(({ lat }) => lat).join(),
      longitude: points.map(({ lon }) => lon).join(),
      // In any other zone, the provider mislabels half-hour offsets and daylight-saving changes.
      timezone: 'GMT',
      timeformat: 'unixtime',
      ...parameters,
    }).toString();
    const apiKey = this.environment.OPEN_METEO_API_KEY;

    try {
      const response = await fetch(url, { signal, headers: apiKey ? { 'X-Api-Key': apiKey } : {} });
      return { status: response.status, headers: response.headers, text: await response.text() };
    } catch (cause) {
      throw new ProviderError('NETWORK_ERROR', { cause });
    }
  }
}
