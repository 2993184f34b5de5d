import { z } from 'zod';

import { countDaysBetween, type LocalDate } from '../time/calendar';
import { createIssue, idSchema, instantSchema, localDateSchema } from './validation';

export const MAX_TRIP_DAYS = 60;

/** Both ends count. */
export function countTripDays(trip: { startDate: LocalDate; endDate: LocalDate }): number {
  return countDaysBetween(trip.startDate, trip.endDate) + 1;
}

export const tripDatesSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine((trip) => trip.endDate >= trip.startDate, createIssue('endBeforeStart', 'endDate'))
  .refine((trip) => countTripDays(trip) <= MAX_TRIP_DAYS, createIssue('tripTooLong', 'endDate'));

export const tripSchema = tripDatesSchema.safeExtend({
  id: idSchema,
  placeId: idSchema,
  updatedAt: instantSchema,
});

export type TripDates = z.infer<typeof tripDatesSchema>;
export type Trip = z.infer<typeof tripSchema>;
