import { useMemo, useState } from 'react';

import { computePlan } from '../../../domain/plan/computePlan';
import { describePlan } from '../../../domain/plan/outingDetails';
import { getDefaultDate, listSelectorDates } from '../../../domain/time/dateSelection';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useNow } from '../../../services/device/clockStore';
import { EMPTY_FORECAST } from '../../../services/forecast/emptyForecast';
import { useForecast } from '../../../services/forecast/useForecast';
import type { SharedPlan } from './useSharedPlan';

/** The shared routine on today's forecast. A shared date that has passed gives way to the default. */
export function usePlanPreview({
  token,
  placeSnapshot,
  routineSnapshot: routine,
  date: sharedDate,
}: SharedPlan) {
  const now = useNow();
  const remote = useForecast(placeSnapshot);
  const forecast = remote.data ?? EMPTY_FORECAST;
  const [chosenDate, selectDate] = useState(sharedDate);

  const preview = useMemo(() => {
    const place = { ...placeSnapshot, id: token };
    const sharedDays = { placeId: token, startDate: sharedDate, endDate: sharedDate };
    const dates = listSelectorDates(place, [sharedDays], now);
    const date = dates.includes(chosenDate) ? chosenDate : getDefaultDate(place, now);
    const input = { place, routine, forecast, date, now };
    const plan = computePlan(input);
    return {
      input,
      plan,
      details: describePlan(input, plan),
      days: dates.map((day) => ({
        date: day,
        status: computePlan({ ...input, date: day }).status,
      })),
      hasDatePassed: sharedDate < getLocalDate(now, place.timezone),
    };
  }, [token, placeSnapshot, routine, sharedDate, chosenDate, forecast, now]);

  return { ...preview, remote, isLoading: !remote.data && !remote.problem, selectDate };
}

export type PlanPreview = ReturnType<typeof usePlanPreview>;
