import { z } from 'zod';
import { idSchema, instantSchema, localDateSchema } from './record-fields.schema.js';

const MAX_TRIP_DAYS = 60;
const DAY_MS = 86_400_000;

/** Counts both ends. A date without a time parses as UTC, where every day has 24 hours. */
function countDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export const tripSchema = z
  .object({
    id: idSchema,
    placeId: idSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    updatedAt: instantSchema,
  })
  .refine((trip) => trip.endDate >= trip.startDate, {
    path: ['endDate'],
    message: 'Must not be before startDate',
  })
  .refine((trip) => countDays(trip.startDate, trip.endDate) <= MAX_TRIP_DAYS, {
    path: ['endDate'],
    message: `A trip must not exceed ${MAX_TRIP_DAYS} days`,
  })
  .meta({ id: 'Trip' });

export type Trip = z.infer<typeof tripSchema>;
