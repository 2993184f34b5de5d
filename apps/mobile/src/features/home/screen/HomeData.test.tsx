import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import {
  buildForecast,
  buildInstant,
  buildPlace,
  buildTrip,
  limitGoodHours,
  TEST_NOW,
} from '../../../../test/builders';
import { createTestAdapters } from '../../../../test/createTestAdapters';
import { buildErrorResponse } from '../../../../test/FakeServer';
import { advanceTime, restartApp } from '../../../../test/renderApp';
import { renderHome } from '../../../../test/renderHome';
import { HOUR_MS } from '../../../domain/time/instant';
import { getCacheFile } from '../../../services/forecast/responseCache';

const GOOD_MORNING = { overrideHour: limitGoodHours([9, 14]) };
/** Longer than the delay before the automatic retry. */
const RETRY_DELAY_MS = 2000;

const respondWithOutage = () => buildErrorResponse(503, 'PROVIDER_UNAVAILABLE');
const respondNever = () => new Promise(() => undefined);

function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

describe('without a cached forecast', () => {
  it('shows a skeleton while the forecast loads', async () => {
    const adapters = createTestAdapters();
    adapters.server.handlers['GET /forecast'] = respondNever;
    await renderHome({ adapters });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('recovers from a provider error on retry', async () => {
    const adapters = createTestAdapters();
    adapters.server.handlers['GET /forecast'] = respondWithOutage;
    await renderHome({ adapters });
    await advanceTime(RETRY_DELAY_MS);
    adapters.server.handlers['GET /forecast'] = () => buildForecast();
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime();
    expect(screen.getByText('Perfect timing')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    const adapters = createTestAdapters();
    adapters.connectivity.setOnline(false);
    await renderHome({ adapters });
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('loads the forecast when the connection returns', async () => {
    const adapters = createTestAdapters();
    adapters.connectivity.setOnline(false);
    await renderHome({ adapters });
    await advanceTime(RETRY_DELAY_MS);
    act(() => adapters.connectivity.setOnline(true));
    await advanceTime();
    expect(screen.getByText('Perfect timing')).toBeOnTheScreen();
  });
});

describe('with a cached forecast', () => {
  it('acceptance check 7: shows the cached plan offline, labelled stale', async () => {
    const app = await renderHome({ forecast: GOOD_MORNING });
    act(() => app.adapters.connectivity.setOnline(false));
    skipTime(2 * HOUR_MS);
    await restartApp(app);
    expect(screen.getByLabelText('Leave at 08:30')).toBeOnTheScreen();
    expect(screen.getByText('Offline · Stale · Updated 2 h ago')).toBeOnTheScreen();
  });

  it('shows the plan without waiting for a request', async () => {
    const app = await renderHome({ forecast: GOOD_MORNING });
    app.adapters.server.handlers['GET /forecast'] = respondNever;
    skipTime(HOUR_MS);
    await restartApp(app);
    expect(screen.getByLabelText('Leave at 08:30')).toBeOnTheScreen();
  });

  it('keeps the plan under a retry banner after a provider error', async () => {
    const app = await renderHome({ forecast: GOOD_MORNING });
    app.adapters.server.handlers['GET /forecast'] = respondWithOutage;
    skipTime(HOUR_MS);
    await restartApp(app);
    await advanceTime(RETRY_DELAY_MS);
    expect(screen.getByText('Update failed · Stale · Updated 1 h ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leave at 08:30')).toBeOnTheScreen();
  });

  it('keeps the cached plan when a response is not a forecast', async () => {
    const app = await renderHome({ forecast: GOOD_MORNING });
    app.adapters.server.handlers['GET /forecast'] = () => ({ status: 'maintenance' });
    skipTime(HOUR_MS);
    await restartApp(app);
    expect(screen.getByLabelText('Leave at 08:30')).toBeOnTheScreen();
  });

  it('shows the retry banner when the server could only send its own cache', async () => {
    await renderHome({ forecast: { refreshFailed: true } });
    expect(screen.getByText(/^Update failed · Stale/)).toBeOnTheScreen();
  });

  it('marks a forecast over 6 hours old as stale while online', async () => {
    await renderHome({ forecast: { issuedAt: TEST_NOW.getTime() - 7 * HOUR_MS } });
    expect(screen.getByText('Stale · Updated 7 h ago')).toBeOnTheScreen();
  });

  it('moves to the new date when the app resumes the next day', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    await renderHome({ selection: { date: '2027-06-12' } });
    skipTime(24 * HOUR_MS);
    act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime();
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Today13');
  });
});

describe('with a faulty cache', () => {
  it.each([
    '{"version":1,"fetchedAtMs":1,"data":{"hou',
    'null',
    `{"version":1,"fetchedAtMs":${TEST_NOW.getTime()},"data":{"attributions":[]}}`,
  ])('replaces the corrupt file %s', async (text) => {
    const adapters = createTestAdapters();
    adapters.fileCache.write(getCacheFile(buildPlace(), 'forecast').name, text);
    await renderHome({ adapters });
    expect(screen.getByText('Perfect timing')).toBeOnTheScreen();
  });

  it('shows the plan when the file cannot be written', async () => {
    const adapters = createTestAdapters();
    jest.spyOn(adapters.fileCache, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await renderHome({ adapters });
    expect(screen.getByText('Perfect timing')).toBeOnTheScreen();
  });
});

describe('a trip date beyond the forecast', () => {
  function renderTripDate() {
    const adapters = createTestAdapters();
    const { hours: _hours, ...tides } = buildForecast({
      startDate: '2027-07-01',
      lowTideAt: buildInstant('2027-07-02', '12:00'),
    });
    adapters.server.handlers['GET /tides'] = () => tides;
    return renderHome({
      adapters,
      records: { trips: [buildTrip()] },
      selection: { date: '2027-07-02' },
    });
  }

  it('says when the forecast arrives', async () => {
    await renderTripDate();
    expect(screen.getByText(/^Forecast arrives: Sat,? 26 Jun$/)).toBeOnTheScreen();
  });

  it('shows its tides', async () => {
    await renderTripDate();
    await advanceTime();
    expect(screen.getByRole('adjustable', { name: /Low tide at 12:00/ })).toBeOnTheScreen();
  });
});

it('labels the times of a beach in another zone', async () => {
  const timezone = 'Asia/Kathmandu';
  await renderHome({ records: { places: [buildPlace({ timezone, lat: 28.2, lon: 83.9 })] } });
  expect(screen.getByText('Times are local to the beach, where it is 12:50.')).toBeOnTheScreen();
});
