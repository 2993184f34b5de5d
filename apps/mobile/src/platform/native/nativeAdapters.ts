import NetInfo from '@react-native-community/netinfo';
import { captureException } from '@sentry/react-native';
import Constants from 'expo-constants';

import { environment } from '../../config/environment';
import type { Adapters } from '../adapters';
import { GoogleMap } from './GoogleMap';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFileCache } from './nativeFileCache';
import { nativeLocation } from './nativeLocation';
import { NativeOptionPicker } from './NativeOptionPicker';
import { NativePager } from './NativePager';
import { nativeReminderScheduler } from './nativeReminderScheduler';
import { nativeSecureStore } from './nativeSecureStore';
import { openNativeMailApp } from './openNativeMailApp';
import { requestNativeConfirmation } from './requestNativeConfirmation';
import { shareNativeFile } from './shareNativeFile';
import { shareNativeLink } from './shareNativeLink';

export const nativeAdapters: Adapters = {
  appInfo: {
    version: Constants.expoConfig?.version ?? 'unknown',
    operatorName: environment.operatorName,
    contactEmail: environment.contactEmail,
  },
  server: { baseUrl: environment.apiUrl, fetch: (request, options) => fetch(request, options) },
  connectivity: {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  },
  fileCache: nativeFileCache,
  location: nativeLocation,
  shareFile: shareNativeFile,
  shareLink: shareNativeLink,
  reminderScheduler: nativeReminderScheduler,
  reportError: (error) => void captureException(error),
  secureStore: nativeSecureStore,
  openMailApp: openNativeMailApp,
  requestConfirmation: requestNativeConfirmation,
  Pager: NativePager,
  MapView: GoogleMap,
  DatePicker: NativeDatePicker,
  OptionPicker: NativeOptionPicker,
};
