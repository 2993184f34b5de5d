import type { Adapters } from '../src/platform/adapters';
import { browserConnectivity } from './standIns/browserConnectivity';
import { browserFileCache } from './standIns/browserFileCache';
import { browserSecureStore } from './standIns/browserSecureStore';
import { requestDialogConfirmation } from './standIns/ConfirmationDialog';
import { downloadFile } from './standIns/downloadFile';
import { LeafletMap } from './standIns/LeafletMap';
import { ListOptionPicker } from './standIns/ListOptionPicker';
import { openDevInbox } from './standIns/openDevInbox';
import { previewScheduler } from './standIns/previewScheduler';

export const previewAdapters: Adapters = {
  server: {
    baseUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
    fetch: (request, options) => fetch(request, options),
  },
  connectivity: browserConnectivity,
  fileCache: browserFileCache,
  shareFile: downloadFile,
  reminderScheduler: previewScheduler,
  reportError: (error) => console.warn('Crash report:', error),
  secureStore: browserSecureStore,
  openMailApp: openDevInbox,
  requestConfirmation: requestDialogConfirmation,
  MapView: LeafletMap,
  OptionPicker: ListOptionPicker,
};
