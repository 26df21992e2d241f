import { sql } from 'drizzle-orm';

/**
 * Keeps a submission and a change of holidays from missing each other's uncommitted rows.
 * Submissions share the lock. Take it before any member's lock.
 */
export async function lockHolidays({ db, org }, { isShared }) {
  const key = sql`hashtextextended(${`holidays:${org.id}`}, 0)`;
  await db.execute(
    isShared
      ? sql`select pg_advisory_xact_lock_shared(${key})`
      : sql`select pg_advisory_xact_lock(${key})`,
  );
}
