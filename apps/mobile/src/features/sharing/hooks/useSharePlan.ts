import { useMutation } from '@tanstack/react-query';

import { showToast } from '../../../components/ui/toastStore';
import { routineSettingsSchema, type RoutineSettings } from '../../../domain/records/routine';
import type { LocalDate } from '../../../domain/time/calendar';
import { useFormatter } from '../../../i18n/useFormatter';
import { unwrapResponse } from '../../../services/api/apiClient';
import { ApiError, NetworkError } from '../../../services/api/apiErrors';
import { useServices } from '../../../services/ServicesProvider';
import type { NewPlace } from '../../../services/storage/recordStore';

export interface PlanToShare {
  place: NewPlace;
  routine: RoutineSettings;
  date: LocalDate;
}

/** Copies no id or timestamp, so that the link tells nothing about its owner. */
function buildSnapshot({ place, routine, date }: PlanToShare) {
  const { name, lat, lon, beachSourceId, timezone } = place;
  return {
    placeSnapshot: { name, lat, lon, beachSourceId, timezone },
    routineSnapshot: routineSettingsSchema.parse(routine),
    date,
  };
}

function getErrorKind(error: Error) {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof ApiError && error.status === 429 ? 'rateLimited' : 'failed';
}

/** Creates a link to the plan and opens the share sheet, or says why it could not. */
export function useSharePlan(plan: PlanToShare) {
  const { t, formatDate } = useFormatter();
  const { api, adapters } = useServices();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const body = buildSnapshot(plan);
      const { url } = await unwrapResponse(api.POST('/shared-plans', { body }));
      const date = formatDate(plan.date, 'long');
      const message = t('sharing.share.message', { name: plan.place.name, date });
      await adapters.shareLink({ message, url });
    },
    onError: (error) => showToast({ message: t(`sharing.share.error.${getErrorKind(error)}`) }),
  });
  return { sharePlan: () => mutate(), isSharing: isPending };
}
