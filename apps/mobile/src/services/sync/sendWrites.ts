import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { isPutWrite, type PutWrite, type RecordWrite } from './recordWrites';

const MAX_BATCH_SIZE = 100;

/** The writes of one request: a deletion, or puts of one kind. */
export type WriteBatch = [RecordWrite, ...RecordWrite[]];

/** The leading writes of `queue` that fit one request, or null if it is empty. */
export function takeBatch(queue: RecordWrite[]): WriteBatch | null {
  const [first, ...following] = queue.slice(0, MAX_BATCH_SIZE);
  if (!first) return null;
  if (!isPutWrite(first)) return [first];
  const endIndex = following.findIndex(({ kind }) => kind !== first.kind);
  return [first, ...(endIndex < 0 ? following : following.slice(0, endIndex))];
}

/** The server applies all of `batch` or none. */
export function sendWrites(api: ApiClient, batch: WriteBatch): Promise<unknown> {
  const [first] = batch;
  switch (first.kind) {
    case 'placeDeletion':
      return unwrapResponse(api.DELETE('/places/{id}', { params: { path: { id: first.id } } }));
    case 'tripDeletion':
      return unwrapResponse(api.DELETE('/trips/{id}', { params: { path: { id: first.id } } }));
    case 'places':
      return unwrapResponse(api.PUT('/places', { body: listRecords(batch, first) }));
    case 'routines':
      return unwrapResponse(api.PUT('/routines', { body: listRecords(batch, first) }));
    case 'trips':
      return unwrapResponse(api.PUT('/trips', { body: listRecords(batch, first) }));
    case 'reminders':
      return unwrapResponse(api.PUT('/reminders', { body: listRecords(batch, first) }));
  }
}

function listRecords<Write extends PutWrite>(
  batch: RecordWrite[],
  { kind }: Write,
): Write['record'][] {
  return batch.filter((write): write is Write => write.kind === kind).map(({ record }) => record);
}
