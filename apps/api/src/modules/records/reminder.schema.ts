import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from './record-fields.schema.js';

/** `notificationId` and `scheduledFor` belong to the device and are not stored. */
export const reminderSchema = z
  .object({
    placeId: idSchema,
    enabled: z.boolean(),
    leadMin: z.int().min(0).max(180).default(15),
    date: localDateSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Reminder' });

export type Reminder = z.infer<typeof reminderSchema>;
