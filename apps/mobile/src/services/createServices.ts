import { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../platform/adapters';
import { createApiClient } from './api/apiClient';
import { isClientError } from './api/apiErrors';
import { useSessionStore } from './session/sessionStore';

export function createServices(adapters: Adapters) {
  const api = createApiClient(adapters.server, () => useSessionStore.getState().sessionToken);
  const queryClient = new QueryClient({
    defaultOptions: {
      // 'always' makes an offline request fail, so that screens report it instead of waiting.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return { adapters, api, queryClient };
}

export type Services = ReturnType<typeof createServices>;
