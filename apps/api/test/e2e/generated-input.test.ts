import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { errorResponseSchema } from '../../src/common/http/api-error.js';
import { MAX_BODY_BYTES } from '../../src/create-app.js';
import { signIn } from '../support/accounts.js';
import { buildPlace } from '../support/record-builders.js';
import { createValues, type JsonSchema } from '../support/schema-arbitrary.js';
import { useTestInbox } from '../support/test-inbox.js';
import { useTestServer } from '../support/test-server.js';

interface Operation {
  parameters: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

interface MalformedRequest {
  name: string;
  body?: RequestInit['body'];
  headers?: Record<string, string>;
  status: number;
}

const RUN_COUNT = Number(process.env.GENERATED_INPUT_RUNS ?? 40);

const document = JSON.parse(readFileSync('openapi.json', 'utf8')) as OpenApiDocument;
const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);
type Route = (typeof routes)[number];

const inbox = useTestInbox();
const server = useTestServer(() => ({ variables: { SMTP_URL: inbox.getSmtpUrl() } }));

function createInputs({ parameters, requestBody }: Route, placeId: string) {
  const context = {
    components: document.components.schemas,
    knownValues: {
      placeId: [placeId],
      email: ['guest@example.com'],
      timezone: ['Europe/Lisbon'],
      lat: [38.679, 90, -90, 0],
      lon: [-9.336, 180, -180, 0],
      tempMinC: [-10],
      windMinKmh: [0],
    },
  };
  const parameterValues = parameters.map(
    ({ name, schema }) => [name, createValues(schema, context, name)] as const,
  );
  const bodySchema = requestBody?.content['application/json'].schema;
  return fc.record({
    values: fc.record(Object.fromEntries(parameterValues), {
      requiredKeys: parameters.filter(({ required }) => required).map(({ name }) => name),
    }),
    body: bodySchema ? createValues(bodySchema, context) : fc.constant(undefined),
  });
}

function buildUrl({ path, parameters }: Route, values: Record<string, unknown>): URL {
  const url = new URL(path, server.baseUrl);
  for (const [name, value] of Object.entries(values)) {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    if (parameters.some((parameter) => parameter.name === name && parameter.in === 'path')) {
      url.pathname = path.replace(`{${name}}`, text);
    } else {
      url.searchParams.set(name, text);
    }
  }
  return url;
}

async function expectNoServerError(response: Response): Promise<void> {
  const text = await response.text();
  expect(response.status, `${text}\n${server.logLines.at(-1)}`).toBeLessThan(500);
  if (!response.ok) errorResponseSchema.parse(JSON.parse(text));
}

async function createHeaders(placeId = randomUUID()) {
  const user = await signIn(server);
  await user.request
    .put('/places')
    .send([buildPlace({ id: placeId })])
    .expect(200);
  return { Authorization: `Bearer ${user.sessionToken}`, 'Content-Type': 'application/json' };
}

it.each(routes)('$method $path never answers generated input with a 5xx', async (route) => {
  const placeId = randomUUID();
  const headers = await createHeaders(placeId);
  const hasInput = route.parameters.length > 0 || route.requestBody;
  await fc.assert(
    fc.asyncProperty(createInputs(route, placeId), async ({ values, body }) => {
      const init = { method: route.method, headers, body: JSON.stringify(body) };
      await expectNoServerError(await fetch(buildUrl(route, values), init));
    }),
    { seed: 1, numRuns: hasInput ? RUN_COUNT : 1 },
  );
});

const oversizedBody = JSON.stringify('x'.repeat(MAX_BODY_BYTES));
const nestedBody = '['.repeat(100_000) + ']'.repeat(100_000);

describe.each(routes.filter(({ requestBody }) => requestBody))('$method $path', (route) => {
  it.each<MalformedRequest>([
    { name: 'an oversized body', body: oversizedBody, status: 413 },
    {
      name: 'a body that inflates past the limit',
      body: gzipSync(oversizedBody),
      headers: { 'Content-Encoding': 'gzip' },
      status: 413,
    },
    { name: 'corrupt gzip', body: '{}', headers: { 'Content-Encoding': 'gzip' }, status: 400 },
    { name: 'truncated JSON', body: '{"text":', status: 400 },
    { name: 'deeply nested JSON', body: nestedBody, status: 400 },
    { name: 'invalid UTF-8', body: Buffer.from([0x7b, 0xff, 0xfe]), status: 400 },
    { name: 'no body', status: 400 },
    { name: 'plain text', body: 'text', headers: { 'Content-Type': 'text/plain' }, status: 400 },
    {
      name: 'an unknown charset',
      body: '{}',
      headers: { 'Content-Type': 'application/json; charset=unknown' },
      status: 415,
    },
  ])('answers $name with $status', async ({ body, headers, status }) => {
    const response = await fetch(buildUrl(route, {}), {
      method: route.method,
      headers: { ...(await createHeaders()), ...headers },
      body,
    });
    await expectNoServerError(response);
    expect(response.status).toBe(status);
  });
});
