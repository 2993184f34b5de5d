import type { Station } from '@neaps/tide-database';
import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import { measureExposure } from '../coast/exposure.js';
import { createWaterDistanceMeasure } from '../coast/water-distance.js';
import { getStationCoordinates, type NearbyStation } from './nearby-stations.js';
import { computeLagMinutes } from './station-lag.js';

/** A place this close to a gauge is at the gauge. */
const AT_GAUGE_DISTANCE_KM = 0.25;
/** Records of one name within this distance of each other describe one gauge. */
const DUPLICATE_DISTANCE_KM = 3;
/** A longer path leads to another sea, whose tide is no guide. */
const MAX_WATER_DISTANCE_KM = 250;
/** A beach's pin may lie behind the dunes, whereas a gauge stands in the water. */
const PLACE_SHORE_TOLERANCE_KM = 0.55;
const GAUGE_SHORE_TOLERANCE_KM = 0.3;

// Fitted by leave-one-out validation on half of the gauges; bench/tides.bench.ts scores the rest.
const BASE_COST_KM = 2;
const QUALITY_WEIGHT = 2;
const CANDIDATE_COUNT = 12;
const MAX_LAG_MINUTES = 120;
const LATENESS_BIAS = 0.5;
const ERROR_MINUTES_PER_LOG_COST = 30;

const DISAGREEMENT_MINUTES = 45;
const DISAGREEMENT_DISTANCE_RATIO = 1.5;

export interface StationSelection extends NearbyStation {
  stationsDisagree: boolean;
}

interface Candidate extends NearbyStation {
  /** The distance by water, inflated for shelter that the place lacks and for a poor record. */
  costKm: number;
}

function getQualityScore(station: Station): number {
  return station.quality?.score ?? 0;
}

/** Keeps the best record of each gauge: an old one can have its clock an hour off. */
function dropSupersededRecords(nearby: NearbyStation[]): NearbyStation[] {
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

function findCandidates(
  place: Coordinates,
  placeExposure: number,
  records: NearbyStation[],
): Candidate[] {
  const measureWaterDistanceKm = createWaterDistanceMeasure(place);
  return records
    .flatMap((record) => {
      const gauge = getStationCoordinates(record.station);
      const waterDistanceKm = measureWaterDistanceKm(gauge);
      if (waterDistanceKm > MAX_WATER_DISTANCE_KM) return [];
      const gaugeExposure = measureExposure(gauge, GAUGE_SHORE_TOLERANCE_KM);
      const shelterFactor = 1 + Math.max(placeExposure - gaugeExposure, 0);
      const qualityFactor = 1 + QUALITY_WEIGHT * (1 - getQualityScore(record.station) / 100);
      return {
        ...record,
        costKm: (BASE_COST_KM + waterDistanceKm) * shelterFactor * qualityFactor,
      };
    })
    .sort((first, second) => first.costKm - second.costKm)
    .slice(0, CANDIDATE_COUNT);
}

/**
 * Estimates a candidate's timing error from its cost and from its lag against the other
 * candidates, weighted by inverse square cost. The tide reaches an open coast before the lagoons
 * and rivers behind it, so at an exposed place a late candidate is penalised more than an early one.
 */
function estimateErrorMinutes(
  candidate: Candidate,
  candidates: Candidate[],
  placeExposure: number,
): number {
  let weightedLagSum = 0;
  let weightSum = 0;
  for (const other of candidates) {
    const lagMinutes = computeLagMinutes(candidate.station, other.station);
    const bias = 1 + Math.sign(lagMinutes) * LATENESS_BIAS * placeExposure;
    const weight = other.costKm ** -2;
    weightedLagSum += weight * bias * Math.min(Math.abs(lagMinutes), MAX_LAG_MINUTES);
    weightSum += weight;
  }
  return weightedLagSum / weightSum + ERROR_MINUTES_PER_LOG_COST * Math.log(candidate.costKm);
}

function hasDisagreement(selected: NearbyStation, nearby: NearbyStation[]): boolean {
  return nearby.some(
    ({ station, distanceKm }) =>
      distanceKm <= selected.distanceKm * DISAGREEMENT_DISTANCE_RATIO &&
      Math.abs(computeLagMinutes(station, selected.station)) > DISAGREEMENT_MINUTES,
  );
}

/**
 * Selects the station whose tide best represents `place`, or null when none is on its sea.
 * `nearby` is sorted by distance.
 */
export function selectStation(
  place: Coordinates,
  nearby: NearbyStation[],
): StationSelection | null {
  const records = dropSupersededRecords(nearby);
  const [nearest] = records;
  if (!nearest) return null;
  if (nearest.distanceKm <= AT_GAUGE_DISTANCE_KM) return { ...nearest, stationsDisagree: false };

  const placeExposure = measureExposure(place, PLACE_SHORE_TOLERANCE_KM);
  const candidates = findCandidates(place, placeExposure, records);
  const errors = candidates.map((candidate) =>
    estimateErrorMinutes(candidate, candidates, placeExposure),
  );
  const best = candidates[errors.indexOf(Math.min(...errors))];
  if (!best) return null;
  return {
    station: best.station,
    distanceKm: best.distanceKm,
    stationsDisagree: hasDisagreement(best, nearby),
  };
}
