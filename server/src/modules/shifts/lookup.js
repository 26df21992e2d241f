import { getInstantRange } from '@hourwell/domain/time';
import { and, eq, getTableColumns, gte, lt, or } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { buildListFilter, buildScopeFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { shifts } from './tables.js';

/** A shift belongs to the date on which it starts. */
export function buildShiftRangeFilter({ org }, range) {
  const { start, end } = getInstantRange(range, org.timezone);
  return and(eq(shifts.orgId, org.id), gte(shifts.start, start), lt(shifts.start, end));
}

/** Returns the published shifts of `memberIds` that start in an inclusive range. Checks no permission. */
export function listPublishedShifts(context, { memberIds, from, to }) {
  return context.db
    .select()
    .from(shifts)
    .where(
      and(
        buildShiftRangeFilter(context, { from, to }),
        matchAny(shifts.memberId, memberIds),
        eq(shifts.state, 'published'),
      ),
    )
    .orderBy(shifts.start);
}

/** Drafts are listed only for the members whom the caller schedules. */
export async function listShifts(context, query) {
  const selection = context.db
    .select(getTableColumns(shifts))
    .from(shifts)
    .innerJoin(members, eq(members.id, shifts.memberId));

  return selectPage(selection, {
    where: and(
      buildShiftRangeFilter(context, query),
      await buildListFilter(context, 'records.read', query),
      or(eq(shifts.state, 'published'), buildScopeFilter(context, 'team.manage')),
    ),
    sortKey: { start: shifts.start, id: shifts.id },
    page: query,
  });
}
