import { sql } from 'drizzle-orm';
import { waitUntil } from './waitUntil.js';

/** Waits until the outbox is empty, so the result also shows that an e-mail was not sent. */
export async function listDeliveredEmails({ context, mailer }, address, subjectText) {
  await waitUntil(async () => {
    const { rowCount } = await context.db.execute(
      sql`select from graphile_worker.jobs where task_identifier = 'send_email'`,
    );
    return rowCount === 0;
  });
  return mailer.emails.filter(({ to, subject }) => to === address && subject.includes(subjectText));
}
