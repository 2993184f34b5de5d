import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import {
  buildForecast,
  buildRoutine,
  buildTideSource,
  TEST_PLACE_ID,
} from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { enterText, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp, type RenderOptions } from '../../../test/renderApp';
import { ROUTINE_PRESETS } from '../../domain/records/presets';
import type { Routine } from '../../domain/records/routine';
import { useRecordStore } from '../../services/storage/recordStore';

// Jest's default window is tablet-sized, where the rows start expanded.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

function renderEditor(routine: Partial<Routine> = {}, options: RenderOptions = {}) {
  const records = { routines: [buildRoutine(routine)] };
  return renderApp({ url: `/routine?placeId=${TEST_PLACE_ID}`, records, ...options });
}

async function saveRoutine() {
  await pressControl('Save routine');
  return useRecordStore.getState().routines[0];
}

async function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  const thumb = screen.getByRole('adjustable', { name });
  fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

describe('typed values', () => {
  it('accept a minus sign, a decimal comma and spaces', async () => {
    await renderEditor();
    await enterText('Minimum temperature (°C)', ' -2,5 ');
    expect(await saveRoutine()).toMatchObject({ tempMinC: -2.5 });
  });

  it('use a keyboard with a minus key for temperatures', async () => {
    await renderEditor();
    expect(screen.getByLabelText('Minimum temperature (°C)')).toHaveProp(
      'keyboardType',
      expect.stringMatching(/^(numeric|numbers-and-punctuation)$/),
    );
  });

  it.each([
    ['', 'Enter a number.'],
    ['12,5', 'Enter a whole number.'],
    ['601', 'Enter a value from 5 to 600.'],
  ])('reject the travel time %j', async (text, message) => {
    await renderEditor();
    await pressControl(/Travel time/);
    await enterText('Travel time (min)', text);
    expect(await saveRoutine()).toMatchObject({ travelMin: 30 });
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('show an error when editing ends', async () => {
    await renderEditor();
    await enterText('Maximum wind (km/h)', '99');
    fireEvent(screen.getByLabelText('Maximum wind (km/h)'), 'blur');
    await advanceTime();
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0 to 80.');
  });

  it('clear a range error when the other end is corrected', async () => {
    await renderEditor();
    await enterText('Minimum temperature (°C)', '35');
    await saveRoutine();
    await enterText('Maximum temperature (°C)', '40');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('imperial units', () => {
  const options = { settings: { units: 'imperial' } } as const;

  it('convert the edited value and leave the others exactly as stored', async () => {
    await renderEditor({ windMaxKmh: 25.928 }, options);
    await enterText('Maximum temperature (°F)', '86');
    expect(await saveRoutine()).toMatchObject({ tempMinC: 18, tempMaxC: 30, windMaxKmh: 25.928 });
  });

  it('let the thumbs meet without inverting the stored range', async () => {
    await renderEditor({ tempMinC: 18, tempMaxC: 18.3 }, options);
    await adjustSlider('Maximum temperature', 'decrement');
    expect(await saveRoutine()).toMatchObject({ tempMinC: 18, tempMaxC: 18 });
  });
});

it('adjusts a slider by one stop for a screen reader', async () => {
  await renderEditor();
  await adjustSlider('Maximum wind', 'increment');
  expect(screen.getByRole('adjustable', { name: 'Maximum wind' })).toHaveAccessibilityValue({
    text: '26\u00A0km/h',
  });
});

it('fills the form from a preset and keeps the travel time', async () => {
  await renderEditor({ travelMin: 45 });
  await pressControl('Kite', 'radio');
  expect(await saveRoutine()).toMatchObject({ ...ROUTINE_PRESETS.kite, travelMin: 45 });
});

describe('the preview', () => {
  it('follows the values as they are typed', async () => {
    await renderEditor();
    expect(screen.getByText('7 good days this week')).toBeOnTheScreen();
    await enterText('Maximum wind (km/h)', '1');
    expect(screen.getByText('No good day this week')).toBeOnTheScreen();
  });

  it('is unavailable offline, where saving still works', async () => {
    const adapters = createTestAdapters();
    adapters.connectivity.setOnline(false);
    await renderEditor({}, { adapters });
    expect(screen.getByText('No preview while offline')).toBeOnTheScreen();
    await enterText('Maximum wind (km/h)', '20');
    expect(await saveRoutine()).toMatchObject({ windMaxKmh: 20 });
  });
});

describe('the tide', () => {
  it('is saved from the picker', async () => {
    await renderEditor();
    await pressControl(/^Tide/);
    await pressControl('Near high', 'radio');
    expect(await saveRoutine()).toMatchObject({ tidePref: 'nearHigh' });
  });

  it('has a note when the stay outlasts it', async () => {
    await renderEditor({ tidePref: 'nearLow', stayMin: 240 });
    expect(screen.getByText(/This tide lasts three hours/)).toBeOnTheScreen();
  });

  it('can only be "Any" at an inland place', async () => {
    const adapters = createTestAdapters();
    const tideSource = buildTideSource({ kind: 'inland' });
    adapters.server.handlers['GET /forecast'] = () => buildForecast({ tideSource, tidePoints: [] });
    await renderEditor({ tidePref: 'rising' }, { adapters });
    expect(screen.getByText('This place is inland, so it has no tide.')).toBeOnTheScreen();
    await enterText('Maximum wind (km/h)', '20');
    expect(await saveRoutine()).toMatchObject({ tidePref: 'any' });
  });
});

describe('personal limits', () => {
  it('save a typed gust limit from knots', async () => {
    await renderEditor({}, { settings: { windUnit: 'knots' } });
    await pressControl(/More limits/);
    await pressControl(/^Gusts/);
    await enterText('Gusts (kn)', '30');
    expect(await saveRoutine()).toMatchObject({ maxGustKmh: 30 * 1.852 });
  });

  it('save the directions chosen on the compass', async () => {
    await renderEditor({ windDirections: ['N', 'W'] });
    await pressControl(/Wind direction/);
    await pressControl('North', 'checkbox');
    await pressControl('South-west', 'checkbox');
    expect(await saveRoutine()).toMatchObject({ windDirections: ['SW', 'W'] });
  });

  it('can be removed', async () => {
    await renderEditor({ maxUvIndex: 6 });
    await pressControl(/UV index/);
    await pressControl('Remove limit');
    expect(await saveRoutine()).toMatchObject({ maxUvIndex: null });
  });

  it('reject a home time before the leave time', async () => {
    await renderEditor({ earliestLeaveTime: '14:00' });
    await pressControl(/Home by/);
    await pressControl('13:00', 'radio');
    expect(await saveRoutine()).toMatchObject({ latestHomeTime: null });
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time after you leave.');
  });

  it('are unset for a routine that was stored without them', async () => {
    const required = { ...ROUTINE_PRESETS.walk, travelMin: 20 };
    const routine = { ...required, placeId: TEST_PLACE_ID, updatedAt: '2027-01-01T00:00:00.000Z' };
    await renderEditor({}, { records: { routines: [routine] } });
    expect(screen.getByRole('button', { name: /More limits/ })).toHaveTextContent(/Optional/);
  });
});

describe('leaving', () => {
  it('keeps the edits when discarding is declined', async () => {
    const { adapters } = await renderEditor();
    adapters.requestConfirmation.mockResolvedValue(false);
    await enterText('Maximum wind (km/h)', '20');
    await pressControl('Back');
    expect(screen.getByLabelText('Maximum wind (km/h)')).toHaveDisplayValue('20');
  });

  it('asks nothing without edits', async () => {
    const { adapters } = await renderEditor();
    await pressControl('Back');
    expect(adapters.requestConfirmation).not.toHaveBeenCalled();
  });

  it('asks nothing after saving', async () => {
    const app = await renderEditor();
    await enterText('Maximum wind (km/h)', '20');
    await saveRoutine();
    expect(app.adapters.requestConfirmation).not.toHaveBeenCalled();
    expect(app.getPathname()).toBe('/');
  });
});

it('says so when the place is deleted while its routine is open', async () => {
  await renderEditor();
  act(() => useRecordStore.getState().deletePlace(TEST_PLACE_ID));
  expect(screen.getByText('This beach is no longer saved')).toBeOnTheScreen();
});
