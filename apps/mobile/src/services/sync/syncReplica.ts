import { canAddPlace } from '../../domain/records/place';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { isClientError, type ApiError } from '../api/apiErrors';
import { getPlaceId, isPutWrite, type Records } from './recordWrites';
import {
  dequeueWrites,
  mergeSnapshot,
  rejectWrite,
  requeueRejectedWrites,
  type RejectedWrite,
  type Replica,
} from './replica';
import { sendWrites, takeBatch, type WriteBatch } from './sendWrites';

export interface SyncContext {
  /** Bound to one session. */
  api: ApiClient;
  getReplica: () => Replica;
  updateReplica: (update: (replica: Replica) => Replica) => void;
}

/** Unauthorized, request timeout and rate limit: these say nothing about the write itself. */
const RETRYABLE_STATUSES = [401, 408, 429];

function isRejection(error: unknown): error is ApiError {
  return isClientError(error) && !RETRYABLE_STATUSES.includes(error.status);
}

async function pushBatch(context: SyncContext, batch: WriteBatch): Promise<void> {
  try {
    await sendWrites(context.api, batch);
  } catch (error) {
    if (!isRejection(error)) throw error;
    if (batch.length === 1) {
      return context.updateReplica((replica) => rejectWrite(replica, batch[0], error.code));
    }
    // Sent singly, the acceptable writes of the batch get through.
    for (const write of batch) await pushBatch(context, [write]);
    return;
  }
  context.updateReplica((replica) => dequeueWrites(replica, batch));
}

/** The smallest correction that puts `serverTime` between the request and its response. */
function estimateClockOffset(serverTime: string, sentAtMs: number, receivedAtMs: number): number {
  const serverTimeMs = Date.parse(serverTime);
  return serverTimeMs - Math.min(Math.max(serverTimeMs, sentAtMs), receivedAtMs);
}

async function pushAndPull(context: SyncContext): Promise<Records> {
  const { api, getReplica, updateReplica } = context;
  for (let batch = takeBatch(getReplica().queue); batch; batch = takeBatch(getReplica().queue)) {
    await pushBatch(context, batch);
  }

  const sentAtMs = Date.now();
  const { serverTime, deletedIds, ...snapshot } = await unwrapResponse(
    api.GET('/account/snapshot'),
  );
  const syncedAtMs = Date.now();
  const clockOffsetMs = estimateClockOffset(serverTime, sentAtMs, syncedAtMs);
  updateReplica((replica) => ({
    ...mergeSnapshot(replica, snapshot, deletedIds),
    clockOffsetMs,
    syncedAtMs,
  }));
  return snapshot;
}

/** Whether `snapshot` shows that the reason for a rejection has gone. */
function isResolved({ write, code }: RejectedWrite, { places }: Records): boolean {
  if (code === 'PLACE_LIMIT_REACHED') return canAddPlace(places.length, true);
  return (
    code === 'PLACE_NOT_FOUND' &&
    isPutWrite(write) &&
    places.some(({ id }) => id === getPlaceId(write.record))
  );
}

/**
 * Replays the queue in order, then adopts the server's records. A write leaves the queue only when
 * the server has answered, so the run can fail or be killed at any point and simply be repeated.
 * Runs on one replica must not overlap.
 */
export async function syncReplica(context: SyncContext): Promise<void> {
  const snapshot = await pushAndPull(context);
  if (context.getReplica().rejectedWrites.some((rejected) => isResolved(rejected, snapshot))) {
    context.updateReplica(requeueRejectedWrites);
  }
  while (context.getReplica().queue.length > 0) await pushAndPull(context);
}
