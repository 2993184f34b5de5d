import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../device/deviceStore';
import { useServices } from '../ServicesProvider';
import { useSessionStore } from '../session/sessionStore';
import { useRecordStore } from '../storage/recordStore';
import { createSyncQuery } from './syncQuery';

export type SyncStatus =
  'guest' | 'signInRequired' | 'offline' | 'failed' | 'syncing' | 'rejected' | 'synced';

/** `status` stays `failed` during a retry, so that a banner does not come and go. */
export function useSyncStatus(): { status: SyncStatus; isSyncing: boolean } {
  const { user, sessionToken } = useSessionStore();
  const isOnline = useIsOnline();
  const hasRejectedWrites = useRecordStore((state) => state.rejectedWrites.length > 0);
  const sync = useQuery({ ...createSyncQuery(useServices(), sessionToken), enabled: false });

  function getStatus(): SyncStatus {
    if (!user) return 'guest';
    if (!sessionToken) return 'signInRequired';
    if (!isOnline) return 'offline';
    if (sync.isError || sync.errorUpdatedAt > sync.dataUpdatedAt) return 'failed';
    if (sync.isFetching || sync.isPending) return 'syncing';
    return hasRejectedWrites ? 'rejected' : 'synced';
  }

  return { status: getStatus(), isSyncing: sync.isFetching };
}
