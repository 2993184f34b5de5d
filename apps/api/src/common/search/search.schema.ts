import type { z } from 'zod';
import { coordinatesQuerySchema, type Coordinates } from '../schemas/coordinates.schema.js';
import { createTextSchema } from '../schemas/text.schema.js';

const MAX_QUERY_LENGTH = 100;

export const searchParametersSchema = coordinatesQuerySchema
  .partial()
  .extend({ q: createTextSchema({ max: MAX_QUERY_LENGTH }).default('') })
  .refine(({ lat, lon }) => lat !== undefined || lon === undefined, {
    path: ['lat'],
    message: 'Required when lon is given',
  })
  .refine(({ lat, lon }) => lon !== undefined || lat === undefined, {
    path: ['lon'],
    message: 'Required when lat is given',
  });

export type SearchParameters = z.infer<typeof searchParametersSchema>;

export function getPosition({ lat, lon }: SearchParameters): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}
