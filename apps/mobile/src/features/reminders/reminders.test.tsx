import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakeScheduler } from '../../../dev/FakeScheduler';
import {
  buildInstant,
  buildPlace,
  buildReminder,
  buildRoutine,
  TEST_PLACE_ID,
  TEST_TODAY,
  TEST_TOMORROW,
} from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { pressControl } from '../../../test/interactions';
import { buildWindowForecast, buildWindyForecast, listFireTimes } from '../../../test/reminders';
import { advanceTime, renderApp, restartApp, type RenderOptions } from '../../../test/renderApp';
import { refreshDevicePreferences } from '../../services/device/deviceStore';
import { useRecordStore } from '../../services/storage/recordStore';
import { useSelectionStore } from '../../services/storage/selectionStore';
import { updateSettings } from '../../services/storage/settingsStore';

const WITH_REMINDER = { records: { reminders: [buildReminder()] } };
const OTHER_PLACE = buildPlace({ id: '00000000-0000-4000-8000-000000000002', name: 'Guincho' });
const TWO_PLACES = { records: { places: [buildPlace(), OTHER_PLACE] } };
const SYSTEM_SETTINGS_MESSAGE = 'Enable notifications in system settings';

/** Opens tomorrow's plan, which leaves at 08:30. */
async function renderPlan(
  options: RenderOptions = {},
  configureScheduler?: (scheduler: FakeScheduler) => void,
  forecast = buildWindowForecast(),
) {
  const adapters = createTestAdapters();
  adapters.server.handlers['GET /forecast'] = () => forecast;
  configureScheduler?.(adapters.reminderScheduler);
  const app = await renderApp({ adapters, selection: { date: TEST_TOMORROW }, ...options });
  return { app, scheduler: adapters.reminderScheduler };
}

function setPermission(permission: FakeScheduler['permission']) {
  return (scheduler: FakeScheduler) => void (scheduler.permission = permission);
}

async function applyChange(change: () => void) {
  act(change);
  await advanceTime();
}

const pressBell = () => pressControl('Remind me to leave', 'switch');
const queryBell = () => screen.queryByRole('switch', { name: 'Remind me to leave' });

describe('the bell', () => {
  it('acceptance check 5: schedules a notification for 08:15 when leaving at 08:30', async () => {
    const { scheduler } = await renderPlan();
    await pressBell();
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
    expect(queryBell()).toBeChecked();
    expect(screen.getByText('Reminder at 08:15')).toBeOnTheScreen();
  });

  it('acceptance check 6: points to system settings and stays off when denied', async () => {
    const { scheduler } = await renderPlan({}, setPermission('denied'));
    await pressBell();
    expect(screen.getByText(SYSTEM_SETTINGS_MESSAGE)).toBeOnTheScreen();
    expect(queryBell()).not.toBeChecked();
    expect(scheduler.listPending()).toEqual([]);
  });

  it('asks for permission at the first tap, and not at launch', async () => {
    const { scheduler } = await renderPlan({}, setPermission('undetermined'));
    expect(scheduler.promptCount).toBe(0);
    await pressBell();
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('points to the exact-alarm page after the first permission', async () => {
    const openExactAlarmSettings = jest.fn(() => Promise.resolve());
    await renderPlan({}, (scheduler) =>
      Object.assign(scheduler, { permission: 'undetermined', openExactAlarmSettings }),
    );
    await pressBell();
    await pressControl('Open');
    expect(openExactAlarmSettings).toHaveBeenCalled();
  });

  it('is hidden on an unsupported device', async () => {
    await renderPlan({}, setPermission('unsupported'));
    expect(queryBell()).toBeNull();
  });

  it('cancels the notification when switched off', async () => {
    const { scheduler } = await renderPlan(WITH_REMINDER);
    await pressBell();
    expect(scheduler.listPending()).toEqual([]);
  });

  it('is hidden on a date without a window', async () => {
    await renderPlan({}, undefined, buildWindyForecast());
    expect(queryBell()).toBeNull();
  });

  it('stays on while it waits for a window', async () => {
    await renderPlan(WITH_REMINDER, undefined, buildWindyForecast());
    expect(queryBell()).toBeChecked();
    expect(screen.getByText('Reminder waits for a window')).toBeOnTheScreen();
  });

  it('keeps its date while another date is shown', async () => {
    const { scheduler } = await renderPlan({ ...WITH_REMINDER, selection: { date: TEST_TODAY } });
    expect(screen.getByText(/Your reminder is for Sun,? 13 Jun/)).toBeOnTheScreen();
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('moves the reminder when tapped on another date', async () => {
    const { scheduler } = await renderPlan({ ...WITH_REMINDER, selection: { date: '2027-06-15' } });
    await pressBell();
    expect(listFireTimes(scheduler)).toEqual(['2027-06-15 08:15']);
  });

  it('offers a retry when the system rejects the notification', async () => {
    const { scheduler } = await renderPlan();
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
    await pressBell();
    await pressControl('Retry');
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });
});

describe('reconciliation in the running app', () => {
  it('follows a new lead time', async () => {
    const { scheduler } = await renderPlan(WITH_REMINDER);
    await pressControl('15 min before');
    await pressControl('1 h before', 'radio');
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 07:30`]);
  });

  it('follows an edit of the routine', async () => {
    const { scheduler } = await renderPlan(WITH_REMINDER);
    const routine = buildRoutine({ travelMin: 60 });
    await applyChange(() => useRecordStore.getState().saveRoutine(TEST_PLACE_ID, routine));
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 07:45`]);
  });

  it('follows a language change', async () => {
    const { scheduler } = await renderPlan(WITH_REMINDER);
    await applyChange(() => updateSettings({ language: 'de' }));
    expect(scheduler.listPending()[0]?.title).toBe('Um 08:30 los: Praia de Carcavelos');
  });

  it('schedules on resume once the permission has been granted', async () => {
    const { scheduler } = await renderPlan(WITH_REMINDER, setPermission('denied'));
    scheduler.permission = 'granted';
    await applyChange(refreshDevicePreferences);
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('fetches the forecast of a place that is not on screen', async () => {
    const places = [{ ...OTHER_PLACE, lat: 38.733 }, buildPlace({ order: 1 })];
    const { scheduler } = await renderPlan({ records: { places, reminders: [buildReminder()] } });
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('leaves one notification after a restart', async () => {
    const { app, scheduler } = await renderPlan(WITH_REMINDER);
    await restartApp(app);
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('does not fire again after a restart', async () => {
    const { app, scheduler } = await renderPlan(WITH_REMINDER);
    jest.setSystemTime(buildInstant(TEST_TOMORROW, '08:20'));
    await restartApp(app);
    expect(scheduler.listPending()).toEqual([]);
    expect(screen.getByText('We reminded you at 08:15')).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  const target = { placeId: OTHER_PLACE.id, date: '2027-06-15' };

  it('opens its place and date from another screen', async () => {
    const { app, scheduler } = await renderPlan({ ...TWO_PLACES, url: '/notifications' });
    await applyChange(() => scheduler.tapNotification(target));
    expect(app.getPathname()).toBe('/');
    expect(useSelectionStore.getState()).toMatchObject(target);
  });

  it('opens its place and date from a cold start', async () => {
    const selection = { placeId: TEST_PLACE_ID, date: TEST_TOMORROW };
    await renderPlan({ ...TWO_PLACES, selection }, (scheduler) =>
      scheduler.tapNotification(target),
    );
    expect(screen.getByText('Guincho')).toBeOnTheScreen();
    expect(useSelectionStore.getState()).toMatchObject(target);
  });

  it('opens its place and date while Home shows another', async () => {
    const selection = { placeId: TEST_PLACE_ID, date: TEST_TOMORROW };
    const { scheduler } = await renderPlan({ ...TWO_PLACES, selection });
    await applyChange(() => scheduler.tapNotification(target));
    expect(useSelectionStore.getState()).toMatchObject(target);
  });

  it('changes nothing when its place has been deleted', async () => {
    const { scheduler } = await renderPlan();
    await applyChange(() => scheduler.tapNotification(target));
    expect(useSelectionStore.getState().date).toBe(TEST_TOMORROW);
  });
});

describe('the notifications screen', () => {
  const url = '/notifications';

  it('says how to add the first reminder', async () => {
    await renderPlan({ url });
    expect(screen.getByText('Tap the bell beside a leave time on Home.')).toBeOnTheScreen();
  });

  it('turns a reminder off', async () => {
    const { scheduler } = await renderPlan({ url, ...WITH_REMINDER });
    await pressControl('Turn off the reminder for Praia de Carcavelos');
    expect(scheduler.listPending()).toEqual([]);
  });

  it('restores a reminder on Undo', async () => {
    const { scheduler } = await renderPlan({ url, ...WITH_REMINDER });
    await pressControl('Turn off the reminder for Praia de Carcavelos');
    await pressControl('Undo');
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('asks for permission', async () => {
    await renderPlan({ url }, setPermission('undetermined'));
    await pressControl('Allow notifications');
    expect(screen.getByText('Notifications are allowed')).toBeOnTheScreen();
  });

  it('opens system settings', async () => {
    const openSystemSettings = jest.fn(() => Promise.resolve());
    await renderPlan({ url }, (scheduler) => Object.assign(scheduler, { openSystemSettings }));
    await pressControl('Open system settings');
    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('opens the exact-alarm page on a system that has one', async () => {
    const openExactAlarmSettings = jest.fn(() => Promise.resolve());
    await renderPlan({ url }, (scheduler) => Object.assign(scheduler, { openExactAlarmSettings }));
    fireEvent.press(screen.getByText('Ring on the minute'));
    expect(openExactAlarmSettings).toHaveBeenCalled();
  });
});
