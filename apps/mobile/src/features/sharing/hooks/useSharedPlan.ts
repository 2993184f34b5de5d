import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '../../../services/api/apiClient';
import { isClientError } from '../../../services/api/apiErrors';
import type { components } from '../../../services/api/schema.generated';
import { useIsOnline } from '../../../services/device/deviceStore';
import { toRemoteData, type RemoteProblem } from '../../../services/forecast/remoteData';
import { useServices } from '../../../services/ServicesProvider';

export type SharedPlan = components['schemas']['SharedPlan'];
export type LinkProblem = 'expired' | 'unknown' | RemoteProblem;

/** A link that was cut short has a malformed token, which the server answers with 400. */
const PROBLEM_BY_STATUS: Partial<Record<number, LinkProblem>> = {
  400: 'unknown',
  404: 'unknown',
  410: 'expired',
};

/** With no `sharedPlan` and no `problem`, the request is under way. */
export function useSharedPlan(token: string) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['sharedPlan', token],
    queryFn: () =>
      unwrapResponse(api.GET('/shared-plans/{token}', { params: { path: { token } } })),
    // A snapshot never changes.
    staleTime: Infinity,
  });
  const { data, problem, isFetching, retry } = toRemoteData(query, useIsOnline());
  const refusal = isClientError(query.error) ? PROBLEM_BY_STATUS[query.error.status] : undefined;
  return { sharedPlan: data, problem: refusal ?? problem, isFetching, retry };
}
