import { FakeScheduler } from '../dev/FakeScheduler';
import { CalendarDatePicker } from '../dev/standIns/CalendarDatePicker';
import { ListOptionPicker } from '../dev/standIns/ListOptionPicker';
import { SwipePager } from '../dev/standIns/SwipePager';
import type { Adapters, ConfirmationRequest, FileCache } from '../src/platform/adapters';
import type { SharedFile } from '../src/platform/fileSharing';
import type { SharedLink } from '../src/platform/linkSharing';
import type { PositionResult } from '../src/platform/location';
import { buildForecast } from './builders';
import { createMemorySecureStore } from './createMemorySecureStore';
import { FakeAccountApi } from './FakeAccountApi';
import { FakeServer } from './FakeServer';
import { TestMap } from './TestMap';

function createMemoryFileCache(): FileCache {
  const files = new Map<string, string>();
  return {
    read: (name) => files.get(name) ?? null,
    write: (name, text) => void files.set(name, text),
    remove: (name) => void files.delete(name),
    listNames: () => [...files.keys()],
  };
}

export function createTestAdapters() {
  const server = new FakeServer({ 'GET /forecast': () => buildForecast() });
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  return {
    appInfo: { version: '1.2.3', operatorName: 'Example Ltd', contactEmail: 'help@example.com' },
    server: Object.assign(server, { accounts: new FakeAccountApi(server) }),
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(server.isReachable);
        return () => void connectivityListeners.delete(listener);
      },
      setOnline(isOnline: boolean) {
        server.isReachable = isOnline;
        connectivityListeners.forEach((listener) => listener(isOnline));
      },
    },
    fileCache: createMemoryFileCache(),
    location: {
      requestPosition: jest.fn(() => Promise.resolve<PositionResult>({ problem: 'denied' })),
      openSystemSettings: jest.fn(() => Promise.resolve()),
    },
    shareFile: jest.fn((_file: SharedFile) => Promise.resolve()),
    shareLink: jest.fn((_link: SharedLink) => Promise.resolve()),
    reminderScheduler: new FakeScheduler(),
    reportError: jest.fn((_error: unknown): void => undefined),
    secureStore: createMemorySecureStore(),
    openMailApp: jest.fn(() => Promise.resolve()),
    requestConfirmation: jest.fn((_request: ConfirmationRequest) => Promise.resolve(true)),
    Pager: SwipePager,
    MapView: TestMap,
    DatePicker: CalendarDatePicker,
    OptionPicker: ListOptionPicker,
  } satisfies Record<keyof Adapters, unknown>;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
