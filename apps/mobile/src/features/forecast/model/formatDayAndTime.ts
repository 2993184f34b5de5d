import type { Instant } from '../../../domain/time/instant';
import { getLocalDate } from '../../../domain/time/zonedTime';
import type { Formatter } from '../../../i18n/createFormatter';

/** "Today, 15:00", in the formatter's zone. */
export function formatDayAndTime(format: Formatter, instant: Instant, now: Date): string {
  const date = getLocalDate(instant, format.timezone);
  return format.t('forecast.dayAndTime', {
    day: format.formatDayLabel(date, getLocalDate(now, format.timezone)),
    time: format.formatTime(instant),
  });
}
