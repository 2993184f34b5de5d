import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import { scrubCrashEvent } from './scrubCrashEvent';

/** Without `dsn` nothing is sent. Offline, the native SDK stores events and sends them later. */
export function startCrashReporting(dsn: string | undefined) {
  Sentry.init({
    dsn,
    enabled: dsn !== undefined,
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs and tapped labels, and a native crash skips `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashEvent,
  });
}
