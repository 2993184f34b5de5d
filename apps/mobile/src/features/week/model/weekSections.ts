import { removeDuplicates } from '../../../domain/common/statistics';
import type { Forecast } from '../../../domain/forecast/types';
import type { Place } from '../../../domain/records/place';
import type { RoutineSettings } from '../../../domain/records/routine';
import type { LocalDate } from '../../../domain/time/calendar';
import { getLocalDate } from '../../../domain/time/zonedTime';

export interface WeekEntry {
  place: Place;
  routine: RoutineSettings;
  /** Empty until the first response. */
  forecast: Forecast;
  isLoading: boolean;
}

export interface WeekSection {
  /** The current date at these places, and so their first column. */
  today: LocalDate;
  data: WeekEntry[];
}

/** Places on different dates have different weeks, so each date gets its own columns. */
export function groupByLocalDate(entries: readonly WeekEntry[], now: Date): WeekSection[] {
  const getToday = ({ place }: WeekEntry) => getLocalDate(now, place.timezone);
  return removeDuplicates(entries.map(getToday)).map((today) => ({
    today,
    data: entries.filter((entry) => getToday(entry) === today),
  }));
}
