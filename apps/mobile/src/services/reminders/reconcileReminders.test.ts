import {
  buildInstant,
  buildPlace,
  buildReminder,
  buildRoutine,
  TEST_NOW,
  TEST_PLACE_ID,
  TEST_TODAY,
  TEST_TOMORROW,
} from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildWindowForecast, buildWindyForecast, listFireTimes } from '../../../test/reminders';
import type { Forecast } from '../../domain/forecast/types';
import type { Reminder } from '../../domain/records/reminder';
import { createServices } from '../createServices';
import { useDeviceStore } from '../device/deviceStore';
import { getCacheFile, writeCachedResponse } from '../forecast/responseCache';
import { useRecordStore } from '../storage/recordStore';
import { updateSettings } from '../storage/settingsStore';
import { reconcileReminders } from './reconcileReminders';
import { useNotificationStore, useSchedulerStore } from './reminderStores';

const OTHER_PLACE_ID = '00000000-0000-4000-8000-000000000002';

function setDeviceOffset(offsetMin: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMin);
}

function setUpReminder(reminder: Partial<Reminder> = {}, now = TEST_NOW) {
  jest.useFakeTimers({ now });
  setDeviceOffset(60);
  updateSettings({ language: 'en' });
  useDeviceStore.setState({ uses24HourClock: true });
  useNotificationStore.setState({ notifications: [] });
  useRecordStore.setState({
    places: [buildPlace()],
    routines: [buildRoutine()],
    reminders: [buildReminder(reminder)],
  });
  const adapters = createTestAdapters();
  const services = createServices(adapters);
  const saveForecast = (forecast: Forecast) =>
    writeCachedResponse(adapters.fileCache, getCacheFile(buildPlace(), 'forecast'), forecast);
  saveForecast(buildWindowForecast());

  /** Reconciles, after caching `forecast` if given, and resolves to the pending fire times. */
  async function reconcile(forecast?: Forecast) {
    if (forecast) saveForecast(forecast);
    await reconcileReminders(services);
    return listFireTimes(adapters.reminderScheduler);
  }
  return { adapters, scheduler: adapters.reminderScheduler, reconcile };
}

function setClock(time: string, date = TEST_TOMORROW) {
  jest.setSystemTime(buildInstant(date, time));
}

function addOtherPlace() {
  useRecordStore.setState(({ places, reminders }) => ({
    places: [...places, buildPlace({ id: OTHER_PLACE_ID, order: 1 })],
    reminders: [...reminders, buildReminder({ placeId: OTHER_PLACE_ID, leadMin: 60 })],
  }));
}

describe('scheduling', () => {
  it('leaves one notification after three recomputations', async () => {
    const { reconcile } = setUpReminder();
    await reconcile();
    await reconcile();
    expect(await reconcile()).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('answers a burst of requests with one run', async () => {
    const { reconcile, scheduler } = setUpReminder();
    const schedule = jest.spyOn(scheduler, 'schedule');
    await Promise.all([reconcile(), reconcile(), reconcile()]);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('leaves one notification after three concurrent runs', async () => {
    const { reconcile, scheduler } = setUpReminder();
    await Promise.all([reconcile(), reconcile(), reconcile()]);
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('schedules each place with its own lead time', async () => {
    const { reconcile } = setUpReminder();
    addOtherPlace();
    expect(await reconcile()).toEqual([`${TEST_TOMORROW} 08:15`, `${TEST_TOMORROW} 07:30`]);
  });

  it.each([
    { leadMin: 15, travelMin: 30, expected: '2027-03-28T07:15:00.000Z' },
    // Leaving at 03:00 summer time, the lead time starts at 00:00 winter time.
    { leadMin: 120, travelMin: 360, expected: '2027-03-28T00:00:00.000Z' },
  ])('fires at $expected across the Lisbon change of 28 March 2027', async (example) => {
    const reminder = { date: '2027-03-28', leadMin: example.leadMin };
    const { reconcile, scheduler } = setUpReminder(reminder, new Date('2027-03-27T12:00:00Z'));
    useRecordStore.setState({ routines: [buildRoutine({ travelMin: example.travelMin })] });
    await reconcile(buildWindowForecast(9, { startDate: '2027-03-27' }));
    expect(scheduler.listPending().map(({ fireAt }) => fireAt.toISOString())).toEqual([
      example.expected,
    ]);
  });

  it('fires at the leave time when switched on inside the lead time', async () => {
    const { reconcile } = setUpReminder();
    setClock('08:20');
    expect(await reconcile()).toEqual([`${TEST_TOMORROW} 08:30`]);
  });

  it('schedules nothing for a date that is over', async () => {
    const { reconcile } = setUpReminder({ date: TEST_TODAY });
    setClock('07:00');
    expect(await reconcile()).toEqual([]);
  });

  it('writes the absolute leave time and the window', async () => {
    const { reconcile, scheduler } = setUpReminder();
    await reconcile();
    expect(scheduler.listPending()[0]).toMatchObject({
      title: 'Leave at 08:30 for Praia de Carcavelos',
      body: 'On the sand 09:00–11:00.',
    });
  });

  it('says that a partial window is shorter', async () => {
    const { reconcile, scheduler } = setUpReminder();
    await reconcile(buildWindowForecast(13));
    expect(scheduler.listPending()[0]?.body).toContain('shorter than your usual stay');
  });

  it('labels the times as local to the beach when the phone is in another zone', async () => {
    const { reconcile, scheduler } = setUpReminder();
    setDeviceOffset(120);
    await reconcile();
    expect(scheduler.listPending()[0]?.body).toContain('Times are local to the beach.');
  });

  it('follows the 12-hour clock of the device', async () => {
    const { reconcile, scheduler } = setUpReminder();
    useDeviceStore.setState({ uses24HourClock: false });
    await reconcile();
    expect(scheduler.listPending()[0]?.title).toContain('8:30\u00A0AM');
  });
});

describe('a changed plan', () => {
  it('moves the notification with the window', async () => {
    const { reconcile } = setUpReminder();
    await reconcile();
    expect(await reconcile(buildWindowForecast(11))).toEqual([`${TEST_TOMORROW} 10:15`]);
  });

  it.each([
    ['none', buildWindyForecast()],
    ['noData', buildWindowForecast(9, { dayCount: 1 })],
  ])('cancels the notification on status %s', async (_status, forecast) => {
    const { reconcile } = setUpReminder();
    await reconcile();
    expect(await reconcile(forecast)).toEqual([]);
  });

  it('schedules again when a window returns after the cancelled fire time', async () => {
    const { reconcile } = setUpReminder();
    await reconcile();
    await reconcile(buildWindyForecast());
    setClock('09:00');
    expect(await reconcile(buildWindowForecast(11))).toEqual([`${TEST_TOMORROW} 10:15`]);
  });

  it('cancels the notification of a deleted place', async () => {
    const { reconcile } = setUpReminder();
    await reconcile();
    useRecordStore.getState().deletePlace(TEST_PLACE_ID);
    expect(await reconcile()).toEqual([]);
  });
});

describe('a notification that has fired', () => {
  async function setUpFiredReminder() {
    const context = setUpReminder();
    await context.reconcile();
    setClock('08:16');
    return context;
  }

  it('does not fire again when the window moves', async () => {
    const { reconcile } = await setUpFiredReminder();
    expect(await reconcile(buildWindowForecast(11))).toEqual([]);
  });

  it('does not fire again after the bell has pinned another date and returned', async () => {
    const { reconcile } = await setUpFiredReminder();
    useRecordStore.setState({ reminders: [buildReminder({ date: '2027-06-15' })] });
    await reconcile();
    useRecordStore.setState({ reminders: [buildReminder()] });
    expect(await reconcile()).toEqual([]);
  });

  it('is forgotten once its date is over', async () => {
    const { reconcile } = await setUpFiredReminder();
    setClock('00:01', '2027-06-14');
    await reconcile();
    expect(useNotificationStore.getState().notifications).toEqual([]);
  });

  it('stays pending while the system is late and the window stands', async () => {
    const { reconcile, scheduler } = await setUpFiredReminder();
    scheduler.isDeliveryOnTime = false;
    expect(await reconcile()).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('is replaced when the system is late and the window has moved', async () => {
    const { reconcile, scheduler } = await setUpFiredReminder();
    scheduler.isDeliveryOnTime = false;
    expect(await reconcile(buildWindowForecast(11))).toEqual([`${TEST_TOMORROW} 10:15`]);
  });
});

describe('the system', () => {
  it('loses a notification that the app has no record of', async () => {
    const { reconcile, scheduler } = setUpReminder({ enabled: false });
    const content = { date: TEST_TOMORROW, title: 'Leave', body: '' };
    await scheduler.schedule(TEST_PLACE_ID, buildInstant(TEST_TOMORROW, '12:00'), content);
    expect(await reconcile()).toEqual([]);
  });

  it('holds no notification once the permission is revoked', async () => {
    const { reconcile, scheduler } = setUpReminder();
    await reconcile();
    scheduler.permission = 'denied';
    expect(await reconcile()).toEqual([]);
  });

  it.each([true, false])('runs the background task when enabled is %s', async (enabled) => {
    const { reconcile, scheduler } = setUpReminder({ enabled });
    scheduler.isBackgroundRefreshEnabled = !enabled;
    await reconcile();
    expect(scheduler.isBackgroundRefreshEnabled).toBe(enabled);
  });

  it('still gets the other notifications when it rejects one', async () => {
    const { reconcile, scheduler } = setUpReminder();
    addOtherPlace();
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
    expect(await reconcile()).toEqual([`${TEST_TOMORROW} 07:30`]);
  });

  it('has its failure reported and recorded', async () => {
    const { reconcile, scheduler, adapters } = setUpReminder();
    const error = new Error('Scheduling failed');
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(error);
    await reconcile();
    expect(adapters.reportError).toHaveBeenCalledWith(error);
    expect(useSchedulerStore.getState().hasReconciliationFailed).toBe(true);
  });
});
