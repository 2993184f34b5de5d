import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { pressControl } from '../../../test/interactions';
import { NO_RECORDS, renderApp, restartApp } from '../../../test/renderApp';
import { useReplayStore } from './model/replayStore';

const FIRST_TITLE = 'Know when to leave for the beach';
const SHARE_TOKEN = '5b0c7a52-3f0e-4d53-9a51-0f6f3c1d2e47';

const launchFirstTime = (url = '/') =>
  renderApp({ url, records: NO_RECORDS, settings: { welcomeSeen: false } });

afterEach(() => jest.restoreAllMocks());
beforeEach(() => useReplayStore.setState({ isReplaying: false }));

it('shows screen readers only the current panel', async () => {
  await launchFirstTime();
  expect(screen.getAllByRole('heading')).toEqual([screen.getByText(FIRST_TITLE)]);
});

it('leads through four panels to Place setup', async () => {
  const app = await launchFirstTime();
  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Next');
  expect(screen.getByLabelText('Step 4 of 4')).toBeOnTheScreen();
  await pressControl('Choose a beach');
  expect(app.getPathname()).toBe('/setup');
});

it('leads to Place setup when skipped', async () => {
  const app = await launchFirstTime();
  await pressControl('Skip');
  expect(app.getPathname()).toBe('/setup');
});

it('does not return at the next launch', async () => {
  const app = await launchFirstTime();
  await pressControl('Skip');
  await restartApp(app);
  expect(screen.queryByText(FIRST_TITLE)).toBeNull();
});

it('lets a returning person sign in', async () => {
  await launchFirstTime();
  await pressControl('Sign in');
  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

it.each([
  `/plan/${SHARE_TOKEN}`,
  '/setup?name=Guincho&lat=38.73&lon=-9.47',
  '/sign-in?token=unknown',
])('keeps the link %s that was opened on first launch', async (url) => {
  const app = await launchFirstTime(url);
  await pressControl('Skip');
  expect(app.getPathnameWithParams()).toBe(url);
});

it('returns to Settings after a replay', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Replay welcome');
  expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
  await pressControl('Skip');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe("Android's back button", () => {
  /** Returns a function that calls the newest listener, as the system does. */
  function spyOnBackButton() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    return () =>
      act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  }

  it('goes to the previous panel', async () => {
    const pressBack = spyOnBackButton();
    await launchFirstTime();
    await pressControl('Next');
    pressBack();
    expect(screen.getByText(FIRST_TITLE)).toBeOnTheScreen();
  });

  it('leaves the app from the first panel', async () => {
    const pressBack = spyOnBackButton();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await launchFirstTime();
    pressBack();
    expect(exitApp).toHaveBeenCalled();
  });

  it('closes a replay from the first panel', async () => {
    const pressBack = spyOnBackButton();
    await renderApp({ url: '/settings' });
    await pressControl('Replay welcome');
    pressBack();
    expect(screen.queryByText(FIRST_TITLE)).toBeNull();
  });
});
