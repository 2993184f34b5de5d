import { Injectable } from '@nestjs/common';
import type { CompressedJson } from '../../common/http/compressed-json.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { floorToPeriod, HOUR_MS } from '../../common/time/durations.js';
import { ProviderCacheService } from '../weather-provider/provider-cache.service.js';
import { ProviderError } from '../weather-provider/provider-error.js';
import type { Requester } from '../weather-provider/requester.decorator.js';
import { requireEntry } from '../weather-provider/require-entry.js';
import {
  ResponseCacheService,
  type ExpiringBody,
} from '../weather-provider/response-cache.service.js';
import { WeatherProvider, type WindHour } from '../weather-provider/weather-provider.js';
import type { WindGrid } from './wind-grid.schemas.js';
import { findLatticeWindow, listLatticePoints, type LatticeWindow } from './wind-lattice.js';

const MAX_AGE_HOURS = 3;
/** The current hour and the next 48 remain, even just before the grid expires. */
const TIME_COUNT = MAX_AGE_HOURS + 1 + 48;

type WindSeries = Pick<WindGrid, 'times' | 'points'>;

function alignSeries(times: string[], hours: WindHour[] = []) {
  const alignedHours = times.map((time) => hours.find((hour) => hour.time === time));
  return {
    windKmh: alignedHours.map((hour) => hour?.windKmh ?? null),
    gustKmh: alignedHours.map((hour) => hour?.gustKmh ?? null),
    windDirDeg: alignedHours.map((hour) => hour?.windDirDeg ?? null),
  };
}

@Injectable()
export class WindGridService {
  constructor(
    private readonly provider: WeatherProvider,
    private readonly providerCache: ProviderCacheService,
    private readonly responseCache: ResponseCacheService,
  ) {}

  getWindGrid(point: Coordinates, requester: Requester): Promise<CompressedJson> {
    const window = findLatticeWindow(point);
    const key = `wind:${window.latitudes.join()};${window.longitudes.join()}`;
    return this.responseCache.getResponse(key, requester, () =>
      this.buildWindGrid(key, window, requester),
    );
  }

  private async buildWindGrid(
    key: string,
    window: LatticeWindow,
    requester: Requester,
  ): Promise<ExpiringBody<WindGrid>> {
    const points = listLatticePoints(window);
    const result = await this.providerCache.readThrough({
      key,
      maxAgeMs: MAX_AGE_HOURS * HOUR_MS,
      endpoint: 'weather',
      cost: points.length,
      requester,
      send: (signal) => this.fetchSeries(points, signal),
    });
    const { value: series, fetchedAt } = requireEntry(result);

    const body: WindGrid = {
      ...window,
      ...series,
      source: this.provider.name,
      issuedAt: fetchedAt.toISOString(),
      attributions: [this.provider.weatherAttribution],
      simulated: this.provider.simulated,
      refreshFailed: result.refreshFailed,
    };
    return { body, expiresAt: result.expiresAt };
  }

  private async fetchSeries(points: Coordinates[], signal: AbortSignal): Promise<WindSeries> {
    const hoursByPoint = await this.provider.fetchWind(points, signal);
    const startMs = floorToPeriod(Date.now(), HOUR_MS);
    const times = Array.from({ length: TIME_COUNT }, (_, index) =>
      new Date(startMs + index * HOUR_MS).toISOString(),
    );
    const gridPoints = points.map((point, index) => ({
      ...point,
      ...alignSeries(times, hoursByPoint[index]),
    }));
    if (gridPoints.every(({ windKmh }) => windKmh.every((speed) => speed === null))) {
      throw new ProviderError('NO_VALUES');
    }
    return { times, points: gridPoints };
  }
}
