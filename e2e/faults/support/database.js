import pg from 'pg';
import { waitUntil } from '../../../server/testing/waitUntil.js';

const SERVER_CONNECTIONS =
  "pg_stat_activity where datname = current_database() and application_name = 'hourwell'";

/** Blocks every write that concerns `member` until `release` is called. */
export async function acquireMemberLock({ databaseUrl, databaseClient }, member) {
  const lockClient = new pg.Client(databaseUrl);
  await lockClient.connect();
  await lockClient.query('begin');
  await lockClient.query('select from members where id = $1 for no key update', [member.id]);

  async function countBlockedQueries() {
    const statement = `select from ${SERVER_CONNECTIONS} and wait_event_type = 'Lock'`;
    return (await databaseClient.query(statement)).rowCount;
  }

  return {
    waitForBlockedQueries: count => waitUntil(async () => (await countBlockedQueries()) >= count),
    release: () => lockClient.end(),
  };
}

/** Queues a scheduled task ahead of its schedule. */
export function enqueueTask({ databaseClient }, taskName) {
  return databaseClient.query('select graphile_worker.add_job($1)', [taskName]);
}

async function listJobs({ databaseClient }, taskName) {
  const statement = 'select * from graphile_worker.jobs where task_identifier = $1';
  return (await databaseClient.query(statement, [taskName])).rows;
}

export function waitForJobCompletion(installation, taskName) {
  return waitUntil(async () => (await listJobs(installation, taskName)).length === 0);
}

export function waitForJobFailure(installation, taskName) {
  return waitUntil(async () =>
    (await listJobs(installation, taskName)).some(job => job.last_error),
  );
}

/** Ends the servers' connections from PostgreSQL's side, as its restart does. */
export function terminateConnections({ databaseClient }) {
  return databaseClient.query(`select pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`);
}
