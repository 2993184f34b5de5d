import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_TRIP_COUNT } from '../../../src/modules/records/records.writer.js';
import { putRecords, signIn, signInWithPlace } from '../../support/accounts.js';
import {
  buildAccountRecords,
  buildPlace,
  buildPlaces,
  buildReminder,
  buildRoutine,
  buildTrip,
  EARLIER,
  LATER,
} from '../../support/record-builders.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer();

const NO_RECORDS = { places: [], routines: [], trips: [], reminders: [] };

const RECORD_KINDS = [
  { route: 'places', edit: { name: 'Guincho' } },
  { route: 'routines', edit: { stayMin: 90 } },
  { route: 'trips', edit: { endDate: '2027-07-20' } },
  { route: 'reminders', edit: { enabled: false } },
] as const;

async function createAccount() {
  const user = await signIn(server);
  const records = buildAccountRecords(1);
  await putRecords(user, records);
  return {
    user,
    records,
    placeId: String(records.places[0]?.id),
    tripId: String(records.trips[0]?.id),
  };
}

describe.each(RECORD_KINDS)('/$route', ({ route, edit }) => {
  it('stores a newer edit', async () => {
    const { user, records } = await createAccount();
    const editedRecord = { ...records[route][0], ...edit, updatedAt: LATER };

    await putRecords(user, { [route]: [editedRecord] });

    expect((await user.request.get(`/${route}`)).body).toMatchObject([editedRecord]);
  });

  it('ignores an older edit', async () => {
    const { user, records } = await createAccount();

    const { body } = await user.request
      .put(`/${route}`)
      .send([{ ...records[route][0], ...edit, updatedAt: EARLIER }]);

    expect(body).toMatchObject(records[route]);
  });

  it('keeps the newest of two versions in one request', async () => {
    const { user, records } = await createAccount();
    const editedRecord = { ...records[route][0], ...edit, updatedAt: LATER };

    const { body } = await user.request.put(`/${route}`).send([editedRecord, ...records[route]]);

    expect(body).toMatchObject([editedRecord]);
  });

  it('clamps a future updatedAt to the server’s clock', async () => {
    const { user, records } = await createAccount();

    const { body } = await user.request
      .put(`/${route}`)
      .send([{ ...records[route][0], ...edit, updatedAt: '2999-01-01T00:00:00Z' }]);

    expect(body).toMatchObject([edit]);
    expect(Date.parse(body[0].updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('deletes nothing on PUT', async () => {
    const { user, records } = await createAccount();

    const { body } = await user.request.put(`/${route}`).send([]);

    expect(body).toMatchObject(records[route]);
  });

  it('ignores a newer edit after the place was deleted', async () => {
    const { user, records, placeId } = await createAccount();
    await user.request.delete(`/places/${placeId}`).expect(204);

    await user.request
      .put(`/${route}`)
      .send([{ ...records[route][0], updatedAt: LATER }])
      .expect(200, []);
  });

  it('hides the records from another user', async () => {
    await createAccount();
    const otherUser = await signIn(server);

    await otherUser.request.get(`/${route}`).expect(200, []);
  });

  it('is unchanged when another user puts the same id', async () => {
    const { user, records } = await createAccount();
    const otherUser = await signIn(server);

    await otherUser.request
      .put(`/${route}`)
      .send([{ ...records[route][0], ...edit, ownerId: user.id, updatedAt: LATER }]);

    expect((await user.request.get(`/${route}`)).body).toMatchObject(records[route]);
  });
});

describe('GET /account/snapshot', () => {
  it('acceptance check 9: a new session restores 3 places with their routines', async () => {
    const user = await signIn(server);
    const { places, routines } = buildAccountRecords(3);
    await putRecords(user, { places, routines });

    const { body } = await (await signIn(server, user.email)).request.get('/account/snapshot');

    expect(body.places).toEqual(places.map((place) => ({ ...place, ownerId: user.id })));
    expect(body.routines).toEqual(expect.arrayContaining(routines));
  });

  it('holds nothing of another user', async () => {
    await createAccount();

    const { body } = await (await signIn(server)).request.get('/account/snapshot');

    expect(body).toMatchObject(NO_RECORDS);
  });
});

describe('deletion', () => {
  it('removes a place with its routine, trips and reminder', async () => {
    const { user, placeId } = await createAccount();

    await user.request.delete(`/places/${placeId}`).expect(204);

    expect((await user.request.get('/account/snapshot')).body).toMatchObject(NO_RECORDS);
  });

  it('is listed in the snapshot', async () => {
    const { user, placeId, tripId } = await createAccount();

    await user.request.delete(`/places/${placeId}`);

    const { body } = await user.request.get('/account/snapshot');
    expect(new Set(body.deletedIds)).toEqual(new Set([placeId, tripId]));
  });

  it('can be repeated', async () => {
    const { user, placeId } = await createAccount();
    await user.request.delete(`/places/${placeId}`);

    await user.request.delete(`/places/${placeId}`).expect(204);
  });

  it('wins over a creation that arrives later, in any letter case', async () => {
    const user = await signIn(server);
    const id = randomUUID();
    await user.request.delete(`/places/${id}`);

    await user.request
      .put('/places')
      .send([buildPlace({ id: id.toUpperCase() })])
      .expect(200, []);
  });

  it('wins over a newer edit of a trip', async () => {
    const { user, placeId, tripId } = await createAccount();
    await user.request.delete(`/trips/${tripId}`).expect(204);

    await user.request
      .put('/trips')
      .send([buildTrip(placeId, { id: tripId, updatedAt: LATER })])
      .expect(200, []);
  });

  it('of a place wins over moving its trip to another place', async () => {
    const { user, placeId, tripId } = await createAccount();
    const otherPlace = buildPlace();
    await putRecords(user, { places: [otherPlace] });
    await user.request.delete(`/places/${placeId}`);

    await user.request
      .put('/trips')
      .send([buildTrip(otherPlace.id, { id: tripId, updatedAt: LATER })])
      .expect(200, []);
  });

  it.each(['places', 'trips'] as const)('by another user leaves /%s editable', async (route) => {
    const { user, records } = await createAccount();
    const otherUser = await signIn(server);
    const editedRecord = { ...records[route][0], updatedAt: LATER };

    await otherUser.request.delete(`/${route}/${records[route][0]?.id}`);

    expect((await user.request.get('/account/snapshot')).body).toMatchObject(records);
    expect((await user.request.put(`/${route}`).send([editedRecord])).body).toMatchObject([
      editedRecord,
    ]);
  });
});

describe('limits', () => {
  it('accepts exactly the free places among concurrent requests', async () => {
    const user = await signIn(server);
    await putRecords(user, { places: buildPlaces(48) });

    const responses = await Promise.all(
      buildPlaces(5).map((place) => user.request.put('/places').send([place])),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409]);
  });

  it('stores nothing of a request that exceeds 50 places', async () => {
    const user = await signIn(server);

    const { body } = await user.request.put('/places').send(buildPlaces(51)).expect(409);

    expect(body.error.code).toBe('PLACE_LIMIT_REACHED');
    await user.request.get('/places').expect(200, []);
  });

  it('accepts an edit in a full account', async () => {
    const user = await signIn(server);
    const places = buildPlaces(50);
    await putRecords(user, { places });

    await user.request
      .put('/places')
      .send([{ ...places[0], updatedAt: LATER }])
      .expect(200);
  });

  it('rejects a trip beyond MAX_TRIP_COUNT', async () => {
    const { user, place } = await signInWithPlace(server);
    for (let tripCount = 0; tripCount < MAX_TRIP_COUNT; tripCount += 200) {
      await putRecords(user, { trips: Array.from({ length: 200 }, () => buildTrip(place.id)) });
    }

    const { body } = await user.request
      .put('/trips')
      .send([buildTrip(place.id)])
      .expect(409);

    expect(body.error.code).toBe('TRIP_LIMIT_REACHED');
  });
});

it.each([
  ['routines', buildRoutine],
  ['trips', buildTrip],
  ['reminders', buildReminder],
])('PUT /%s responds 404 for another user’s place', async (route, buildRecord) => {
  const { place } = await signInWithPlace(server);
  const otherUser = await signIn(server);

  const { body } = await otherUser.request
    .put(`/${route}`)
    .send([buildRecord(place.id)])
    .expect(404);

  expect(body.error.code).toBe('PLACE_NOT_FOUND');
});
