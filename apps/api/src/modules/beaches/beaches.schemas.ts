import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../common/schemas/coordinates.schema.js';

export const beachSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    locality: z.string().nullable(),
    countryCode: z.string().nullable(),
    lat: latitudeSchema,
    lon: longitudeSchema,
    timezone: z.string(),
  })
  .meta({ id: 'Beach' });

export type Beach = z.infer<typeof beachSchema>;
