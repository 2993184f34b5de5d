import { z } from 'zod';
import { attributionSchema } from '../../../common/schemas/attribution.schema.js';
import { coordinatesQuerySchema } from '../../../common/schemas/coordinates.schema.js';
import { checkDateRange } from '../../../common/schemas/date-range.schema.js';
import { localDateSchema } from '../../records/record-fields.schema.js';
import { tidePointSchema, tideSourceSchema } from '../tides.schemas.js';

const LAST_DATE = '2099-12-31';
const tideDateSchema = localDateSchema.refine(
  (date) => date <= LAST_DATE,
  `Must not be after ${LAST_DATE}`,
);

export const tidesQuerySchema = coordinatesQuerySchema
  .extend({ startDate: tideDateSchema, endDate: tideDateSchema })
  .superRefine(checkDateRange);

export const tidesSchema = z
  .object({
    timezone: z.string(),
    tidePoints: z.array(tidePointSchema),
    tideSource: tideSourceSchema,
    attributions: z.array(attributionSchema),
  })
  .meta({ id: 'Tides' });

export type TidesQuery = z.infer<typeof tidesQuerySchema>;
export type Tides = z.infer<typeof tidesSchema>;
