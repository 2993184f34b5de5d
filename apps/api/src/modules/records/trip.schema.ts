import { z } from 'zod';
import { checkDateRange } from '../../common/schemas/date-range.schema.js';
import { idSchema, instantSchema, localDateSchema } from './record-fields.schema.js';

export const tripSchema = z
  .object({
    id: idSchema,
    placeId: idSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    updatedAt: instantSchema,
  })
  .superRefine(checkDateRange)
  .meta({ id: 'Trip' });

export type Trip = z.infer<typeof tripSchema>;
