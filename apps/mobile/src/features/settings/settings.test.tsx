import { act, screen } from 'expo-router/testing-library';

import { TEST_USER } from '../../../test/FakeAccountApi';
import { pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getFormatter } from '../../i18n/useFormatter';
import { useDeviceStore } from '../../services/device/deviceStore';
import { useSettingsStore } from '../../services/storage/settingsStore';

async function selectChoice(rowName: string, ...choiceNames: string[]) {
  await pressControl(new RegExp(`^${rowName}`));
  for (const name of choiceNames) await pressControl(new RegExp(`^${name}`), 'radio');
}

it('invites a guest to sign in', async () => {
  await renderApp({ url: '/settings' });
  expect(screen.getByText('Sign in to add more places')).toBeOnTheScreen();
});

it('opens the account of a signed-in person', async () => {
  const app = await renderApp({ url: '/settings', isSignedIn: true });
  await pressControl(new RegExp(TEST_USER.email));
  expect(app.getPathname()).toBe('/account');
});

it('shows the version', async () => {
  await renderApp({ url: '/settings' });
  expect(screen.getByText('Sandglass 1.2.3')).toBeOnTheScreen();
});

it.each([
  ['Manage places', '/places'],
  ['Week overview', '/week'],
  ['Support', '/support'],
  ['Send feedback', '/feedback'],
  ['Privacy', '/legal/privacy'],
])('opens %s', async (name, pathname) => {
  const app = await renderApp({ url: '/settings' });
  await pressControl(name);
  expect(app.getPathname()).toBe(pathname);
});

it('keeps the chosen language across a restart', async () => {
  const app = await renderApp({ url: '/settings' });
  await selectChoice('Language', 'Deutsch');
  await restartApp(app, '/settings');
  expect(screen.getByText('Sprache')).toBeOnTheScreen();
});

it("returns to the device's language", async () => {
  await renderApp({ url: '/settings', settings: { language: 'en' } });
  act(() => useDeviceStore.setState({ languageTags: ['fr-FR'] }));
  await selectChoice('Language', 'Same as device');
  expect(screen.getByText('Préférences')).toBeOnTheScreen();
});

it('changes the theme', async () => {
  await renderApp({ url: '/settings' });
  await selectChoice('Theme', 'Night');
  expect(useSettingsStore.getState().theme).toBe('night');
});

it('keeps knots when the unit system changes', async () => {
  await renderApp({ url: '/settings' });
  await selectChoice('Units', 'Knots', 'Imperial');
  expect(getFormatter('UTC').units).toMatchObject({ temperature: 'fahrenheit', wind: 'knots' });
});

it("lets the system's own wind unit follow the unit system", async () => {
  await renderApp({ url: '/settings', settings: { windUnit: 'knots' } });
  await selectChoice('Units', 'Kilometres per hour', 'Imperial');
  expect(getFormatter('UTC').units.wind).toBe('mph');
});
