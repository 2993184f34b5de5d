import { useMemo } from 'react';

import { showToast } from '../../../components/ui/toastStore';
import { findAlternativePlace, findNextGoodDay } from '../../../domain/plan/alternatives';
import {
  applyRoutineChanges,
  suggestRoutineChanges,
  type RoutineSuggestion,
} from '../../../domain/plan/suggestions';
import { useFormatter } from '../../../i18n/useFormatter';
import { playSuccessHaptic } from '../../../platform/haptics';
import { useForecasts } from '../../../services/forecast/useForecast';
import { useRecordStore } from '../../../services/storage/recordStore';
import type { HomeInput } from '../model/types';

/** Other days, other saved places and routine changes that give a full window. */
export function useAlternatives(input: HomeInput) {
  const { t, units } = useFormatter();
  const { places, routines, saveRoutine } = useRecordStore();
  const otherPlaces = places.filter(({ id }) => id !== input.place.id);
  const forecasts = useForecasts(otherPlaces);
  const otherSubjects = otherPlaces.flatMap((place, index) => {
    const routine = routines.find(({ placeId }) => placeId === place.id);
    const forecast = forecasts[index]?.data;
    return routine && forecast ? { place, routine, forecast } : [];
  });

  function applySuggestion({ changes }: RoutineSuggestion) {
    const { place, routine } = input;
    saveRoutine(place.id, applyRoutineChanges(routine, changes));
    playSuccessHaptic();
    showToast({
      message: t('home.alternative.changed'),
      action: { label: t('common.undo'), onPress: () => saveRoutine(place.id, routine) },
    });
  }

  return {
    goodDay: useMemo(() => findNextGoodDay(input), [input]),
    suggestion: useMemo(() => suggestRoutineChanges(input, units)[0], [input, units]),
    otherPlace: findAlternativePlace(otherSubjects, input.date, input.now),
    applySuggestion,
  };
}
