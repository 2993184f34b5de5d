import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Position } from '../../../domain/map/mercator';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { getCountryName } from '../../../i18n/countryNames';
import { useRoutineForm } from '../../routine/hooks/useRoutineForm';
import { openPlan } from '../../selection/openPlan';
import { saveDraft, useDraftStore } from '../model/draftStore';
import { joinPlaceLabels } from '../model/searchResults';
import type { SetupRequest } from '../model/setupParams';
import { usePointDescription } from './usePointDescription';
import { useSavePlace } from './useSavePlace';

export interface RoutineStepOptions {
  request: SetupRequest;
  position: Position;
  /** Set when the search opened this step; absent when a link did. */
  draftId?: string;
}

export function useRoutineStep({ request, position, draftId }: RoutineStepOptions) {
  const { t } = useTranslation();
  const router = useRouter();
  const { returnTo } = useLocalSearchParams();
  const savePlace = useSavePlace();
  const draft = draftId ? useDraftStore.getState()[draftId] : undefined;
  const formState = useRoutineForm(position, draft ?? request.routine);
  const { subscribe } = formState.form;
  const { isDirty } = formState.form.formState;
  const markSaved = useDiscardGuard(isDirty && !draftId);

  useEffect(() => {
    if (!draftId) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => saveDraft(draftId, { ...values }),
    });
  }, [subscribe, draftId]);

  // A link may give the coordinates alone.
  const { place } = request;
  const point = usePointDescription(position, !place.name || !place.timezone);
  const name = place.name ?? point.data?.name ?? t('setup.defaultName');
  const timezone = place.timezone ?? point.data?.timezone;
  const countryName = getCountryName(place.countryCode ?? point.data?.countryCode);

  function save() {
    if (!timezone) return;
    const newPlace = { ...position, name, timezone, beachSourceId: place.beachSourceId ?? null };
    void formState.submitRoutine(async (routine) => {
      const placeId = await savePlace(newPlace, routine);
      if (!placeId) return false;
      markSaved();
      if (returnTo === 'trip') router.dismissTo({ pathname: '/trip', params: { placeId } });
      else openPlan(placeId, request.date);
      return true;
    });
  }

  return {
    formState,
    subtitle: joinPlaceLabels(name, countryName),
    /** The lookup that saving waits for, or null once the time zone is known. */
    pendingPoint: timezone ? null : point,
    save,
  };
}
