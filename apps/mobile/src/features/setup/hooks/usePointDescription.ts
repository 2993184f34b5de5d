import { useQuery } from '@tanstack/react-query';

import type { Position } from '../../../domain/map/mercator';
import { unwrapResponse } from '../../../services/api/apiClient';
import { useIsOnline } from '../../../services/device/deviceStore';
import { toRemoteData } from '../../../services/forecast/remoteData';
import { useServices } from '../../../services/ServicesProvider';

/** The name, country and time zone at a position. */
export function usePointDescription({ lat, lon }: Position, isEnabled = true) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['point', lat, lon],
    queryFn: () => unwrapResponse(api.GET('/points', { params: { query: { lat, lon } } })),
    enabled: isEnabled,
    staleTime: Infinity,
  });
  return toRemoteData(query, useIsOnline());
}
