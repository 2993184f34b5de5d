import { useQuery } from '@tanstack/react-query';

import type { Tides } from '../../domain/forecast/types';
import type { TripDates } from '../../domain/records/trip';
import { unwrapResponse } from '../api/apiClient';
import { useIsOnline } from '../device/deviceStore';
import { useServices } from '../ServicesProvider';
import { createCachedQuery } from './cachedQuery';
import { toRemoteData, type RemoteData } from './remoteData';
import { getCacheFile, type Coordinates } from './responseCache';

/** Tides for dates that the forecast does not cover. Nothing is requested unless `isEnabled`. */
export function useTides(
  { lat, lon }: Coordinates,
  { startDate, endDate }: TripDates,
  isEnabled: boolean,
): RemoteData<Tides> {
  const { api, adapters } = useServices();
  const options = createCachedQuery<Tides>(
    adapters.fileCache,
    getCacheFile({ lat, lon }, 'tides', `-${startDate}-${endDate}`),
    () =>
      unwrapResponse(api.GET('/tides', { params: { query: { lat, lon, startDate, endDate } } })),
  );
  return toRemoteData(useQuery({ ...options, enabled: isEnabled }), useIsOnline());
}
