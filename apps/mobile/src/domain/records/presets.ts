import { convertToMetric } from '../units/conversion';
import type { RoutineSettings } from './routine';

export const PRESET_IDS = ['swim', 'family', 'walk', 'rockPools', 'kite'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

const PRESET_FIELDS = [
  'tidePref',
  'tempMinC',
  'tempMaxC',
  'windMinKmh',
  'windMaxKmh',
  'maxRainPct',
  'stayMin',
] as const;

/** Travel time and personal limits belong to the person, so no preset sets them. */
export type RoutinePreset = Pick<RoutineSettings, (typeof PRESET_FIELDS)[number]>;

export const ROUTINE_PRESETS: Record<PresetId, RoutinePreset> = {
  swim: {
    tidePref: 'any',
    tempMinC: 22,
    tempMaxC: 35,
    windMinKmh: 0,
    windMaxKmh: 20,
    maxRainPct: 30,
    stayMin: 90,
  },
  family: {
    tidePref: 'nearLow',
    tempMinC: 20,
    tempMaxC: 30,
    windMinKmh: 0,
    windMaxKmh: 25,
    maxRainPct: 30,
    stayMin: 120,
  },
  walk: {
    tidePref: 'any',
    tempMinC: 5,
    tempMaxC: 28,
    windMinKmh: 0,
    windMaxKmh: 35,
    maxRainPct: 40,
    stayMin: 60,
  },
  rockPools: {
    tidePref: 'nearLow',
    tempMinC: 10,
    tempMaxC: 30,
    windMinKmh: 0,
    windMaxKmh: 30,
    maxRainPct: 30,
    stayMin: 90,
  },
  kite: {
    tidePref: 'any',
    tempMinC: 12,
    tempMaxC: 38,
    windMinKmh: convertToMetric(14, 'knots'),
    windMaxKmh: convertToMetric(24, 'knots'),
    maxRainPct: 50,
    stayMin: 120,
  },
};

/** `isTidal` is false at an inland or tideless place, where the only tide preference is `any`. */
export function applyPreset<Settings extends RoutineSettings>(
  settings: Settings,
  presetId: PresetId,
  isTidal: boolean,
): Settings {
  const preset = ROUTINE_PRESETS[presetId];
  return { ...settings, ...preset, tidePref: isTidal ? preset.tidePref : 'any' };
}

export function findMatchingPreset(settings: RoutineSettings, isTidal: boolean): PresetId | null {
  const isMatch = (presetId: PresetId) => {
    const expected = applyPreset(settings, presetId, isTidal);
    return PRESET_FIELDS.every((field) => settings[field] === expected[field]);
  };
  return PRESET_IDS.find(isMatch) ?? null;
}
