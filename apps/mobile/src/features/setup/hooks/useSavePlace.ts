import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/toastStore';
import { canAddPlace } from '../../../domain/records/place';
import type { RoutineSettings } from '../../../domain/records/routine';
import { useAdapters } from '../../../services/ServicesProvider';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { useRecordStore, type NewPlace } from '../../../services/storage/recordStore';
import { findReplaceablePlace } from '../model/findReplaceablePlace';

/** The returned function resolves to the new place's id, or to null when nothing was saved. */
export function useSavePlace() {
  const { t } = useTranslation();
  const { requestConfirmation } = useAdapters();
  const isSignedIn = useIsSignedIn();

  return async (place: NewPlace, routine: RoutineSettings): Promise<string | null> => {
    const { places, addPlace, deletePlace } = useRecordStore.getState();
    if (canAddPlace(places.length, isSignedIn)) return addPlace(place, routine).id;

    const oldPlace = findReplaceablePlace(places, isSignedIn);
    if (!oldPlace) {
      // Another device filled the account while the form was open.
      showToast({ message: t('setup.limit.reached') });
      return null;
    }
    const isConfirmed = await requestConfirmation({
      title: t('setup.replace.title', { name: oldPlace.name }),
      message: t('setup.replace.message', { newName: place.name }),
      confirmLabel: t('setup.replace.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return null;
    deletePlace(oldPlace.id);
    return addPlace(place, routine).id;
  };
}
