import type { LocalDate } from '../../../domain/time/calendar';
import { toEpochMs } from '../../../domain/time/instant';
import type { NotificationPermission } from '../../../platform/reminderScheduler';
import type { ActiveReminder } from '../../../services/reminders/activeReminders';
import type { ScheduledNotification } from '../../../services/reminders/reminderStores';

export type ReminderState =
  | { kind: 'hidden' | 'denied' | 'needsPermission' | 'failed' | 'waiting' }
  | { kind: 'otherDate'; date: LocalDate }
  | { kind: 'scheduled' | 'fired'; scheduledFor: string };

interface ReminderStateInput {
  /** The date on screen, which need not be the reminder's. */
  date: LocalDate;
  hasPlanWindow: boolean;
  reminder: ActiveReminder | undefined;
  notification: ScheduledNotification | undefined;
  permission: NotificationPermission | null;
  wasRequestDenied: boolean;
  hasReconciliationFailed: boolean;
  now: Date;
}

/** What to say about a place's reminder beneath the plan for `date`. */
export function getReminderState(input: ReminderStateInput): ReminderState {
  const { date, hasPlanWindow, reminder, notification, permission, now } = input;
  if (permission === null || permission === 'unsupported') return { kind: 'hidden' };
  if (permission !== 'granted') {
    if (!reminder) return { kind: input.wasRequestDenied && hasPlanWindow ? 'denied' : 'hidden' };
    const canPrompt = permission === 'undetermined' && !input.wasRequestDenied;
    return { kind: canPrompt ? 'needsPermission' : 'denied' };
  }
  if (!reminder) return { kind: 'hidden' };
  if (reminder.date !== date) return { kind: 'otherDate', date: reminder.date };
  if (notification) {
    const { scheduledFor } = notification;
    return { kind: toEpochMs(scheduledFor) <= now.getTime() ? 'fired' : 'scheduled', scheduledFor };
  }
  if (!hasPlanWindow) return { kind: 'waiting' };
  return { kind: input.hasReconciliationFailed ? 'failed' : 'hidden' };
}
