import { screen } from 'expo-router/testing-library';

import { NO_RECORDS, renderApp } from '../../../test/renderApp';
import { useSelectionStore } from '../../services/storage/selectionStore';
import { TEST_PLACE_ID } from '../../../test/builders';

it('invites a person without a place to choose a beach', async () => {
  await renderApp({ records: NO_RECORDS });
  expect(screen.getByRole('button', { name: 'Choose a beach' })).toBeOnTheScreen();
});

it('takes the selection from the route of a link', async () => {
  await renderApp({ url: `/?placeId=${TEST_PLACE_ID}&date=2027-06-14` });
  expect(useSelectionStore.getState().date).toBe('2027-06-14');
});
