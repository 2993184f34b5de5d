import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startClock } from '../../../services/device/clockStore';
import { refreshDevicePreferences, useDeviceStore } from '../../../services/device/deviceStore';
import { useAdapters } from '../../../services/ServicesProvider';

/** Feeds the clock, connectivity and foreground changes to the stores and the query client. */
export function useDeviceEvents() {
  const { connectivity } = useAdapters();

  useEffect(
    () =>
      connectivity.subscribe((isOnline) => {
        useDeviceStore.setState({ isOnline });
        onlineManager.setOnline(isOnline);
      }),
    [connectivity],
  );

  useEffect(() => {
    let stopClock = startClock();
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status !== 'active') return;
      // Timers stall in the background, so the clock restarts from the real time.
      stopClock();
      stopClock = startClock();
      refreshDevicePreferences();
    });
    return () => {
      subscription.remove();
      stopClock();
    };
  }, []);
}
