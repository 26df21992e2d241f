import { sendEmail } from '../mail/outbox.js';
import { authTasks } from '../modules/auth/tasks.js';

/**
 * A task is `{ name, handler(context, payload), cron? }`. The context has no `org` or `actor`.
 * A job can run again after a crash, so a handler must be idempotent.
 */
export const tasks = [{ name: 'send_email', handler: sendEmail }, ...authTasks];
