import { ListOptionPicker } from '../dev/standIns/ListOptionPicker';
import type { Adapters, ConfirmationRequest, FileCache } from '../src/platform/adapters';
import { buildForecast } from './builders';
import { FakeServer } from './FakeServer';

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
    server,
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
    requestConfirmation: jest.fn((_request: ConfirmationRequest) => Promise.resolve(true)),
    OptionPicker: ListOptionPicker,
  } satisfies Record<keyof Adapters, unknown>;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
