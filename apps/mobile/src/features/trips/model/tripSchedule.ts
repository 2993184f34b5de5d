import type { Place } from '../../../domain/records/place';
import type { Trip, TripDates } from '../../../domain/records/trip';
import { addDays, countDaysBetween, type LocalDate } from '../../../domain/time/calendar';
import { getDefaultDate, listWeekDates } from '../../../domain/time/dateSelection';
import { getLocalDate } from '../../../domain/time/zonedTime';

const TRIP_PHASES = ['current', 'upcoming', 'past'] as const;
export type TripPhase = (typeof TRIP_PHASES)[number];

export interface TripEntry {
  trip: Trip;
  place: Place;
  /** The current date at the place, which may differ from the phone's. */
  today: LocalDate;
}

export interface TripSection {
  key: TripPhase;
  data: TripEntry[];
}

export function getTripPhase({ startDate, endDate }: TripDates, today: LocalDate): TripPhase {
  if (endDate < today) return 'past';
  return startDate > today ? 'upcoming' : 'current';
}

/** The phases that have trips. Past trips are listed latest first, the others earliest first. */
export function groupTrips(
  trips: readonly Trip[],
  places: readonly Place[],
  now: Date,
): TripSection[] {
  const entries = trips
    .flatMap((trip): TripEntry[] => {
      const place = places.find(({ id }) => id === trip.placeId);
      return place ? [{ trip, place, today: getLocalDate(now, place.timezone) }] : [];
    })
    .sort((a, b) => Date.parse(a.trip.startDate) - Date.parse(b.trip.startDate));
  return TRIP_PHASES.map((phase) => {
    const data = entries.filter(({ trip, today }) => getTripPhase(trip, today) === phase);
    return { key: phase, data: phase === 'past' ? data.reverse() : data };
  }).filter(({ data }) => data.length > 0);
}

/** The first date with daylight left; on the trip's last evening, that date itself. */
export function getFirstRemainingDate(trip: TripDates, place: Place, now: Date): LocalDate {
  const defaultDate = getDefaultDate(place, now);
  if (defaultDate < trip.startDate) return trip.startDate;
  return defaultDate > trip.endDate ? trip.endDate : defaultDate;
}

/** The trip's dates that the forecast covers. */
export function listForecastDates(trip: TripDates, timezone: string, now: Date): LocalDate[] {
  return listWeekDates(timezone, now).filter(
    (date) => trip.startDate <= date && date <= trip.endDate,
  );
}

/** The end date for a new start date: unchanged, unless the trip must move to keep its length. */
export function adjustEndDate(trip: TripDates, startDate: LocalDate): LocalDate {
  if (startDate <= trip.endDate) return trip.endDate;
  return addDays(startDate, Math.max(0, countDaysBetween(trip.startDate, trip.endDate)));
}
