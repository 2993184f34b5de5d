import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it.each(['/health', '/ready'])('GET %s reports ok', async (path) => {
  const response = await server.request.get(path).expect(200);
  expect(response.body).toEqual({ status: 'ok' });
});
