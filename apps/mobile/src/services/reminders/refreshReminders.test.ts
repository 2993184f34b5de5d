import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildPlace,
  buildReminder,
  buildRoutine,
  TEST_NOW,
  TEST_TOMORROW,
} from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildWindowForecast, buildWindyForecast, listFireTimes } from '../../../test/reminders';
import { HOUR_MS } from '../../domain/time/instant';
import { createServices } from '../createServices';
import { reconcileReminders } from './reconcileReminders';
import { refreshReminders } from './refreshReminders';

/** Runs the task once on records that are only in storage, then lets the forecast go stale. */
async function setUpRefresh() {
  jest.useFakeTimers({ now: TEST_NOW });
  const state = {
    places: [buildPlace()],
    routines: [buildRoutine()],
    reminders: [buildReminder()],
  };
  await AsyncStorage.setItem('sandglass.records', JSON.stringify({ state, version: 1 }));
  const adapters = createTestAdapters();
  adapters.server.handlers['GET /forecast'] = () => buildWindowForecast();
  const services = createServices(adapters);
  await refreshReminders(services);
  jest.setSystemTime(Date.now() + HOUR_MS);
  return { adapters, services, scheduler: adapters.reminderScheduler };
}

describe('refreshReminders', () => {
  it('schedules from storage when the screens have never started', async () => {
    const { scheduler } = await setUpRefresh();
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('cancels the notification of a window that has gone', async () => {
    const { adapters, scheduler } = await setUpRefresh();
    adapters.server.handlers['GET /forecast'] = buildWindyForecast;
    await refreshReminders(createServices(adapters));
    expect(listFireTimes(scheduler)).toEqual([]);
  });

  it('keeps the notification of the cached plan while offline', async () => {
    const { adapters, scheduler } = await setUpRefresh();
    adapters.server.isReachable = false;
    await refreshReminders(createServices(adapters));
    expect(listFireTimes(scheduler)).toEqual([`${TEST_TOMORROW} 08:15`]);
  });

  it('is not undone by a suspended app that holds the older forecast', async () => {
    const { adapters, services, scheduler } = await setUpRefresh();
    adapters.server.handlers['GET /forecast'] = buildWindyForecast;
    await refreshReminders(createServices(adapters));
    await reconcileReminders(services);
    expect(listFireTimes(scheduler)).toEqual([]);
  });
});
