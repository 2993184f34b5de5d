import type { Station } from '@neaps/tide-database';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Attribution } from '../../common/schemas/attribution.schema.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { HOUR_MS } from '../../common/time/durations.js';
import { buildModelCurve } from './prediction/model-curve.js';
import { predictStationCurve } from './prediction/station-curve.js';
import {
  buildTidePoints,
  computeMeanRangeM,
  extendRange,
  MIN_MEAN_RANGE_M,
  type TimeRange,
} from './prediction/tide-curve.js';
import { classifyTideSite, type TideSite } from './tide-site.js';
import { describeStationlessSource, describeStationSource } from './tide-source.js';
import type { TidePoint, TideSource } from './tides.schemas.js';
import type { MarineData } from './tides.types.js';

/** The first and last hours of a range depend on the extremes just outside it. */
const RANGE_MARGIN_MS = 12 * HOUR_MS;
/** Fewer hourly levels than one tidal day say nothing about the range. */
const MIN_SEA_LEVEL_COUNT = 25;
const MAX_CACHED_SITE_COUNT = 10_000;
const STATION_DATABASE_URL = 'https://github.com/openwatersio/tide-database';

export interface TideRequest extends Coordinates, TimeRange {
  marine: MarineData;
}

export interface TidePrediction {
  tidePoints: TidePoint[];
  tideSource: TideSource;
  attributions: Attribution[];
}

/** Short enough to show beside the data; the linked page holds the full citation and the changes. */
function createStationAttribution({ source, license }: Station): Attribution {
  const terms = license.type === 'cc-by-4.0' ? 'CC BY 4.0, modified' : license.type;
  return { text: `Tides: ${source.name} via Neaps (${terms})`, url: STATION_DATABASE_URL };
}

function createEmptyPrediction(
  kind: TideSource['kind'],
  confidence: TideSource['confidence'],
): TidePrediction {
  return {
    tidePoints: [],
    tideSource: describeStationlessSource(kind, confidence),
    attributions: [],
  };
}

/** The last resort: the provider's modelled tide runs 30 to 90 minutes early. */
function predictFromMarineData(marine: MarineData, range: TimeRange): TidePrediction {
  if (marine.status === 'none') return createEmptyPrediction('inland', 'unknown');
  if (marine.status === 'failed' || marine.seaLevels.length < MIN_SEA_LEVEL_COUNT) {
    return createEmptyPrediction('unavailable', 'unknown');
  }
  const curve = buildModelCurve(marine.seaLevels);
  if (computeMeanRangeM(curve.extremes) < MIN_MEAN_RANGE_M) {
    return createEmptyPrediction('negligible', 'low');
  }
  return { ...createEmptyPrediction('model', 'low'), tidePoints: buildTidePoints(curve, range) };
}

@Injectable()
export class TidesService {
  private readonly sites = new LRUCache<string, TideSite, Coordinates>({
    max: MAX_CACHED_SITE_COUNT,
    memoMethod: (_key, _staleSite, { context }) => classifyTideSite(context),
  });

  /** Whether `getTides` reads `marine` for this place: only on a coast without a station. */
  requiresMarineData(place: Coordinates): boolean {
    return this.getSite(place).kind === 'ungauged';
  }

  getTides(request: TideRequest): TidePrediction {
    const site = this.getSite(request);
    const range = extendRange(request, RANGE_MARGIN_MS);
    if (site.kind === 'inland') return createEmptyPrediction('inland', 'unknown');
    if (site.kind === 'ungauged') return predictFromMarineData(request.marine, range);

    const { station } = site.selection;
    return {
      tidePoints:
        site.kind === 'station' ? buildTidePoints(predictStationCurve(station, range), range) : [],
      tideSource: describeStationSource(site.kind, site.selection),
      attributions: [createStationAttribution(station)],
    };
  }

  private getSite({ lat, lon }: Coordinates): TideSite {
    return this.sites.memo(`${lat},${lon}`, { context: { lat, lon } });
  }
}
