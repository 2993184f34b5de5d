import { screen } from 'expo-router/testing-library';

import { TEST_USER } from '../../../test/FakeAccountApi';
import { buildErrorResponse } from '../../../test/FakeServer';
import { enterText, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { requestLink, submitAddress } from '../../../test/signIn';
import { RESEND_DELAY_MS } from './components/ResendButton';

describe('requesting a link', () => {
  it('sends the address trimmed and in lower case', async () => {
    const { adapters } = await renderApp({ url: '/sign-in' });

    await submitAddress(' User@Example.com ');

    expect(adapters.server.listRequests('POST /auth/magic-link')).toMatchObject([
      { body: { email: 'user@example.com' } },
    ]);
  });

  it('shows an inline error for an incomplete address', async () => {
    const { adapters } = await renderApp({ url: '/sign-in' });

    await submitAddress('user@');

    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(adapters.server.listRequests('POST /auth/magic-link')).toEqual([]);
  });

  it('acceptance check 11: in German, the screen is German and a German e-mail is requested', async () => {
    const { adapters } = await renderApp({ url: '/sign-in', settings: { language: 'de' } });

    await enterText('E-Mail-Adresse', TEST_USER.email);
    await pressControl('Anmeldelink senden');

    expect(screen.getByText('Schau in dein Postfach')).toBeOnTheScreen();
    expect(adapters.server.listRequests('POST /auth/magic-link')).toMatchObject([
      { body: { language: 'de' } },
    ]);
  });

  it('retries from the banner with the typed address', async () => {
    const { adapters } = await renderApp({ url: '/sign-in' });
    adapters.server.isReachable = false;
    await submitAddress();
    adapters.server.isReachable = true;

    await pressControl('Retry');

    expect(screen.getByLabelText(TEST_USER.email)).toBeOnTheScreen();
  });

  it.each([
    [429, /Too many links/],
    [503, /can’t send e-mail right now/],
    [400, /address wasn’t accepted/],
  ])('explains status %i', async (status, message) => {
    const { adapters } = await renderApp({ url: '/sign-in' });
    adapters.server.handlers['POST /auth/magic-link'] = () => buildErrorResponse(status, 'ANY');

    await submitAddress();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('allows a resend after the countdown', async () => {
    const { adapters } = await requestLink();
    expect(screen.queryByRole('button', { name: 'Resend link' })).toBeNull();

    await advanceTime(RESEND_DELAY_MS);
    await pressControl('Resend link');

    expect(adapters.server.listRequests('POST /auth/magic-link')).toHaveLength(2);
  });

  it('opens the mail app', async () => {
    const { adapters } = await requestLink();

    await pressControl('Open mail app');

    expect(adapters.openMailApp).toHaveBeenCalled();
  });
});
