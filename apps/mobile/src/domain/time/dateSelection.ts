import { removeDuplicates } from '../common/statistics';
import { getDaylight } from '../daylight/daylight';
import type { PlaceLocation } from '../records/place';
import type { Trip } from '../records/trip';
import { addDays, listDates, type LocalDate } from './calendar';
import { getLocalDate } from './zonedTime';

export const FORECAST_DAY_COUNT = 7;

/** Today and the next six calendar dates in the zone. */
export function listWeekDates(timezone: string, now: Date): LocalDate[] {
  const today = getLocalDate(now, timezone);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => addDays(today, index));
}

/** The week's dates and the remaining dates of the place's trips, sorted and distinct. */
export function listSelectorDates(
  place: { id: string; timezone: string },
  trips: readonly Pick<Trip, 'placeId' | 'startDate' | 'endDate'>[],
  now: Date,
): LocalDate[] {
  const today = getLocalDate(now, place.timezone);
  const tripDates = trips
    .filter((trip) => trip.placeId === place.id)
    .flatMap((trip) => listDates(trip.startDate > today ? trip.startDate : today, trip.endDate));
  return removeDuplicates([...listWeekDates(place.timezone, now), ...tripDates]).sort();
}

/** Today, or tomorrow once today's sun has set. */
export function getDefaultDate(place: PlaceLocation, now: Date): LocalDate {
  const today = getLocalDate(now, place.timezone);
  const { sunset, endMs } = getDaylight(place, today);
  return sunset !== null && now.getTime() >= endMs ? addDays(today, 1) : today;
}

/** The first date on which the forecast covers `date`. */
export function getForecastArrivalDate(date: LocalDate): LocalDate {
  return addDays(date, 1 - FORECAST_DAY_COUNT);
}
