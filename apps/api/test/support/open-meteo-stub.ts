import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS, floorToPeriod, HOUR_MS, SECOND_MS } from '../../src/common/time/durations.js';

type Endpoint = 'weather' | 'marine';
export type StubHandler = (response: ServerResponse, query: URLSearchParams) => void;

export const STUB_VALUE = 12;

function listUnixTimes(query: URLSearchParams): number[] {
  const pastDays = Number(query.get('past_days'));
  const [startMs, hourCount] = query.has('forecast_hours')
    ? [floorToPeriod(Date.now(), HOUR_MS), Number(query.get('forecast_hours'))]
    : [
        floorToPeriod(Date.now(), DAY_MS) - pastDays * DAY_MS,
        (pastDays + Number(query.get('forecast_days'))) * 24,
      ];
  return Array.from({ length: hourCount }, (_, index) => (startMs + index * HOUR_MS) / SECOND_MS);
}

export function replyWithJson(body: unknown, status = 200, headers = {}): StubHandler {
  return (response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

/** Answers with the requested points, hours and variables, as the provider does. */
export function replyWithValues(
  getValue: (variable: string, hourIndex: number) => number | null = () => STUB_VALUE,
): StubHandler {
  return (response, query) => {
    const time = listUnixTimes(query);
    const series = String(query.get('hourly'))
      .split(',')
      .map((variable) => [variable, time.map((_, index) => getValue(variable, index))] as const);
    const locations = String(query.get('latitude'))
      .split(',')
      .map(() => ({ hourly: { time, ...Object.fromEntries(series) } }));
    replyWithJson(locations.length === 1 ? locations[0] : locations)(response, query);
  };
}

export function replyAfterDelay(delayMs: number): StubHandler {
  return (response, query) => setTimeout(() => replyWithValues()(response, query), delayMs);
}

/** A loopback server in the provider's place. It records requests and answers with `handlers`. */
export async function startOpenMeteoStub() {
  const handlers: Record<Endpoint, StubHandler> = {
    weather: replyWithValues(),
    marine: replyWithValues(),
  };
  const requests: { endpoint: Endpoint; query: URLSearchParams; headers: IncomingHttpHeaders }[] =
    [];
  const server = createServer(({ url = '', headers }, response) => {
    const { pathname, searchParams: query } = new URL(url, 'http://stub');
    const endpoint = pathname === '/v1/marine' ? 'marine' : 'weather';
    requests.push({ endpoint, query, headers });
    handlers[endpoint](response, query);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    handlers,
    requests,
    variables: {
      OPEN_METEO_FORECAST_URL: `${baseUrl}/v1/forecast`,
      OPEN_METEO_MARINE_URL: `${baseUrl}/v1/marine`,
    },
    countRequests: (endpoint: Endpoint) =>
      requests.filter((request) => request.endpoint === endpoint).length,
    reset() {
      requests.length = 0;
      handlers.weather = handlers.marine = replyWithValues();
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type OpenMeteoStub = Awaited<ReturnType<typeof startOpenMeteoStub>>;
