import type { Station } from '@neaps/tide-database';
import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import { createWaterDistanceMeasure } from '../coast/water-distance.js';
import { getStationCoordinates, type NearbyStation } from './nearby-stations.js';
import { computeLagMinutes, getStationProfile } from './station-profile.js';

/** Records of one name whose distances differ by less than this describe one gauge. */
const DUPLICATE_DISTANCE_KM = 3;
/** A longer path leads to another sea, whose tide is no guide. */
const MAX_WATER_DISTANCE_KM = 250;

// Fitted on half of the gauges and three barrier coasts; bench/tides.bench.ts scores the others.
const BASE_COST_KM = 10;
const QUALITY_WEIGHT = 2;
const CANDIDATE_COUNT = 12;
const LAG_TOLERANCE_MINUTES = 20;
const SHELTERED_LAG_MINUTES_PER_KM = 0.5;
const EXPOSED_LAG_MINUTES_PER_KM = 2;
const SAME_TIDE_CANDIDATE_COUNT = 6;
const SAME_TIDE_LAG_MINUTES = 180;
const MIN_COAST_GAUGE_EXPOSURE = 0.5;
const MIN_COAST_GAUGE_COUNT = 3;
const MIN_LAGOON_LAG_MINUTES = 30;
/** Stations further apart in time have different tides; shelter does not explain their lag. */
export const MAX_LAG_MINUTES = 120;

export interface Candidate extends NearbyStation {
  exposure: number;
  waterDistanceKm: number;
  /** The distance by water, inflated for shelter that the place lacks and for a poor record. */
  costKm: number;
}

function getQualityScore(station: Station): number {
  return station.quality?.score ?? 0;
}

/** Keeps the best record of each gauge: an old one can have its clock an hour off. */
export function dropSupersededRecords(nearby: NearbyStation[]): NearbyStation[] {
  return nearby.filter(
    ({ station, distanceKm }) =>
      !nearby.some(
        (other) =>
          other.station.name === station.name &&
          Math.abs(other.distanceKm - distanceKm) < DUPLICATE_DISTANCE_KM &&
          getQualityScore(other.station) > getQualityScore(station),
      ),
  );
}

/**
 * Returns the open-coast gauges that share the place's tide. One that is hours from all the best
 * `candidates` is past a cape where two tides meet.
 */
function findOpenCoastGauges(candidates: Candidate[]): Candidate[] {
  const bestCandidates = candidates.slice(0, SAME_TIDE_CANDIDATE_COUNT);
  return candidates.filter(
    (gauge) =>
      gauge.exposure === 1 &&
      bestCandidates.some(
        ({ station }) =>
          Math.abs(computeLagMinutes(station, gauge.station)) <= SAME_TIDE_LAG_MINUTES,
      ),
  );
}

/**
 * The tide travels fast along an open coast, so a gauge that trails an open-coast gauge by more
 * than that travel explains is behind an inlet. The sea mask cannot show this for a gauge on the
 * lagoon side of a narrow barrier island; its timing does.
 */
function dropDelayedCandidates(candidates: Candidate[]): Candidate[] {
  const openCoastGauges = findOpenCoastGauges(candidates);
  return candidates.filter(({ station, exposure }) => {
    const lagMinutesPerKm =
      (1 - exposure) * SHELTERED_LAG_MINUTES_PER_KM + exposure * EXPOSED_LAG_MINUTES_PER_KM;
    return openCoastGauges.every(
      (gauge) =>
        computeLagMinutes(station, gauge.station) <=
        LAG_TOLERANCE_MINUTES + lagMinutesPerKm * gauge.waterDistanceKm,
    );
  });
}

/**
 * A fully sheltered gauge that trails every coast gauge is in a lagoon, even where those are too
 * far away for `dropDelayedCandidates`: a tide that travels along the coast is later at some.
 */
function dropLagoonCandidates(candidates: Candidate[]): Candidate[] {
  const coastGauges = candidates.filter(({ exposure }) => exposure >= MIN_COAST_GAUGE_EXPOSURE);
  if (coastGauges.length < MIN_COAST_GAUGE_COUNT) return candidates;
  const trailsCoastGauges = (station: Station) =>
    coastGauges
      .map((gauge) => computeLagMinutes(station, gauge.station))
      .every((lagMinutes) => lagMinutes > MIN_LAGOON_LAG_MINUTES && lagMinutes <= MAX_LAG_MINUTES);
  return candidates.filter(({ station, exposure }) => exposure > 0 || !trailsCoastGauges(station));
}

/** Returns the lowest-cost stations on the sea of `place`. */
export function findCandidates(
  place: Coordinates,
  placeExposure: number,
  records: NearbyStation[],
): Candidate[] {
  const measureWaterDistanceKm = createWaterDistanceMeasure(place);
  const reachable = records
    .map(({ station, distanceKm }) => {
      const { exposure } = getStationProfile(station);
      const waterDistanceKm = measureWaterDistanceKm(getStationCoordinates(station));
      const shelterFactor = 1 + Math.max(placeExposure - exposure, 0);
      const qualityFactor = 1 + QUALITY_WEIGHT * (1 - getQualityScore(station) / 100);
      const costKm = (BASE_COST_KM + waterDistanceKm) * shelterFactor * qualityFactor;
      return { station, distanceKm, exposure, waterDistanceKm, costKm };
    })
    .filter(({ waterDistanceKm }) => waterDistanceKm <= MAX_WATER_DISTANCE_KM)
    .sort((first, second) => first.costKm - second.costKm);
  return placeExposure === 1
    ? dropLagoonCandidates(dropDelayedCandidates(reachable).slice(0, CANDIDATE_COUNT))
    : reachable.slice(0, CANDIDATE_COUNT);
}
