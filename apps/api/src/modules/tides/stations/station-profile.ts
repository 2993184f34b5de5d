import type { Station } from '@neaps/tide-database';
import { measureExposure } from '../coast/exposure.js';
import { getStationCoordinates } from './nearby-stations.js';

const PERIOD_MINUTES = { M2: 745.2, K1: 1436.1 };
const GAUGE_SHORE_KM = 0.45;

type Constituent = keyof typeof PERIOD_MINUTES;

interface StationProfile {
  exposure: number;
  dominantConstituent: Constituent;
  /** Minutes from the constituent's equilibrium maximum at Greenwich to the local maximum. */
  delayMinutes: Record<Constituent, number>;
}

const profiles = new WeakMap<Station, StationProfile>();

function buildStationProfile(station: Station): StationProfile {
  const { harmonic_constituents: constituents, offsets } = station;
  const findConstituent = (name: string) =>
    constituents.find((constituent) => constituent.name === name) ?? { amplitude: 0, phase: 0 };
  const [m2, k1, o1] = [findConstituent('M2'), findConstituent('K1'), findConstituent('O1')];
  const offsetMinutes = offsets ? (offsets.time.high + offsets.time.low) / 2 : 0;
  return {
    exposure: measureExposure(getStationCoordinates(station), GAUGE_SHORE_KM),
    dominantConstituent: k1.amplitude + o1.amplitude > 2 * m2.amplitude ? 'K1' : 'M2',
    delayMinutes: {
      M2: (m2.phase / 360) * PERIOD_MINUTES.M2 + offsetMinutes,
      K1: (k1.phase / 360) * PERIOD_MINUTES.K1 + offsetMinutes,
    },
  };
}

/** Built on first use: profiling every station would add seconds to start-up. */
export function getStationProfile(station: Station): StationProfile {
  if (!profiles.has(station)) profiles.set(station, buildStationProfile(station));
  return profiles.get(station)!;
}

/** Returns how much later the tide is at `station` than at `baseline`; negative when earlier. */
export function computeLagMinutes(station: Station, baseline: Station): number {
  const { dominantConstituent, delayMinutes } = getStationProfile(baseline);
  const period = PERIOD_MINUTES[dominantConstituent];
  const lag =
    getStationProfile(station).delayMinutes[dominantConstituent] -
    delayMinutes[dominantConstituent];
  return lag - period * Math.round(lag / period);
}
