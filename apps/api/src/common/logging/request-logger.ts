import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import { pinoHttp } from 'pino-http';
import { serializeError, type Logger } from './logger.js';

/** Logs the route pattern, never the URL or headers: they hold tokens and coordinates. */
function describeRequest(request: Request, response: Response, responseTimeMs: number) {
  return {
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
    responseTimeMs,
  };
}

interface CompletionFields {
  responseTime: number;
  err?: Error;
}

export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http serializes the request and response objects even when it does not log them.
    serializers: { err: serializeError, req: () => undefined, res: () => undefined },
    customAttributeKeys: { reqId: 'requestId' },
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, response, { responseTime }: CompletionFields) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }: CompletionFields) => ({
      ...describeRequest(request, response, responseTime),
      err: response.err,
    }),
  });
}
