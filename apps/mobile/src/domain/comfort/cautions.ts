import type { Conditions } from './conditions';

export interface Caution {
  kind: 'highWaves' | 'strongGusts' | 'highUv' | 'coldWater';
  /** The worst value: metres, km/h, UV index or °C. */
  value: number;
}

/** Cautions are shown with a plan and never change its status. */
export function listCautions(conditions: Conditions | null): Caution[] {
  if (!conditions) return [];
  const { waveM, gustKmh, uvIndex, waterTempC } = conditions;
  const cautions: Caution[] = [];
  if (waveM && waveM.max >= 2) cautions.push({ kind: 'highWaves', value: waveM.max });
  if (gustKmh && gustKmh.max >= 50) cautions.push({ kind: 'strongGusts', value: gustKmh.max });
  if (uvIndex && uvIndex.max >= 8) cautions.push({ kind: 'highUv', value: uvIndex.max });
  if (waterTempC && waterTempC.min < 15)
    cautions.push({ kind: 'coldWater', value: waterTempC.min });
  return cautions;
}
