import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { shallow } from 'zustand/shallow';

import { getIssuedAt } from '../../../domain/comfort/staleness';
import { findBestOuting } from '../../../domain/plan/bestOuting';
import type { Place } from '../../../domain/records/place';
import { DEFAULT_ROUTINE } from '../../../domain/records/routine';
import { useNow } from '../../../services/device/clockStore';
import { EMPTY_FORECAST } from '../../../services/forecast/emptyForecast';
import type { RemoteData } from '../../../services/forecast/remoteData';
import { useForecasts } from '../../../services/forecast/useForecast';
import { useRecordStore } from '../../../services/storage/recordStore';
import { groupByLocalDate, type WeekEntry } from '../model/weekSections';

const BATCH_DELAY_MS = 80;
const MAX_BATCH_DELAY_MS = 600;

function areEntriesEqual(a: WeekEntry[], b: WeekEntry[]): boolean {
  return a.length === b.length && a.every((entry, index) => shallow(entry, b[index]));
}

/** The state of several requests as one. */
function mergeRemotes(remotes: RemoteData<unknown>[]) {
  return {
    count: remotes.length,
    problem: remotes.find(({ problem }) => problem)?.problem ?? null,
    isFetching: remotes.some(({ isFetching }) => isFetching),
    retry: () => remotes.forEach(({ retry }) => retry()),
  };
}

export function useWeekOverview(places: Place[]) {
  const now = useNow();
  const routines = useRecordStore((state) => state.routines);
  const remotes = useForecasts(places);
  const latestEntries = places.map((place, index) => ({
    place,
    routine: routines.find(({ placeId }) => placeId === place.id) ?? DEFAULT_ROUTINE,
    forecast: remotes[index]?.data ?? EMPTY_FORECAST,
    isLoading: !remotes[index]?.data && !remotes[index]?.problem,
  }));
  // Fifty forecasts arrive one by one, and each would rank the whole week again.
  const [entries] = useDebounce(latestEntries, BATCH_DELAY_MS, {
    maxWait: MAX_BATCH_DELAY_MS,
    equalityFn: areEntriesEqual,
  });

  const overview = useMemo(() => {
    const forecasts = entries.map(({ forecast }) => forecast);
    return {
      sections: groupByLocalDate(entries, now),
      bestOuting: findBestOuting(entries, now),
      isLoading: entries.some(({ isLoading }) => isLoading),
      oldestIssuedAt:
        forecasts.flatMap((forecast) => getIssuedAt(forecast) ?? []).sort()[0] ?? null,
    };
  }, [entries, now]);

  return {
    ...overview,
    now,
    loaded: mergeRemotes(remotes.filter(({ data }) => data)),
    missing: mergeRemotes(remotes.filter(({ data, problem }) => !data && problem)),
  };
}

export type WeekOverview = ReturnType<typeof useWeekOverview>;
