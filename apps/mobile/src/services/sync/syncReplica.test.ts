import { buildPlace, buildRoutine, TEST_NOW, TEST_PLACE_ID } from '../../../test/builders';
import { FakeAccountApi, TEST_USER } from '../../../test/FakeAccountApi';
import { buildErrorResponse, FakeServer } from '../../../test/FakeServer';
import { SimulatedPhone } from '../../../test/sync/SimulatedPhone';
import { assertTwoPhonesConverge } from '../../../test/sync/twoPhoneProperty';
import { DEFAULT_ROUTINE } from '../../domain/records/routine';
import { HOUR_MS } from '../../domain/time/instant';

function buildPlaces(placeCount: number) {
  return Array.from({ length: placeCount }, (_, order) =>
    buildPlace({ id: `place-${order}`, name: `Beach ${order}`, order }),
  );
}

/** A server whose account holds `places`, and two phones that have restored them. */
async function createSetup(places = [buildPlace()]) {
  const server = new FakeServer();
  const accounts = new FakeAccountApi(server);
  accounts.seedRecords({ places, routines: places.map(({ id }) => buildRoutine({ placeId: id })) });
  const createPhone = () =>
    new SimulatedPhone(server, { user: TEST_USER, sessionToken: accounts.createSession() });
  const [phone, otherPhone] = [createPhone(), createPhone()];
  await Promise.all([phone.sync(), otherPhone.sync()]);
  server.requests.length = 0;
  return { server, accounts, phone, otherPhone, createPhone };
}

function listRoutes(server: FakeServer): string[] {
  return server.requests.map(({ route }) => route);
}

/** Makes the server refuse any batch of places that contains the name "Refused". */
function refusePlaceName(server: FakeServer) {
  server.intercept('PUT /places', (request, putPlaces) =>
    JSON.stringify(request.body).includes('Refused')
      ? buildErrorResponse(400, 'VALIDATION_FAILED')
      : putPlaces(request),
  );
}

beforeEach(() => void jest.useFakeTimers({ now: TEST_NOW }));

it('converges two phones through random edits, faults and restarts', async () => {
  async function createPhones() {
    const { phone, otherPhone } = await createSetup([]);
    return [phone, otherPhone] as const;
  }
  await assertTwoPhonesConverge(
    { createPhones, advanceClock: () => jest.advanceTimersByTime(1000) },
    150,
  );
});

describe('requests', () => {
  it('restores 50 places in one request', async () => {
    const { server, createPhone } = await createSetup(buildPlaces(50));
    const newPhone = createPhone();

    await newPhone.sync();

    expect(newPhone.state.routines).toHaveLength(50);
    expect(listRoutes(server)).toEqual(['GET /account/snapshot']);
  });

  it('uploads a reordering of 50 places in one request', async () => {
    const { server, phone } = await createSetup(buildPlaces(50));
    phone.state.reorderPlaces(['place-49']);

    await phone.sync();

    expect(server.listRequests('PUT /places')).toHaveLength(1);
  });

  it('replays the queue in order after a restart', async () => {
    const { server, phone } = await createSetup();
    phone.state.deletePlace(TEST_PLACE_ID);
    const { id } = phone.state.addPlace(buildPlace(), DEFAULT_ROUTINE);
    phone.state.saveTrip({ placeId: id, startDate: '2027-07-01', endDate: '2027-07-02' });
    phone.restart();

    await phone.sync();

    expect(listRoutes(server)).toEqual([
      `DELETE /places/${TEST_PLACE_ID}`,
      'PUT /places',
      'PUT /routines',
      'PUT /trips',
      'GET /account/snapshot',
    ]);
  });

  it('keeps the identity of records that a sync does not change', async () => {
    const { phone } = await createSetup();
    const { places } = phone.state;

    await phone.sync();

    expect(phone.state.places).toBe(places);
  });

  it.each([401, 408, 429, 500, 503])('keeps the queue after status %i', async (status) => {
    const { server, phone } = await createSetup();
    server.handlers['PUT /places'] = () => buildErrorResponse(status, 'ANY');
    phone.state.renamePlace(TEST_PLACE_ID, 'Guincho');

    await phone.sync();

    expect(phone.state.queue).toHaveLength(1);
  });
});

describe('a wrong clock', () => {
  it('does not lose the later edit of a phone that is an hour behind', async () => {
    const { accounts, phone } = await createSetup();
    accounts.clockOffsetMs = HOUR_MS;
    await phone.sync();
    const updatedAt = new Date(Date.now() + HOUR_MS).toISOString();
    accounts.seedRecords({ places: [buildPlace({ name: 'Earlier', updatedAt })] });
    jest.advanceTimersByTime(1000);

    phone.state.renamePlace(TEST_PLACE_ID, 'Later');
    await phone.sync();

    expect(phone.state.places[0]?.name).toBe('Later');
  });

  it('does not let the earlier edit of a phone that is an hour ahead win', async () => {
    const { accounts, phone } = await createSetup();
    accounts.clockOffsetMs = -HOUR_MS;
    await phone.sync();
    phone.state.renamePlace(TEST_PLACE_ID, 'Earlier');
    jest.advanceTimersByTime(1000);
    const updatedAt = new Date(Date.now() - HOUR_MS).toISOString();
    accounts.seedRecords({ places: [buildPlace({ name: 'Later', updatedAt })] });
    jest.advanceTimersByTime(1000);

    await phone.sync();

    expect(phone.state.places[0]?.name).toBe('Later');
  });

  it('applies an edit after the clock was set back', async () => {
    const { phone } = await createSetup();
    phone.state.renamePlace(TEST_PLACE_ID, 'First');
    jest.setSystemTime(Date.now() - HOUR_MS);

    phone.state.renamePlace(TEST_PLACE_ID, 'Second');

    expect(phone.state.places[0]?.name).toBe('Second');
  });
});

describe('a rejected write', () => {
  async function createRejection() {
    const setup = await createSetup(buildPlaces(2));
    refusePlaceName(setup.server);
    setup.phone.state.renamePlace('place-0', 'Refused');
    setup.phone.state.renamePlace('place-1', 'Accepted');
    await setup.phone.sync();
    return setup;
  }

  it('does not block later writes', async () => {
    const { otherPhone } = await createRejection();

    await otherPhone.sync();

    expect(otherPhone.state.places.map(({ name }) => name)).toEqual(['Beach 0', 'Accepted']);
  });

  it('stays on the phone through restarts and syncs', async () => {
    const { phone } = await createRejection();

    phone.restart();
    await phone.sync();

    expect(phone.state.places[0]?.name).toBe('Refused');
    expect(phone.state.rejectedWrites).toMatchObject([{ code: 'VALIDATION_FAILED' }]);
  });

  it('is cleared by a new edit of the record', async () => {
    const { phone } = await createRejection();

    phone.state.renamePlace('place-0', 'Corrected');

    expect(phone.state.rejectedWrites).toEqual([]);
  });

  it('does not bring back a place that another phone deleted', async () => {
    const { phone, otherPhone } = await createRejection();
    otherPhone.state.deletePlace('place-0');
    await otherPhone.sync();

    await phone.sync();

    expect(phone.state.places.map(({ id }) => id)).toEqual(['place-1']);
  });
});

describe('a 51st place', () => {
  async function createFullAccount() {
    const setup = await createSetup(buildPlaces(50));
    const { id } = setup.phone.state.addPlace(buildPlace(), DEFAULT_ROUTINE);
    await setup.phone.sync();
    return { ...setup, placeId: id };
  }

  it('keeps its routine on the phone after a rename', async () => {
    const { phone, placeId } = await createFullAccount();

    phone.state.renamePlace(placeId, 'Renamed');
    await phone.sync();

    expect(phone.state.routines.at(-1)?.placeId).toBe(placeId);
  });

  it('is uploaded with its routine once another phone deletes a place', async () => {
    const { phone, otherPhone, placeId } = await createFullAccount();
    otherPhone.state.deletePlace('place-0');
    await otherPhone.sync();

    await phone.sync();
    await otherPhone.sync();

    expect(otherPhone.state.routines.at(-1)?.placeId).toBe(placeId);
    expect(phone.state.rejectedWrites).toEqual([]);
  });

  it('is not sent again while the account is full', async () => {
    const { server, phone } = await createFullAccount();
    server.requests.length = 0;

    await phone.sync();

    expect(listRoutes(server)).toEqual(['GET /account/snapshot']);
  });
});
