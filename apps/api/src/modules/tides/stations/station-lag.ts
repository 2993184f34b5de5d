import type { Station } from '@neaps/tide-database';

const PERIOD_MINUTES = { M2: 745.2, K1: 1436.1 };

interface Phases {
  isDiurnal: boolean;
  /** Minutes from the constituent's equilibrium maximum at Greenwich to the local maximum. */
  delayMinutes: Record<keyof typeof PERIOD_MINUTES, number>;
}

// The database decodes a station's constituents on each access.
const phasesByStation = new WeakMap<Station, Phases>();

function readPhases({ harmonic_constituents: constituents, offsets }: Station): Phases {
  const findConstituent = (name: string) =>
    constituents.find((constituent) => constituent.name === name) ?? { amplitude: 0, phase: 0 };
  const [m2, k1, o1] = [findConstituent('M2'), findConstituent('K1'), findConstituent('O1')];
  const offsetMinutes = offsets ? (offsets.time.high + offsets.time.low) / 2 : 0;
  return {
    isDiurnal: k1.amplitude + o1.amplitude > 2 * m2.amplitude,
    delayMinutes: {
      M2: (m2.phase / 360) * PERIOD_MINUTES.M2 + offsetMinutes,
      K1: (k1.phase / 360) * PERIOD_MINUTES.K1 + offsetMinutes,
    },
  };
}

function getPhases(station: Station): Phases {
  const phases = phasesByStation.get(station) ?? readPhases(station);
  phasesByStation.set(station, phases);
  return phases;
}

/** Returns how much later the tide is at `station` than at `baseline`; negative when earlier. */
export function computeLagMinutes(station: Station, baseline: Station): number {
  const baselinePhases = getPhases(baseline);
  const dominant = baselinePhases.isDiurnal ? 'K1' : 'M2';
  const period = PERIOD_MINUTES[dominant];
  const lag = getPhases(station).delayMinutes[dominant] - baselinePhases.delayMinutes[dominant];
  return lag - period * Math.round(lag / period);
}
