import type { ServerConnection } from '../src/platform/adapters';

export interface RecordedRequest {
  /** Method and path, such as `GET /forecast`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  sessionToken?: string;
}

/** Returns the JSON body, or a Response for another status. */
type RouteHandler = (request: RecordedRequest) => unknown;

export function buildErrorResponse(status: number, code: string): Response {
  const body = { error: { code, message: code, details: [] } };
  return new Response(JSON.stringify(body), { status });
}

/** An in-memory API for screen tests. A route may end in `:id`; one without a handler gets 404. */
export class FakeServer implements ServerConnection {
  readonly baseUrl = 'https://api.example.com';
  readonly requests: RecordedRequest[] = [];
  isReachable = true;

  constructor(readonly handlers: Record<string, RouteHandler> = {}) {}

  fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const bodyText = await request.text();
    const recorded = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? (JSON.parse(bodyText) as unknown) : undefined,
      sessionToken: request.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    this.requests.push(recorded);
    const handler =
      this.handlers[recorded.route] ??
      this.handlers[recorded.route.replace(/[^/]+$/, ':id')] ??
      (() => buildErrorResponse(404, 'NOT_FOUND'));
    const result = await handler(recorded);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  };

  /** Runs `interceptor` in place of the route's handler. Returns the function that undoes it. */
  intercept(
    route: string,
    interceptor: (request: RecordedRequest, handler: RouteHandler) => unknown,
  ) {
    const handler = this.handlers[route];
    if (!handler) throw new Error(`The route ${route} has no handler to intercept`);
    this.handlers[route] = (request) => interceptor(request, handler);
    return () => void (this.handlers[route] = handler);
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }
}
