import type { LocalDate } from '../domain/time/calendar';

/** `undetermined` means that the system can still show its permission prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface ReminderContent {
  /** The plan's date, which a tap on the notification opens. */
  date: LocalDate;
  title: string;
  body: string;
}

export interface ReminderTarget {
  placeId: string;
  date: LocalDate;
}

export interface ReminderScheduler {
  permissionStatus: () => Promise<NotificationPermission>;
  /** Shows the system's prompt if it still can. Resolves to true when permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves to the notification id. `fireAt` must be in the future. */
  schedule: (placeId: string, fireAt: Date, content: ReminderContent) => Promise<string>;
  cancel: (notificationId: string) => Promise<void>;
  /** The ids of the notifications that the system has not delivered yet. */
  listPendingIds: () => Promise<string[]>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => () => void;
  /** Starts or stops the periodic task that refreshes forecasts while the app is closed. */
  setBackgroundRefresh: (isEnabled: boolean) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Null on a system whose notifications are always on time. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
