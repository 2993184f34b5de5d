import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  buildForecast,
  buildInstant,
  buildTrip,
  limitGoodHours,
  TEST_TODAY,
} from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildNumberedPlaces, buildPlaceRecords } from '../../../test/placeLists';
import { pressControl } from '../../../test/interactions';
import { advanceTime, NO_RECORDS, renderApp, type RenderOptions } from '../../../test/renderApp';
import { useRecordStore } from '../../services/storage/recordStore';
import { useSelectionStore } from '../../services/storage/selectionStore';

function renderPlaces(options: RenderOptions = {}) {
  return renderApp({
    url: '/places',
    isSignedIn: true,
    records: buildNumberedPlaces(3),
    ...options,
  });
}

function renderOutcome(forecastOptions: Parameters<typeof buildForecast>[0], now?: Date) {
  const adapters = createTestAdapters();
  adapters.server.handlers['GET /forecast'] = () => buildForecast(forecastOptions);
  return renderApp({ url: '/places', adapters, now });
}

async function chooseOption(placeName: string, option: string) {
  await pressControl(`Options for ${placeName}`);
  await pressControl(option);
}

async function renamePlace(name: string) {
  await chooseOption('Beach 2', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
}

function listNames() {
  return useRecordStore.getState().places.map(({ name }) => name);
}

describe('a place’s outcome', () => {
  it('gives today’s leave time and window', async () => {
    await renderOutcome({ overrideHour: limitGoodHours([9, 14]) });
    expect(screen.getByText('Leave at 08:30')).toBeOnTheScreen();
    expect(screen.getByText('Today · 09:00–11:00')).toBeOnTheScreen();
  });

  it('gives the reason when there is no window', async () => {
    await renderOutcome({ overrideHour: () => ({ windKmh: 40 }) });
    expect(screen.getByText('Today · Too windy')).toBeOnTheScreen();
  });

  it('moves on to tomorrow after sunset', async () => {
    await renderOutcome(
      { overrideHour: limitGoodHours([9, 14]) },
      buildInstant(TEST_TODAY, '22:30'),
    );
    expect(screen.getByText(/^Tomorrow · 09:00–11:00/)).toBeOnTheScreen();
  });

  it('comes with the credit for its data', async () => {
    await renderOutcome({
      attributions: [{ text: 'Weather by Example', url: 'https://example.com' }],
    });
    expect(screen.getByText('Weather by Example')).toBeOnTheScreen();
  });

  it('is marked stale offline', async () => {
    const { adapters } = await renderOutcome({ overrideHour: limitGoodHours([9, 14]) });
    act(() => adapters.connectivity.setOnline(false));
    await advanceTime();
    expect(screen.getByText('Today · 09:00–11:00 · Stale')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('opens a place on Home', async () => {
    const records = buildNumberedPlaces(3);
    const app = await renderPlaces({ records });
    await pressControl(/Beach 2.*Leave at/);
    expect(app.getPathname()).toBe('/');
    expect(useSelectionStore.getState().placeId).toBe(records.places[1]?.id);
  });

  it('opens the routine of a place', async () => {
    const app = await renderPlaces();
    await chooseOption('Beach 1', 'Edit routine');
    expect(app.getPathname()).toBe('/routine');
  });

  it('invites a guest to sign in for more places', async () => {
    await renderApp({ url: '/places' });
    expect(screen.getByText('Sign in to add more places')).toBeOnTheScreen();
  });

  it('invites a person without a place to choose one', async () => {
    await renderPlaces({ records: NO_RECORDS });
    expect(screen.getByRole('button', { name: 'Choose a beach' })).toBeOnTheScreen();
  });

  it('renders only the first rows of 50 places', async () => {
    await renderPlaces({ records: buildNumberedPlaces(50) });
    expect(screen.getByText('50 of 50 saved')).toBeOnTheScreen();
    expect(screen.queryByText('Beach 50')).toBeNull();
  });
});

describe('reordering, offline', () => {
  async function renderOffline() {
    const { adapters } = await renderPlaces();
    act(() => adapters.connectivity.setOnline(false));
    await advanceTime();
  }

  it.each([
    ['Beach 3', 'Move up', ['Beach 1', 'Beach 3', 'Beach 2']],
    ['Beach 1', 'Move down', ['Beach 2', 'Beach 1', 'Beach 3']],
    ['Beach 3', 'Move to top', ['Beach 3', 'Beach 1', 'Beach 2']],
  ])('applies to %s the option "%s"', async (placeName, option, expectedNames) => {
    await renderOffline();
    await chooseOption(placeName, option);
    expect(listNames()).toEqual(expectedNames);
  });

  it('does not offer to move the first place up', async () => {
    await renderOffline();
    await pressControl('Options for Beach 1');
    expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
  });

  it('works through a screen reader action', async () => {
    await renderOffline();
    const row = screen.getByRole('button', { name: /Beach 1.*Leave at/ });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'down' } });
    await advanceTime();
    expect(listNames()).toEqual(['Beach 2', 'Beach 1', 'Beach 3']);
  });
});

describe('renaming', () => {
  it('shows the trimmed name in the list, as text', async () => {
    await renderPlaces();
    await renamePlace('  <script>"& ');
    expect(screen.getByRole('button', { name: 'Options for <script>"&' })).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(81), 'Use at most 80 characters.'],
  ])('refuses the name "%s" inline', async (name, message) => {
    await renderPlaces();
    await renamePlace(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listNames()).toContain('Beach 2');
  });
});

describe('deleting', () => {
  it('removes the place after confirmation', async () => {
    await renderPlaces();
    await chooseOption('Beach 2', 'Delete place');
    expect(listNames()).toEqual(['Beach 1', 'Beach 3']);
  });

  it('keeps the place when the confirmation is declined', async () => {
    const { adapters } = await renderPlaces();
    adapters.requestConfirmation.mockResolvedValue(false);
    await chooseOption('Beach 2', 'Delete place');
    expect(listNames()).toHaveLength(3);
  });

  it('warns that the place’s trips are deleted too', async () => {
    const records = { ...buildPlaceRecords([{ name: 'Guincho' }]), trips: [buildTrip()] };
    const { adapters } = await renderPlaces({ records });
    await chooseOption('Guincho', 'Delete place');
    expect(adapters.requestConfirmation.mock.calls[0]?.[0]).toMatchObject({
      title: 'Delete Guincho?',
      message: 'Its routine, its reminder and 1 trip are deleted too.',
    });
  });
});
