import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(connectionString, logger) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // Without these listeners, a dropped connection is an uncaught exception.
  const logConnectionError = error => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(client) {
  return drizzle({ client, casing: 'snake_case' });
}
