import { z } from 'zod';

import { createIntegerSchema, idSchema, instantSchema, localDateSchema } from './validation';

export const LEAD_MIN_BOUNDS = { min: 0, max: 180 } as const;
export const DEFAULT_LEAD_MIN = 15;

/** The synced part of a reminder. The notification id and its time belong to the device. */
export const reminderSchema = z.object({
  placeId: idSchema,
  enabled: z.boolean(),
  leadMin: createIntegerSchema(LEAD_MIN_BOUNDS),
  date: localDateSchema.nullable(),
  updatedAt: instantSchema,
});

export type Reminder = z.infer<typeof reminderSchema>;
