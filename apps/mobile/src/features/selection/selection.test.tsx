import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildPlace, buildRoutine, TEST_PLACE_ID } from '../../../test/builders';
import { advanceTime, NO_RECORDS, renderApp } from '../../../test/renderApp';
import { useRecordStore } from '../../services/storage/recordStore';
import { useSelectionStore } from '../../services/storage/selectionStore';
import { selectDate } from './hooks/useSelection';
import { openPlan } from './openPlan';

it('invites a person without a place to choose a beach', async () => {
  await renderApp({ records: NO_RECORDS });
  expect(screen.getByRole('button', { name: 'Choose a beach' })).toBeOnTheScreen();
});

it('takes the selection from the route of a link', async () => {
  await renderApp({ url: `/?placeId=${TEST_PLACE_ID}&date=2027-06-14` });
  expect(useSelectionStore.getState().date).toBe('2027-06-14');
});

it('opens the date of a plan that is saved after the last place was deleted', async () => {
  await renderApp({ url: `/?placeId=${TEST_PLACE_ID}&date=2027-06-14` });
  const { addPlace, deletePlace } = useRecordStore.getState();
  act(() => deletePlace(TEST_PLACE_ID));
  act(() => openPlan(addPlace(buildPlace(), buildRoutine()).id, '2027-06-16'));
  await advanceTime();
  expect(useSelectionStore.getState().date).toBe('2027-06-16');
});

it('shows the first place when the selected one is deleted', async () => {
  const otherPlace = buildPlace({ id: '00000000-0000-4000-8000-0000000000aa', name: 'Guincho' });
  await renderApp({
    records: { places: [buildPlace(), otherPlace] },
    selection: { placeId: TEST_PLACE_ID },
  });
  act(() => useRecordStore.getState().deletePlace(TEST_PLACE_ID));
  await advanceTime();
  expect(screen.getByText('Guincho')).toBeOnTheScreen();
});

it.each([
  ['a tab', '/settings', '/forecast'],
  ['a screen above another tab', '/settings', '/support'],
  ['a screen that a link opened', '/support', '/feedback'],
] as const)('opens a plan from %s', async (_origin, url, nextUrl) => {
  const app = await renderApp({ url });
  act(() => router.push(nextUrl));
  await advanceTime();
  act(() => openPlan(TEST_PLACE_ID, '2027-06-16'));
  await advanceTime();
  expect(app.getPathname()).toBe('/');
  expect(app.getSearchParams()).toEqual({ placeId: TEST_PLACE_ID, date: '2027-06-16' });
});

it('keeps a date chosen after openPlan across a change of tab', async () => {
  await renderApp({ url: '/support' });
  act(() => openPlan(TEST_PLACE_ID, '2027-06-16'));
  await advanceTime();
  act(() => selectDate(buildPlace(), '2027-06-17'));
  for (const name of ['Forecast', 'Home']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await advanceTime();
  }
  expect(useSelectionStore.getState().date).toBe('2027-06-17');
});

describe('the place switcher', () => {
  async function openSwitcher() {
    await renderApp();
    fireEvent.press(screen.getByRole('button', { name: /Carcavelos/ }));
    await advanceTime();
  }

  it('hides the screen beneath it from screen readers', async () => {
    await openSwitcher();
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('closes when a link opens another screen', async () => {
    await openSwitcher();
    act(() => router.navigate('/settings'));
    await advanceTime();
    expect(screen.getByRole('tab', { name: 'Settings', selected: true })).toBeOnTheScreen();
  });
});
