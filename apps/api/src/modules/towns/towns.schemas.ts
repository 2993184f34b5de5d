import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../common/schemas/coordinates.schema.js';

export const townSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    region: z.string().nullable(),
    countryCode: z.string(),
    lat: latitudeSchema,
    lon: longitudeSchema,
  })
  .meta({ id: 'Town' });

export const pointDescriptionSchema = z
  .object({
    name: z.string().nullable(),
    locality: z.string().nullable(),
    countryCode: z.string().nullable(),
    timezone: z.string(),
  })
  .meta({ id: 'PointDescription' });

export type Town = z.infer<typeof townSchema>;
export type PointDescription = z.infer<typeof pointDescriptionSchema>;
