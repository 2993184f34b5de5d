import { fireEvent, screen } from 'expo-router/testing-library';

import {
  buildPlace,
  buildRoutine,
  buildTrip,
  TEST_PLACE_ID,
  TEST_TIMEZONE,
  TEST_TODAY,
} from '../../../test/builders';
import { pressControl } from '../../../test/interactions';
import { advanceTime, NO_RECORDS, renderApp } from '../../../test/renderApp';
import type { Trip } from '../../domain/records/trip';
import { useRecordStore } from '../../services/storage/recordStore';
import { useSelectionStore } from '../../services/storage/selectionStore';

const EDIT_BUTTON = 'Edit the trip to Praia de Carcavelos';

function renderTrips(trips: Trip[] = []) {
  return renderApp({ url: '/trips', isSignedIn: true, records: { trips } });
}

/** Chooses `date` in the calendar stand-in, `monthCount` months after the one that it opens on. */
async function chooseDate(field: RegExp, date: string, monthCount = 0) {
  await pressControl(field);
  for (let index = 0; index < monthCount; index++) await pressControl('Next month');
  fireEvent.press(screen.getByTestId(`calendar-${date}`));
  await advanceTime(1000);
}

function getTrips() {
  return useRecordStore.getState().trips;
}

describe('the list', () => {
  it('shows a guest what trips offer and how to sign in', async () => {
    const app = await renderApp({ url: '/trips' });
    expect(screen.getByText('Tides, months ahead')).toBeOnTheScreen();
    await pressControl('Sign in with e-mail');
    expect(app.getPathname()).toBe('/sign-in');
  });

  it('counts the good days of a current trip', async () => {
    await renderTrips([buildTrip({ startDate: '2027-06-11', endDate: '2027-06-14' })]);
    expect(screen.getByText('Day 2 of 4')).toBeOnTheScreen();
    expect(screen.getByText('3 good days in the forecast')).toBeOnTheScreen();
  });

  it('says how many days the forecast does not reach', async () => {
    await renderTrips([buildTrip({ startDate: '2027-06-17', endDate: '2027-06-21' })]);
    expect(screen.getByText('3 more days are beyond the forecast.')).toBeOnTheScreen();
  });

  it('says when the forecast arrives for a later trip', async () => {
    await renderTrips([buildTrip()]);
    expect(screen.getByText(/^Forecast arrives: Fri,? 25 Jun$/)).toBeOnTheScreen();
  });

  it('gives the year of a trip in another year', async () => {
    await renderTrips([buildTrip({ startDate: '2026-08-01', endDate: '2026-08-03' })]);
    expect(screen.getByText('1 Aug – 3 Aug 2026 · 3 days')).toBeOnTheScreen();
  });

  it('opens the first remaining date on Home', async () => {
    const app = await renderTrips([buildTrip({ startDate: '2027-06-01', endDate: '2027-06-20' })]);
    await pressControl(/1 Jun – 20 Jun/);
    expect(app.getPathname()).toBe('/');
    expect(useSelectionStore.getState()).toMatchObject({
      placeId: TEST_PLACE_ID,
      date: TEST_TODAY,
    });
  });
});

describe('the form', () => {
  it('adds a trip with the chosen place and dates', async () => {
    const guincho = buildPlace({
      id: '00000000-0000-4000-8000-000000000002',
      name: 'Guincho',
      order: 1,
    });
    const routines = [buildRoutine(), buildRoutine({ placeId: guincho.id })];
    await renderApp({
      url: '/trips',
      isSignedIn: true,
      records: { places: [buildPlace(), guincho], routines },
    });
    await pressControl('Add a trip');
    await pressControl(/^Beach/);
    fireEvent.press(screen.getByRole('radio', { name: 'Guincho' }));
    await chooseDate(/^First day/, '2027-06-25');
    await pressControl('Save trip');
    expect(getTrips()).toMatchObject([
      { placeId: guincho.id, startDate: '2027-06-25', endDate: '2027-07-01' },
    ]);
  });

  it('keeps the dates while a beach is added, and then selects that beach', async () => {
    const { adapters } = await renderTrips();
    adapters.server.handlers['GET /beaches'] = () => [
      { id: 'way/1', name: 'Guincho', lat: 38.733, lon: -9.473, timezone: TEST_TIMEZONE },
    ];
    await pressControl('Add a trip');
    await chooseDate(/^First day/, '2027-06-25');
    await pressControl('Add a beach');
    await pressControl(/Guincho/);
    await pressControl('Save place');
    await pressControl('Save trip');
    const guincho = useRecordStore.getState().places.find(({ name }) => name === 'Guincho');
    expect(getTrips()).toMatchObject([{ placeId: guincho?.id, startDate: '2027-06-25' }]);
  });

  it('adds one trip after a double tap', async () => {
    await renderTrips();
    await pressControl('Add a trip');
    fireEvent.press(screen.getByRole('button', { name: 'Save trip' }));
    await pressControl('Save trip');
    expect(getTrips()).toHaveLength(1);
  });

  it('shows an edit in the list', async () => {
    await renderTrips([buildTrip()]);
    await pressControl(EDIT_BUTTON);
    await chooseDate(/^Last day/, '2027-07-10');
    await pressControl('Save trip');
    expect(screen.getByText('1 Jul – 10 Jul · 10 days')).toBeOnTheScreen();
    expect(getTrips()).toHaveLength(1);
  });

  it.each([
    ['2027-06-30', 0, 'The last day can’t be before the first day.'],
    ['2027-08-30', 1, 'A trip can last up to 60 days. This one has 61.'],
  ])('refuses the end date %s inline', async (endDate, monthCount, message) => {
    await renderTrips([buildTrip()]);
    await pressControl(EDIT_BUTTON);
    await chooseDate(/^Last day/, endDate, monthCount);
    await pressControl('Save trip');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getTrips()).toMatchObject([{ endDate: '2027-07-03' }]);
  });

  it('asks before discarding an edit', async () => {
    const app = await renderTrips([buildTrip()]);
    app.adapters.requestConfirmation.mockResolvedValue(false);
    await pressControl(EDIT_BUTTON);
    await chooseDate(/^Last day/, '2027-07-10');
    await pressControl('Back');
    expect(app.getPathname()).toBe('/trip');
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('with deletion confirmed: %s, leaves %i trips', async (isConfirmed, tripCount) => {
    const app = await renderTrips([buildTrip()]);
    app.adapters.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressControl(EDIT_BUTTON);
    await pressControl('Delete trip');
    expect(getTrips()).toHaveLength(tripCount);
  });

  it('says when the trip no longer exists', async () => {
    await renderApp({ url: `/trip?tripId=${buildTrip().id}`, isSignedIn: true });
    expect(screen.getByText('This trip is no longer saved')).toBeOnTheScreen();
  });

  it('asks for a beach first when none is saved', async () => {
    await renderApp({ url: '/trip', isSignedIn: true, records: NO_RECORDS });
    expect(screen.getByRole('button', { name: 'Choose a beach' })).toBeOnTheScreen();
  });

  it('sends a guest to the introduction', async () => {
    await renderApp({ url: '/trip' });
    expect(screen.getByText('Sign in to plan trips')).toBeOnTheScreen();
  });
});
