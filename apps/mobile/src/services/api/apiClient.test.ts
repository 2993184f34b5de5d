import type { ServerConnection } from '../../platform/adapters';
import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from './apiClient';
import { NetworkError } from './apiErrors';

function deleteAccount(fetch: ServerConnection['fetch']) {
  const api = createApiClient({ baseUrl: 'https://api.example.com', fetch }, () => null);
  return unwrapResponse(api.DELETE('/account'));
}

function respondWith(response: Response) {
  return () => Promise.resolve(response);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('resolves a 204 response to undefined', async () => {
  const response = new Response(null, { status: 204 });
  await expect(deleteAccount(respondWith(response))).resolves.toBeUndefined();
});

it('rejects a 200 response that is not JSON with a NetworkError', async () => {
  const response = new Response('<html>Wi-Fi login</html>');
  await expect(deleteAccount(respondWith(response))).rejects.toThrow(NetworkError);
});

it('keeps the status of an error page that is not JSON', async () => {
  const response = new Response('<html>Bad gateway</html>', { status: 502 });
  await expect(deleteAccount(respondWith(response))).rejects.toMatchObject({
    status: 502,
    code: 'UNKNOWN',
  });
});

it('times out when the body never settles', async () => {
  const response = new Response();
  jest.spyOn(response, 'text').mockReturnValue(new Promise(() => undefined));
  const outcome = deleteAccount(respondWith(response)).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await outcome).toBeInstanceOf(NetworkError);
});

it('aborts the request at the timeout', async () => {
  const onAbort = jest.fn();
  deleteAccount((_request, { signal }) => {
    signal.addEventListener('abort', onAbort);
    return new Promise(() => undefined);
  }).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(onAbort).toHaveBeenCalled();
});
