import { useDeferredValue, useMemo } from 'react';

import type { Plan } from '../../../domain/plan/types';
import { computeWeekPlans } from '../../../domain/plan/week';
import { routineSettingsSchema } from '../../../domain/records/routine';
import { useNow } from '../../../services/device/clockStore';
import type { RemoteProblem } from '../../../services/forecast/remoteData';
import type { RoutineFormState } from './useRoutineForm';
import { useRoutineValues } from './useRoutineValues';

type WeekPreview =
  { status: 'ready'; plans: Plan[] } | { status: 'loading' | 'invalid' | RemoteProblem };

/** This week's plans for the values in the form. Deferred, so that it never delays a slider. */
export function useWeekPreview({ coordinates, forecast }: RoutineFormState): WeekPreview {
  const values = useDeferredValue(useRoutineValues());
  const now = useNow();
  const { lat, lon } = coordinates;
  const { data, problem } = forecast;
  return useMemo(() => {
    if (!data) return { status: problem ?? 'loading' };
    const routine = routineSettingsSchema.safeParse(values).data;
    if (!routine) return { status: 'invalid' };
    const place = { id: 'preview', lat, lon, timezone: data.timezone };
    return { status: 'ready', plans: computeWeekPlans({ place, routine, forecast: data }, now) };
  }, [data, problem, values, lat, lon, now]);
}
