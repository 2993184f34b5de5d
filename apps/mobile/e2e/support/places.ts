import type { Place } from '../../src/domain/records/place';
import type { RoutineSettings } from '../../src/domain/records/routine';
import { buildPlace, buildRoutine } from '../../test/builders';

export const BEACHES = {
  carcavelos: { name: 'Praia de Carcavelos', lat: 38.679, lon: -9.336, timezone: 'Europe/Lisbon' },
  guincho: { name: 'Praia do Guincho', lat: 38.733, lon: -9.473, timezone: 'Europe/Lisbon' },
  tarifa: { name: 'Playa de Los Lances', lat: 36.028, lon: -5.621, timezone: 'Europe/Madrid' },
  biarritz: {
    name: 'Plage de la Côte des Basques',
    lat: 43.477,
    lon: -1.568,
    timezone: 'Europe/Paris',
  },
  bondi: { name: 'Bondi Beach', lat: -33.891, lon: 151.277, timezone: 'Australia/Sydney' },
  wannsee: { name: 'Strandbad Wannsee', lat: 52.439, lon: 13.177, timezone: 'Europe/Berlin' },
} satisfies Record<string, Partial<Place>>;

/** Places with new ids, each with the default routine changed by `routine`. */
export function buildRecords(beaches: Partial<Place>[], routine: Partial<RoutineSettings> = {}) {
  const places = beaches.map((beach, order) =>
    buildPlace({ id: crypto.randomUUID(), order, ...beach }),
  );
  return { places, routines: places.map(({ id }) => buildRoutine({ ...routine, placeId: id })) };
}
