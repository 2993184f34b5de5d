import * as BackgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { idSchema, localDateSchema } from '../../domain/records/validation';
import { i18n } from '../../i18n/i18n';
import type { NotificationPermission, ReminderScheduler } from '../reminderScheduler';

export const REFRESH_TASK_NAME = 'refresh-reminders';

const CHANNEL_ID = 'leave-reminders';
const REFRESH_INTERVAL_MIN = 30;
/** Android 12 introduced the exact-alarm permission. */
const EXACT_ALARM_API_LEVEL = 31;

const targetSchema = z.object({ placeId: idSchema, date: localDateSchema });

// Without a handler, a reminder that is due while the app is open would not be shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Creates Android's channel, or renames it after a language change. */
async function saveChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.notification.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android can block one channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return (await isChannelBlocked()) ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function openExactAlarmSettings() {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export const nativeReminderScheduler: ReminderScheduler = {
  permissionStatus: getPermissionStatus,

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await saveChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return (await getPermissionStatus()) === 'granted';
  },

  async schedule(placeId, fireAt, { date, title, body }) {
    await saveChannel();
    return Notifications.scheduleNotificationAsync({
      // The system replaces a request with the same identifier, so a crash leaves no duplicate.
      identifier: `${placeId}_${date}`,
      content: {
        title,
        body,
        data: { placeId, date },
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const target = targetSchema.safeParse(response.notification.request.content.data);
      if (target.success) listener(target.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  setBackgroundRefresh: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, {
          minimumInterval: REFRESH_INTERVAL_MIN,
        })
      : BackgroundTask.unregisterTaskAsync(REFRESH_TASK_NAME),

  openSystemSettings: () => Linking.openSettings(),

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL
      ? openExactAlarmSettings
      : null,
};
