import { HttpStatus, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { InjectDatabase, type Database } from '../../common/database/database.js';
import { ApiError } from '../../common/http/api-error.js';
import type { Coordinates } from '../../common/schemas/coordinates.schema.js';
import { createUnauthorizedError, type Session } from '../auth/session.js';
import type { AccountSnapshot } from './account-snapshot.schema.js';
import {
  listDeletedIds,
  selectPlaces,
  selectReminders,
  selectRoutines,
  selectTrips,
} from './record-queries.js';
import { places } from './records.table.js';

export function createPlaceNotFoundError(placeId: string): ApiError {
  return new ApiError(
    HttpStatus.NOT_FOUND,
    'PLACE_NOT_FOUND',
    `The account has no place with id ${placeId}.`,
  );
}

@Injectable()
export class RecordsReader {
  /** Prepared, because every forecast request for a saved place runs it. */
  private readonly coordinatesQuery;

  constructor(@InjectDatabase() private readonly database: Database) {
    this.coordinatesQuery = database
      .select({ lat: places.lat, lon: places.lon })
      .from(places)
      .where(
        and(
          eq(places.ownerId, sql.placeholder('ownerId')),
          eq(places.id, sql.placeholder('placeId')),
        ),
      )
      .prepare('find_place_coordinates');
  }

  /** Reads all tables at one instant, so that no routine arrives without its place. */
  getSnapshot(ownerId: string): Promise<AccountSnapshot> {
    return this.database.transaction(
      async (transaction) => ({
        places: await selectPlaces(transaction, ownerId),
        routines: await selectRoutines(transaction, ownerId),
        trips: await selectTrips(transaction, ownerId),
        reminders: await selectReminders(transaction, ownerId),
        deletedIds: await listDeletedIds(transaction, ownerId),
        serverTime: new Date().toISOString(),
      }),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }

  listPlaces(ownerId: string) {
    return selectPlaces(this.database, ownerId).execute();
  }

  listRoutines(ownerId: string) {
    return selectRoutines(this.database, ownerId).execute();
  }

  listTrips(ownerId: string) {
    return selectTrips(this.database, ownerId).execute();
  }

  listReminders(ownerId: string) {
    return selectReminders(this.database, ownerId).execute();
  }

  /** Throws 401 without a `session`, and 404 if its user has no place with `placeId`. */
  async getPlaceCoordinates(session: Session | undefined, placeId: string): Promise<Coordinates> {
    if (!session) throw createUnauthorizedError();
    const [coordinates] = await this.coordinatesQuery.execute({ ownerId: session.userId, placeId });
    if (!coordinates) throw createPlaceNotFoundError(placeId);
    return coordinates;
  }
}
