import { randomUUID } from 'node:crypto';
import type { PlaceInput, PlaceSnapshot } from '../../src/modules/records/place.schema.js';
import type { Reminder } from '../../src/modules/records/reminder.schema.js';
import type { Routine, RoutineSnapshot } from '../../src/modules/records/routine.schema.js';
import type { Trip } from '../../src/modules/records/trip.schema.js';
import type { SharedPlanInput } from '../../src/modules/shared-plans/shared-plans.schemas.js';

export const EARLIER = '2025-06-01T09:00:00.000Z';
export const UPDATED_AT = '2025-06-01T10:00:00.000Z';
export const LATER = '2025-06-01T11:00:00.000Z';

const PLACE_SNAPSHOT: PlaceSnapshot = {
  name: 'Praia de Carcavelos',
  lat: 38.679,
  lon: -9.336,
  beachSourceId: null,
  timezone: 'Europe/Lisbon',
};

const ROUTINE_SNAPSHOT: RoutineSnapshot = {
  tidePref: 'nearLow',
  tempMinC: 20,
  tempMaxC: 30,
  windMinKmh: 0,
  windMaxKmh: 25,
  maxRainPct: 30,
  travelMin: 30,
  stayMin: 120,
  earliestLeaveTime: null,
  latestHomeTime: null,
  maxUvIndex: null,
  maxGustKmh: null,
  maxWaveM: null,
  windDirections: null,
};

export function buildPlace(overrides?: Partial<PlaceInput>): PlaceInput {
  return {
    ...PLACE_SNAPSHOT,
    id: randomUUID(),
    order: 0,
    createdAt: EARLIER,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildPlaces(placeCount: number): PlaceInput[] {
  return Array.from({ length: placeCount }, (_, order) => buildPlace({ order }));
}

export function buildRoutine(placeId: string, overrides?: Partial<Routine>): Routine {
  return { ...ROUTINE_SNAPSHOT, placeId, updatedAt: UPDATED_AT, ...overrides };
}

export function buildTrip(placeId: string, overrides?: Partial<Trip>): Trip {
  return {
    id: randomUUID(),
    placeId,
    startDate: '2027-07-01',
    endDate: '2027-07-14',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildReminder(placeId: string, overrides?: Partial<Reminder>): Reminder {
  return {
    placeId,
    enabled: true,
    leadMin: 15,
    date: '2027-07-03',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** A routine, a trip and a reminder for each place, keyed by route in the order to put them. */
export function buildAccountRecords(placeCount: number) {
  const places = buildPlaces(placeCount);
  return {
    places,
    routines: places.map(({ id }) => buildRoutine(id)),
    trips: places.map(({ id }) => buildTrip(id)),
    reminders: places.map(({ id }) => buildReminder(id)),
  };
}

export function buildSharedPlan(name = PLACE_SNAPSHOT.name): SharedPlanInput {
  return {
    placeSnapshot: { ...PLACE_SNAPSHOT, name },
    routineSnapshot: ROUTINE_SNAPSHOT,
    date: '2027-07-03',
  };
}
