import { eq } from 'drizzle-orm';
import { publishOrgChange } from '../../realtime/events.js';
import { assertPermission } from '../members/access.js';
import { leavePolicies } from './tables.js';

export async function getPolicy({ db, org }) {
  const [policy] = await db.select().from(leavePolicies).where(eq(leavePolicies.orgId, org.id));
  return policy ?? { orgId: org.id, text: '', updatedAt: null };
}

export async function savePolicy(context, { text }) {
  assertPermission(context, 'org.manage');

  const fields = { text, updatedAt: context.clock.now() };
  const [policy] = await context.db
    .insert(leavePolicies)
    .values({ orgId: context.org.id, ...fields })
    .onConflictDoUpdate({ target: leavePolicies.orgId, set: fields })
    .returning();
  publishOrgChange(context, ['policy']);
  return policy;
}
