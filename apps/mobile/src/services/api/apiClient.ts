import createClient from 'openapi-fetch';

import type { ServerConnection } from '../../platform/adapters';
import { ApiError, NetworkError } from './apiErrors';
import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 20_000;

async function fetchWholeResponse(server: ServerConnection, request: Request, signal: AbortSignal) {
  const response = await server.fetch(request, { signal });
  const { status, headers } = response;
  return new Response((await response.text()) || null, { status, headers });
}

/** Covers the body too. The timer rejects, because an abort leaves `text()` pending on Android. */
function fetchWithTimeout(server: ServerConnection, request: Request): Promise<Response> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error(`No complete response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    fetchWholeResponse(server, request, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createApiClient(server: ServerConnection, getSessionToken: () => string | null) {
  const client = createClient<paths>({
    baseUrl: server.baseUrl,
    fetch: (request) => fetchWithTimeout(server, request),
  });
  client.use({
    onRequest({ request }) {
      const sessionToken = getSessionToken();
      if (sessionToken) request.headers.set('Authorization', `Bearer ${sessionToken}`);
    },
  });
  return client;
}

export type ApiClient = ReturnType<typeof createApiClient>;

interface ApiResult<Data> {
  data?: Data;
  error?: { error?: { code: string } };
  response: Response;
}

/** Resolves to the response body, or rejects with an ApiError or a NetworkError. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new NetworkError({ cause });
  });
  // A proxy's error page has no error code.
  if (!response.ok) throw new ApiError(response.status, error?.error?.code ?? 'UNKNOWN');
  return data as Data;
}
