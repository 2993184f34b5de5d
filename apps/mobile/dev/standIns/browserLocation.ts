import type { DeviceLocation } from '../../src/platform/location';
import { requestDialogConfirmation } from './ConfirmationDialog';

const POSITION_TIMEOUT_MS = 15_000;

export const browserLocation: DeviceLocation = {
  requestPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ position: { lat: coords.latitude, lon: coords.longitude } }),
        (error) =>
          resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      ),
    ),
  async openSystemSettings() {
    await requestDialogConfirmation({
      title: 'System settings',
      message: 'In this preview, allow location in the browser’s site settings.',
      confirmLabel: 'OK',
      cancelLabel: 'Close',
    });
  },
};
