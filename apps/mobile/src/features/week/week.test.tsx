import { fireEvent, screen } from 'expo-router/testing-library';

import { buildForecast, limitGoodHours } from '../../../test/builders';
import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildErrorResponse } from '../../../test/FakeServer';
import { buildNumberedPlaces, buildPlaceRecords } from '../../../test/placeLists';
import { advanceTime, NO_RECORDS, renderApp, restartApp } from '../../../test/renderApp';
import type { Place } from '../../domain/records/place';
import { useSelectionStore } from '../../services/storage/selectionStore';

const WINDY_WEEK = buildForecast({ overrideHour: () => ({ windKmh: 40 }) });
const GOOD_MORNINGS = buildForecast({ overrideHour: limitGoodHours([9, 12]) });
const GOOD_DAYS = buildForecast({ overrideHour: limitGoodHours([10, 18]) });
/** Longer than the automatic retry and the batching of responses. */
const SETTLE_MS = 2000;

/** Renders the week of one place for each response, named "Beach 1", "Beach 2" and so on. */
async function renderWeek(responses: (() => unknown)[]) {
  const records = buildNumberedPlaces(responses.length);
  const adapters = createTestAdapters();
  adapters.server.handlers['GET /forecast'] = ({ query }) =>
    responses[records.places.findIndex(({ lat }: Place) => lat === Number(query.lat))]?.();
  const app = await renderApp({ url: '/week', isSignedIn: true, records, adapters });
  await advanceTime(SETTLE_MS);
  await advanceTime();
  return Object.assign(app, { places: records.places });
}

it('gives each place seven cells with their status and window', async () => {
  await renderWeek([() => GOOD_DAYS, () => GOOD_MORNINGS]);
  expect(screen.getAllByLabelText(/^Beach 2, .*, Good window, 09:00–11:00$/)).toHaveLength(7);
});

it('names the reason in a cell without a window', async () => {
  await renderWeek([() => WINDY_WEEK]);
  expect(screen.getByLabelText(/13 June, No suitable window, Too windy$/)).toBeOnTheScreen();
});

it('calls out the best outing with its reason', async () => {
  const goodMonday = buildForecast({
    overrideHour: (clock) =>
      clock.date === '2027-06-14' ? limitGoodHours([10, 18])(clock) : { windKmh: 40 },
  });
  await renderWeek([() => GOOD_MORNINGS, () => goodMonday]);
  expect(screen.getByText('Monday · 10:00–12:00')).toBeOnTheScreen();
  expect(screen.getByText('It stays good the longest')).toBeOnTheScreen();
});

it('names no best outing while a forecast is loading', async () => {
  await renderWeek([() => GOOD_DAYS, () => new Promise(() => undefined)]);
  expect(screen.queryByText('Best of the week')).toBeNull();
});

it('says when the week has no window', async () => {
  await renderWeek([() => WINDY_WEEK]);
  expect(screen.getByText('No window this week')).toBeOnTheScreen();
});

it('opens the plan of a cell', async () => {
  const app = await renderWeek([() => GOOD_DAYS, () => GOOD_MORNINGS]);
  fireEvent.press(screen.getByLabelText(/^Beach 2, .*15 June/));
  await advanceTime();
  expect(app.getPathname()).toBe('/');
  expect(useSelectionStore.getState()).toMatchObject({
    placeId: app.places[1]?.id,
    date: '2027-06-15',
  });
});

it('starts each place’s week on its own date', async () => {
  const records = buildPlaceRecords([{}, { name: 'Waikiki', timezone: 'Pacific/Honolulu' }]);
  await renderApp({ url: '/week', isSignedIn: true, records });
  await advanceTime(SETTLE_MS);
  expect(screen.getByText(/^Where today is Friday,? 11 June$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Waikiki, .*11 June/)).toBeOnTheScreen();
});

it('shows the cached week offline after a restart', async () => {
  const app = await renderWeek([() => GOOD_DAYS, () => GOOD_MORNINGS]);
  app.adapters.server.isReachable = false;
  await restartApp(app, '/week');
  expect(screen.getByText('Best of the week')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · Stale/)).toBeOnTheScreen();
});

it('retries the forecasts that failed', async () => {
  const respond = jest.fn((): unknown => buildErrorResponse(503, 'PROVIDER_UNAVAILABLE'));
  await renderWeek([() => GOOD_DAYS, respond]);
  expect(screen.getByText('Update failed · No forecast yet for 1 place')).toBeOnTheScreen();
  respond.mockReturnValue(GOOD_MORNINGS);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();
  await advanceTime();
  expect(screen.getAllByLabelText(/^Beach 2, .*Good window/)).toHaveLength(7);
});

it('finds the best outing at the last of 50 places', async () => {
  await renderWeek(
    Array.from({ length: 50 }, (_, index) => () => (index === 49 ? GOOD_DAYS : WINDY_WEEK)),
  );
  expect(screen.getByRole('heading', { name: 'Beach 50' })).toBeOnTheScreen();
});

it('invites a person without a place to choose one', async () => {
  await renderApp({ url: '/week', records: NO_RECORDS });
  expect(screen.getByRole('button', { name: 'Choose a beach' })).toBeOnTheScreen();
});
