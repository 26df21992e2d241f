import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../jobs/workerLogger.js';
import { createDatabase } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(pool, logger) {
  const client = await pool.connect().catch(cause => {
    throw new Error(`Connecting to DATABASE_URL failed: ${cause.message || cause.code}`, { cause });
  });

  try {
    // Drizzle's migrator takes no lock, and several servers can start together.
    await client.query("select pg_advisory_lock(hashtext('hourwell_migrations'))");
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}
