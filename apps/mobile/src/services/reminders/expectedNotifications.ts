import type { Forecast } from '../../domain/forecast/types';
import { computePlan, hasWindow } from '../../domain/plan/computePlan';
import type { WindowPlan } from '../../domain/plan/types';
import type { Place } from '../../domain/records/place';
import { DEFAULT_ROUTINE } from '../../domain/records/routine';
import { MINUTE_MS, toEpochMs } from '../../domain/time/instant';
import { isDeviceTime } from '../../domain/time/zoneOffset';
import { getFormatter } from '../../i18n/useFormatter';
import type { ReminderContent, ReminderTarget } from '../../platform/reminderScheduler';
import type { Services } from '../createServices';
import { createForecastQuery } from '../forecast/forecastQuery';
import { getCacheFile, readCachedResponse } from '../forecast/responseCache';
import { useRecordStore } from '../storage/recordStore';
import type { ActiveReminder } from './activeReminders';

/** A fire time must be this far ahead, or it could pass before the system receives it. */
export const SCHEDULING_MARGIN_MS = 5000;

export interface ExpectedNotification extends ReminderTarget {
  leaveAt: string;
  fireAt: Date;
  content: ReminderContent;
}

/** `leadMin` before `leaveAt`, or `leaveAt` itself when the lead time has already begun. */
function getFireTime(leaveAt: string, leadMin: number, now: Date): Date {
  const earliestMs = now.getTime() + SCHEDULING_MARGIN_MS;
  const leaveMs = toEpochMs(leaveAt);
  const leadStartMs = leaveMs - leadMin * MINUTE_MS;
  return new Date(leadStartMs >= earliestMs ? leadStartMs : Math.max(leaveMs, earliestMs));
}

function createContent(place: Place, plan: WindowPlan): ReminderContent {
  const { t, formatTime, formatTimeRange } = getFormatter(place.timezone);
  const timeRange = formatTimeRange(plan.windowStart, plan.windowEnd);
  const body = t(`reminders.notification.${plan.status === 'ok' ? 'body' : 'partialBody'}`, {
    timeRange,
  });
  const needsZoneNote = !isDeviceTime(place.timezone, new Date(plan.leaveAt));
  return {
    date: plan.date,
    title: t('reminders.notification.title', { time: formatTime(plan.leaveAt), place: place.name }),
    body: needsZoneNote ? `${body}\n${t('reminders.notification.beachTime')}` : body,
  };
}

/** The background task has its own query client, so the file can be newer than this one's copy. */
function readNewestForecast(services: Services, place: Place): Forecast | undefined {
  const { queryClient, adapters } = services;
  const query = queryClient.getQueryState(createForecastQuery(services, place).queryKey);
  const cacheFile = getCacheFile(place, 'forecast');
  const file = readCachedResponse<Forecast>(adapters.fileCache, cacheFile);
  return file && file.fetchedAtMs > (query?.dataUpdatedAt ?? 0) ? file.data : query?.data;
}

/** One notification for each of `reminders` whose date has a window. */
export function listExpectedNotifications(
  services: Services,
  reminders: ActiveReminder[],
  now: Date,
): ExpectedNotification[] {
  const { routines } = useRecordStore.getState();
  return reminders.flatMap(({ place, date, leadMin }) => {
    const forecast = readNewestForecast(services, place);
    const routine = routines.find(({ placeId }) => placeId === place.id) ?? DEFAULT_ROUTINE;
    const plan = forecast && computePlan({ place, routine, forecast, date, now });
    if (!plan || !hasWindow(plan)) return [];
    return {
      placeId: place.id,
      date,
      leaveAt: plan.leaveAt,
      fireAt: getFireTime(plan.leaveAt, leadMin, now),
      content: createContent(place, plan),
    };
  });
}
