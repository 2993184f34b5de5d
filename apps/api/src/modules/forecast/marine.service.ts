import { Injectable } from '@nestjs/common';
import type { Attribution } from '../../common/schemas/attribution.schema.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { HOUR_MS } from '../../common/time/durations.js';
import type { MarineData } from '../tides/tides.types.js';
import { ProviderCacheService } from '../weather-provider/provider-cache.service.js';
import { ProviderError } from '../weather-provider/provider-error.js';
import type { Requester } from '../weather-provider/requester.decorator.js';
import { WeatherProvider, type MarineHour } from '../weather-provider/weather-provider.js';
import { roundToCell } from './forecast-cell.js';

/** Marine models run at most four times a day. */
const MARINE_MAX_AGE_MS = 6 * HOUR_MS;

export interface MarineResult {
  hours: MarineHour[];
  marine: MarineData;
  attributions: Attribution[];
  expiresAt: Date;
}

function describeMarineData(hours: MarineHour[] | undefined): MarineData {
  if (!hours) return { status: 'failed' };
  if (hours.length === 0) return { status: 'none' };
  const seaLevels = hours.flatMap(({ time, seaLevelM }) =>
    seaLevelM === null ? [] : [{ time, heightM: seaLevelM }],
  );
  return { status: 'available', seaLevels };
}

@Injectable()
export class MarineService {
  constructor(
    private readonly provider: WeatherProvider,
    private readonly providerCache: ProviderCacheService,
  ) {}

  /** A provider failure gives the cached data, or the status `failed`. */
  async getMarineData(point: Coordinates, requester: Requester): Promise<MarineResult> {
    const cell = roundToCell(point);
    const { entry, expiresAt } = await this.providerCache.readThrough<MarineHour[]>({
      key: `marine:${cell.lat},${cell.lon}`,
      maxAgeMs: MARINE_MAX_AGE_MS,
      endpoint: 'marine',
      cost: 1,
      requester,
      send: async (signal, previousHours = []) => {
        const hours = await this.provider.fetchMarine(cell, signal);
        // A cell that had marine data has not moved inland: the provider has lost its values.
        if (hours.length === 0 && previousHours.length > 0) throw new ProviderError('NO_VALUES');
        return hours;
      },
    });
    const hours = entry?.value ?? [];
    return {
      hours,
      marine: describeMarineData(entry?.value),
      attributions: hours.length > 0 ? [this.provider.marineAttribution] : [],
      expiresAt,
    };
  }
}
