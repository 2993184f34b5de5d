import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { memoizeByArguments } from '../common/memoize';

dayjs.extend(utc);

/** A calendar date, `YYYY-MM-DD`. Dates compare correctly as strings. */
export type LocalDate = string;

export const addDays = memoizeByArguments((date: LocalDate, dayCount: number): LocalDate =>
  dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD'),
);

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Every date from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}
