import { findMinBy } from '../common/statistics';

/** Most severe first. */
const SKY_CONDITIONS = [
  'thunderstorm',
  'snow',
  'rain',
  'drizzle',
  'fog',
  'cloudy',
  'partlyCloudy',
  'clear',
] as const;

export type SkyCondition = (typeof SKY_CONDITIONS)[number];

/** Inclusive ranges of WMO weather codes. */
const CODE_RANGES: readonly { min: number; max: number; sky: SkyCondition }[] = [
  { min: 0, max: 1, sky: 'clear' },
  { min: 2, max: 2, sky: 'partlyCloudy' },
  { min: 3, max: 3, sky: 'cloudy' },
  { min: 40, max: 49, sky: 'fog' },
  { min: 50, max: 59, sky: 'drizzle' },
  { min: 60, max: 69, sky: 'rain' },
  { min: 70, max: 79, sky: 'snow' },
  { min: 80, max: 82, sky: 'rain' },
  { min: 83, max: 86, sky: 'snow' },
];

/** Null for a missing or unlisted code. */
export function getSkyCondition(weatherCode: number | null | undefined): SkyCondition | null {
  if (typeof weatherCode !== 'number') return null;
  if (isThunderstorm(weatherCode)) return 'thunderstorm';
  return CODE_RANGES.find(({ min, max }) => weatherCode >= min && weatherCode <= max)?.sky ?? null;
}

export function isThunderstorm(weatherCode: number | null | undefined): boolean {
  return typeof weatherCode === 'number' && weatherCode >= 95 && weatherCode <= 99;
}

/** A thunderstorm if there is any; otherwise the most frequent condition, the worse on a tie. */
export function getPrevailingSky(weatherCodes: readonly (number | null)[]): SkyCondition | null {
  const conditions = weatherCodes.map(getSkyCondition);
  if (conditions.includes('thunderstorm')) return 'thunderstorm';
  return findMinBy(
    SKY_CONDITIONS.filter((sky) => conditions.includes(sky)),
    (sky) => -conditions.filter((condition) => condition === sky).length,
  );
}
