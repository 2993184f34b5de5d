import { useEffect } from 'react';

import { useDeviceStore } from '../../../services/device/deviceStore';
import { useForecasts } from '../../../services/forecast/useForecast';
import { reconcileReminders } from '../../../services/reminders/reconcileReminders';
import { useServices } from '../../../services/ServicesProvider';
import { useRecordStore } from '../../../services/storage/recordStore';
import { useSettingsStore } from '../../../services/storage/settingsStore';
import { useActiveReminders } from './useActiveReminders';

/** Reconciles at launch, on resume, and after any change to records, settings or a forecast. */
export function useReminderReconciliation() {
  const services = useServices();
  // Keeps the forecast of each place with a reminder fresh, whichever place is on screen.
  useForecasts(useActiveReminders().map(({ place }) => place));

  useEffect(() => {
    const reconcile = () => void reconcileReminders(services);
    const unsubscribeFunctions = [
      useRecordStore.subscribe(reconcile),
      useSettingsStore.subscribe(reconcile),
      // The device store is rewritten on each resume, which is when the permission can differ.
      useDeviceStore.subscribe(reconcile),
      services.queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') reconcile();
      }),
    ];
    reconcile();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [services]);
}
