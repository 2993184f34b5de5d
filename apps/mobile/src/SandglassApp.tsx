import { ExpoRoot } from 'expo-router';

import { AppErrorBoundary } from './features/errors/components/AppErrorBoundary';
import type { Adapters } from './platform/adapters';
import { ServicesProvider } from './services/ServicesProvider';

const routeContext = require.context('../app');

/** The whole app. Each entry point renders it with its own adapters. */
export function SandglassApp({ adapters }: { adapters: Adapters }) {
  return (
    <AppErrorBoundary onError={adapters.reportError}>
      <ServicesProvider adapters={adapters}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    </AppErrorBoundary>
  );
}
