import { z } from 'zod';

export const confidenceSchema = z
  .enum(['high', 'medium', 'low', 'unknown'])
  .meta({ id: 'Confidence' });

export type Confidence = z.infer<typeof confidenceSchema>;
