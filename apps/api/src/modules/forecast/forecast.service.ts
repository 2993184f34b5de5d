import { Injectable } from '@nestjs/common';
import { findTimezone } from '../../common/geo/find-timezone.js';
import type { CompressedJson } from '../../common/http/compressed-json.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { HOUR_MS } from '../../common/time/durations.js';
import { TidesService } from '../tides/tides.service.js';
import { ProviderCacheService } from '../weather-provider/provider-cache.service.js';
import { ProviderError } from '../weather-provider/provider-error.js';
import type { Requester } from '../weather-provider/requester.decorator.js';
import { requireEntry } from '../weather-provider/require-entry.js';
import {
  ResponseCacheService,
  type ExpiringBody,
} from '../weather-provider/response-cache.service.js';
import { WeatherProvider, type WeatherHour } from '../weather-provider/weather-provider.js';
import { roundToCell } from './forecast-cell.js';
import { buildForecastHours, getCoveredRange, isCompleteHour } from './forecast-hours.js';
import type { Forecast } from './forecast.schemas.js';
import { MarineService } from './marine.service.js';

const WEATHER_MAX_AGE_MS = HOUR_MS;

@Injectable()
export class ForecastService {
  constructor(
    private readonly provider: WeatherProvider,
    private readonly providerCache: ProviderCacheService,
    private readonly responseCache: ResponseCacheService,
    private readonly marineService: MarineService,
    private readonly tidesService: TidesService,
  ) {}

  /** Keyed by the exact point, because the tide station and the zone can differ within a cell. */
  getForecast(point: Coordinates, requester: Requester): Promise<CompressedJson> {
    return this.responseCache.getResponse(`forecast:${point.lat},${point.lon}`, requester, () =>
      this.buildForecast(point, requester),
    );
  }

  private async buildForecast(
    point: Coordinates,
    requester: Requester,
  ): Promise<ExpiringBody<Forecast>> {
    const [weather, marineResult] = await Promise.all([
      this.readWeather(point, requester),
      this.marineService.getMarineData(point, requester),
    ]);
    const { value: weatherHours, fetchedAt } = requireEntry(weather);
    const range = getCoveredRange(new Date());
    const tides = this.tidesService.getTides({ ...point, ...range, marine: marineResult.marine });

    const body: Forecast = {
      timezone: findTimezone(point),
      hours: buildForecastHours({
        weatherHours,
        marineHours: marineResult.hours,
        range,
        source: this.provider.name,
        issuedAt: fetchedAt,
      }),
      tidePoints: tides.tidePoints,
      tideSource: tides.tideSource,
      attributions: [
        this.provider.weatherAttribution,
        ...marineResult.attributions,
        ...tides.attributions,
      ],
      simulated: this.provider.simulated,
      refreshFailed: weather.refreshFailed,
    };
    const expiryTimes = [weather.expiresAt, marineResult.expiresAt].map(Number);
    return { body, expiresAt: new Date(Math.min(...expiryTimes)) };
  }

  private readWeather(point: Coordinates, requester: Requester) {
    const cell = roundToCell(point);
    return this.providerCache.readThrough<WeatherHour[]>({
      key: `weather:${cell.lat},${cell.lon}`,
      maxAgeMs: WEATHER_MAX_AGE_MS,
      endpoint: 'weather',
      cost: 1,
      requester,
      send: async (signal) => {
        const hours = await this.provider.fetchWeather(cell, signal);
        const isUsable = (hour: WeatherHour) =>
          isCompleteHour(hour) && Date.parse(hour.time) > Date.now();
        if (!hours.some(isUsable)) throw new ProviderError('NO_VALUES');
        return hours;
      },
    });
  }
}
