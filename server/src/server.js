import { once } from 'node:events';
import { createServer } from 'node:http';
import { createDatabase, createPool } from './db/connection.js';
import { applyMigrations } from './db/migrations.js';
import { createApp } from './http/app.js';
import { startWorker } from './jobs/worker.js';
import { createSignInLimiters } from './modules/auth/limiters.js';
import { createSocketServer } from './realtime/socketServer.js';

const SHUTDOWN_GRACE_MS = 20_000;

/** Applies pending migrations, then serves the API, the realtime socket and the job queue. */
export async function startServer({ config, clock, mailer, logger }) {
  const pool = createPool(config.databaseUrl, logger);
  await applyMigrations(pool, logger);

  const context = {
    config,
    clock,
    mailer,
    logger,
    db: createDatabase(pool),
    signInLimiters: createSignInLimiters(pool),
  };
  const httpServer = createServer(createApp(context));
  context.io = createSocketServer(context, httpServer, pool);
  const worker = await startWorker(context, pool);

  httpServer.listen(config.port, config.host);
  await once(httpServer, 'listening');

  async function stop() {
    // A browser's speculative connection sends no request, and would hold the server open.
    setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    // Closing Socket.IO also closes the HTTP server, which waits for the requests in flight.
    await Promise.all([context.io.close(), worker.stop()]);
    await pool.end();
  }

  return { url: `http://${config.host}:${httpServer.address().port}`, context, stop };
}
