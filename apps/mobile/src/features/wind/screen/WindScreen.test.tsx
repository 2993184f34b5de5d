import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildInstant, buildPlace, TEST_TODAY } from '../../../../test/builders';
import { buildWindGrid } from '../../../../test/buildWindGrid';
import { createTestAdapters } from '../../../../test/createTestAdapters';
import { dragPan, releasePan, trackRenderedElements } from '../../../../test/dragging';
import { buildErrorResponse } from '../../../../test/FakeServer';
import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderApp, restartApp, type RenderOptions } from '../../../../test/renderApp';
import { TestMap } from '../../../../test/TestMap';
import { useSelectionStore } from '../../../services/storage/selectionStore';

const BAR_PITCH = 10;
const OFFSHORE = { lat: 38.6, lon: -9.4 };

function createWindAdapters(handler: () => unknown = () => buildWindGrid()) {
  const adapters = createTestAdapters();
  adapters.server.handlers['GET /wind-grid'] = handler;
  return adapters;
}

async function renderWind(options: RenderOptions = {}) {
  const app = await renderApp({ url: '/wind', adapters: createWindAdapters(), ...options });
  const layout = { width: 48 * BAR_PITCH };
  screen
    .queryAllByTestId('hour-bars')
    .forEach((bars) => fireEvent(bars, 'layout', { nativeEvent: { layout } }));
  await advanceTime();
  return app;
}

function dragSlider(lastIndex: number) {
  return dragPan('hour-slider', lastIndex * BAR_PITCH, BAR_PITCH);
}

function releaseSlider(hourIndex: number) {
  return releasePan('hour-slider', hourIndex * BAR_PITCH);
}

async function emitMapEvent(eventName: string, payload: object) {
  fireEvent(screen.getByTestId('map'), eventName, payload);
  await advanceTime();
}

function getSelectedHour() {
  return useSelectionStore.getState().hour;
}

const getIsoTime = (time: string) => buildInstant(TEST_TODAY, time).toISOString();

it('opens on the selected hour', async () => {
  await renderWind({ selection: { date: TEST_TODAY, hour: getIsoTime('15:00') } });
  expect(screen.getByText('Today, 15:00')).toBeOnTheScreen();
});

it('summarises the map for screen readers', async () => {
  await renderWind();
  expect(screen.getByTestId('wind-readout')).toHaveAccessibleName(
    'Today, 08:00. 12 km/h at the beach · Good. Gusts 19 · From NW. Around the beach the wind is 26 km/h.',
  );
});

it('gives the legend in the person’s units', async () => {
  await renderWind({ settings: { windUnit: 'knots' } });
  expect(screen.getByText('16+ kn')).toBeOnTheScreen();
});

it('labels the times of a beach in another zone', async () => {
  await renderWind({ records: { places: [buildPlace({ timezone: 'Asia/Kathmandu' })] } });
  expect(screen.getByText('Times are local to the beach')).toBeOnTheScreen();
});

it('credits the data', async () => {
  await renderWind();
  expect(screen.getByRole('link', { name: 'Wind data by Test provider' })).toBeOnTheScreen();
});

describe('dragging the slider', () => {
  it('updates the readout', async () => {
    await renderWind();
    await dragSlider(7);
    expect(screen.getByText('Today, 15:00')).toBeOnTheScreen();
  });

  it('selects the hour only when the drag ends', async () => {
    await renderWind();
    await dragSlider(7);
    expect(getSelectedHour()).toBeNull();
    await releaseSlider(7);
    expect(getSelectedHour()).toBe(getIsoTime('15:00'));
  });

  it('renders the screen zero times over 12 hours', async () => {
    const onRender = jest.fn();
    const adapters = createWindAdapters();
    adapters.MapView = function CountingMap(props) {
      onRender();
      return <TestMap {...props} />;
    };
    await renderWind({ adapters });
    expect(onRender).toHaveBeenCalled();
    onRender.mockClear();
    await dragSlider(12);
    expect(onRender).toHaveBeenCalledTimes(0);
  });

  it('renders no element but the readout and the slider’s spoken value', async () => {
    await renderWind();
    const listRenderedElements = trackRenderedElements();
    await dragSlider(12);
    expect(listRenderedElements()).toEqual([
      screen.getByTestId('wind-readout'),
      screen.getByText('Today, 20:00'),
      screen.getByText('12 km/h at the beach · Good'),
      screen.getByRole('adjustable'),
    ]);
  });
});

it('renders no element while the map moves', async () => {
  await renderWind();
  const listRenderedElements = trackRenderedElements();
  await emitMapEvent('regionChange', { ...OFFSHORE, zoom: 12 });
  expect(listRenderedElements()).toHaveLength(0);
});

it('lets a screen reader step through the hours', async () => {
  await renderWind();
  const nativeEvent = { actionName: 'increment' };
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
  await advanceTime();
  expect(getSelectedHour()).toBe(getIsoTime('09:00'));
});

describe('playback', () => {
  /** The mocked frame lasts 1 ms, and the arrows are drawn in each one. */
  async function startPlayback() {
    jest
      .spyOn(globalThis, 'requestAnimationFrame')
      .mockImplementation((callback) => Number(setTimeout(() => callback(performance.now()), 50)));
    await pressControl('Play the next hours');
  }

  afterEach(() => jest.mocked(requestAnimationFrame).mockRestore());

  it('selects the hour at which it is paused', async () => {
    await renderWind();
    await startPlayback();
    await advanceTime(1800);
    await pressControl('Pause');
    expect(getSelectedHour()).toBe(getIsoTime('11:00'));
  });

  it('stops at the last hour', async () => {
    await renderWind({ selection: { hour: buildInstant('2027-06-14', '05:00').toISOString() } });
    await startPlayback();
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Play the next hours' })).toBeOnTheScreen();
    expect(screen.getByText('Monday, 07:00')).toBeOnTheScreen();
  });
});

describe('tapping an arrow', () => {
  it('shows its speed, gust and direction', async () => {
    await renderWind();
    await emitMapEvent('press', OFFSHORE);
    expect(screen.getByTestId('wind-callout')).toHaveTextContent('26 km/hGusts 38 · From NW');
  });

  it('again closes the callout', async () => {
    await renderWind();
    await emitMapEvent('press', OFFSHORE);
    await emitMapEvent('press', OFFSHORE);
    expect(screen.queryByTestId('wind-callout')).toBeNull();
  });
});

describe('a selection beyond the 48 hours', () => {
  const selection = { date: '2027-06-16', hour: buildInstant('2027-06-16', '15:00').toISOString() };

  it('is named and left alone', async () => {
    await renderWind({ selection });
    expect(screen.getByText(/^Wednesday, 15:00 is beyond this 48-hour map/)).toBeOnTheScreen();
    expect(useSelectionStore.getState()).toMatchObject(selection);
  });

  it('is replaced when the slider moves', async () => {
    await renderWind({ selection });
    await dragSlider(2);
    await releaseSlider(2);
    expect(useSelectionStore.getState()).toMatchObject({
      date: TEST_TODAY,
      hour: getIsoTime('10:00'),
    });
  });
});

describe('without a current grid', () => {
  it('shows a skeleton while it loads', async () => {
    await renderWind({ adapters: createWindAdapters(() => new Promise(() => undefined)) });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('recovers from an error on Retry', async () => {
    const adapters = createWindAdapters(() => buildErrorResponse(503, 'PROVIDER_UNAVAILABLE'));
    await renderWind({ adapters });
    await advanceTime(10_000);
    adapters.server.handlers['GET /wind-grid'] = () => buildWindGrid();
    await pressControl('Retry');
    expect(screen.getByText('Today, 08:00')).toBeOnTheScreen();
  });

  it('says "Map unavailable offline" when nothing is cached', async () => {
    const adapters = createWindAdapters();
    adapters.connectivity.setOnline(false);
    await renderWind({ adapters });
    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  });

  it('shows the last cached hour offline once all have passed', async () => {
    const app = await renderWind();
    act(() => app.adapters.connectivity.setOnline(false));
    jest.setSystemTime(buildInstant('2027-06-14', '18:00'));
    await restartApp(app, '/wind');
    expect(screen.getByText('Today, 11:00')).toBeOnTheScreen();
    expect(screen.getByText('This is the last saved hour.')).toBeOnTheScreen();
  });
});
