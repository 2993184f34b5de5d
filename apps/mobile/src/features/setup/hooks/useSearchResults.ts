import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { Position } from '../../../domain/map/mercator';
import { HOUR_MS } from '../../../domain/time/instant';
import { unwrapResponse, type ApiClient } from '../../../services/api/apiClient';
import { useIsOnline } from '../../../services/device/deviceStore';
import { toRemoteData, type RemoteData } from '../../../services/forecast/remoteData';
import { useServices } from '../../../services/ServicesProvider';
import { roundPosition, type SearchResults } from '../model/searchResults';

export const SEARCH_DEBOUNCE_MS = 250;
const MAX_TOWN_COUNT = 5;
/** About a kilometre: enough to rank by nearness, and too coarse to reveal an address. */
const POSITION_FRACTION_DIGITS = 2;

async function requestResults(
  api: ApiClient,
  q: string,
  origin?: Position,
): Promise<SearchResults> {
  const options = { params: { query: { q, ...origin } } };
  const [beaches, towns] = await Promise.all([
    unwrapResponse(api.GET('/beaches', options)),
    q ? unwrapResponse(api.GET('/towns', options)) : [],
  ]);
  const suggestionKind = origin ? 'nearby' : 'wellKnown';
  return { kind: q ? 'beaches' : suggestionKind, beaches, towns: towns.slice(0, MAX_TOWN_COUNT) };
}

/** The previous results stay until the new ones arrive, so that typing does not flash the list. */
export function useSearchResults(text: string, position?: Position): RemoteData<SearchResults> {
  const { api } = useServices();
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const origin = position && roundPosition(position, POSITION_FRACTION_DIGITS);
  const result = useQuery({
    queryKey: ['search', query, origin],
    queryFn: () => requestResults(api, query, origin),
    placeholderData: keepPreviousData,
    staleTime: HOUR_MS,
  });
  return toRemoteData(result, useIsOnline());
}
