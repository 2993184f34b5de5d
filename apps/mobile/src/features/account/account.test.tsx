import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { buildPlace, TEST_PLACE_ID } from '../../../test/builders';
import type { TestAdapters } from '../../../test/createTestAdapters';
import { buildErrorResponse } from '../../../test/FakeServer';
import { pressControl } from '../../../test/interactions';
import { advanceTime, NO_RECORDS, renderApp, restartApp } from '../../../test/renderApp';
import { openLink } from '../../../test/signIn';
import { useSessionStore } from '../../services/session/sessionStore';
import { useSignInRequestStore } from '../../services/session/signInRequestStore';
import { saveFeedbackDraft } from '../../services/storage/feedbackDraftStore';
import { useRecordStore } from '../../services/storage/recordStore';
import { RETRY_INTERVAL_MS } from '../../services/sync/syncQuery';

function renderAccount(url = '/account') {
  return renderApp({ url, isSignedIn: true });
}

async function runAction(action: () => unknown) {
  act(() => void action());
  await advanceTime();
}

function renamePlace(name = 'Guincho') {
  return runAction(() => useRecordStore.getState().renamePlace(TEST_PLACE_ID, name));
}

function setOnline({ connectivity }: TestAdapters, isOnline: boolean) {
  return runAction(() => connectivity.setOnline(isOnline));
}

function getServerPlaces({ server }: TestAdapters) {
  return server.accounts.getAccount().records.places;
}

describe('sync', () => {
  it('uploads an edit at once', async () => {
    const { adapters } = await renderAccount();

    await renamePlace();

    expect(getServerPlaces(adapters)).toMatchObject([{ name: 'Guincho' }]);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('sends nothing for a guest', async () => {
    const { adapters } = await renderApp();

    await renamePlace();

    expect(adapters.server.listRequests('PUT /places')).toEqual([]);
  });

  it('fetches another phone’s edit on "Sync now"', async () => {
    const { adapters } = await renderAccount();
    adapters.server.accounts.seedRecords({ places: [buildPlace(), buildPlace({ id: 'other' })] });

    await pressControl('Sync now');

    expect(screen.getByText('2 of 50')).toBeOnTheScreen();
  });

  it('counts offline edits of one record as one waiting change', async () => {
    const { adapters } = await renderAccount();
    await setOnline(adapters, false);

    await renamePlace('First');
    await renamePlace('Second');

    expect(screen.getByText('1 change is waiting on this phone')).toBeOnTheScreen();
  });

  it('completes a save that went offline in flight, on reconnecting', async () => {
    const { adapters } = await renderAccount();
    const restoreRoute = adapters.server.intercept('PUT /places', () => {
      restoreRoute();
      adapters.connectivity.setOnline(false);
      throw new TypeError('Network request failed');
    });
    await renamePlace();

    await setOnline(adapters, true);

    expect(getServerPlaces(adapters)).toMatchObject([{ name: 'Guincho' }]);
  });

  it('uploads the queue of a killed app at the next launch', async () => {
    const app = await renderAccount();
    app.adapters.server.isReachable = false;
    await renamePlace();
    app.adapters.server.isReachable = true;

    await restartApp(app);

    expect(getServerPlaces(app.adapters)).toMatchObject([{ name: 'Guincho' }]);
  });

  it('reports an unreachable server, and recovers by itself', async () => {
    const { adapters } = await renderAccount();
    adapters.server.isReachable = false;
    await renamePlace();
    expect(screen.getByText('Can’t sync right now')).toBeOnTheScreen();
    adapters.server.isReachable = true;

    await advanceTime(RETRY_INTERVAL_MS);

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('a rejected write', () => {
  async function renderRejection() {
    const { adapters } = await renderAccount();
    const restoreRoute = adapters.server.intercept('PUT /places', () =>
      buildErrorResponse(400, 'VALIDATION_FAILED'),
    );
    await renamePlace();
    restoreRoute();
    return adapters;
  }

  it('is shown with the name of its place', async () => {
    await renderRejection();

    expect(screen.getByText(/didn’t accept a change to Guincho/)).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const adapters = await renderRejection();

    await pressControl('Retry');

    expect(getServerPlaces(adapters)).toMatchObject([{ name: 'Guincho' }]);
  });

  it('can be discarded', async () => {
    await renderRejection();

    await pressControl('Discard');

    expect(useRecordStore.getState().places).toEqual([buildPlace()]);
  });
});

describe('a failing write to the phone’s storage', () => {
  async function renameOnFullDisk() {
    const app = await renderApp();
    jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('The disk is full'));
    await renamePlace();
    return app;
  }

  it('is reported until a retry succeeds', async () => {
    await renameOnFullDisk();
    expect(screen.getByText(/couldn’t save your last change/)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.queryByText(/couldn’t save your last change/)).toBeNull();
  });

  it('is repeated by itself', async () => {
    await renameOnFullDisk();

    await advanceTime(10_000);

    expect(await AsyncStorage.getItem('sandglass.records')).toContain('Guincho');
  });
});

describe('a revoked session', () => {
  async function renameAfterRevocation() {
    const app = await renderAccount('/');
    app.adapters.server.accounts.userIdsBySession.clear();
    await renamePlace();
    return app;
  }

  it('asks for sign-in', async () => {
    await renameAfterRevocation();

    await pressControl('Sign in');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('user@example.com');
  });

  it('keeps the queue for the next sign-in, across a restart', async () => {
    const app = await renameAfterRevocation();

    await restartApp(app, `/sign-in?token=${app.adapters.server.accounts.createSignInToken()}`);

    expect(getServerPlaces(app.adapters)).toMatchObject([{ name: 'Guincho' }]);
  });
});

describe('signing out', () => {
  it('removes the account’s data from the phone', async () => {
    const { adapters } = await renderAccount('/');
    expect(adapters.fileCache.listNames()).not.toEqual([]);
    await openLink('/account');

    await pressControl('Sign out');

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.join()).not.toMatch(new RegExp(`${TEST_PLACE_ID}|user@example.com`));
    expect(adapters.fileCache.listNames()).toEqual([]);
    expect(await adapters.secureStore.getItem('sandglass.session')).toBeNull();
  });

  it('leaves no unsent feedback or requested address for the next person', async () => {
    await renderAccount();
    saveFeedbackDraft('Unsent text');
    useSignInRequestStore.setState({ requestedEmail: 'user@example.com' });

    await pressControl('Sign out');

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.join()).not.toMatch(/Unsent text|user@example.com/);
  });

  it('revokes the session and leaves the account’s records', async () => {
    const { adapters } = await renderAccount();

    await pressControl('Sign out');

    expect(adapters.server.accounts.userIdsBySession.size).toBe(0);
    expect(getServerPlaces(adapters)).toHaveLength(1);
  });

  it('warns of unsent writes, and keeps them when cancelled', async () => {
    const { adapters } = await renderAccount();
    await setOnline(adapters, false);
    await renamePlace();
    adapters.requestConfirmation.mockResolvedValueOnce(false);

    await pressControl('Sign out');

    expect(adapters.requestConfirmation.mock.lastCall?.[0].message).toMatch(/1 change .* lost/);
    expect(useRecordStore.getState().queue).toHaveLength(1);
  });

  it('ignores a snapshot that arrives afterwards', async () => {
    const { adapters } = await renderAccount();
    adapters.server.intercept('GET /account/snapshot', (request, getSnapshot) => {
      const snapshot = getSnapshot(request);
      return new Promise((resolve) => setTimeout(() => resolve(snapshot), 5000));
    });
    await pressControl('Sync now');

    await pressControl('Sign out');
    await advanceTime(5000);

    expect(useRecordStore.getState()).toMatchObject(NO_RECORDS);
  });
});

describe('deleting the account', () => {
  it('deletes it on the server and signs out', async () => {
    const app = await renderAccount();

    await pressControl('Delete account');

    expect(getServerPlaces(app.adapters)).toEqual([]);
    expect(useSessionStore.getState().user).toBeNull();
    expect(app.getPathname()).toBe('/');
  });

  it('sends nothing when cancelled', async () => {
    const { adapters } = await renderAccount();
    adapters.requestConfirmation.mockResolvedValueOnce(false);

    await pressControl('Delete account');

    expect(adapters.server.listRequests('DELETE /account')).toEqual([]);
  });

  it('reports a failure and keeps the records', async () => {
    const { adapters } = await renderAccount();
    await setOnline(adapters, false);

    await pressControl('Delete account');

    expect(screen.getByText(/couldn’t delete your account/)).toBeOnTheScreen();
    expect(useRecordStore.getState().places).toHaveLength(1);
  });
});
