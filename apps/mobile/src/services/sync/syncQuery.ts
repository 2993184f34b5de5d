import { queryOptions, skipToken } from '@tanstack/react-query';

import { MINUTE_MS } from '../../domain/time/instant';
import { createApiClient } from '../api/apiClient';
import type { Services } from '../createServices';
import { expireSessionOn401 } from '../session/sessionPersistence';
import { useSessionStore } from '../session/sessionStore';
import { useRecordStore } from '../storage/recordStore';
import { syncReplica } from './syncReplica';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
export const RETRY_INTERVAL_MS = 20_000;

async function syncSession({ adapters }: Services, sessionToken: string): Promise<null> {
  const run = syncReplica({
    api: createApiClient(adapters.server, () => sessionToken),
    getReplica: useRecordStore.getState,
    updateReplica(update) {
      // A response that arrives after sign-out must not reach the next account's records.
      if (useSessionStore.getState().sessionToken !== sessionToken) {
        throw new Error('The session ended during the sync');
      }
      useRecordStore.setState(update);
    },
  });
  await expireSessionOn401(adapters.secureStore, sessionToken, run);
  return null;
}

/** As a query, syncs never overlap, and repeat on reconnect, on resume and on an interval. */
export function createSyncQuery(services: Services, sessionToken: string | null) {
  return queryOptions({
    queryKey: ['sync', sessionToken],
    queryFn: sessionToken ? () => syncSession(services, sessionToken) : skipToken,
    retry: false,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
  });
}

/** Starts a sync or joins the running one. Never rejects: `useSyncStatus` reports the outcome. */
export async function requestSync(services: Services): Promise<void> {
  const { sessionToken } = useSessionStore.getState();
  if (sessionToken)
    await services.queryClient.prefetchQuery(createSyncQuery(services, sessionToken));
}
