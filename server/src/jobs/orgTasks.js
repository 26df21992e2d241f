import { orgs } from '../modules/orgs/tables.js';

/**
 * Calls `callback` with each organization's context, whose `actor` is null. A failure is logged and
 * does not stop the other organizations; the task's next run repeats the work.
 */
export async function runForEachOrg(context, callback) {
  for (const org of await context.db.select().from(orgs)) {
    await callback({ ...context, org, actor: null }).catch(error => {
      context.logger.error({ error, orgId: org.id }, 'Scheduled task failed');
    });
  }
}
