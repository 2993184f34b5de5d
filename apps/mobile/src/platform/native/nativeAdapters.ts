import NetInfo from '@react-native-community/netinfo';

import { environment } from '../../config/environment';
import type { Adapters } from '../adapters';
import { GoogleMap } from './GoogleMap';
import { nativeFileCache } from './nativeFileCache';
import { NativeOptionPicker } from './NativeOptionPicker';
import { nativeSecureStore } from './nativeSecureStore';
import { openNativeMailApp } from './openNativeMailApp';
import { requestNativeConfirmation } from './requestNativeConfirmation';

export const nativeAdapters: Adapters = {
  server: { baseUrl: environment.apiUrl, fetch: (request, options) => fetch(request, options) },
  connectivity: {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  },
  fileCache: nativeFileCache,
  secureStore: nativeSecureStore,
  openMailApp: openNativeMailApp,
  requestConfirmation: requestNativeConfirmation,
  MapView: GoogleMap,
  OptionPicker: NativeOptionPicker,
};
