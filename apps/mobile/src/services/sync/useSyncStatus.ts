import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../device/deviceStore';
import { useServices } from '../ServicesProvider';
import { useSessionStore } from '../session/sessionStore';
import { useRecordStore } from '../storage/recordStore';
import { createSyncQuery } from './syncQuery';

export type SyncStatus =
  'guest' | 'signInRequired' | 'offline' | 'failed' | 'syncing' | 'rejected' | 'synced';

export function useSyncStatus(): SyncStatus {
  const { user, sessionToken } = useSessionStore();
  const isOnline = useIsOnline();
  const hasRejectedWrites = useRecordStore((state) => state.rejectedWrites.length > 0);
  const { isFetching, isError } = useQuery({
    ...createSyncQuery(useServices(), sessionToken),
    enabled: false,
  });

  if (!user) return 'guest';
  if (!sessionToken) return 'signInRequired';
  if (!isOnline) return 'offline';
  if (isFetching) return 'syncing';
  if (isError) return 'failed';
  return hasRejectedWrites ? 'rejected' : 'synced';
}
