import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import {
  routineSettingsSchema,
  UNSET_PERSONAL_LIMITS,
  type RoutineSettings,
} from '../../../domain/records/routine';
import { isTidal } from '../../../domain/tide/tidePreference';
import { playSuccessHaptic } from '../../../platform/haptics';
import type { Coordinates } from '../../../services/forecast/responseCache';
import { useForecast } from '../../../services/forecast/useForecast';

/** The form's values are the stored, metric ones, so a field that is not edited cannot drift. */
export function useRoutineForm(coordinates: Coordinates, initialRoutine: RoutineSettings) {
  const forecast = useForecast(coordinates);
  const form = useForm<RoutineSettings>({
    resolver: zodResolver(routineSettingsSchema),
    defaultValues: { ...UNSET_PERSONAL_LIMITS, ...initialRoutine },
    shouldFocusError: false,
  });
  const isSaveLockedRef = useRef(false);
  const tideSource = forecast.data?.tideSource;
  const hasTide = !tideSource || isTidal(tideSource);

  /**
   * Validates the form and calls `save`, which returns false if it saved nothing. After a save the
   * screen is closing, so further calls do nothing.
   */
  async function submitRoutine(save: (routine: RoutineSettings) => boolean | Promise<boolean>) {
    await form.handleSubmit(async (routine) => {
      if (isSaveLockedRef.current) return;
      isSaveLockedRef.current = true;
      const isSaved = await save(hasTide ? routine : { ...routine, tidePref: 'any' });
      isSaveLockedRef.current = isSaved;
      if (isSaved) playSuccessHaptic();
    })();
  }

  return { form, coordinates, forecast, hasTide, submitRoutine };
}

export type RoutineFormState = ReturnType<typeof useRoutineForm>;
