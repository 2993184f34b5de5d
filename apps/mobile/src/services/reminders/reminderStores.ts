import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { NotificationPermission, ReminderTarget } from '../../platform/reminderScheduler';
import { createPersistOptions } from '../storage/persistOptions';

/** The device's part of a reminder. It outlives delivery, so that a date fires only once. */
export interface ScheduledNotification extends ReminderTarget {
  notificationId: string;
  scheduledFor: string;
  leaveAt: string;
}

export const useNotificationStore = create<{ notifications: ScheduledNotification[] }>()(
  persist(
    (): { notifications: ScheduledNotification[] } => ({ notifications: [] }),
    createPersistOptions('notifications', 1),
  ),
);

interface SchedulerState {
  /** Null until the first reconciliation has read it. */
  permission: NotificationPermission | null;
  /** True once a permission request has been refused since launch. */
  wasRequestDenied: boolean;
  hasReconciliationFailed: boolean;
}

export const useSchedulerStore = create<SchedulerState>(() => ({
  permission: null,
  wasRequestDenied: false,
  hasReconciliationFailed: false,
}));

export function isSameTarget(first: ReminderTarget, second: ReminderTarget): boolean {
  return first.placeId === second.placeId && first.date === second.date;
}
