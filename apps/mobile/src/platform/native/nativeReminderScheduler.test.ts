import '../../../test/registerAndroidModules';

import * as BackgroundTask from 'expo-background-task';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { TEST_PLACE_ID, TEST_TOMORROW } from '../../../test/builders';
import { defineRefreshTask } from './defineRefreshTask';
import { nativeReminderScheduler as scheduler } from './nativeReminderScheduler';

// Automatic mocks keep the libraries' real exports, enums and types.
jest.mock('expo-notifications');
jest.mock('expo-background-task');
jest.mock('expo-task-manager');
jest.mock('expo-intent-launcher');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const actual = jest.requireActual<{ default: object }>(
    'react-native/Libraries/Utilities/Platform',
  );
  return {
    __esModule: true,
    default: Object.create(actual.default, { Version: { value: 34 } }) as object,
  };
});

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall ?? [];
const TARGET = { placeId: TEST_PLACE_ID, date: TEST_TOMORROW };
const CONTENT = { date: TEST_TOMORROW, title: 'Leave at 08:30', body: 'On the sand' };
const FIRE_AT = new Date('2027-06-13T07:15:00Z');

function mockPermission(granted: boolean, canAskAgain: boolean) {
  const { GRANTED, DENIED } = Notifications.PermissionStatus;
  const status = granted ? GRANTED : DENIED;
  library.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain, status, expires: 'never' });
}

function buildNotification(data: Record<string, unknown>): Notifications.Notification {
  const content = {
    title: null,
    subtitle: null,
    body: null,
    categoryIdentifier: null,
    sound: null,
    data,
  };
  return { date: 0, request: { identifier: 'pending-id', content, trigger: null } };
}

function buildResponse(data: Record<string, unknown>): Notifications.NotificationResponse {
  const actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER;
  return { actionIdentifier, notification: buildNotification(data) };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  library.getNotificationChannelAsync.mockResolvedValue(null);
});

describe('permission', () => {
  it.each([
    [true, true, 'granted'],
    [false, true, 'undetermined'],
    [false, false, 'denied'],
  ])('maps granted %s and canAskAgain %s to %s', async (granted, canAskAgain, expected) => {
    mockPermission(granted, canAskAgain);
    expect(await scheduler.permissionStatus()).toBe(expected);
  });

  it('counts a blocked channel as denied on Android', async () => {
    mockPermission(true, true);
    const channel = { importance: Notifications.AndroidImportance.NONE };
    library.getNotificationChannelAsync.mockResolvedValue(
      channel as Notifications.NotificationChannel,
    );
    expect(await scheduler.permissionStatus()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('creates the channel before the prompt on Android', async () => {
    mockPermission(true, true);
    await scheduler.requestPermission();
    const [promptOrder = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
    const channelOrders = library.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelOrders.filter((order) => order < promptOrder)).toHaveLength(isAndroid ? 1 : 0);
  });

  it('reports a refusal although Android could ask again', async () => {
    mockPermission(false, true);
    expect(await scheduler.requestPermission()).toBe(false);
  });
});

describe('notifications', () => {
  it('schedules a date trigger on the channel, with the place and date', async () => {
    await scheduler.schedule(TEST_PLACE_ID, FIRE_AT, CONTENT);
    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      content: { title: CONTENT.title, body: CONTENT.body, data: TARGET, sound: true },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'leave-reminders' },
    });
  });

  it('reuses the identifier for the same place and date', async () => {
    await scheduler.schedule(TEST_PLACE_ID, FIRE_AT, CONTENT);
    await scheduler.schedule(TEST_PLACE_ID, new Date('2027-06-13T09:15:00Z'), CONTENT);
    const identifiers = library.scheduleNotificationAsync.mock.calls.map(([r]) => r.identifier);
    expect(identifiers).toEqual(Array(2).fill(`${TEST_PLACE_ID}_${TEST_TOMORROW}`));
  });

  it('lists the pending identifiers', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([buildNotification({}).request]);
    expect(await scheduler.listPendingIds()).toEqual(['pending-id']);
  });

  it('cancels by identifier', async () => {
    await scheduler.cancel('pending-id');
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('pending-id');
  });

  it('shows a notification while the app is open', async () => {
    const behavior = await foregroundHandler?.handleNotification(buildNotification(TARGET));
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it('opens the exact-alarm page of this app on Android only', async () => {
    await scheduler.openExactAlarmSettings?.();
    const call = [
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:com.example.app' },
    ];
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual(isAndroid ? [call] : []);
  });
});

describe('taps', () => {
  function emitTap(data: Record<string, unknown>) {
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);
    library.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));
    return listener;
  }

  it('reports a tap while the app runs', () => {
    expect(emitTap(TARGET)).toHaveBeenCalledWith(TARGET);
  });

  it('ignores a notification without a valid place and date', () => {
    expect(emitTap({ placeId: TEST_PLACE_ID, date: 'tomorrow' })).not.toHaveBeenCalled();
  });

  it('reports and clears the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse(TARGET));
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith(TARGET);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('the background task', () => {
  function defineTestTask(runRefresh = () => Promise.resolve()) {
    defineRefreshTask(runRefresh);
    const [taskName = '', executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
    return { taskName, executeTask };
  }

  it('is registered under its defined name, every 30 minutes', async () => {
    const { taskName } = defineTestTask();
    await scheduler.setBackgroundRefresh(true);
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 30,
    });
  });

  it('is unregistered under its defined name', async () => {
    const { taskName } = defineTestTask();
    await scheduler.setBackgroundRefresh(false);
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });

  it('reports success after the refresh', async () => {
    const runRefresh = jest.fn(() => Promise.resolve());
    const { taskName, executeTask } = defineTestTask(runRefresh);
    const body = { data: {}, error: null, executionInfo: { eventId: '1', taskName } };
    expect(await executeTask?.(body)).toBe(BackgroundTask.BackgroundTaskResult.Success);
    expect(runRefresh).toHaveBeenCalled();
  });
});
