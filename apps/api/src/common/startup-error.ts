import { isConnectionError } from './database/is-connection-error.js';

/** A failure that the operator can correct. Its message is printed without a stack trace. */
export class StartupError extends Error {}

/** SQLSTATE class 28 (authorization) and 3D000 (unknown database). */
const DATABASE_REFUSAL_CODE = /^(28...|3D000)$/;

function describeStartupError(error: NodeJS.ErrnoException & { port?: number }) {
  if (error instanceof StartupError) return error.message;
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. Stop its process, or set PORT.`;
  }
  if (isConnectionError(error) || DATABASE_REFUSAL_CODE.test(error.code ?? '')) {
    return `Cannot use PostgreSQL at DATABASE_URL (${error.message || error.code}).`;
  }
  return undefined;
}

/** Ends the process with one message for a known `error`, and rethrows any other. */
export function exitWithStartupError(error: Error): never {
  const message = describeStartupError(error);
  if (message === undefined) throw error;
  console.error(message);
  process.exit(1);
}
