import { getPermissionScope } from '@hourwell/domain/permissions';
import { and, eq, gte, lte, ne, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ForbiddenError } from '../../errors.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { getToday } from '../orgs/calendar.js';
import { buildScopeFilter } from './access.js';
import { members } from './tables.js';

/** The approver of a `members` row: its manager, else its team's manager, else null. */
const approverId = sql`(
  select approver.id from members approver
  where approver.id in (members.manager_id, (select manager_id from teams where id = members.team_id))
    and approver.id <> members.id and approver.status <> 'inactive' and approver.role <> 'employee'
  order by approver.id is distinct from members.manager_id
  limit 1
)`;

/** True for a `members` row that is an admin with no approver and no other active admin. */
const isSoleAuthority = sql`(members.role = 'admin' and ${approverId} is null and not exists (
  select from members other
  where other.org_id = members.org_id and other.id <> members.id
    and other.role = 'admin' and other.status = 'active'
))`;

const nameFields = { id: members.id, fullName: members.fullName };

const queryApprover = definePreparedQuery('approver', ({ db }, { memberId }) =>
  db
    .select(nameFields)
    .from(members)
    .where(eq(members.id, sql`(select ${approverId} from members where id = ${memberId})`)),
);

/** Returns `{ id, fullName }` of the member's approver, or undefined when the admins decide. */
export async function findApprover(context, member) {
  const [approver] = await queryApprover(context, { memberId: member.id });
  return approver;
}

function listOtherAdmins({ db, org }, member) {
  return db
    .select(nameFields)
    .from(members)
    .where(
      and(
        eq(members.orgId, org.id),
        eq(members.role, 'admin'),
        eq(members.status, 'active'),
        ne(members.id, member.id),
      ),
    )
    .orderBy(members.fullName);
}

const queryLeaveOnDate = definePreparedQuery('leave_on_date', ({ db, org }, { memberId, date }) =>
  db
    .select({ id: leaveRequests.id })
    .from(leaveRequests)
    .where(
      and(
        eq(leaveRequests.orgId, org.id),
        eq(leaveRequests.memberId, memberId),
        eq(leaveRequests.state, 'approved'),
        lte(leaveRequests.startDate, date),
        gte(leaveRequests.endDate, date),
      ),
    ),
);

async function isOnLeaveToday(context, member) {
  const rows = await queryLeaveOnDate(context, { memberId: member.id, date: getToday(context) });
  return rows.length > 0;
}

/**
 * Returns who is asked to decide for `member`: the approver, and the admins when there is none or
 * the approver is on leave. It is empty for an admin who decides alone.
 */
export async function listApprovers(context, member) {
  const approver = await findApprover(context, member);
  if (approver && !(await isOnLeaveToday(context, approver))) {
    return [approver];
  }

  const admins = await listOtherAdmins(context, member);
  return approver ? [approver, ...admins.filter(admin => admin.id !== approver.id)] : admins;
}

/** Excludes the caller's own row, unless nobody else could decide for the caller. */
function buildSelfFilter({ actor }) {
  return or(ne(members.id, actor.id), isSoleAuthority);
}

/** Returns the condition on `members` that selects those whose requests the caller may decide. */
export function buildDecisionFilter(context) {
  const decidesForAll = getPermissionScope(context.actor, 'requests.decide') === 'all';
  return and(
    buildScopeFilter(context, 'requests.decide'),
    decidesForAll ? buildSelfFilter(context) : eq(approverId, context.actor.id),
  );
}

/** Returns the condition on `members` that selects those whose punches the caller may review. */
export function buildReviewFilter(context) {
  return and(buildScopeFilter(context, 'team.manage'), buildSelfFilter(context));
}

async function matchesFilter({ db }, member, filter) {
  return (await db.$count(members, and(eq(members.id, member.id), filter))) === 1;
}

export function hasDecisionPermission(context, member) {
  return matchesFilter(context, member, buildDecisionFilter(context));
}

export function hasReviewPermission(context, member) {
  return matchesFilter(context, member, buildReviewFilter(context));
}

export async function assertDecisionPermission(context, member) {
  if (!(await hasDecisionPermission(context, member))) {
    throw new ForbiddenError('forbidden', `The caller may not decide for member ${member.id}.`);
  }
}

export async function assertReviewPermission(context, member) {
  if (!(await hasReviewPermission(context, member))) {
    throw new ForbiddenError('forbidden', `The caller may not review member ${member.id}.`);
  }
}
