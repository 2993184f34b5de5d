import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import type { Place } from '../../../domain/records/place';
import { playSelectionHaptic } from '../../../platform/haptics';
import { useAdapters } from '../../../services/ServicesProvider';
import { useRecordStore } from '../../../services/storage/recordStore';

/** What can be done to a place. The object is stable, so that rows do not render again. */
export function usePlaceActions() {
  const { t } = useTranslation();
  const router = useRouter();
  const { requestConfirmation } = useAdapters();

  return useMemo(
    () => ({
      openRename: (place: Place) =>
        router.navigate({ pathname: '/rename', params: { placeId: place.id } }),
      openRoutine: (place: Place) =>
        router.navigate({ pathname: '/routine', params: { placeId: place.id } }),

      movePlace: (fromIndex: number, toIndex: number) => {
        const { places, reorderPlaces } = useRecordStore.getState();
        // A sync can shorten the list during a drag.
        if (!places[fromIndex] || !places[toIndex]) return;
        reorderPlaces(reorderItems(places, fromIndex, toIndex).map(({ id }) => id));
        playSelectionHaptic();
        AccessibilityInfo.announceForAccessibility(
          t('places.position', { position: toIndex + 1, placeCount: places.length }),
        );
      },

      requestDeletion: async (place: Place) => {
        const { trips, deletePlace } = useRecordStore.getState();
        const count = trips.filter(({ placeId }) => placeId === place.id).length;
        const isConfirmed = await requestConfirmation({
          title: t('places.delete.title', { name: place.name }),
          message:
            count > 0 ? t('places.delete.messageWithTrips', { count }) : t('places.delete.message'),
          confirmLabel: t('common.delete'),
          cancelLabel: t('common.cancel'),
          isDestructive: true,
        });
        if (isConfirmed) deletePlace(place.id);
      },
    }),
    [t, router, requestConfirmation],
  );
}

export type PlaceActions = ReturnType<typeof usePlaceActions>;
