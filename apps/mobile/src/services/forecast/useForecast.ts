import { useQueries, useQuery } from '@tanstack/react-query';

import type { Forecast } from '../../domain/forecast/types';
import { useIsOnline } from '../device/deviceStore';
import { useServices } from '../ServicesProvider';
import { createForecastQuery } from './forecastQuery';
import { toRemoteData, type RemoteData } from './remoteData';
import type { Coordinates } from './responseCache';

/** The forecast at any coordinates, saved or not. A cached one is there in the first render. */
export function useForecast(coordinates: Coordinates): RemoteData<Forecast> {
  const query = useQuery(createForecastQuery(useServices(), coordinates));
  return toRemoteData(query, useIsOnline());
}

/** One result for each of `places`, in the same order. */
export function useForecasts(places: readonly Coordinates[]): RemoteData<Forecast>[] {
  const services = useServices();
  const isOnline = useIsOnline();
  const queries = useQueries({
    queries: places.map((place) => createForecastQuery(services, place)),
  });
  return queries.map((query) => toRemoteData(query, isOnline));
}
