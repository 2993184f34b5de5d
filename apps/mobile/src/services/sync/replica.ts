import { replaceEqualDeep } from '@tanstack/react-query';

import type { components } from '../api/schema.generated';
import {
  applyWrite,
  comparePlaces,
  countChangedRecords,
  findStoredRecord,
  getRecordKey,
  isPutWrite,
  listCreationWrites,
  type Records,
  type RecordWrite,
} from './recordWrites';

export type User = components['schemas']['User'];

export interface RejectedWrite {
  write: RecordWrite;
  /** The API's error code. */
  code: string;
}

/**
 * The phone's copy of the data. Its records are the server's last snapshot with the rejected and
 * queued writes applied. It is stored as one value, so a record and its write are saved together.
 */
export interface Replica extends Records {
  /** The account that the records belong to; null for a guest. */
  owner: User | null;
  /** Writes that the server has not confirmed, oldest first. */
  queue: RecordWrite[];
  rejectedWrites: RejectedWrite[];
  /** What to add to the phone's clock to get the server's. */
  clockOffsetMs: number;
  /** By the phone's clock. Null until the first snapshot. */
  syncedAtMs: number | null;
}

export const EMPTY_REPLICA: Replica = {
  places: [],
  routines: [],
  trips: [],
  reminders: [],
  owner: null,
  queue: [],
  rejectedWrites: [],
  clockOffsetMs: 0,
  syncedAtMs: null,
};

/** A rejected write is obsolete once its record is deleted or has a newer version. */
function dropObsoleteRejections(replica: Replica): Replica {
  const rejectedWrites = replica.rejectedWrites.filter(
    ({ write }) =>
      !isPutWrite(write) || findStoredRecord(replica, write)?.updatedAt === write.record.updatedAt,
  );
  return { ...replica, rejectedWrites };
}

export function commitWrites(replica: Replica, writes: RecordWrite[]): Replica {
  const queue = replica.owner ? [...replica.queue, ...writes] : [];
  return dropObsoleteRejections({ ...replica, ...writes.reduce(applyWrite, replica), queue });
}

/** A guest's records are queued for upload, the same user keeps all, and another user gets none. */
export function assignOwner(replica: Replica, owner: User): Replica {
  if (!replica.owner) return { ...replica, owner, queue: listCreationWrites(replica) };
  return replica.owner.id === owner.id ? replica : { ...EMPTY_REPLICA, owner };
}

export function dequeueWrites(replica: Replica, writes: RecordWrite[]): Replica {
  return { ...replica, queue: replica.queue.filter((write) => !writes.includes(write)) };
}

/** Moves `write` out of the way of later ones. Its change stays on the phone. */
export function rejectWrite(replica: Replica, write: RecordWrite, code: string): Replica {
  const rejectedWrites = [...replica.rejectedWrites, { write, code }];
  return dropObsoleteRejections({ ...dequeueWrites(replica, [write]), rejectedWrites });
}

/** Places go first, because the write of a renamed place follows those of its routine and trips. */
function listUnconfirmedWrites({ rejectedWrites, queue }: Replica): RecordWrite[] {
  const writes = [...rejectedWrites.map(({ write }) => write), ...queue];
  return [
    ...writes.filter(({ kind }) => kind === 'places'),
    ...writes.filter(({ kind }) => kind !== 'places'),
  ];
}

export function requeueRejectedWrites(replica: Replica): Replica {
  return { ...replica, queue: listUnconfirmedWrites(replica), rejectedWrites: [] };
}

/** A deletion on another phone wins over this phone's unconfirmed edits. */
export function mergeSnapshot(replica: Replica, snapshot: Records, deletedIds: string[]): Replica {
  const merged = listUnconfirmedWrites(replica)
    .filter((write) => !isPutWrite(write) || !deletedIds.includes(getRecordKey(write.record)))
    .reduce(applyWrite, snapshot);
  // Unchanged records keep their identity, so a sync that brings nothing new renders nothing.
  return dropObsoleteRejections({
    ...replica,
    places: replaceEqualDeep(replica.places, [...merged.places].sort(comparePlaces)),
    routines: replaceEqualDeep(replica.routines, merged.routines),
    trips: replaceEqualDeep(replica.trips, merged.trips),
    reminders: replaceEqualDeep(replica.reminders, merged.reminders),
  });
}

export function countUnconfirmedChanges(replica: Replica): number {
  return countChangedRecords(listUnconfirmedWrites(replica));
}
