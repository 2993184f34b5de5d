import { v4 as generateUuid } from 'uuid';

import type {
  NotificationPermission,
  ReminderContent,
  ReminderScheduler,
  ReminderTarget,
} from '../src/platform/reminderScheduler';

export interface FakeNotification extends ReminderContent {
  id: string;
  placeId: string;
  fireAt: Date;
}

/** An in-memory scheduler. A notification is delivered once the clock passes its time. */
export class FakeScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'granted';
  promptCount = 0;
  /** False imitates Android without the exact-alarm permission: due notifications stay pending. */
  isDeliveryOnTime = true;
  isBackgroundRefreshEnabled = false;
  /** The answer to the permission prompt. */
  showPrompt = () => Promise.resolve(true);
  openSystemSettings = () => Promise.resolve();
  openExactAlarmSettings: (() => Promise<void>) | null = null;

  private notifications: FakeNotification[] = [];
  private tapListener: ((target: ReminderTarget) => void) | null = null;
  private launchTarget: ReminderTarget | null = null;

  permissionStatus = () => Promise.resolve(this.permission);

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = (await this.showPrompt()) ? 'granted' : 'denied';
    }
    return this.permission === 'granted';
  };

  schedule = (placeId: string, fireAt: Date, content: ReminderContent) => {
    if (fireAt.getTime() <= Date.now()) {
      return Promise.reject(new RangeError(`fireAt ${fireAt.toISOString()} is not in the future`));
    }
    const id = generateUuid();
    this.notifications.push({ id, placeId, fireAt, ...content });
    return Promise.resolve(id);
  };

  cancel = (notificationId: string) => {
    this.notifications = this.notifications.filter(({ id }) => id !== notificationId);
    return Promise.resolve();
  };

  listPendingIds = () => Promise.resolve(this.listPending().map(({ id }) => id));

  subscribeToTaps = (listener: (target: ReminderTarget) => void) => {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return () => void (this.tapListener = null);
  };

  setBackgroundRefresh = (isEnabled: boolean) => {
    this.isBackgroundRefreshEnabled = isEnabled;
    return Promise.resolve();
  };

  listPending(): FakeNotification[] {
    return this.notifications.filter(
      ({ fireAt }) => !this.isDeliveryOnTime || fireAt.getTime() > Date.now(),
    );
  }

  /** Removes and returns the notifications that have been delivered. */
  takeDelivered(): FakeNotification[] {
    const pending = this.listPending();
    const delivered = this.notifications.filter((notification) => !pending.includes(notification));
    this.notifications = pending;
    return delivered;
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(target: ReminderTarget) {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }
}
