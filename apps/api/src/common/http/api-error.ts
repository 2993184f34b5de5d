import { HttpException, type HttpStatus } from '@nestjs/common';
import { z } from 'zod';

const errorDetailSchema = z.object({ field: z.string(), message: z.string() });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.array(errorDetailSchema),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorDetail = z.infer<typeof errorDetailSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface ApiErrorOptions {
  details?: ErrorDetail[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An error whose upper-snake `code` and `message` are sent to the client. */
export class ApiError extends HttpException {
  readonly details: ErrorDetail[];
  readonly retryAfterSeconds?: number;

  constructor(
    status: HttpStatus,
    readonly code: string,
    message: string,
    { details = [], retryAfterSeconds, cause }: ApiErrorOptions = {},
  ) {
    super(message, status, { cause });
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
