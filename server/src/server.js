import { once } from 'node:events';
import { createDatabase, createPool } from './db/connection.js';
import { applyMigrations } from './db/migrations.js';
import { createApp } from './http/app.js';
import { createHttpServer } from './http/httpServer.js';
import { startWorker } from './jobs/worker.js';
import { createSignInLimiters } from './modules/auth/limiters.js';
import { createSocketServer } from './realtime/socketServer.js';

/** Applies pending migrations, then serves the API, the realtime socket and the job queue. */
export async function startServer({ config, clock, mailer, logger }) {
  await applyMigrations(config.databaseUrl, logger);

  const pool = createPool(config.databaseUrl, logger);
  const context = {
    config,
    clock,
    mailer,
    logger,
    db: createDatabase(pool),
    signInLimiters: createSignInLimiters(pool),
  };
  const { httpServer, drainConnections } = createHttpServer(createApp(context));
  context.io = createSocketServer(context, httpServer, pool);
  const worker = await startWorker(context, pool);

  httpServer.listen(config.port, config.host);
  await once(httpServer, 'listening');

  /** Refuses new connections, and waits for the requests and jobs in flight. */
  async function stop() {
    const closePromise = once(httpServer.close(), 'close');
    drainConnections();
    await Promise.all([closePromise, worker.stop()]);
    await context.io.close();
    await pool.end();
  }

  return { url: `http://${config.host}:${httpServer.address().port}`, context, stop };
}
