import { countTripDays, type TripDates } from '../../../domain/records/trip';
import { countDaysBetween, type LocalDate } from '../../../domain/time/calendar';
import type { Formatter } from '../../../i18n/createFormatter';

/** "12 Jun – 18 Jun · 7 days", with the year when the trip ends in another one than `today`. */
export function formatTripDates(trip: TripDates, today: LocalDate, format: Formatter): string {
  const { startDate, endDate } = trip;
  const isThisYear = endDate.slice(0, 4) === today.slice(0, 4);
  const endText = format.formatDate(endDate, isThisYear ? 'dayMonth' : 'dayMonthYear');
  const range =
    startDate === endDate ? endText : `${format.formatDate(startDate, 'dayMonth')} – ${endText}`;
  const length = format.t('trips.dayCount', { count: countTripDays(trip) });
  return `${range} · ${length}`;
}

/** "Day 2 of 5" during a trip, and a countdown before it. */
export function formatTripTiming(trip: TripDates, today: LocalDate, { t }: Formatter): string {
  const daysToStart = countDaysBetween(today, trip.startDate);
  if (daysToStart <= 0)
    return t('trips.progress', { day: 1 - daysToStart, dayCount: countTripDays(trip) });
  return daysToStart === 1 ? t('common.tomorrow') : t('trips.countdown', { count: daysToStart });
}
