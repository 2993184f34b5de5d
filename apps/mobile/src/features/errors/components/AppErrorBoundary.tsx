import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ErrorScreen } from '../screen/ErrorScreen';

interface AppErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Sits above every provider and the router. Trying again mounts them afresh. */
export function AppErrorBoundary({ onError, children }: AppErrorBoundaryProps) {
  return (
    <ErrorBoundary
      onError={(error) => onError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen onPressRetry={() => resetErrorBoundary()} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
