import { z } from 'zod';

import { COMPASS_POINTS } from '../units/compass';
import {
  createIntegerSchema,
  createIssue,
  createNumberSchema,
  idSchema,
  instantSchema,
  localTimeSchema,
} from './validation';

export const TIDE_PREFERENCES = ['any', 'rising', 'falling', 'nearHigh', 'nearLow'] as const;
export type TidePreference = (typeof TIDE_PREFERENCES)[number];

/** Inclusive, in metric units. */
export const ROUTINE_BOUNDS = {
  tempC: { min: -10, max: 45 },
  windKmh: { min: 0, max: 80 },
  maxRainPct: { min: 0, max: 100 },
  travelMin: { min: 5, max: 600 },
  stayMin: { min: 30, max: 720 },
  maxUvIndex: { min: 0, max: 15 },
  maxGustKmh: { min: 0, max: 150 },
  maxWaveM: { min: 0, max: 10 },
} as const;

/** A "home by" time before 04:00 means the night that follows the outing's date. */
export function isAfterMidnight(latestHomeTime: string): boolean {
  return latestHomeTime < '04:00';
}

export const routineSettingsSchema = z
  .object({
    tidePref: z.enum(TIDE_PREFERENCES),
    tempMinC: createNumberSchema(ROUTINE_BOUNDS.tempC),
    tempMaxC: createNumberSchema(ROUTINE_BOUNDS.tempC),
    windMinKmh: createNumberSchema(ROUTINE_BOUNDS.windKmh),
    windMaxKmh: createNumberSchema(ROUTINE_BOUNDS.windKmh),
    maxRainPct: createIntegerSchema(ROUTINE_BOUNDS.maxRainPct),
    travelMin: createIntegerSchema(ROUTINE_BOUNDS.travelMin),
    stayMin: createIntegerSchema(ROUTINE_BOUNDS.stayMin),
    // Personal limits: null or absent when unset.
    earliestLeaveTime: localTimeSchema.nullish(),
    latestHomeTime: localTimeSchema.nullish(),
    maxUvIndex: createNumberSchema(ROUTINE_BOUNDS.maxUvIndex).nullish(),
    maxGustKmh: createNumberSchema(ROUTINE_BOUNDS.maxGustKmh).nullish(),
    maxWaveM: createNumberSchema(ROUTINE_BOUNDS.maxWaveM).nullish(),
    windDirections: z.array(z.enum(COMPASS_POINTS)).min(1, createIssue('required')).nullish(),
  })
  .refine(({ tempMinC, tempMaxC }) => tempMinC <= tempMaxC, createIssue('minAboveMax', 'tempMinC'))
  .refine(
    ({ windMinKmh, windMaxKmh }) => windMinKmh <= windMaxKmh,
    createIssue('minAboveMax', 'windMinKmh'),
  )
  .refine(
    ({ earliestLeaveTime, latestHomeTime }) =>
      !earliestLeaveTime ||
      !latestHomeTime ||
      isAfterMidnight(latestHomeTime) ||
      earliestLeaveTime < latestHomeTime,
    createIssue('homeBeforeLeave', 'latestHomeTime'),
  );

export const routineSchema = routineSettingsSchema.safeExtend({
  placeId: idSchema,
  updatedAt: instantSchema,
});

export type RoutineSettings = z.infer<typeof routineSettingsSchema>;
export type Routine = z.infer<typeof routineSchema>;

export const UNSET_PERSONAL_LIMITS = {
  earliestLeaveTime: null,
  latestHomeTime: null,
  maxUvIndex: null,
  maxGustKmh: null,
  maxWaveM: null,
  windDirections: null,
} as const;

export const DEFAULT_ROUTINE: Readonly<RoutineSettings> = {
  tidePref: 'any',
  tempMinC: 18,
  tempMaxC: 32,
  windMinKmh: 0,
  windMaxKmh: 25,
  maxRainPct: 30,
  travelMin: 30,
  stayMin: 120,
  ...UNSET_PERSONAL_LIMITS,
};
