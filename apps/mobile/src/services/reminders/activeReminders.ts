import type { Place } from '../../domain/records/place';
import type { LocalDate } from '../../domain/time/calendar';
import { getLocalDate } from '../../domain/time/zonedTime';
import type { Records } from '../storage/recordStore';

/** A reminder that is switched on for today or a later date. */
export interface ActiveReminder {
  place: Place;
  date: LocalDate;
  leadMin: number;
}

/** In the order of `places`. */
export function listActiveReminders(
  { places, reminders }: Pick<Records, 'places' | 'reminders'>,
  now: Date,
): ActiveReminder[] {
  return places.flatMap((place) => {
    const reminder = reminders.find(({ placeId }) => placeId === place.id);
    if (!reminder?.enabled || reminder.date === null) return [];
    if (reminder.date < getLocalDate(now, place.timezone)) return [];
    return { place, date: reminder.date, leadMin: reminder.leadMin };
  });
}
