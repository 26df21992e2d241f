import { eq } from 'drizzle-orm';
import { createManualClock } from '../../dev/manualClock.js';
import { createTemporaryDatabase } from '../../dev/server/database.js';
import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createSession } from '../src/modules/auth/sessions.js';
import { sessions } from '../src/modules/auth/tables.js';
import { startServer } from '../src/server.js';
import { START_INSTANT, TEST_ENVIRONMENT } from './constants.js';
import { createMemoryMailer } from './memoryMailer.js';

/** Starts the real server on a temporary database, with a manual clock and an in-memory mailer. */
export async function startIsolatedServer() {
  const database = await createTemporaryDatabase();
  const clock = createManualClock(START_INSTANT);
  const mailer = createMemoryMailer();
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: database.url });
  const { url, context, stop } = await startServer({
    config,
    clock,
    mailer,
    logger: createLogger('error'),
  });

  return {
    url,
    context,
    clock,
    mailer,
    /** Returns a token for `email` that stays valid however far a test moves the clock. */
    async createToken(email) {
      const { token, session } = await createSession(context, email);
      const expiresAt = new Date('2200-01-01');
      await context.db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
      return token;
    },
    async stop() {
      await stop();
      await database.drop();
    },
  };
}
