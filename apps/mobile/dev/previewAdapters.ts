import type { Adapters } from '../src/platform/adapters';
import { browserConnectivity } from './standIns/browserConnectivity';
import { browserFileCache } from './standIns/browserFileCache';
import { requestDialogConfirmation } from './standIns/ConfirmationDialog';
import { ListOptionPicker } from './standIns/ListOptionPicker';

export const previewAdapters: Adapters = {
  server: {
    baseUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
    fetch: (request, options) => fetch(request, options),
  },
  connectivity: browserConnectivity,
  fileCache: browserFileCache,
  requestConfirmation: requestDialogConfirmation,
  OptionPicker: ListOptionPicker,
};
