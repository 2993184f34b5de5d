import { z } from 'zod';

import { isValidTimezone } from '../time/zoneOffset';
import { createIssue, createNumberSchema, idSchema, instantSchema } from './validation';

export const MAX_PLACE_NAME_LENGTH = 80;
export const PLACE_LIMITS = { guest: 1, signedIn: 50 } as const;

export const placeNameSchema = z
  .string(createIssue('required'))
  .trim()
  .min(1, createIssue('required'))
  .max(MAX_PLACE_NAME_LENGTH, createIssue('tooLong'))
  // The server rejects NUL, so a name that contains it could never sync.
  .refine((name) => !name.includes('\0'), createIssue('invalidCharacter'));

export const placeSchema = z.object({
  id: idSchema,
  ownerId: z.string().nullable(),
  name: placeNameSchema,
  lat: createNumberSchema({ min: -90, max: 90 }),
  lon: createNumberSchema({ min: -180, max: 180 }),
  beachSourceId: z.string().nullable(),
  timezone: z.string().refine(isValidTimezone, 'timezone must be an IANA zone name'),
  order: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceLocation = Pick<Place, 'lat' | 'lon' | 'timezone'>;

export function canAddPlace(placeCount: number, isSignedIn: boolean): boolean {
  return placeCount < (isSignedIn ? PLACE_LIMITS.signedIn : PLACE_LIMITS.guest);
}
