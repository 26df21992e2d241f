import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5000;
// After a failover or a network partition, a connection stays open and never answers.
const QUERY_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// JIT compilation takes longer than our queries do. The timeout frees a vanished server's locks.
const SESSION_SETTINGS = "set jit = off; set idle_in_transaction_session_timeout = '60s'";

/** A `queryTimeoutMs` of 0 disables the timeout. */
export function createPool(connectionString, logger, { queryTimeoutMs = QUERY_TIMEOUT_MS } = {}) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    application_name: 'hourwell',
    onConnect: client => client.query(SESSION_SETTINGS),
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
