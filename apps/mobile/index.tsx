import './src/platform/native/installCrypto';

import * as Sentry from '@sentry/react-native';
import { registerRootComponent } from 'expo';

import { environment } from './src/config/environment';
import { startCrashReporting } from './src/platform/native/crashReporting';
import { defineRefreshTask } from './src/platform/native/defineRefreshTask';
import { nativeAdapters } from './src/platform/native/nativeAdapters';
import { SandglassApp } from './src/SandglassApp';
import { createServices } from './src/services/createServices';
import { refreshReminders } from './src/services/reminders/refreshReminders';

startCrashReporting(environment.sentryDsn);
defineRefreshTask(() => refreshReminders(createServices(nativeAdapters)));

function ProductionApp() {
  return <SandglassApp adapters={nativeAdapters} />;
}

registerRootComponent(Sentry.wrap(ProductionApp));
