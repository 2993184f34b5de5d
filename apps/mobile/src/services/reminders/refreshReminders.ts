import type { Services } from '../createServices';
import { createForecastQuery } from '../forecast/forecastQuery';
import { restoreSession } from '../session/sessionPersistence';
import { areStoresLoaded, loadStores } from '../storage/loadStores';
import { useRecordStore } from '../storage/recordStore';
import { listActiveReminders } from './activeReminders';
import { reconcileReminders } from './reconcileReminders';

/** The background task: refreshes the forecast of each place with a reminder, then reconciles. */
export async function refreshReminders(services: Services): Promise<void> {
  // The system can start the task without the app's screens, which load the stores otherwise.
  if (!areStoresLoaded()) {
    await loadStores();
    await restoreSession(services.adapters.secureStore);
  }
  const reminders = listActiveReminders(useRecordStore.getState(), new Date());
  // A failed request leaves the cached forecast. A retry would wait on a timer, and Android
  // suspends timers in the background.
  await Promise.all(
    reminders.map(({ place }) =>
      services.queryClient.prefetchQuery({ ...createForecastQuery(services, place), retry: false }),
    ),
  );
  await reconcileReminders(services);
}
