import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';

import { hideToast } from '../src/components/ui/toastStore';
import { useDeviceStore } from '../src/services/device/deviceStore';
import { useNotificationStore, useSchedulerStore } from '../src/services/reminders/reminderStores';
import { ServicesProvider } from '../src/services/ServicesProvider';
import { writeStoredSession } from '../src/services/session/sessionPersistence';
import { useSessionStore } from '../src/services/session/sessionStore';
import { useSignInRequestStore } from '../src/services/session/signInRequestStore';
import { useFeedbackDraftStore } from '../src/services/storage/feedbackDraftStore';
import { useRecordStore, type Records } from '../src/services/storage/recordStore';
import { useSelectionStore, type Selection } from '../src/services/storage/selectionStore';
import { useSettingsStore, type Settings } from '../src/services/storage/settingsStore';
import { buildPlace, buildRoutine, TEST_NOW } from './builders';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';
import { TEST_USER } from './FakeAccountApi';

export interface RenderOptions {
  url?: string;
  now?: Date;
  adapters?: TestAdapters;
  /** Default: one place with the default routine. */
  records?: Partial<Records>;
  settings?: Partial<Settings>;
  selection?: Partial<Selection>;
  isSignedIn?: boolean;
}

export const NO_RECORDS: Records = { places: [], routines: [], trips: [], reminders: [] };

function resetStores() {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useSelectionStore.setState(useSelectionStore.getInitialState());
  useRecordStore.setState(useRecordStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useSignInRequestStore.setState(useSignInRequestStore.getInitialState());
  useNotificationStore.setState(useNotificationStore.getInitialState());
  useSchedulerStore.setState(useSchedulerStore.getInitialState());
  useFeedbackDraftStore.setState(useFeedbackDraftStore.getInitialState());
  useDeviceStore.setState({ languageTags: ['en-GB'], uses24HourClock: true });
  hideToast();
}

/** Runs timers and the promises that they start. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(adapters: TestAdapters, url: string) {
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider adapters={adapters}>{children}</ServicesProvider>,
  });
  await advanceTime();
  await advanceTime();
  return Object.assign(view, { adapters });
}

/** Signs TEST_USER in, with the phone's records already in the account. */
async function seedSession({ server, secureStore }: TestAdapters) {
  server.accounts.seedRecords(useRecordStore.getState());
  useRecordStore.setState({ owner: TEST_USER, syncedAtMs: Date.now() });
  const sessionToken = server.accounts.createSession();
  await writeStoredSession(secureStore, { userId: TEST_USER.id, sessionToken });
}

/** Launches the whole app on stand-ins, with fake timers set to `now`. */
export async function renderApp(options: RenderOptions = {}) {
  jest.useFakeTimers({ now: options.now ?? TEST_NOW });
  await AsyncStorage.clear();
  resetStores();
  useSettingsStore.setState({ welcomeSeen: true, units: 'metric', ...options.settings });
  useSelectionStore.setState({ ...options.selection });
  useRecordStore.setState({
    places: [buildPlace()],
    routines: [buildRoutine()],
    ...options.records,
  });
  const adapters = options.adapters ?? createTestAdapters();
  if (options.isSignedIn) await seedSession(adapters);
  return launchApp(adapters, options.url ?? '/');
}

/** Kills the app and launches it again: only storage and the adapters survive. */
export async function restartApp(app: { unmount: () => void; adapters: TestAdapters }, url = '/') {
  app.unmount();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  // The reset is persisted too, and must finish before the entries are put back.
  await advanceTime(0);
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
  return launchApp(app.adapters, url);
}
