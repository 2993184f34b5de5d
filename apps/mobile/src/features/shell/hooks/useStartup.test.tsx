import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';

import { buildPlace } from '../../../../test/builders';
import { createTestAdapters } from '../../../../test/createTestAdapters';
import { createServices } from '../../../services/createServices';
import { getCacheFile } from '../../../services/forecast/responseCache';
import { refreshReminders } from '../../../services/reminders/refreshReminders';
import { ServicesProvider } from '../../../services/ServicesProvider';
import { loadStores } from '../../../services/storage/loadStores';
import { useRecordStore } from '../../../services/storage/recordStore';
import { useStartup } from './useStartup';

const RECORDS_KEY = 'sandglass.records';
const place = buildPlace();
const cacheFileName = getCacheFile(place, 'forecast').name;

function storeRecords(version: number) {
  return AsyncStorage.setItem(RECORDS_KEY, JSON.stringify({ state: { places: [place] }, version }));
}

/** Makes reads of the records fail until the returned function is called. */
function failRecordReads(): () => void {
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation()!;
  getItem.mockImplementation((key) =>
    key === RECORDS_KEY ? Promise.reject(new Error('Disk I/O error')) : readItem(key),
  );
  return () => void getItem.mockImplementation(readItem);
}

function StartupStatus() {
  return <Text>{useStartup() ? 'Ready' : 'Loading'}</Text>;
}

async function renderStartup() {
  const adapters = createTestAdapters();
  adapters.fileCache.write(cacheFileName, '{}');
  render(
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Text onPress={() => resetErrorBoundary()}>Retry</Text>
      )}
    >
      <ServicesProvider adapters={adapters}>
        <StartupStatus />
      </ServicesProvider>
    </ErrorBoundary>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  return adapters;
}

beforeEach(async () => {
  jest.useFakeTimers();
  useRecordStore.setState(useRecordStore.getInitialState());
  await storeRecords(1);
});

describe('when the records cannot be read', () => {
  let restoreReads: () => void;

  beforeEach(() => {
    restoreReads = failRecordReads();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });

  afterEach(() => {
    restoreReads();
    jest.mocked(console.error).mockRestore();
  });

  it('stops at the error boundary', async () => {
    await renderStartup();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  it('keeps the cached forecasts', async () => {
    const { fileCache } = await renderStartup();
    expect(fileCache.listNames()).toEqual([cacheFileName]);
  });

  it('loads the stored places on retry', async () => {
    await renderStartup();
    restoreReads();
    fireEvent.press(screen.getByText('Retry'));
    await screen.findByText('Ready');
    expect(useRecordStore.getState().places).toEqual([place]);
  });

  it('fails the background task', async () => {
    await loadStores().catch(() => undefined);
    const services = createServices(createTestAdapters());
    await expect(refreshReminders(services)).rejects.toThrow(RECORDS_KEY);
  });
});

it('rejects records of an unknown version', async () => {
  await storeRecords(2);
  await expect(loadStores()).rejects.toThrow(RECORDS_KEY);
});

it('loads the stores while the background task loads them too', async () => {
  await Promise.all([loadStores(), loadStores()]);
  expect(useRecordStore.getState().places).toEqual([place]);
});
