import { and, eq } from 'drizzle-orm';
import { ConflictError, requireRecord } from '../../errors.js';
import { publishOrgChange } from '../../realtime/events.js';
import { assertPermission } from '../members/access.js';
import { leaveTypes } from './tables.js';

export function listLeaveTypes({ db, org }) {
  return db.select().from(leaveTypes).where(eq(leaveTypes.orgId, org.id)).orderBy(leaveTypes.id);
}

export async function getLeaveType({ db, org }, leaveTypeId) {
  const [leaveType] = await db
    .select()
    .from(leaveTypes)
    .where(and(eq(leaveTypes.orgId, org.id), eq(leaveTypes.id, leaveTypeId)));
  return requireRecord(leaveType, 'Leave type', leaveTypeId);
}

export async function createLeaveType(context, input) {
  assertPermission(context, 'org.manage');

  const [leaveType] = await context.db
    .insert(leaveTypes)
    .values({ ...input, orgId: context.org.id, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!leaveType) {
    throw new ConflictError('name_taken', `A leave type named "${input.name}" already exists.`, {
      field: 'name',
    });
  }

  publishOrgChange(context, ['leaveTypes']);
  return leaveType;
}
