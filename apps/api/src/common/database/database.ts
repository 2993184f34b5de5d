import { Inject } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export const DATABASE = Symbol('DATABASE');
export const InjectDatabase = () => Inject(DATABASE);

interface ConnectionOptions {
  poolSize?: number;
  onConnectionError?: (error: Error) => void;
}

/** Creates a lazily connecting pool. Close it with `database.$client.end()`. */
export function connectDatabase(
  databaseUrl: string,
  { poolSize, onConnectionError }: ConnectionOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits 'error' on its client, and on the pool too when it was idle.
  // Either event ends the process if it has no listener.
  pool.on('connect', (client) => client.on('error', (error) => onConnectionError?.(error)));
  pool.on('error', () => undefined);
  return drizzle({ client: pool, casing: 'snake_case' });
}
