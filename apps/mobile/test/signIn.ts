import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { TEST_USER } from './FakeAccountApi';
import { enterText, pressControl } from './interactions';
import { advanceTime, renderApp, type RenderOptions } from './renderApp';

export async function submitAddress(email = TEST_USER.email) {
  await enterText('E-mail address', email);
  await pressControl('Send sign-in link');
}

export async function openLink(link: string) {
  act(() => router.push(link));
  await advanceTime();
  await advanceTime();
}

/** Starts on Home, opens the form and has a link sent to TEST_USER. */
export async function requestLink(options?: RenderOptions) {
  const app = await renderApp(options);
  await openLink('/sign-in');
  await submitAddress();
  return app;
}
