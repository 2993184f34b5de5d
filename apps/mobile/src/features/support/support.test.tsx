import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createTestAdapters } from '../../../test/createTestAdapters';
import { buildErrorResponse } from '../../../test/FakeServer';
import { enterText, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

const ROUTE = 'POST /feedback';

describe('Support', () => {
  it('reveals the answer to a question', async () => {
    await renderApp({ url: '/support' });
    await pressControl('Does it work offline?');
    expect(screen.getByText(/Plans are worked out on your phone/)).toBeOnTheScreen();
  });

  it('starts an e-mail to the configured address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderApp({ url: '/support' });
    await pressControl(/Example Ltd/, 'link');
    expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com?subject=Sandglass%201.2.3');
  });

  it('gives the address when the phone has no mail app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for mailto'));
    await renderApp({ url: '/support' });
    await pressControl(/Example Ltd/, 'link');
    expect(screen.getByText('No mail app found. Write to help@example.com.')).toBeOnTheScreen();
  });
});

describe('the feedback form', () => {
  const getField = () => screen.getByLabelText('Your message');

  /** Opens the form and sends `text` to a server that first answers with `errorStatus`. */
  async function sendFeedback(text: string, errorStatus?: number) {
    const adapters = createTestAdapters();
    const listBodies = () =>
      adapters.server.listRequests(ROUTE).map(({ body }) => body as { id: string; text: string });
    adapters.server.handlers[ROUTE] = () =>
      errorStatus && listBodies().length === 1 ? buildErrorResponse(errorStatus, 'ERROR') : {};
    const app = await renderApp({ url: '/feedback', adapters });
    await enterText('Your message', text);
    await pressControl('Send');
    return { app, listBodies };
  }

  it('sends the trimmed text with the app version', async () => {
    const { listBodies } = await sendFeedback('  Great app\n');
    expect(listBodies()).toMatchObject([{ text: 'Great app', appVersion: '1.2.3' }]);
  });

  it('thanks the person for a message of the maximum length', async () => {
    await sendFeedback('a'.repeat(2000));
    expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  });

  it.each([
    { text: ' \n', error: 'Write a message first.' },
    { text: 'a'.repeat(2001), error: 'Shorten it to 2000 characters.' },
  ])('sends nothing and says "$error"', async ({ text, error }) => {
    const { listBodies } = await sendFeedback(text);
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(listBodies()).toEqual([]);
  });

  it('counts characters while the person types', async () => {
    await renderApp({ url: '/feedback' });
    await enterText('Your message', 'Hello');
    expect(screen.getByText('5 / 2000')).toBeOnTheScreen();
  });

  it.each([
    [503, /^Not sent/],
    [429, /^Too many messages/],
    [400, /unusual characters/],
  ])('explains status %i', async (status, message) => {
    await sendFeedback('Great app', status);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps an unsent draft across a restart', async () => {
    const { app } = await sendFeedback('Great app', 503);
    await restartApp(app, '/feedback');
    expect(getField()).toHaveDisplayValue('Great app');
  });

  it('clears the draft once it is sent', async () => {
    const { app } = await sendFeedback('Great app');
    await restartApp(app, '/feedback');
    expect(getField()).toHaveDisplayValue('');
  });

  it('retries under the same id, also after a restart', async () => {
    const { app, listBodies } = await sendFeedback('Great app', 504);
    await restartApp(app, '/feedback');
    await pressControl('Send');
    const [firstBody, secondBody] = listBodies();
    expect(secondBody).toEqual(firstBody);
  });

  it('sends edited text under a new id', async () => {
    const { listBodies } = await sendFeedback('Great app', 504);
    await enterText('Your message', 'Great app, but late');
    await pressControl('Retry');
    expect(new Set(listBodies().map(({ id }) => id)).size).toBe(2);
  });
});
