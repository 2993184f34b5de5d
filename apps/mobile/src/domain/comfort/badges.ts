export type Comfort = 'good' | 'fair' | 'poor';
export type RainRisk = 'low' | 'medium' | 'high';
export type UvCategory = 'low' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

export interface SwimComfort {
  level: Comfort;
  /** True when the water temperature is missing. */
  isEstimatedFromAir: boolean;
}

export function getSwimComfort(values: { waterTempC: number | null; tempC: number }): SwimComfort {
  const tempC = values.waterTempC ?? values.tempC;
  const isEstimatedFromAir = values.waterTempC === null;
  if (tempC >= 22) return { level: 'good', isEstimatedFromAir };
  return { level: tempC >= 18 ? 'fair' : 'poor', isEstimatedFromAir };
}

export function getWindComfort(windKmh: number): Comfort {
  if (windKmh < 15) return 'good';
  return windKmh <= 30 ? 'fair' : 'poor';
}

/** Null when the probability is missing, which is not the same as 0. */
export function getRainRisk(rainPct: number | null): RainRisk | null {
  if (rainPct === null) return null;
  if (rainPct < 20) return 'low';
  return rainPct <= 50 ? 'medium' : 'high';
}

/** The WHO exposure categories, which apply to the rounded index. */
export function getUvCategory(uvIndex: number): UvCategory {
  const roundedIndex = Math.round(uvIndex);
  if (roundedIndex <= 2) return 'low';
  if (roundedIndex <= 5) return 'moderate';
  if (roundedIndex <= 7) return 'high';
  return roundedIndex <= 10 ? 'veryHigh' : 'extreme';
}

/** A kitesurfer's own range can be the wind badge's `poor`. */
export function isWindInRange(
  windKmh: number,
  routine: { windMinKmh: number; windMaxKmh: number },
): boolean {
  return windKmh >= routine.windMinKmh && windKmh <= routine.windMaxKmh;
}
