import { useEffect } from 'react';

import { useAdapters } from '../../../services/ServicesProvider';
import { useRecordStore } from '../../../services/storage/recordStore';
import { openPlan } from '../../selection/openPlan';

/** Opens the plan of a tapped notification, unless its place has since been deleted. */
export function useNotificationTaps() {
  const { reminderScheduler } = useAdapters();
  useEffect(
    () =>
      reminderScheduler.subscribeToTaps(({ placeId, date }) => {
        const { places } = useRecordStore.getState();
        if (places.some(({ id }) => id === placeId)) openPlan(placeId, date);
      }),
    [reminderScheduler],
  );
}
