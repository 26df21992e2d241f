import { APPROVAL_CATEGORIES } from '@hourwell/domain/approvals/schemas';
import { sumBy } from '@hourwell/domain/collections';
import { and, count, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { selectLeaveRequestPage } from '../leaveRequests/lookup.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { assertPermission } from '../members/access.js';
import { buildDecisionFilter } from '../members/approvers.js';
import { members } from '../members/tables.js';
import { loadRequests } from '../requests/lookup.js';
import { requests } from '../requests/tables.js';

function getSharedColumns({ id, orgId, memberId, state, decidedAt }) {
  return { id, orgId, memberId, state, decidedAt };
}

/** The branches have no condition or join, so that PostgreSQL can merge their index scans. */
function buildApprovalsSubquery({ db }) {
  const requestRows = db
    .select({
      ...getSharedColumns(requests),
      date: requests.date,
      category:
        sql`case ${requests.kind} when 'punchCorrection' then 'punches' else 'shifts' end`.as(
          'category',
        ),
      hasReachedApprover: or(isNull(requests.colleagueId), isNotNull(requests.acceptedAt)).as(
        'has_reached_approver',
      ),
    })
    .from(requests);
  const leaveRows = db
    .select({
      ...getSharedColumns(leaveRequests),
      date: leaveRequests.startDate,
      category: sql`'leave'::text`,
      hasReachedApprover: sql`true`,
    })
    .from(leaveRequests);
  return unionAll(requestRows, leaveRows).as('approvals');
}

function selectApprovals({ db }, approvals, fields) {
  return db.select(fields).from(approvals).innerJoin(members, eq(members.id, approvals.memberId));
}

function buildApprovalFilter(context, approvals, { view, category }) {
  return and(
    eq(approvals.orgId, context.org.id),
    eq(approvals.hasReachedApprover, true),
    view === 'pending' ? eq(approvals.state, 'pending') : isNotNull(approvals.decidedAt),
    category ? eq(approvals.category, category) : undefined,
    buildDecisionFilter(context),
  );
}

/** Returns the requests of both tables in the order of `ids`. */
async function loadApprovals(context, ids) {
  const leavePage = await selectLeaveRequestPage(context, {
    filter: matchAny(leaveRequests.id, ids),
    sortField: 'startDate',
    page: { limit: ids.length },
  });
  const items = [
    ...leavePage.items.map(request => ({ ...request, kind: 'leave' })),
    ...(await loadRequests(context, matchAny(requests.id, ids))),
  ];
  const itemById = new Map(items.map(item => [item.id, item]));
  return ids.map(id => itemById.get(id));
}

export async function listApprovals(context, query) {
  assertPermission(context, 'requests.decide');

  const approvals = buildApprovalsSubquery(context);
  const isHistory = query.view === 'history';
  const sortField = isHistory ? 'decidedAt' : 'date';
  const sortKey = { [sortField]: approvals[sortField], id: approvals.id };
  const page = await selectPage(selectApprovals(context, approvals, sortKey), {
    where: buildApprovalFilter(context, approvals, query),
    sortKey,
    descending: isHistory,
    page: query,
  });

  const ids = page.items.map(item => item.id);
  return { ...page, items: await loadApprovals(context, ids) };
}

/** Returns the number of requests that the caller may decide now, in total and by category. */
export async function countApprovals(context) {
  assertPermission(context, 'requests.decide');

  const approvals = buildApprovalsSubquery(context);
  const fields = { category: approvals.category, requestCount: count() };
  const rows = await selectApprovals(context, approvals, fields)
    .where(buildApprovalFilter(context, approvals, { view: 'pending' }))
    .groupBy(approvals.category);

  const getCount = category => rows.find(row => row.category === category)?.requestCount ?? 0;
  return {
    total: sumBy(rows, row => row.requestCount),
    ...Object.fromEntries(APPROVAL_CATEGORIES.map(category => [category, getCount(category)])),
  };
}
