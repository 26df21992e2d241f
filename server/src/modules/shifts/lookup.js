import { MAX_SHIFT_MS } from '@hourwell/domain/shifts/times';
import { getInstantRange } from '@hourwell/domain/time';
import { and, eq, getTableColumns, gt, gte, lt, or } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { requireRecord } from '../../errors.js';
import { buildListFilter, buildScopeFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { shifts } from './tables.js';

/** A shift belongs to the date on which it starts. */
export function buildShiftRangeFilter({ org }, range) {
  const { start, end } = getInstantRange(range, org.timezone);
  return and(eq(shifts.orgId, org.id), gte(shifts.start, start), lt(shifts.start, end));
}

/** Omits the ids that the organization lacks. Checks no permission. */
export function getShifts({ db, org }, shiftIds) {
  return db
    .select()
    .from(shifts)
    .where(and(eq(shifts.orgId, org.id), matchAny(shifts.id, shiftIds)));
}

/** Throws 404 for a shift of another organization. Checks no permission. */
export async function getShift(context, shiftId) {
  const [shift] = await getShifts(context, [shiftId]);
  return requireRecord(shift, 'Shift', shiftId);
}

/** Returns the shifts of `memberIds` that start in an inclusive range. Checks no permission. */
export function listMemberShifts(context, { memberIds, from, to, state }) {
  return context.db
    .select()
    .from(shifts)
    .where(
      and(
        buildShiftRangeFilter(context, { from, to }),
        matchAny(shifts.memberId, memberIds),
        state ? eq(shifts.state, state) : undefined,
      ),
    )
    .orderBy(shifts.start);
}

export function listPublishedShifts(context, { memberIds, from, to }) {
  return listMemberShifts(context, { memberIds, from, to, state: 'published' });
}

/** Returns the shifts of `memberIds`, drafts included, that overlap the interval [start, end). */
export function listOverlappingShifts({ db, org }, memberIds, { start, end }) {
  return db
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.orgId, org.id),
        matchAny(shifts.memberId, memberIds),
        gt(shifts.start, new Date(start - MAX_SHIFT_MS)),
        lt(shifts.start, end),
        gt(shifts.end, start),
      ),
    );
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
