import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { isConnectionError } from '../database/is-connection-error.js';
import { ApiError, type ErrorResponse } from './api-error.js';

/** Express's body parser reports client errors as plain errors with a 4xx `status`. */
function getClientErrorStatus(error: Error): number | undefined {
  const status: unknown =
    error instanceof HttpException ? error.getStatus() : Reflect.get(error, 'status');
  return typeof status === 'number' && status >= 400 && status < 500 ? status : undefined;
}

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  const status = getClientErrorStatus(error);
  if (status) return new ApiError(status, HttpStatus[status] ?? 'BAD_REQUEST', error.message);
  if (isConnectionError(error)) {
    return new ApiError(
      HttpStatus.SERVICE_UNAVAILABLE,
      'DATABASE_UNAVAILABLE',
      'The database is unreachable. Retry the request.',
    );
  }
  return new ApiError(HttpStatus.INTERNAL_SERVER_ERROR, 'INTERNAL_ERROR', 'Internal server error.');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const error = exception instanceof Error ? exception : new Error('Non-error value thrown');
    const apiError = convertToApiError(error);
    const { code, message, details, retryAfterSeconds } = apiError;

    // The request logger adds `response.err` to the request's log line.
    if (apiError.getStatus() >= 500) response.err = error;
    if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);
    const body: ErrorResponse = { error: { code, message, details } };
    response.status(apiError.getStatus()).json(body);
  }
}
