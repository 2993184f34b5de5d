import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../common/schemas/coordinates.schema.js';
import { createTextSchema } from '../../common/schemas/text.schema.js';
import { idSchema, instantSchema } from './record-fields.schema.js';

function isKnownTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The part of a place that says nothing about its owner. */
export const placeSnapshotSchema = z
  .object({
    name: createTextSchema({ min: 1, max: 80 }),
    lat: latitudeSchema,
    lon: longitudeSchema,
    beachSourceId: createTextSchema({ max: 200 }).nullable(),
    timezone: z
      .string()
      .regex(/^[A-Za-z][\w/+-]{0,63}$/)
      .refine(isKnownTimezone, 'Must be an IANA time zone'),
  })
  .meta({ id: 'PlaceSnapshot' });

export const placeSchema = z
  .object({
    id: idSchema,
    ownerId: z.string().nullable(),
    ...placeSnapshotSchema.shape,
    order: z.int32(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Place' });

export const placeInputSchema = placeSchema.omit({ ownerId: true }).meta({ id: 'PlaceInput' });

export type PlaceSnapshot = z.infer<typeof placeSnapshotSchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceInput = z.infer<typeof placeInputSchema>;
