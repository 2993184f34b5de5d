import { getDatum } from './prediction/station-curve.js';
import type { StationSelection } from './stations/select-station.js';
import type { TideSource } from './tides.schemas.js';

const MAX_HIGH_CONFIDENCE_DISTANCE_KM = 10;
const MAX_MEDIUM_CONFIDENCE_DISTANCE_KM = 50;

/**
 * Confidence follows the distance, and is one level lower where nearby stations disagree. A
 * sheltered gauge never gives an open coast high confidence.
 */
export function rateConfidence({
  distanceKm,
  stationsDisagree,
  isGaugeSheltered,
}: Omit<StationSelection, 'station'>): TideSource['confidence'] {
  if (distanceKm <= MAX_HIGH_CONFIDENCE_DISTANCE_KM) {
    return stationsDisagree || isGaugeSheltered ? 'medium' : 'high';
  }
  if (distanceKm <= MAX_MEDIUM_CONFIDENCE_DISTANCE_KM) return stationsDisagree ? 'low' : 'medium';
  return 'low';
}

export function describeStationSource(
  kind: TideSource['kind'],
  selection: StationSelection,
): TideSource {
  return {
    kind,
    confidence: rateConfidence(selection),
    stationName: selection.station.name,
    locality: selection.station.locality ?? null,
    distanceKm: Math.round(selection.distanceKm * 10) / 10,
    datum: getDatum(selection.station).name,
    stationsDisagree: selection.stationsDisagree,
  };
}

export function describeStationlessSource(
  kind: TideSource['kind'],
  confidence: TideSource['confidence'],
): TideSource {
  return {
    kind,
    confidence,
    stationName: null,
    locality: null,
    distanceKm: null,
    datum: kind === 'model' ? 'MSL' : null,
    stationsDisagree: false,
  };
}
