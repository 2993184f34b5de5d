import { z } from 'zod';

export const MAX_BATCH_SIZE = 200;

/** Lower-cased as PostgreSQL returns it, so that ids compare equal in JavaScript too. */
export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;

export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((instant) => Date.parse(instant) >= 0, 'Must not be before 1970');

/** A calendar date at the beach. */
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970-01-01', 'Must not be before 1970');
