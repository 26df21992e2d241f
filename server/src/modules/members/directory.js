import { MEMBER_STATUSES } from '@hourwell/domain/members/schemas';
import { and, count, eq, ne } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import {
  buildListFilter,
  buildScopeFilter,
  buildSearchFilter,
  getPermittedMember,
} from './access.js';
import { findApprover } from './approvers.js';
import { getMember, memberSortKey, selectMembers } from './lookup.js';
import { listProgressNotes } from './progressNotes.js';
import { members } from './tables.js';

async function countMembersByStatus({ db }, filter) {
  const rows = await db
    .select({ status: members.status, memberCount: count() })
    .from(members)
    .where(filter)
    .groupBy(members.status);
  const getCount = status => rows.find(row => row.status === status)?.memberCount ?? 0;
  return Object.fromEntries(MEMBER_STATUSES.map(status => [status, getCount(status)]));
}

/** `countByStatus` follows every parameter of `query` except `status`. */
export async function listMembers(context, query) {
  const filter = await buildListFilter(context, 'records.read', query);
  const page = await selectPage(selectMembers(context), {
    where: and(filter, query.status && eq(members.status, query.status)),
    sortKey: memberSortKey,
    page: query,
  });
  return { ...page, countByStatus: await countMembersByStatus(context, filter) };
}

export async function getMemberDetail(context, memberId) {
  const member = await getPermittedMember(context, 'records.read', memberId);
  const manager = member.managerId && (await getMember(context, member.managerId));
  const approver = await findApprover(context, member);
  return {
    ...member,
    managerName: manager?.fullName ?? null,
    approverName: approver?.fullName ?? null,
    progressNotes: await listProgressNotes(context, member),
  };
}

/** Lists names and job titles, which every member of the organization may read. */
export async function listColleagues(context, query) {
  const filterByGroup = {
    all: undefined,
    approvers: ne(members.role, 'employee'),
    managed: buildScopeFilter(context, 'team.manage'),
  };
  const where = and(
    eq(members.orgId, context.org.id),
    ne(members.status, 'inactive'),
    filterByGroup[query.group],
    await buildSearchFilter(context, query),
  );
  const selection = context.db
    .select({ id: members.id, fullName: members.fullName, jobTitle: members.jobTitle })
    .from(members);
  return selectPage(selection, { where, sortKey: memberSortKey, page: query });
}
