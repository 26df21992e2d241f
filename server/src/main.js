import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { systemClock } from './clock.js';
import { parseConfig } from './config.js';
import { isConnectionError, unwrapQueryError } from './db/queryErrors.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startServer } from './server.js';

// Below the 30 s after which process managers commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Replaces Node's own report, which would print a failed query's parameters. */
function handleUncaughtErrors(logger) {
  process.on('uncaughtException', (error, origin) => {
    // graphile-worker does not await the query that records a job's result.
    if (origin === 'unhandledRejection' && isConnectionError(error)) {
      logger.warn({ error }, 'Background query failed');
      return;
    }
    logger.fatal({ error }, 'Uncaught error');
    process.exit(1);
  });
}

async function stopOnSignal(server, logger) {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server is stopping');
  setTimeout(() => {
    logger.error(`Requests or jobs did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);

  await server.stop();
  process.exit(0);
}

const envFilePath = fileURLToPath(new URL('../.env', import.meta.url));
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  handleUncaughtErrors(logger);
  const mailer = createSmtpMailer(config);
  const server = await startServer({ config, clock: systemClock, mailer, logger });

  stopOnSignal(server, logger);
  logger.info({ url: server.url }, 'Server is listening');
} catch (error) {
  console.error(`Hourwell could not start. ${unwrapQueryError(error).message}`);
  process.exit(1);
}
