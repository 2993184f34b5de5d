import { useMemo } from 'react';

import type { Forecast, Tides } from '../../../domain/forecast/types';
import type { Place } from '../../../domain/records/place';
import { isTidal } from '../../../domain/tide/tidePreference';
import { getTideHeight } from '../../../domain/tide/tideState';
import type { LocalDate } from '../../../domain/time/calendar';
import { getDayBounds } from '../../../domain/time/zonedTime';
import { EMPTY_FORECAST } from '../../../services/forecast/emptyForecast';
import { useForecast } from '../../../services/forecast/useForecast';
import { useTides } from '../../../services/forecast/useTides';
import { useRecordStore } from '../../../services/storage/recordStore';

function lacksTides({ tidePoints, tideSource }: Forecast, place: Place, date: LocalDate): boolean {
  const { endMs } = getDayBounds(date, place.timezone);
  return isTidal(tideSource) && getTideHeight(tidePoints, endMs) === null;
}

function replaceTides(
  forecast: Forecast,
  { tidePoints, tideSource, attributions }: Tides,
): Forecast {
  const addedAttributions = attributions.filter(
    ({ text }) => !forecast.attributions.some((attribution) => attribution.text === text),
  );
  return {
    ...forecast,
    tidePoints,
    tideSource,
    attributions: [...forecast.attributions, ...addedAttributions],
  };
}

/** The place's forecast, and `dayForecast`, which adds the tides of a date that it lacks. */
export function useDayForecast(place: Place, date: LocalDate) {
  const remote = useForecast(place);
  const forecast = remote.data ?? EMPTY_FORECAST;
  const isLoading = !remote.data && !remote.problem;
  const needsTides = !isLoading && lacksTides(forecast, place, date);
  // One request for the whole trip keeps its other days available offline.
  const trip = useRecordStore(({ trips }) =>
    trips.find(
      (item) => item.placeId === place.id && item.startDate <= date && date <= item.endDate,
    ),
  );
  const tides = useTides(place, trip ?? { startDate: date, endDate: date }, needsTides);

  const dayForecast = useMemo(
    () => (needsTides && tides.data ? replaceTides(forecast, tides.data) : forecast),
    [forecast, needsTides, tides.data],
  );
  const areTidesLoading = needsTides && !tides.data && !tides.problem;
  return { remote, forecast, dayForecast, isLoading, areTidesLoading };
}
