import type { Forecast } from '../../domain/forecast/types';
import { unwrapResponse } from '../api/apiClient';
import type { Services } from '../createServices';
import { createCachedQuery } from './cachedQuery';
import { getCacheFile, type Coordinates } from './responseCache';

export function createForecastQuery({ api, adapters }: Services, { lat, lon }: Coordinates) {
  return createCachedQuery<Forecast>(
    adapters.fileCache,
    getCacheFile({ lat, lon }, 'forecast'),
    () => unwrapResponse(api.GET('/forecast', { params: { query: { lat, lon } } })),
  );
}
