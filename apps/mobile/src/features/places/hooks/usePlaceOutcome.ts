import { useMemo } from 'react';

import { getSkyCondition } from '../../../domain/comfort/skyCondition';
import { getIssuedAt, isStale } from '../../../domain/comfort/staleness';
import { getSunState } from '../../../domain/daylight/sunState';
import { findForecastHour } from '../../../domain/forecast/forecastHours';
import { computePlan } from '../../../domain/plan/computePlan';
import type { Place } from '../../../domain/records/place';
import { getDefaultDate } from '../../../domain/time/dateSelection';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { useNow } from '../../../services/device/clockStore';
import { EMPTY_FORECAST } from '../../../services/forecast/emptyForecast';
import { useForecast } from '../../../services/forecast/useForecast';
import { useRoutine } from '../../selection/hooks/useSelection';
import { formatOutcome } from '../model/outcomeText';

/** The weather now, and today's plan; tomorrow's after sunset, as on Home. */
export function usePlaceOutcome(place: Place) {
  const format = useFormatter(place.timezone);
  const now = useNow();
  const routine = useRoutine(place.id);
  const { data, problem } = useForecast(place);

  return useMemo(() => {
    const forecast = data ?? EMPTY_FORECAST;
    const date = getDefaultDate(place, now);
    const plan = computePlan({ place, routine, forecast, date, now });
    const { headline, detail } = formatOutcome(plan, format);
    const hour = findForecastHour(forecast, now);
    const issuedAt = getIssuedAt(forecast);
    const details = [
      format.formatDayLabel(date, getLocalDate(now, place.timezone)),
      detail,
      issuedAt && (problem || isStale(issuedAt, now)) && format.t('weather.data.stale'),
      !data && problem && format.t(`weather.data.${problem}`),
    ];
    return {
      isLoading: !data && !problem,
      status: plan.status,
      headline,
      detail: details.filter(Boolean).join(' · '),
      sky: getSkyCondition(hour?.weatherCode),
      isSunUp: getSunState(place, now).isSunUp,
      temperature: hour ? format.formatTemperature(hour.tempC) : null,
    };
  }, [place, routine, data, problem, now, format]);
}

export type PlaceOutcome = ReturnType<typeof usePlaceOutcome>;
