import type { z } from 'zod';
import { DAY_MS } from '../time/durations.js';

const MAX_DAY_COUNT = 60;

/** For `superRefine`: the range is ordered and spans at most 60 days, counting both ends. */
export function checkDateRange(
  { startDate, endDate }: { startDate: string; endDate: string },
  context: z.RefinementCtx,
): void {
  // A date without a time parses as UTC, where every day has 24 hours.
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  const addIssue = (message: string) =>
    context.addIssue({ code: 'custom', path: ['endDate'], message });
  if (dayCount < 1) addIssue('Must not be before startDate');
  if (dayCount > MAX_DAY_COUNT) addIssue(`The range must not exceed ${MAX_DAY_COUNT} days`);
}
