import { z } from 'zod';

export const attributionSchema = z
  .object({ text: z.string(), url: z.url() })
  .meta({ id: 'Attribution' });

export type Attribution = z.infer<typeof attributionSchema>;
