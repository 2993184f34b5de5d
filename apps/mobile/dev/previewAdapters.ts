import { version } from '../package.json';
import type { Adapters } from '../src/platform/adapters';
import { browserConnectivity } from './standIns/browserConnectivity';
import { browserFileCache } from './standIns/browserFileCache';
import { browserLocation } from './standIns/browserLocation';
import { browserSecureStore } from './standIns/browserSecureStore';
import { CalendarDatePicker } from './standIns/CalendarDatePicker';
import { requestDialogConfirmation } from './standIns/ConfirmationDialog';
import { downloadFile } from './standIns/downloadFile';
import { LeafletMap } from './standIns/LeafletMap';
import { ListOptionPicker } from './standIns/ListOptionPicker';
import { openDevInbox } from './standIns/openDevInbox';
import { previewScheduler } from './standIns/previewScheduler';
import { showShareDialog } from './standIns/ShareDialog';
import { SwipePager } from './standIns/SwipePager';

export const previewAdapters: Adapters = {
  appInfo: { version, operatorName: 'Example Ltd', contactEmail: 'support@example.com' },
  server: {
    baseUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
    fetch: (request, options) => fetch(request, options),
  },
  connectivity: browserConnectivity,
  fileCache: browserFileCache,
  location: browserLocation,
  shareFile: downloadFile,
  shareLink: showShareDialog,
  reminderScheduler: previewScheduler,
  reportError: (error) => console.warn('Crash report:', error),
  secureStore: browserSecureStore,
  openMailApp: openDevInbox,
  requestConfirmation: requestDialogConfirmation,
  Pager: SwipePager,
  MapView: LeafletMap,
  DatePicker: CalendarDatePicker,
  OptionPicker: ListOptionPicker,
};
