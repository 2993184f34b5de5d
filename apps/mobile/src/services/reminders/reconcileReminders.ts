import { toEpochMs } from '../../domain/time/instant';
import { getLocalDate } from '../../domain/time/zonedTime';
import type { ReminderScheduler } from '../../platform/reminderScheduler';
import type { Services } from '../createServices';
import { useRecordStore } from '../storage/recordStore';
import { listActiveReminders } from './activeReminders';
import {
  listExpectedNotifications,
  SCHEDULING_MARGIN_MS,
  type ExpectedNotification,
} from './expectedNotifications';
import {
  isSameTarget,
  useNotificationStore,
  useSchedulerStore,
  type ScheduledNotification,
} from './reminderStores';

/**
 * The notifications whose time has come, for dates that are not over. One that the system still
 * holds (Android can be late) counts only while its leave time stands.
 */
function listFiredNotifications(expected: ExpectedNotification[], pendingIds: string[], now: Date) {
  const { places } = useRecordStore.getState();
  return useNotificationStore.getState().notifications.filter((notification) => {
    const place = places.find(({ id }) => id === notification.placeId);
    if (!place || notification.date < getLocalDate(now, place.timezone)) return false;
    if (toEpochMs(notification.scheduledFor) > now.getTime() + SCHEDULING_MARGIN_MS) return false;
    const leaveAt = expected.find((target) => isSameTarget(target, notification))?.leaveAt;
    return !pendingIds.includes(notification.notificationId) || leaveAt === notification.leaveAt;
  });
}

async function scheduleNotification(
  scheduler: ReminderScheduler,
  { placeId, date, leaveAt, fireAt, content }: ExpectedNotification,
): Promise<ScheduledNotification> {
  const notificationId = await scheduler.schedule(placeId, fireAt, content);
  return { placeId, date, leaveAt, notificationId, scheduledFor: fireAt.toISOString() };
}

async function runReconciliation(services: Services) {
  const scheduler = services.adapters.reminderScheduler;
  const permission = await scheduler.permissionStatus();
  useSchedulerStore.setState({ permission });
  if (permission === 'unsupported') return;

  const pendingIds = await scheduler.listPendingIds();
  const now = new Date();
  const reminders =
    permission === 'granted' ? listActiveReminders(useRecordStore.getState(), now) : [];
  const expected = listExpectedNotifications(services, reminders, now);
  const fired = listFiredNotifications(expected, pendingIds, now);

  // Unchanged notifications are scheduled again too: Android still lists an alarm that a force
  // stop has dropped, and an alarm set before the exact-alarm permission stays inexact.
  const results = await Promise.allSettled(
    expected
      .filter((target) => !fired.some((notification) => isSameTarget(notification, target)))
      .map((target) => scheduleNotification(scheduler, target)),
  );
  const scheduled = results.flatMap((result) => ('value' in result ? result.value : []));
  const notifications = [...fired, ...scheduled];
  await useNotificationStore.setState({ notifications });

  const currentIds = notifications.map(({ notificationId }) => notificationId);
  const obsoleteIds = pendingIds.filter((id) => !currentIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => scheduler.cancel(id)));

  // The reminders work without the task, so its failure is reported but not shown.
  await scheduler.setBackgroundRefresh(reminders.length > 0).catch(services.adapters.reportError);

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

let lastRun = Promise.resolve();
let hasWaitingRun = false;

/**
 * Makes the system's notifications match the reminders and plans of all places. Runs are
 * serialised, and never reject: a failure is reported and sets `hasReconciliationFailed`.
 */
export function reconcileReminders(services: Services): Promise<void> {
  // A run that has not started yet will see this caller's change too.
  if (hasWaitingRun) return lastRun;
  hasWaitingRun = true;
  lastRun = lastRun.then(async () => {
    hasWaitingRun = false;
    try {
      await runReconciliation(services);
      useSchedulerStore.setState({ hasReconciliationFailed: false });
    } catch (error) {
      useSchedulerStore.setState({ hasReconciliationFailed: true });
      services.adapters.reportError(error);
    }
  });
  return lastRun;
}
