import type { FakeScheduler } from '../dev/FakeScheduler';
import { getLocalClock } from '../src/domain/time/zonedTime';
import { buildForecast, limitGoodHours, TEST_TIMEZONE, type ForecastOptions } from './builders';

/** Good from `startHour` to 14:00 each day. From 09:00, the default routine leaves at 08:30. */
export function buildWindowForecast(startHour = 9, options: ForecastOptions = {}) {
  return buildForecast({ overrideHour: limitGoodHours([startHour, 14]), ...options });
}

export function buildWindyForecast() {
  return buildForecast({ overrideHour: limitGoodHours() });
}

/** The fire time of each pending notification, as "YYYY-MM-DD HH:mm" in Lisbon. */
export function listFireTimes(scheduler: FakeScheduler): string[] {
  return scheduler.listPending().map(({ fireAt }) => {
    const { date, time } = getLocalClock(fireAt, TEST_TIMEZONE);
    return `${date} ${time}`;
  });
}
