import { Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utcPlugin from 'dayjs/plugin/utc.js';
import { findTimezone } from '../../../common/geo/find-timezone.js';
import type { CompressedJson } from '../../../common/http/compressed-json.js';
import { DAY_MS } from '../../../common/time/durations.js';
import { MarineService } from '../../forecast/marine.service.js';
import type { Requester } from '../../weather-provider/requester.decorator.js';
import {
  ResponseCacheService,
  type ExpiringBody,
} from '../../weather-provider/response-cache.service.js';
import { TidesService } from '../tides.service.js';
import type { Tides, TidesQuery } from './tide-tables.schemas.js';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

@Injectable()
export class TideTablesService {
  constructor(
    private readonly tidesService: TidesService,
    private readonly marineService: MarineService,
    private readonly responseCache: ResponseCacheService,
  ) {}

  getTideTable(query: TidesQuery, requester: Requester): Promise<CompressedJson> {
    const key = `tides:${query.lat},${query.lon}:${query.startDate}:${query.endDate}`;
    return this.responseCache.getResponse(key, requester, () =>
      this.buildTideTable(query, requester),
    );
  }

  private async buildTideTable(
    { startDate, endDate, ...place }: TidesQuery,
    requester: Requester,
  ): Promise<ExpiringBody<Tides>> {
    // Only a coast without a station waits for the provider and spends its quota.
    const marineResult = this.tidesService.requiresMarineData(place)
      ? await this.marineService.getMarineData(place, requester)
      : undefined;
    const timezone = findTimezone(place);
    const { tidePoints, tideSource, attributions } = this.tidesService.getTides({
      ...place,
      start: dayjs.tz(startDate, timezone).toDate(),
      end: dayjs.tz(`${endDate} 23:59:59`, timezone).toDate(),
      marine: marineResult?.marine ?? { status: 'none' },
    });
    return {
      body: {
        timezone,
        tidePoints,
        tideSource,
        attributions: marineResult?.attributions ?? attributions,
      },
      expiresAt: marineResult?.expiresAt ?? new Date(Date.now() + DAY_MS),
    };
  }
}
