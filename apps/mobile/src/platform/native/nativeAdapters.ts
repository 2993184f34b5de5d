import NetInfo from '@react-native-community/netinfo';
import { captureException } from '@sentry/react-native';

import { environment } from '../../config/environment';
import type { Adapters } from '../adapters';
import { GoogleMap } from './GoogleMap';
import { nativeFileCache } from './nativeFileCache';
import { NativeOptionPicker } from './NativeOptionPicker';
import { nativeReminderScheduler } from './nativeReminderScheduler';
import { nativeSecureStore } from './nativeSecureStore';
import { openNativeMailApp } from './openNativeMailApp';
import { requestNativeConfirmation } from './requestNativeConfirmation';
import { shareNativeFile } from './shareNativeFile';

export const nativeAdapters: Adapters = {
  server: { baseUrl: environment.apiUrl, fetch: (request, options) => fetch(request, options) },
  connectivity: {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  },
  fileCache: nativeFileCache,
  shareFile: shareNativeFile,
  reminderScheduler: nativeReminderScheduler,
  reportError: (error) => void captureException(error),
  secureStore: nativeSecureStore,
  openMailApp: openNativeMailApp,
  requestConfirmation: requestNativeConfirmation,
  MapView: GoogleMap,
  OptionPicker: NativeOptionPicker,
};
