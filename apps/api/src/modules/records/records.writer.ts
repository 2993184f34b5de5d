import { HttpStatus, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { InjectDatabase, type Database, type Transaction } from '../../common/database/database.js';
import { ApiError } from '../../common/http/api-error.js';
import { lockUser } from '../auth/lock-user.js';
import type { PlaceInput } from './place.schema.js';
import { clampToNow, prepareRows } from './prepare-rows.js';
import {
  findDeletedIds,
  insertTombstones,
  selectPlaces,
  selectReminders,
  selectRoutines,
  selectTrips,
  upsertNewerRows,
} from './record-queries.js';
import { createPlaceNotFoundError } from './records.reader.js';
import { places, reminders, routines, trips } from './records.table.js';
import type { Reminder } from './reminder.schema.js';
import type { Routine } from './routine.schema.js';
import type { Trip } from './trip.schema.js';

export const MAX_PLACE_COUNT = 50;
export const MAX_TRIP_COUNT = 1000;

/** Drops the rows of deleted places, and throws 404 for a place that the owner never had. */
async function keepRowsOfLivePlaces<Row extends { placeId: string }>(
  transaction: Transaction,
  ownerId: string,
  rows: Row[],
): Promise<Row[]> {
  const deletedIds = await findDeletedIds(
    transaction,
    ownerId,
    'place',
    rows.map(({ placeId }) => placeId),
  );
  const liveIds = new Set((await selectPlaces(transaction, ownerId)).map(({ id }) => id));
  const liveRows = rows.filter(({ placeId }) => !deletedIds.has(placeId));
  const orphanRow = liveRows.find(({ placeId }) => !liveIds.has(placeId));
  if (orphanRow) throw createPlaceNotFoundError(orphanRow.placeId);
  return liveRows;
}

/**
 * Each method is atomic and idempotent. A put ignores records that are older than the stored ones
 * or deleted, and returns all of the owner's records of that kind.
 */
@Injectable()
export class RecordsWriter {
  constructor(@InjectDatabase() private readonly database: Database) {}

  putPlaces(ownerId: string, records: PlaceInput[]) {
    return this.runLocked(ownerId, async (transaction) => {
      const deletedIds = await findDeletedIds(
        transaction,
        ownerId,
        'place',
        records.map(({ id }) => id),
      );
      const rows = prepareRows(ownerId, records, ({ id }) => id)
        .filter(({ id }) => !deletedIds.has(id))
        .map((row) => ({ ...row, createdAt: clampToNow(row.createdAt) }));
      await upsertNewerRows(transaction, places, rows);

      const storedPlaces = await selectPlaces(transaction, ownerId);
      if (storedPlaces.length > MAX_PLACE_COUNT) {
        throw new ApiError(
          HttpStatus.CONFLICT,
          'PLACE_LIMIT_REACHED',
          `An account can hold ${MAX_PLACE_COUNT} places.`,
        );
      }
      return storedPlaces;
    });
  }

  putRoutines(ownerId: string, records: Routine[]) {
    return this.runLocked(ownerId, async (transaction) => {
      const rows = prepareRows(ownerId, records, ({ placeId }) => placeId);
      await upsertNewerRows(
        transaction,
        routines,
        await keepRowsOfLivePlaces(transaction, ownerId, rows),
      );
      return selectRoutines(transaction, ownerId);
    });
  }

  putReminders(ownerId: string, records: Reminder[]) {
    return this.runLocked(ownerId, async (transaction) => {
      const rows = prepareRows(ownerId, records, ({ placeId }) => placeId);
      await upsertNewerRows(
        transaction,
        reminders,
        await keepRowsOfLivePlaces(transaction, ownerId, rows),
      );
      return selectReminders(transaction, ownerId);
    });
  }

  putTrips(ownerId: string, records: Trip[]) {
    return this.runLocked(ownerId, async (transaction) => {
      const deletedIds = await findDeletedIds(
        transaction,
        ownerId,
        'trip',
        records.map(({ id }) => id),
      );
      const rows = prepareRows(ownerId, records, ({ id }) => id).filter(
        ({ id }) => !deletedIds.has(id),
      );
      await upsertNewerRows(
        transaction,
        trips,
        await keepRowsOfLivePlaces(transaction, ownerId, rows),
      );

      const storedTrips = await selectTrips(transaction, ownerId);
      if (storedTrips.length > MAX_TRIP_COUNT) {
        throw new ApiError(
          HttpStatus.CONFLICT,
          'TRIP_LIMIT_REACHED',
          `An account can hold ${MAX_TRIP_COUNT} trips.`,
        );
      }
      return storedTrips;
    });
  }

  /** An unknown id gets a tombstone too: the request that creates it may still be in transit. */
  deletePlace(ownerId: string, id: string): Promise<void> {
    return this.runLocked(ownerId, async (transaction) => {
      const deletedTrips = await transaction
        .delete(trips)
        .where(and(eq(trips.ownerId, ownerId), eq(trips.placeId, id)))
        .returning({ id: trips.id });
      await insertTombstones(
        transaction,
        ownerId,
        'trip',
        deletedTrips.map((trip) => trip.id),
      );
      await transaction.delete(places).where(and(eq(places.ownerId, ownerId), eq(places.id, id)));
      await insertTombstones(transaction, ownerId, 'place', [id]);
    });
  }

  deleteTrip(ownerId: string, id: string): Promise<void> {
    return this.runLocked(ownerId, async (transaction) => {
      await transaction.delete(trips).where(and(eq(trips.ownerId, ownerId), eq(trips.id, id)));
      await insertTombstones(transaction, ownerId, 'trip', [id]);
    });
  }

  private runLocked<Result>(
    ownerId: string,
    write: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      await lockUser(transaction, ownerId);
      return write(transaction);
    });
  }
}
