import type { UseQueryResult } from '@tanstack/react-query';

import { hasRefreshFailed } from './cachedQuery';

export type RemoteProblem = 'offline' | 'unavailable';

export interface RemoteStatus {
  problem: RemoteProblem | null;
  isFetching: boolean;
  retry: () => void;
}

/** With no `data` and no `problem`, the first request is under way. */
export interface RemoteData<Data> extends RemoteStatus {
  data: Data | undefined;
}

export function toRemoteData<Data extends object>(
  query: UseQueryResult<Data>,
  isOnline: boolean,
): RemoteData<Data> {
  // A retry without data resets `error`, but the problem stands until a response arrives.
  const hasFailed = query.isError || (query.isPending && query.errorUpdateCount > 0);
  const onlineProblem = hasFailed || hasRefreshFailed(query.data) ? 'unavailable' : null;
  return {
    data: query.data,
    problem: isOnline ? onlineProblem : 'offline',
    isFetching: query.isFetching,
    retry: () => void query.refetch(),
  };
}
