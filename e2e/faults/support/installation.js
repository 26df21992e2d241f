import { after } from 'node:test';
import pg from 'pg';
import { createTemporaryDatabase } from '../../../dev/server/database.js';
import { startReleaseServer } from '../../support/releaseServer.js';
import { signInByEmail } from '../../support/signIn.js';
import { startSmtpServer } from '../../support/smtpServer.js';

/**
 * Creates an empty database and a mail server for the calling test file. `startServer` runs a
 * release server on them, and returns it in the form that the test factories take.
 */
export async function createInstallation() {
  const database = await createTemporaryDatabase();
  const smtp = await startSmtpServer();
  const databaseClient = new pg.Client(database.url);
  await databaseClient.connect();
  const servers = [];

  after(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await Promise.all([smtp.stop(), databaseClient.end()]);
    await database.drop();
  });

  async function startServer(environment) {
    const settings = { DATABASE_URL: database.url, SMTP_URL: smtp.url, ...environment };
    const server = await startReleaseServer(settings);
    servers.push(server);
    return {
      ...server,
      createToken: email => signInByEmail({ url: server.url, mailer: smtp.mailer }, email),
    };
  }

  return { databaseUrl: database.url, databaseClient, smtp, startServer };
}
