import { randomBytes } from 'node:crypto';
import { systemClock } from '../../server/src/clock.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { loadDemoOrg } from '../demo/loadDemoOrg.js';
import { ensureDevelopmentDatabase } from './database.js';
import { createLoggingMailer } from './loggingMailer.js';
import { startMailbox } from './mailbox.js';

export async function startDevelopmentServer({ host, port, mailboxPort, publicUrl }) {
  const config = {
    databaseUrl: await ensureDevelopmentDatabase(),
    authSecret: randomBytes(32).toString('hex'),
    proxyCount: 0,
    publicUrl,
    host,
    port,
  };
  const mailer = createLoggingMailer();
  const server = await startServer({
    config,
    clock: systemClock,
    mailer,
    logger: createLogger('warn'),
  });

  await loadDemoOrg(server.context);
  await startMailbox(mailer, { host, port: mailboxPort });
  return server;
}
