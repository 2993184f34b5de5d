import { HttpStatus, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError, type ErrorDetail } from './api-error.js';

const MAX_DETAIL_COUNT = 20;

export function createValidationError(details: ErrorDetail[]): ApiError {
  const summary = details.map(({ field, message }) => (field ? `${field}: ${message}` : message));
  return new ApiError(HttpStatus.BAD_REQUEST, 'VALIDATION_FAILED', summary.join('; '), { details });
}

/** Validates every `@Body({ schema })`, `@Query({ schema })` and `@Param({ schema })`. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) =>
      createValidationError(
        issues.slice(0, MAX_DETAIL_COUNT).map(({ path = [], message }) => ({
          field: path.map((key) => String(typeof key === 'object' ? key.key : key)).join('.'),
          message,
        })),
      ),
  });
}
