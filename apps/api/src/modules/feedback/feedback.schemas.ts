import { z } from 'zod';
import { createTextSchema } from '../../common/schemas/text.schema.js';
import { idSchema } from '../records/record-fields.schema.js';

export const feedbackInputSchema = z
  .object({
    id: idSchema.optional().describe('A retry with the same id stores nothing new.'),
    text: createTextSchema({ min: 1, max: 2000 }),
    appVersion: createTextSchema({ min: 1, max: 100 }),
  })
  .meta({ id: 'FeedbackInput' });

export const feedbackReceiptSchema = z
  .object({ id: z.guid(), createdAt: z.iso.datetime() })
  .meta({ id: 'FeedbackReceipt' });

export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
export type FeedbackReceipt = z.infer<typeof feedbackReceiptSchema>;
