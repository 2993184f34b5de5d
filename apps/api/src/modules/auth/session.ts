import { createParamDecorator, HttpStatus, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import { ApiError } from '../../common/http/api-error.js';

export interface Session {
  tokenHash: string;
  userId: string;
}

export type SessionRequest = Request & { session?: Session };

/** The request's `Session`. On an `optional` route it is undefined for an anonymous client. */
export const CurrentSession = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<SessionRequest>().session,
);

export function createUnauthorizedError(): ApiError {
  return new ApiError(
    HttpStatus.UNAUTHORIZED,
    'UNAUTHORIZED',
    'The Authorization header must hold a valid Bearer session token.',
  );
}
