import { sql } from 'drizzle-orm';

// A job's priority is a smallint, and the lowest number runs first.
const MAX_PRIORITY = 32_767;

/**
 * Queues plain-text e-mails (`{ to, subject, text, icalEvent? }`) in the context's transaction.
 * The worker sends them after the commit, and retries while the mail server is down. Smaller
 * batches go first, so one member's decision does not wait behind a company's invitations.
 */
export async function enqueueEmails({ db }, emails) {
  if (emails.length === 0) {
    return;
  }

  const priority = Math.min(emails.length, MAX_PRIORITY);
  const jobs = emails.map(payload => ({ identifier: 'send_email', payload, priority }));
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)})
    ))`);
}

export async function sendEmail({ mailer }, email) {
  await mailer.sendMail(email);
}

/** Returns the desktop client's URL for an app path such as `/leave/apply`. */
export function getAppUrl({ config }, link = '/') {
  return `${config.publicUrl}/app${link}`;
}
