import { z } from 'zod';
import { confidenceSchema } from '../../common/schemas/confidence.schema.js';

export const tidePointSchema = z
  .object({
    time: z.iso.datetime(),
    heightM: z.number(),
    type: z.enum(['high', 'low', 'intermediate']),
  })
  .meta({ id: 'TidePoint' });

export const tideSourceSchema = z
  .object({
    kind: z.enum(['station', 'model', 'negligible', 'inland', 'unavailable']),
    confidence: confidenceSchema,
    stationName: z.string().nullable(),
    locality: z.string().nullable(),
    distanceKm: z.number().nullable(),
    datum: z.string().nullable(),
    stationsDisagree: z.boolean(),
  })
  .meta({ id: 'TideSource' });

export type TidePoint = z.infer<typeof tidePointSchema>;
export type TideSource = z.infer<typeof tideSourceSchema>;
