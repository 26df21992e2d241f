import { sql } from 'drizzle-orm';

/**
 * Releases the jobs of a server that was killed, or that lost the database before it could record
 * their results. graphile-worker would keep them locked for 4 hours. `locked_at` is set by
 * PostgreSQL's clock, so it is compared with `now()`.
 */
export async function unlockAbandonedJobs({ db }) {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '10 minutes'
    ))`);
}
