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

function createDrizzle<Client extends pg.Pool | pg.PoolClient>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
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
    // Detects a server that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits 'error' on its client, and on the pool too when it was idle.
  // Either event ends the process if it has no listener.
  pool.on('connect', (client) => client.on('error', (error) => onConnectionError?.(error)));
  pool.on('error', () => undefined);

  const database = createDrizzle(pool);
  // Drizzle's own pooled transaction never releases its connection when BEGIN fails, so each
  // PostgreSQL restart would shrink the pool for good.
  database.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await createDrizzle(client).transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
  return database;
}
