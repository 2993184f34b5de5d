import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { buildPlace, buildRoutine, TEST_PLACE_ID } from '../../../test/builders';
import { createTestAdapters, type TestAdapters } from '../../../test/createTestAdapters';
import { TEST_USER } from '../../../test/FakeAccountApi';
import { buildErrorResponse } from '../../../test/FakeServer';
import { pressControl } from '../../../test/interactions';
import { NO_RECORDS, renderApp, restartApp, type RenderOptions } from '../../../test/renderApp';
import { openLink, requestLink } from '../../../test/signIn';
import { useSessionStore } from '../../services/session/sessionStore';
import { useRecordStore } from '../../services/storage/recordStore';

const OTHER_EMAIL = 'other@example.com';

function createLink({ server }: TestAdapters, email = TEST_USER.email): string {
  return `/sign-in?token=${server.accounts.createSignInToken(email)}`;
}

function buildAccountRecords(placeCount: number) {
  const places = Array.from({ length: placeCount }, (_, order) =>
    buildPlace({ id: `place-${order}`, name: `Beach ${order}`, order }),
  );
  return {
    places,
    routines: places.map(({ id }, index) => buildRoutine({ placeId: id, stayMin: 60 + index })),
  };
}

describe('opening a requested link', () => {
  it('acceptance check 9: restores 3 places and their routines on a new install', async () => {
    const { adapters } = await requestLink({ records: NO_RECORDS });
    const records = buildAccountRecords(3);
    adapters.server.accounts.seedRecords(records);

    await openLink(createLink(adapters));

    expect(useRecordStore.getState()).toMatchObject(records);
  });

  it('returns to the screen that started the sign-in', async () => {
    const app = await requestLink();

    await openLink(createLink(app.adapters));

    expect(app.getPathname()).toBe('/');
  });

  it('adds the guest’s place to the account', async () => {
    const { adapters } = await requestLink();
    adapters.server.accounts.seedRecords(buildAccountRecords(2));

    await openLink(createLink(adapters));

    expect(adapters.server.accounts.getAccount().records.routines).toHaveLength(3);
  });

  it('keeps the guest’s place selected', async () => {
    const { adapters } = await requestLink({ records: { places: [buildPlace({ order: 5 })] } });
    adapters.server.accounts.seedRecords(buildAccountRecords(2));

    await openLink(createLink(adapters));

    expect(screen.getByRole('button', { name: /Praia de Carcavelos/ })).toBeOnTheScreen();
  });

  it('says that the places are not restored yet when the first sync fails', async () => {
    const { adapters } = await requestLink({ records: NO_RECORDS });
    adapters.server.handlers['GET /account/snapshot'] = () => buildErrorResponse(503, 'ANY');

    await openLink(createLink(adapters));

    expect(screen.getByText(/couldn’t fetch your account’s places/)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-01T00:00:00.000Z', 'Praia de Carcavelos'],
    ['2027-06-10T00:00:00.000Z', 'In the account'],
  ])(
    'keeps the newer place when the account’s version of its id dates from %s',
    async (updatedAt, expectedName) => {
      const { adapters } = await requestLink();
      adapters.server.accounts.seedRecords({
        places: [buildPlace({ name: 'In the account', updatedAt })],
      });

      await openLink(createLink(adapters));

      expect(useRecordStore.getState().places).toMatchObject([{ name: expectedName }]);
    },
  );

  it('keeps the guest’s place on the phone when the account is full, and says so', async () => {
    const { adapters } = await requestLink();
    adapters.server.accounts.seedRecords(buildAccountRecords(50));

    await openLink(createLink(adapters));

    expect(useRecordStore.getState().routines.at(-1)?.placeId).toBe(TEST_PLACE_ID);
    expect(
      screen.getByText(/already has 50 places, so Praia de Carcavelos stays/),
    ).toBeOnTheScreen();
  });

  it('asks nothing when the app was killed after the request', async () => {
    const app = await requestLink();

    await restartApp(app, createLink(app.adapters));

    expect(useSessionStore.getState().user).toEqual(TEST_USER);
  });

  it('can be retried when the server was unreachable', async () => {
    const { adapters } = await requestLink();
    adapters.server.isReachable = false;
    await openLink(createLink(adapters));
    adapters.server.isReachable = true;

    await pressControl('Retry');

    expect(useSessionStore.getState().user).toEqual(TEST_USER);
  });
});

describe('opening an unrequested link', () => {
  async function openOtherLink(options?: RenderOptions) {
    const adapters = createTestAdapters();
    await renderApp({ adapters, url: createLink(adapters, OTHER_EMAIL), ...options });
    return adapters.server;
  }

  it('names the address and uploads nothing', async () => {
    const server = await openOtherLink();

    expect(screen.getByLabelText(OTHER_EMAIL)).toBeOnTheScreen();
    expect(server.listRequests('PUT /places')).toEqual([]);
  });

  it('uploads the guest’s place after confirmation', async () => {
    const server = await openOtherLink();

    await pressControl('Yes, sign in');

    expect(server.accounts.getAccount(OTHER_EMAIL).records.places).toHaveLength(1);
  });

  it('revokes the session when declined', async () => {
    const server = await openOtherLink();

    await pressControl('Cancel');

    expect(server.accounts.userIdsBySession.size).toBe(0);
    expect(useSessionStore.getState().user).toBeNull();
  });

  it('gives the next account none of the current one’s records', async () => {
    const server = await openOtherLink({ isSignedIn: true });

    await pressControl('Yes, sign in');

    expect(useRecordStore.getState()).toMatchObject({ places: [], owner: { email: OTHER_EMAIL } });
    expect(server.listRequests('PUT /places')).toEqual([]);
  });
});

describe('an expired link', () => {
  it('leads to the form', async () => {
    await renderApp({ url: '/sign-in?token=expired' });
    expect(screen.getByText('Link expired, request a new one')).toBeOnTheScreen();

    await pressControl('Request a new link');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('leaves a signed-in person signed in', async () => {
    await renderApp({ url: '/sign-in?token=expired', isSignedIn: true });

    expect(screen.getByText('You’re already signed in')).toBeOnTheScreen();
  });
});

describe('the stored session', () => {
  it('is in the secure store and not in AsyncStorage', async () => {
    const { adapters } = await requestLink();
    await openLink(createLink(adapters));
    const sessionToken = String(useSessionStore.getState().sessionToken);

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(await adapters.secureStore.getItem('sandglass.session')).toContain(sessionToken);
    expect(entries.join()).not.toContain(sessionToken);
  });

  it('is deleted when the keychain outlives a reinstall', async () => {
    const app = await renderApp({ isSignedIn: true });
    await AsyncStorage.clear();

    await restartApp(app);

    expect(useSessionStore.getState()).toEqual({ user: null, sessionToken: null });
    expect(await app.adapters.secureStore.getItem('sandglass.session')).toBeNull();
  });

  it('asks for sign-in and keeps the records when the keychain fails', async () => {
    const app = await renderApp({ isSignedIn: true });
    app.adapters.secureStore.getItem = () => Promise.reject(new Error('The keychain is locked'));

    await restartApp(app, '/account');

    expect(screen.getByText('Sign in again to sync')).toBeOnTheScreen();
    expect(useRecordStore.getState().places).toHaveLength(1);
  });
});
