import { sendEmail } from '../mail/outbox.js';
import { authTasks } from '../modules/auth/tasks.js';
import { leaveTasks } from '../modules/leave/tasks.js';
import { leaveRequestTasks } from '../modules/leaveRequests/tasks.js';
import { punchTasks } from '../modules/punches/tasks.js';
import { unlockAbandonedJobs } from './abandonedJobs.js';

/**
 * A task is `{ name, handler(context, payload), cron? }`. The context has no `org` or `actor`.
 * A job can run again after a crash, so a handler must be idempotent.
 */
export const tasks = [
  { name: 'send_email', handler: sendEmail },
  { name: 'unlock_abandoned_jobs', handler: unlockAbandonedJobs, cron: '*/5 * * * *' },
  ...authTasks,
  ...punchTasks,
  ...leaveTasks,
  ...leaveRequestTasks,
];
