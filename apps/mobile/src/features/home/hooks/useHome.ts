import { useMemo } from 'react';

import { computePlan } from '../../../domain/plan/computePlan';
import { evaluateNow } from '../../../domain/plan/evaluateNow';
import { describePlan } from '../../../domain/plan/outingDetails';
import type { Place } from '../../../domain/records/place';
import { useRoutine, useSelectedDate } from '../../selection/hooks/useSelection';
import { useDayForecast } from './useDayForecast';

/** Everything that Home shows for a place, recomputed when the clock or the data changes. */
export function useHome(place: Place) {
  const routine = useRoutine(place.id);
  const { date, dates, today, now } = useSelectedDate(place);
  const { forecast, dayForecast, ...loadState } = useDayForecast(place, date);

  const overview = useMemo(() => {
    const subject = { place, routine, forecast, now };
    return {
      days: dates.map((day) => ({
        date: day,
        status: computePlan({ ...subject, date: day }).status,
      })),
      nowEvaluation: evaluateNow(subject),
    };
  }, [place, routine, forecast, dates, now]);

  const selectedDay = useMemo(() => {
    const input = { place, routine, forecast: dayForecast, date, now };
    const plan = computePlan(input);
    return { input, plan, details: describePlan(input, plan) };
  }, [place, routine, dayForecast, date, now]);

  return { ...loadState, ...overview, ...selectedDay, forecast, today };
}

export type HomeModel = ReturnType<typeof useHome>;
