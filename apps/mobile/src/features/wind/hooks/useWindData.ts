import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { WindGrid } from '../../../domain/forecast/types';
import type { Place } from '../../../domain/records/place';
import { floorToHour, toEpochMs } from '../../../domain/time/instant';
import { createWindField, type WindField } from '../../../domain/wind/windField';
import { listWindHours, sliceWindGrid, type WindHour } from '../../../domain/wind/windHours';
import { unwrapResponse } from '../../../services/api/apiClient';
import { useNow } from '../../../services/device/clockStore';
import { useIsOnline } from '../../../services/device/deviceStore';
import { createCachedQuery } from '../../../services/forecast/cachedQuery';
import { toRemoteData, type RemoteData } from '../../../services/forecast/remoteData';
import { getCacheFile } from '../../../services/forecast/responseCache';
import { useForecast } from '../../../services/forecast/useForecast';
import { useServices } from '../../../services/ServicesProvider';

/** The map's hours. `grid`, `field` and `hours` share one hour index. */
export interface WindData {
  grid: WindGrid;
  field: WindField;
  hours: WindHour[];
  /** True when every cached hour has passed, and only the last one is left to show. */
  isExpired: boolean;
}

export function useWindData(place: Place): RemoteData<WindData> {
  const { api, adapters } = useServices();
  const { lat, lon } = place;
  const query = useQuery(
    createCachedQuery<WindGrid>(adapters.fileCache, getCacheFile(place, 'wind'), () =>
      unwrapResponse(api.GET('/wind-grid', { params: { query: { lat, lon } } })),
    ),
  );
  const remote = toRemoteData(query, useIsOnline());
  const forecast = useForecast(place).data;
  const currentHourMs = floorToHour(useNow());

  const data = useMemo(() => {
    if (!remote.data) return undefined;
    const grid = sliceWindGrid(remote.data, new Date(currentHourMs));
    const field = createWindField(grid);
    const hours = listWindHours(grid.times, field, { lat, lon }, forecast);
    return { grid, field, hours, isExpired: toEpochMs(grid.times[0]!) < currentHourMs };
  }, [remote.data, currentHourMs, lat, lon, forecast]);

  return { ...remote, data };
}
