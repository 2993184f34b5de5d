import { v4 as generateUuid } from 'uuid';
import { create } from 'zustand';
import { persist, type PersistOptions } from 'zustand/middleware';

import type { Place } from '../../domain/records/place';
import type { Reminder } from '../../domain/records/reminder';
import type { RoutineSettings } from '../../domain/records/routine';
import type { Trip } from '../../domain/records/trip';
import type { PutWrite, RecordWrite } from '../sync/recordWrites';
import { commitWrites, EMPTY_REPLICA, type Replica } from '../sync/replica';

export type NewPlace = Pick<Place, 'name' | 'lat' | 'lon' | 'beachSourceId' | 'timezone'>;

interface RecordActions {
  /** The caller checks `canAddPlace` first. */
  addPlace: (place: NewPlace, routine: RoutineSettings) => Place;
  renamePlace: (placeId: string, name: string) => void;
  reorderPlaces: (orderedPlaceIds: string[]) => void;
  /** Also deletes the place's routine, trips and reminder. */
  deletePlace: (placeId: string) => void;
  saveRoutine: (placeId: string, routine: RoutineSettings) => void;
  /** Adds the trip when it has no id. */
  saveTrip: (trip: Omit<Trip, 'id' | 'updatedAt'> & { id?: string }) => void;
  deleteTrip: (tripId: string) => void;
  saveReminder: (reminder: Omit<Reminder, 'updatedAt'>) => void;
}

export type RecordState = Replica & RecordActions;

/** Each action changes the records at once and, for a signed-in user, queues the write. */
export function createRecordStore(persistOptions: PersistOptions<RecordState>) {
  return create<RecordState>()(
    persist((set, get) => {
      /** The server's time, but always later than the version that the edit replaces. */
      function createTimestamp(replaced?: { updatedAt: string }): string {
        const earliestMs = replaced ? Date.parse(replaced.updatedAt) + 1 : 0;
        return new Date(Math.max(Date.now() + get().clockOffsetMs, earliestMs)).toISOString();
      }

      function commit(...writes: RecordWrite[]) {
        set((replica) => commitWrites(replica, writes));
      }

      function createPlaceEdit(place: Place, changes: Partial<Place>): PutWrite {
        return {
          kind: 'places',
          record: { ...place, ...changes, updatedAt: createTimestamp(place) },
        };
      }

      return {
        ...EMPTY_REPLICA,
        addPlace(newPlace, routine) {
          const { places, owner } = get();
          const updatedAt = createTimestamp();
          const order = (places.at(-1)?.order ?? -1) + 1;
          const id = generateUuid();
          const place = {
            ...newPlace,
            id,
            ownerId: owner?.id ?? null,
            order,
            createdAt: updatedAt,
            updatedAt,
          };
          commit(
            { kind: 'places', record: place },
            { kind: 'routines', record: { ...routine, placeId: id, updatedAt } },
          );
          return place;
        },
        renamePlace(placeId, name) {
          const place = get().places.find(({ id }) => id === placeId);
          if (place) commit(createPlaceEdit(place, { name }));
        },
        reorderPlaces(orderedPlaceIds) {
          const { places } = get();
          // A place that a sync added during the drag goes last.
          const placeIds = [...new Set([...orderedPlaceIds, ...places.map(({ id }) => id)])];
          const movedPlaces = places.filter(({ id, order }) => placeIds.indexOf(id) !== order);
          commit(
            ...movedPlaces.map((place) =>
              createPlaceEdit(place, { order: placeIds.indexOf(place.id) }),
            ),
          );
        },
        deletePlace: (id) => commit({ kind: 'placeDeletion', id }),
        saveRoutine(placeId, settings) {
          const updatedAt = createTimestamp(
            get().routines.find((item) => item.placeId === placeId),
          );
          commit({ kind: 'routines', record: { ...settings, placeId, updatedAt } });
        },
        saveTrip({ id = generateUuid(), ...fields }) {
          const updatedAt = createTimestamp(get().trips.find((trip) => trip.id === id));
          commit({ kind: 'trips', record: { ...fields, id, updatedAt } });
        },
        deleteTrip: (id) => commit({ kind: 'tripDeletion', id }),
        saveReminder(reminder) {
          const replaced = get().reminders.find(({ placeId }) => placeId === reminder.placeId);
          commit({
            kind: 'reminders',
            record: { ...reminder, updatedAt: createTimestamp(replaced) },
          });
        },
      };
    }, persistOptions),
  );
}
