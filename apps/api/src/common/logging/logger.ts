import { Inject, type LoggerService } from '@nestjs/common';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Environment } from '../config/environment.js';

export type { Logger };

export const LOGGER = Symbol('LOGGER');
export const InjectLogger = () => Inject(LOGGER);

/**
 * Keeps an error's type, code and stack frames. Messages are dropped, because those of Drizzle,
 * PostgreSQL and SMTP servers quote query parameters and e-mail addresses.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(environment: Environment, destination?: DestinationStream): Logger {
  return pino({ level: environment.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}

/** Routes the framework's own output, such as a failed scheduled job, through `logger`. */
export function createNestLogger(logger: Logger): LoggerService {
  const createWriter = (level: 'debug' | 'warn' | 'error') => (message: unknown) => {
    if (typeof message === 'string') logger[level](message);
    else logger[level]({ err: message }, 'Unhandled error');
  };
  return { log: createWriter('debug'), warn: createWriter('warn'), error: createWriter('error') };
}
