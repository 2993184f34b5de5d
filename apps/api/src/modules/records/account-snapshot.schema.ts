import { z } from 'zod';
import { placeSchema } from './place.schema.js';
import { reminderSchema } from './reminder.schema.js';
import { routineSchema } from './routine.schema.js';
import { tripSchema } from './trip.schema.js';

export const accountSnapshotSchema = z
  .object({
    places: z.array(placeSchema),
    routines: z.array(routineSchema),
    trips: z.array(tripSchema),
    reminders: z.array(reminderSchema),
    deletedIds: z.array(z.guid()).describe('The ids of deleted places and trips.'),
    serverTime: z.iso.datetime().describe('Lets a client with a wrong clock date its edits.'),
  })
  .meta({ id: 'AccountSnapshot' });

export type AccountSnapshot = z.infer<typeof accountSnapshotSchema>;
