import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { systemClock } from './clock.js';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startServer } from './server.js';

const envFilePath = fileURLToPath(new URL('../.env', import.meta.url));
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const mailer = createSmtpMailer(config);
  const server = await startServer({ config, clock: systemClock, mailer, logger });

  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
  logger.info({ url: server.url }, 'Server is listening');
} catch (error) {
  console.error(`Hourwell could not start. ${error.message}`);
  process.exit(1);
}
