import { lt } from 'drizzle-orm';
import { sessions, signInCodes } from './tables.js';

async function deleteExpiredCredentials({ db, clock }) {
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
}

export const authTasks = [
  { name: 'delete_expired_credentials', handler: deleteExpiredCredentials, cron: '30 3 * * *' },
];
