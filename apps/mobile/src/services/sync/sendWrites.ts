import { unwrapResponse, type ApiClient } from '../api/apiClient';
import type { PutWrite, RecordWrite } from './recordWrites';

const MAX_BATCH_SIZE = 100;

/** The leading writes of a non-empty `queue` that fit one request: a deletion, or puts of a kind. */
export function takeBatch(queue: RecordWrite[]): RecordWrite[] {
  const [{ kind }] = queue;
  const candidates = queue.slice(
    0,
    kind === 'placeDeletion' || kind === 'tripDeletion' ? 1 : MAX_BATCH_SIZE,
  );
  const endIndex = candidates.findIndex((write) => write.kind !== kind);
  return endIndex < 0 ? candidates : candidates.slice(0, endIndex);
}

/** Sends a batch from `takeBatch`. The server applies all of it or none. */
export function sendWrites(api: ApiClient, batch: RecordWrite[]): Promise<unknown> {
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
