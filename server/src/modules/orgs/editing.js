import { listChangedPaySettings } from '@hourwell/domain/payroll/warnings';
import { eq, sql } from 'drizzle-orm';
import { requireRecord } from '../../errors.js';
import { publishOrgChange } from '../../realtime/events.js';
import { assertPermission } from '../members/access.js';
import { getToday } from './calendar.js';
import { orgs } from './tables.js';

export async function updateOrg(context, orgId, changes) {
  const org = requireRecord(orgId === context.org.id ? context.org : null, 'Organization', orgId);
  assertPermission(context, 'org.manage');
  if (Object.keys(changes).length === 0) {
    return org;
  }

  const changeDates = Object.fromEntries(
    listChangedPaySettings(org, changes).map(field => [field, getToday(context)]),
  );
  const payChangeDates = sql`${orgs.payChangeDates} || ${JSON.stringify(changeDates)}`;
  const [updatedOrg] = await context.db
    .update(orgs)
    .set({ ...changes, payChangeDates })
    .where(eq(orgs.id, org.id))
    .returning();
  publishOrgChange(context, ['org']);
  return updatedOrg;
}
