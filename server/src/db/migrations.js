import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../jobs/workerLogger.js';
import { createDatabase, createPool } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(databaseUrl, logger) {
  // Building an index, or waiting for another server to build it, can take minutes.
  const pool = createPool(databaseUrl, logger, { queryTimeoutMs: 0 });
  const client = await pool.connect().catch(cause => {
    throw new Error(`Connecting to DATABASE_URL failed: ${cause.message || cause.code}`, { cause });
  });

  try {
    // Drizzle's migrator takes no lock, and several servers can start together.
    await client.query("select pg_advisory_lock(hashtext('hourwell_migrations'))");
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    client.release();
    // Closing the connection releases its advisory lock.
    await pool.end();
  }
}
