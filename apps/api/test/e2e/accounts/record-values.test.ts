import { describe, expect, it } from 'vitest';
import { signInWithPlace } from '../../support/accounts.js';
import {
  buildPlace,
  buildReminder,
  buildRoutine,
  buildTrip,
} from '../../support/record-builders.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer();

const BUILDERS = {
  places: () => buildPlace({ order: -1 }),
  routines: buildRoutine,
  trips: buildTrip,
  reminders: buildReminder,
};
type Route = keyof typeof BUILDERS;

async function putRecord(route: Route, values: object) {
  const { user, place } = await signInWithPlace(server);
  return user.request.put(`/${route}`).send([{ ...BUILDERS[route](place.id), ...values }]);
}

describe('a record', () => {
  it.each<[Route, object]>([
    ['places', { name: '<script>"&' }],
    ['places', { name: 'x'.repeat(80), timezone: 'America/Argentina/Buenos_Aires' }],
    ['routines', { tempMinC: -10, tempMaxC: 45, windMinKmh: 0, windMaxKmh: 80 }],
    ['routines', { travelMin: 5, stayMin: 720 }],
    ['routines', { travelMin: 600, stayMin: 30 }],
    ['routines', { tempMinC: ((70 - 32) * 5) / 9, windMaxKmh: 17 * 1.609344 }],
    ['routines', { earliestLeaveTime: '08:30', latestHomeTime: '13:00', maxUvIndex: 6 }],
    ['routines', { maxGustKmh: 55.56, maxWaveM: 1.5, windDirections: ['W', 'SW'] }],
    ['trips', { startDate: '2027-03-01', endDate: '2027-04-29' }],
    ['trips', { startDate: '2027-03-01', endDate: '2027-03-01' }],
    ['reminders', { leadMin: 0, date: null }],
  ])('in /%s keeps the values %j', async (route, values) => {
    const { body } = await putRecord(route, values);

    expect(body[0]).toMatchObject(values);
  });

  it.each<[Route, string, unknown]>([
    ['places', 'id', 'not-a-uuid'],
    ['places', 'name', '  '],
    ['places', 'name', 'x'.repeat(81)],
    ['places', 'name', 'a\0b'],
    ['places', 'lat', 91],
    ['places', 'lon', -181],
    ['places', 'timezone', 'Europe/Atlantis'],
    ['places', 'order', 2 ** 31],
    ['places', 'updatedAt', '0000-01-01T00:00:00Z'],
    ['routines', 'tidePref', 'slack'],
    ['routines', 'tempMinC', -11],
    ['routines', 'tempMaxC', 46],
    ['routines', 'tempMinC', 31],
    ['routines', 'windMinKmh', -1],
    ['routines', 'windMaxKmh', 81],
    ['routines', 'windMinKmh', 26],
    ['routines', 'maxRainPct', 101],
    ['routines', 'travelMin', 4],
    ['routines', 'travelMin', 601],
    ['routines', 'stayMin', 29],
    ['routines', 'stayMin', 721],
    ['routines', 'earliestLeaveTime', '24:00'],
    ['routines', 'maxUvIndex', 16],
    ['routines', 'maxGustKmh', 151],
    ['routines', 'maxWaveM', 11],
    ['routines', 'windDirections', []],
    ['trips', 'endDate', '2027-06-30'],
    ['trips', 'endDate', '2027-08-30'],
    ['trips', 'startDate', '2027-02-30'],
    ['reminders', 'leadMin', 181],
    ['reminders', 'date', '0000-01-01'],
  ])('in /%s is rejected when %s is %j', async (route, field, value) => {
    const { status, body } = await putRecord(route, { [field]: value });

    expect([status, body.error.details[0].field]).toEqual([400, `0.${field}`]);
  });

  it('clears a personal limit that a newer routine omits', async () => {
    const { user, place } = await signInWithPlace(server);
    await user.request.put('/routines').send([buildRoutine(place.id, { maxUvIndex: 6 })]);

    const { body } = await user.request
      .put('/routines')
      .send([
        buildRoutine(place.id, { maxUvIndex: undefined, updatedAt: new Date().toISOString() }),
      ]);

    expect(body[0].maxUvIndex).toBeNull();
  });

  it('does not sync the device’s part of a reminder', async () => {
    const { body } = await putRecord('reminders', { notificationId: 'notification-1' });

    expect(body[0]).not.toHaveProperty('notificationId');
  });
});
