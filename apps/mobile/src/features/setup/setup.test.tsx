import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildPlace, TEST_PLACE_ID, TEST_TIMEZONE } from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildErrorResponse } from '../../../test/FakeServer';
import { enterText, pressControl } from '../../../test/interactions';
import { advanceTime, NO_RECORDS, renderApp, type RenderOptions } from '../../../test/renderApp';
import { DEFAULT_ROUTINE } from '../../domain/records/routine';
import { useRecordStore } from '../../services/storage/recordStore';
import { useSelectionStore } from '../../services/storage/selectionStore';
import { SEARCH_DEBOUNCE_MS } from './hooks/useSearchResults';
import type { Beach, Town } from './model/searchResults';

const GUINCHO_PLACE = {
  name: 'Praia do Guincho',
  lat: 38.733,
  lon: -9.473,
  timezone: TEST_TIMEZONE,
};
const GUINCHO: Beach = { ...GUINCHO_PLACE, id: 'way/1', locality: 'Cascais', countryCode: 'PT' };
const VIGO: Town = { id: '1', name: 'Vigo', region: null, countryCode: 'ES', lat: 42.2, lon: -8.7 };
const GUINCHO_LINK = '/setup?name=Praia%20do%20Guincho&lat=38.733&lon=-9.473';

function createSearchAdapters() {
  const adapters = createTestAdapters();
  const { handlers } = adapters.server;
  handlers['GET /beaches'] = ({ query }) => ('guincho'.startsWith(query.q ?? '') ? [GUINCHO] : []);
  handlers['GET /towns'] = ({ query }) => (query.q === 'vigo' ? [VIGO] : []);
  handlers['GET /points'] = () => ({ name: 'Samil', countryCode: 'ES', timezone: 'Europe/Madrid' });
  return adapters;
}

function renderSetup(options: RenderOptions = {}) {
  const adapters = createSearchAdapters();
  return renderApp({ url: '/setup', records: NO_RECORDS, adapters, ...options });
}

async function search(text: string) {
  await enterText('Beach or town', text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await advanceTime();
}

const getPlaces = () => useRecordStore.getState().places;

describe('the search', () => {
  it('names the country in the language of the app', async () => {
    await renderSetup({ settings: { language: 'de' } });
    await enterText('Strand oder Ort', 'vigo');
    expect(await screen.findByText('Spanien')).toBeOnTheScreen();
  });

  it('opens one form after a double tap on a beach', async () => {
    await renderSetup();
    const beachRow = screen.getByRole('button', { name: /Praia do Guincho/ });
    fireEvent.press(beachRow);
    fireEvent.press(beachRow);
    await advanceTime();
    await pressControl('Back');
    expect(screen.getByLabelText('Beach or town')).toBeOnTheScreen();
  });

  it('sends one request for text that is typed quickly', async () => {
    const { adapters } = await renderSetup();
    await enterText('Beach or town', 'g');
    await search('gui ');
    const queries = adapters.server.listRequests('GET /beaches').map(({ query }) => query.q);
    expect(queries).toEqual(['', 'gui']);
  });

  it('offers the map when nothing matches', async () => {
    await renderSetup();
    await search('atlantis');
    expect(screen.getByText(/or pick your spot on the map/)).toBeOnTheScreen();
  });

  it('recovers from a server error on retry', async () => {
    const { adapters } = await renderSetup();
    adapters.server.handlers['GET /beaches'] = () => buildErrorResponse(429, 'RATE_LIMITED');
    await search('gui');
    adapters.server.handlers['GET /beaches'] = () => [GUINCHO];
    await pressControl('Retry');
    expect(screen.getByText('Cascais · Portugal')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const adapters = createSearchAdapters();
    adapters.connectivity.setOnline(false);
    await renderSetup({ adapters });
    expect(screen.getByText(/Finding a beach needs a connection/)).toBeOnTheScreen();
  });

  it('does not request the position without a tap', async () => {
    const { adapters } = await renderSetup();
    expect(adapters.location.requestPosition).not.toHaveBeenCalled();
  });

  it('shows distances and sends only a coarse position', async () => {
    const { adapters } = await renderSetup();
    const position = { lat: 38.72231, lon: -9.13934 };
    adapters.location.requestPosition.mockResolvedValue({ position });
    await pressControl('Near me');
    expect(await screen.findByText('29 km · Cascais · Portugal')).toBeOnTheScreen();
    const request = adapters.server.listRequests('GET /beaches').at(-1);
    expect(request?.query).toEqual({ q: '', lat: '38.72', lon: '-9.14' });
  });

  it('points to system settings when location is denied', async () => {
    const { adapters } = await renderSetup();
    await pressControl('Near me');
    await pressControl('Settings');
    expect(adapters.location.openSystemSettings).toHaveBeenCalled();
  });
});

describe('the map', () => {
  async function openTownMap() {
    await renderSetup();
    await search('vigo');
    await pressControl(/Vigo/);
  }

  it('opens at a town, and saves the pin with its looked-up name and zone', async () => {
    await openTownMap();
    await pressControl('Use this spot');
    await pressControl('Save place');
    expect(getPlaces()).toMatchObject([
      { name: 'Samil', lat: 42.2, lon: -8.7, timezone: 'Europe/Madrid', beachSourceId: null },
    ]);
  });

  it('keeps a typed name when the pin moves', async () => {
    await openTownMap();
    await enterText('Name of this place', ' Our cove ');
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
      lat: 42.1,
      lon: -8.8,
      zoom: 14,
    });
    await advanceTime();
    await pressControl('Use this spot');
    await pressControl('Save place');
    expect(getPlaces()).toMatchObject([{ name: 'Our cove', lat: 42.1, lon: -8.8 }]);
  });

  it('requires a name', async () => {
    await openTownMap();
    await enterText('Name of this place', ' ');
    await pressControl('Use this spot');
    expect(screen.getByRole('alert')).toHaveTextContent('Give this place a name.');
  });
});

describe('the routine step', () => {
  it('saves the beach and opens it on Home without a question', async () => {
    const app = await renderSetup();
    await pressControl(/Praia do Guincho/);
    await enterText('Maximum wind (km/h)', '20');
    await pressControl('Save place');
    expect(getPlaces()).toMatchObject([{ ...GUINCHO_PLACE, beachSourceId: 'way/1' }]);
    expect(useSelectionStore.getState().placeId).toBe(getPlaces()[0]?.id);
    expect(app.getPathname()).toBe('/');
    expect(app.adapters.requestConfirmation).not.toHaveBeenCalled();
  });

  it('saves once on a double tap', async () => {
    await renderSetup({ url: GUINCHO_LINK, isSignedIn: true });
    fireEvent.press(screen.getByRole('button', { name: 'Save place' }));
    await pressControl('Save place');
    expect(getPlaces()).toHaveLength(1);
  });

  it('keeps the query and the edited routine across going back', async () => {
    await renderSetup();
    await search('gui');
    await pressControl(/Praia do Guincho/);
    await enterText('Maximum wind (km/h)', '12');
    await pressControl('Back');
    expect(screen.getByLabelText('Beach or town')).toHaveDisplayValue('gui');
    await pressControl(/Praia do Guincho/);
    expect(screen.getByLabelText('Maximum wind (km/h)')).toHaveDisplayValue('12');
  });

  it('asks before leaving the search discards an edited routine', async () => {
    const { adapters } = await renderSetup();
    await pressControl(/Praia do Guincho/);
    await pressControl('Walk', 'radio');
    await pressControl('Back');
    await pressControl('Back');
    expect(adapters.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('asks nothing on leaving when a field was only focused', async () => {
    const { adapters } = await renderSetup();
    await pressControl(/Praia do Guincho/);
    fireEvent(screen.getByLabelText('Maximum wind (km/h)'), 'blur');
    await pressControl('Back');
    await pressControl('Back');
    expect(adapters.requestConfirmation).not.toHaveBeenCalled();
  });

  it('acceptance check 4: a minimum above the maximum shows an error and saves nothing', async () => {
    await renderSetup();
    await pressControl(/Praia do Guincho/);
    await enterText('Minimum temperature (°C)', '30');
    await enterText('Maximum temperature (°C)', '20');
    await pressControl('Save place');
    expect(screen.getByRole('alert')).toHaveTextContent('The minimum can’t be above the maximum.');
    expect(getPlaces()).toEqual([]);
  });
});

describe('a quick-setup link', () => {
  it('pre-fills the routine and opens its date', async () => {
    await renderSetup({ url: `${GUINCHO_LINK}&tidePref=rising&maxUvIndex=6&date=2027-06-14` });
    await pressControl('Save place');
    const expectedRoutine = { ...DEFAULT_ROUTINE, tidePref: 'rising', maxUvIndex: 6 };
    expect(useRecordStore.getState().routines).toMatchObject([expectedRoutine]);
    expect(useSelectionStore.getState().date).toBe('2027-06-14');
  });

  it('keeps reserved characters in a name under the app’s own scheme', async () => {
    const addListener = jest.spyOn(Linking, 'addEventListener');
    await renderSetup({ url: '/' });
    const url = 'sandglass://setup?name=A%26B%20%231%2B&lat=38.733&lon=-9.473';
    act(() => void addListener.mock.lastCall?.[1]({ url }));
    await advanceTime();
    await advanceTime();
    await pressControl('Save place');
    expect(getPlaces()).toMatchObject([{ name: 'A&B #1+' }]);
  });

  it('notes the values that it ignored', async () => {
    await renderSetup({ url: `${GUINCHO_LINK}&tempMinC=99` });
    expect(screen.getByText(/Some values in the link weren’t valid/)).toBeOnTheScreen();
  });

  it('without coordinates searches for its name and keeps its routine', async () => {
    await renderSetup({ url: '/setup?name=guin&windMaxKmh=40' });
    expect(screen.getByLabelText('Beach or town')).toHaveDisplayValue('guin');
    await pressControl(/Praia do Guincho/);
    expect(screen.getByLabelText('Maximum wind (km/h)')).toHaveDisplayValue('40');
  });

  it('without a time zone can be saved once the phone is online', async () => {
    const adapters = createSearchAdapters();
    adapters.connectivity.setOnline(false);
    await renderSetup({ url: GUINCHO_LINK, adapters });
    expect(screen.getByRole('button', { name: 'Save place' })).toBeDisabled();
    act(() => adapters.connectivity.setOnline(true));
    await advanceTime(2000);
    await pressControl('Save place');
    expect(getPlaces()).toHaveLength(1);
  });
});

describe('the place limit', () => {
  it('acceptance check 1: a guest who adds a second place is asked to sign in', async () => {
    await renderSetup();
    await pressControl(/Praia do Guincho/);
    await pressControl('Save place');
    act(() => router.push('/setup'));
    await advanceTime();
    expect(screen.getByText('Sign in to add more places')).toBeOnTheScreen();
    expect(getPlaces()).toHaveLength(1);
  });

  it.each([
    [true, 'Praia do Guincho'],
    [false, 'Praia de Carcavelos'],
  ])('when a guest answers %s to replacing, keeps only %s', async (isConfirmed, name) => {
    const { adapters } = await renderSetup({ url: GUINCHO_LINK, records: {} });
    adapters.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressControl(/Replace Praia de Carcavelos/);
    await pressControl('Save place');
    expect(getPlaces()).toMatchObject([{ name }]);
  });

  it('lets a signed-in person add a second place', async () => {
    await renderSetup({ url: GUINCHO_LINK, records: {}, isSignedIn: true });
    await pressControl('Save place');
    expect(getPlaces()).toHaveLength(2);
  });

  it('stops a signed-in person at 50 places', async () => {
    const places = Array.from({ length: 50 }, (_, order) =>
      buildPlace({ order, id: `${TEST_PLACE_ID.slice(0, -2)}${order + 10}` }),
    );
    await renderSetup({ records: { places, routines: [] }, isSignedIn: true });
    expect(screen.getByText('You have 50 places')).toBeOnTheScreen();
  });
});
