import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import { measureExposure } from '../coast/exposure.js';
import {
  dropSupersededRecords,
  findCandidates,
  MAX_LAG_MINUTES,
  type Candidate,
} from './candidates.js';
import type { NearbyStation } from './nearby-stations.js';
import { computeLagMinutes } from './station-profile.js';

/** A place this close to a gauge is at the gauge. */
export const AT_GAUGE_DISTANCE_KM = 0.15;
/** A beach's pin may lie behind the dunes. */
const PLACE_SHORE_KM = 0.6;

// Fitted together with the constants of candidates.ts.
const LATENESS_BIAS = 0.5;
const ERROR_MINUTES_PER_LOG_COST = 15;
const MAX_SHELTERED_EXPOSURE = 0.3;
const COAST_TRAVEL_MINUTES_PER_KM = 1.5;

const DISAGREEMENT_MINUTES = 45;
const DISAGREEMENT_DISTANCE_RATIO = 1.5;

export interface StationSelection extends NearbyStation {
  stationsDisagree: boolean;
  /** The place faces the open sea, and the gauge has none on any bearing. */
  isGaugeSheltered: boolean;
}

/** Whether shelter, rather than the tide's travel along the coast, can explain the lag. */
function isDelayedByShelter(later: Candidate, earlier: Candidate, lagMinutes: number): boolean {
  if (lagMinutes > MAX_LAG_MINUTES) return false;
  const travelKm = earlier.waterDistanceKm - later.waterDistanceKm;
  return (
    later.exposure < MAX_SHELTERED_EXPOSURE || lagMinutes > COAST_TRAVEL_MINUTES_PER_KM * travelKm
  );
}

/**
 * Estimates a candidate's timing error from its cost and from its lag against the other
 * candidates, weighted by inverse square cost. The tide reaches an open coast before the waters
 * behind it, so at an exposed place a lag due to shelter counts more against the later station.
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
    const [later, earlier] = lagMinutes > 0 ? [candidate, other] : [other, candidate];
    const bias = isDelayedByShelter(later, earlier, Math.abs(lagMinutes))
      ? 1 + Math.sign(lagMinutes) * LATENESS_BIAS * placeExposure
      : 1;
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
  if (nearest.distanceKm <= AT_GAUGE_DISTANCE_KM) {
    return { ...nearest, stationsDisagree: false, isGaugeSheltered: false };
  }

  const placeExposure = measureExposure(place, PLACE_SHORE_KM);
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
    isGaugeSheltered: placeExposure === 1 && best.exposure === 0,
  };
}
