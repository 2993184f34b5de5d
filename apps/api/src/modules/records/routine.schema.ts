import { z } from 'zod';
import { idSchema, instantSchema } from './record-fields.schema.js';

const temperatureSchema = z.number().min(-10).max(45);
const windSpeedSchema = z.number().min(0).max(80);
const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time as HH:mm');
const windDirectionSchema = z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);

export const routineFields = {
  tidePref: z.enum(['any', 'rising', 'falling', 'nearHigh', 'nearLow']),
  tempMinC: temperatureSchema,
  tempMaxC: temperatureSchema,
  windMinKmh: windSpeedSchema,
  windMaxKmh: windSpeedSchema,
  maxRainPct: z.int().min(0).max(100).default(30),
  travelMin: z.int().min(5).max(600),
  stayMin: z.int().min(30).max(720),
  earliestLeaveTime: localTimeSchema.nullish(),
  latestHomeTime: localTimeSchema.nullish(),
  maxUvIndex: z.number().min(0).max(15).nullish(),
  maxGustKmh: z.number().min(0).max(150).nullish(),
  maxWaveM: z.number().min(0).max(10).nullish(),
  windDirections: z.array(windDirectionSchema).min(1).max(8).nullish(),
};

/** The part of a routine that a shared plan holds. */
export const routineSnapshotSchema = z
  .object(routineFields)
  .refine((routine) => routine.tempMinC <= routine.tempMaxC, {
    path: ['tempMinC'],
    message: 'Must not exceed tempMaxC',
  })
  .refine((routine) => routine.windMinKmh <= routine.windMaxKmh, {
    path: ['windMinKmh'],
    message: 'Must not exceed windMaxKmh',
  })
  .meta({ id: 'RoutineSnapshot' });

export const routineSchema = routineSnapshotSchema
  .safeExtend({ placeId: idSchema, updatedAt: instantSchema })
  .meta({ id: 'Routine' });

export type WindDirection = z.infer<typeof windDirectionSchema>;
export type RoutineSnapshot = z.infer<typeof routineSnapshotSchema>;
export type Routine = z.infer<typeof routineSchema>;
