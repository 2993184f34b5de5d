import type { Place } from '../../domain/records/place';
import type { Reminder } from '../../domain/records/reminder';
import type { Routine } from '../../domain/records/routine';
import type { Trip } from '../../domain/records/trip';

export interface Records {
  /** Sorted by `order`. */
  places: Place[];
  routines: Routine[];
  trips: Trip[];
  reminders: Reminder[];
}

export type PutWrite =
  | { kind: 'places'; record: Place }
  | { kind: 'routines'; record: Routine }
  | { kind: 'trips'; record: Trip }
  | { kind: 'reminders'; record: Reminder };

export type DeleteWrite = { kind: 'placeDeletion' | 'tripDeletion'; id: string };

/** One change. The phone applies it at once, and the server when the queue reaches it. */
export type RecordWrite = PutWrite | DeleteWrite;

type SyncedRecord = PutWrite['record'];

export function isPutWrite(write: RecordWrite): write is PutWrite {
  return 'record' in write;
}

/** A place has one routine and one reminder, so its id is their key. */
export function getRecordKey(record: SyncedRecord): string {
  return 'id' in record ? record.id : record.placeId;
}

export function getPlaceId(record: SyncedRecord): string {
  return 'placeId' in record ? record.placeId : record.id;
}

/** The version that `records` holds of the record that `write` puts. */
export function findStoredRecord(records: Records, write: PutWrite): SyncedRecord | undefined {
  const storedRecords: SyncedRecord[] = records[write.kind];
  return storedRecords.find((record) => getRecordKey(record) === getRecordKey(write.record));
}

/** The writes that create `records`, with each place before the records that refer to it. */
export function listCreationWrites({ places, routines, trips, reminders }: Records): PutWrite[] {
  return [
    ...places.map((record) => ({ kind: 'places', record }) as const),
    ...routines.map((record) => ({ kind: 'routines', record }) as const),
    ...trips.map((record) => ({ kind: 'trips', record }) as const),
    ...reminders.map((record) => ({ kind: 'reminders', record }) as const),
  ];
}

/** Two phones can assign the same `order`; the further keys make both show one sequence. */
export function comparePlaces(a: Place, b: Place): number {
  return (
    a.order - b.order || Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1)
  );
}

function upsertRecord<Item extends SyncedRecord>(items: Item[], record: Item): Item[] {
  const index = items.findIndex((item) => getRecordKey(item) === getRecordKey(record));
  return index < 0 ? [...items, record] : items.map((item, i) => (i === index ? record : item));
}

function applyPut(records: Records, write: PutWrite): Records {
  const storedRecord = findStoredRecord(records, write);
  if (storedRecord && Date.parse(storedRecord.updatedAt) >= Date.parse(write.record.updatedAt)) {
    return records;
  }
  if (write.kind === 'places') {
    return { ...records, places: upsertRecord(records.places, write.record).sort(comparePlaces) };
  }
  if (!records.places.some((place) => place.id === write.record.placeId)) return records;
  return {
    ...records,
    [write.kind]: upsertRecord<SyncedRecord>(records[write.kind], write.record),
  };
}

/** Applies `write` by the server's rules: the newer version wins, and children follow a place. */
export function applyWrite(records: Records, write: RecordWrite): Records {
  if (isPutWrite(write)) return applyPut(records, write);
  if (write.kind === 'tripDeletion') {
    return { ...records, trips: records.trips.filter((trip) => trip.id !== write.id) };
  }
  const isOfOtherPlace = (record: SyncedRecord) => getPlaceId(record) !== write.id;
  return {
    places: records.places.filter(isOfOtherPlace),
    routines: records.routines.filter(isOfOtherPlace),
    trips: records.trips.filter(isOfOtherPlace),
    reminders: records.reminders.filter(isOfOtherPlace),
  };
}

/** Several writes to one record count once. */
export function countChangedRecords(writes: RecordWrite[]): number {
  const keys = writes.map(
    (write) => `${write.kind} ${isPutWrite(write) ? getRecordKey(write.record) : write.id}`,
  );
  return new Set(keys).size;
}
