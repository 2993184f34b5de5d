import type { UseQueryResult } from '@tanstack/react-query';

import { hasRefreshFailed } from './cachedQuery';

export type RemoteProblem = 'offline' | 'unavailable';

/** With no `data` and no `problem`, the first request is under way. */
export interface RemoteData<Data> {
  data: Data | undefined;
  problem: RemoteProblem | null;
  isFetching: boolean;
  retry: () => void;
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
