import { z } from 'zod';
import { placeSnapshotSchema } from '../records/place.schema.js';
import { localDateSchema } from '../records/record-fields.schema.js';
import { routineSnapshotSchema } from '../records/routine.schema.js';

export const sharedPlanInputSchema = z
  .object({
    placeSnapshot: placeSnapshotSchema,
    routineSnapshot: routineSnapshotSchema,
    date: localDateSchema,
  })
  .meta({ id: 'SharedPlanInput' });

export const sharedPlanSchema = sharedPlanInputSchema
  .extend({
    token: z.uuid(),
    url: z.url(),
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
  })
  .meta({ id: 'SharedPlan' });

/** Any text is accepted, so that a truncated link reads as an unknown plan. */
export const tokenParamsSchema = z.object({ token: z.string() });

export type SharedPlanInput = z.infer<typeof sharedPlanInputSchema>;
export type SharedPlan = z.infer<typeof sharedPlanSchema>;
export type TokenParams = z.infer<typeof tokenParamsSchema>;
