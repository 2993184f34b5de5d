import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import {
  buildForecast,
  buildInstant,
  buildRoutine,
  buildTideSource,
  buildTrip,
  limitGoodHours,
  TEST_TODAY,
  type ForecastOptions,
} from '../../../../test/builders';
import { createTestAdapters } from '../../../../test/createTestAdapters';
import { buildErrorResponse } from '../../../../test/FakeServer';
import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderApp, restartApp, type RenderOptions } from '../../../../test/renderApp';
import { useSelectionStore } from '../../../services/storage/selectionStore';

function renderWithHandler(handler: () => unknown, options: RenderOptions = {}) {
  const adapters = createTestAdapters();
  adapters.server.handlers['GET /forecast'] = handler;
  return renderApp({ url: '/forecast', adapters, ...options });
}

function renderForecast(forecastOptions: ForecastOptions = {}, options: RenderOptions = {}) {
  return renderWithHandler(() => buildForecast(forecastOptions), options);
}

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

function setWindowSize(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

async function rotateDevice() {
  const { width, height } = Dimensions.get('window');
  setWindowSize(height, width);
  await advanceTime();
}

async function selectThirdDayAt15() {
  await pressControl(/^Monday,/);
  await pressControl('Show all 48 hours');
  await pressControl(/^15:00, Best hour/);
  await pressControl('Close');
}

beforeEach(() => setWindowSize(390, 844));

describe('the selection', () => {
  const bestAt15 = { overrideHour: limitGoodHours([15, 18]) };

  it('acceptance check 12: day 3 and 15:00 stay selected after a rotation', async () => {
    await renderForecast(bestAt15);
    await selectThirdDayAt15();
    await rotateDevice();
    expect(getRow(/^Monday,/)).toBeSelected();
    expect(getRow(/^15:00, Best hour/)).toBeSelected();
  });

  it('acceptance check 12: day 3 and 15:00 stay selected after a restart', async () => {
    const app = await renderForecast(bestAt15);
    await selectThirdDayAt15();
    await restartApp(app, '/forecast');
    expect(getRow(/^Monday,/)).toBeSelected();
    expect(getRow(/^15:00, Best hour/)).toBeSelected();
  });

  it('keeps its date when an hour of the table’s next day is tapped', async () => {
    await renderForecast({}, { now: buildInstant(TEST_TODAY, '20:05') });
    await pressControl(/^01:00,/);
    expect(useSelectionStore.getState().date).toBe(TEST_TODAY);
  });
});

it('shows the current conditions in the person’s units', async () => {
  await renderForecast({}, { settings: { units: 'imperial' } });
  expect(screen.getByText('Wind 7 mph · Water 66°')).toBeOnTheScreen();
});

describe('the hourly table', () => {
  it('heads each day of its 48 hours', async () => {
    await renderForecast();
    await pressControl('Show all 48 hours');
    expect(screen.getAllByRole('heading', { name: /^(Today|Tomorrow|Monday)$/ })).toHaveLength(3);
  });

  it('starts expanded on a tablet', async () => {
    setWindowSize(820, 1180);
    await renderForecast();
    expect(screen.getByText('Show fewer hours')).toBeOnTheScreen();
  });

  it('gives an hour its swim, wind and rain badges', async () => {
    await renderForecast();
    expect(getRow(/^09:00,/)).toHaveAccessibleName(/Swim: Fair, Wind: Good, .*Rain: Low$/);
  });

  it('marks a poor wind that is within a kitesurfer’s range', async () => {
    const routines = [buildRoutine({ windMinKmh: 25, windMaxKmh: 50 })];
    await renderForecast({ overrideHour: () => ({ windKmh: 35 }) }, { records: { routines } });
    expect(getRow(/^09:00,/)).toHaveAccessibleName(/Wind: Poor, Wind in your range/);
  });

  it('says when swim comfort is estimated from the air', async () => {
    await renderForecast({ overrideHour: () => ({ waterTempC: null }) });
    expect(getRow(/^09:00,/)).toHaveAccessibleName(/Swim: Good, Estimated from the air/);
  });

  it('reads a missing chance of rain as unavailable', async () => {
    await renderForecast({ overrideHour: () => ({ rainPct: null }) });
    expect(getRow(/^09:00,/)).toHaveAccessibleName(/Rain: Unavailable$/);
  });

  it('says when the forecast arrives for a trip date beyond it', async () => {
    await renderForecast(
      {},
      { records: { trips: [buildTrip()] }, selection: { date: '2027-07-02' } },
    );
    expect(screen.getByText(/The forecast arrives on Saturday,? 26 June/)).toBeOnTheScreen();
  });
});

describe('an hour’s detail', () => {
  it('says that a good hour suits the routine', async () => {
    await renderForecast();
    await pressControl(/^09:00,/);
    expect(screen.getByText('Suits your routine')).toBeOnTheScreen();
  });

  it('gives the value and the range of a factor that fails', async () => {
    await renderForecast({ overrideHour: () => ({ windKmh: 40 }) });
    await pressControl(/^09:00,/);
    expect(
      screen.getByLabelText(/^Too windy, 40\skm\/h · Your range: 0.+25\skm\/h, Not met$/),
    ).toBeOnTheScreen();
  });

  it('explains every personal limit', async () => {
    const routine = buildRoutine({
      maxUvIndex: 4,
      maxGustKmh: 15,
      maxWaveM: 0.5,
      windDirections: ['S'],
      earliestLeaveTime: '12:00',
      latestHomeTime: '18:00',
    });
    await renderForecast({}, { records: { routines: [routine] } });
    await pressControl(/^12:00,/);
    expect(screen.getAllByLabelText(/, (Met|Not met)$/)).toHaveLength(11);
  });
});

describe('the Source sheet', () => {
  it.each(['Test provider', 'Updated just now', 'Cascais', '7 km from the beach', 'Datum: LAT'])(
    'shows "%s"',
    async (text) => {
      await renderForecast();
      await pressControl('Source');
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('gives the reason for a lowered confidence', async () => {
    await renderForecast({ overrideHour: () => ({ rainPct: null }) });
    await pressControl('Source');
    expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
    expect(screen.getByText('Lowered: the chance of rain is missing.')).toBeOnTheScreen();
  });

  it('says why an inland place has no tide station', async () => {
    await renderForecast({ tideSource: buildTideSource({ kind: 'inland' }), tidePoints: [] });
    await pressControl('Source');
    expect(screen.getByText('This place is inland, so it has no tide.')).toBeOnTheScreen();
  });
});

describe('without a current forecast', () => {
  it('shows a skeleton while it loads', async () => {
    await renderWithHandler(() => new Promise(() => undefined));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('recovers from an error on Retry', async () => {
    const app = await renderWithHandler(() => buildErrorResponse(503, 'PROVIDER_UNAVAILABLE'));
    await advanceTime(10_000);
    app.adapters.server.handlers['GET /forecast'] = () => buildForecast();
    await pressControl('Retry');
    expect(getRow(/^09:00,/)).toBeOnTheScreen();
  });

  it('keeps the cached table offline, with a stale label', async () => {
    const app = await renderForecast();
    act(() => app.adapters.connectivity.setOnline(false));
    await restartApp(app, '/forecast');
    expect(screen.getByText(/^Offline · Stale/)).toBeOnTheScreen();
    expect(getRow(/^09:00,/)).toBeOnTheScreen();
  });
});
