import { and, eq, ne } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { buildListFilter, buildScopeFilter, buildSearchFilter } from './access.js';
import { memberSortKey, selectMembers } from './lookup.js';
import { members } from './tables.js';

export async function listMembers(context, query) {
  const where = await buildListFilter(context, 'records.read', query);
  return selectPage(selectMembers(context), { where, sortKey: memberSortKey, page: query });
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
