import { MAX_SHIFT_MS } from '@hourwell/domain/shifts/times';
import { getInstantRange } from '@hourwell/domain/time';
import { and, eq, getTableColumns, gt, gte, lt, or } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { requireRecord } from '../../errors.js';
import { buildListFilter, buildScopeFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { shiftState, shifts } from './tables.js';

function matchShiftStart({ org }, { start, end }) {
  return and(eq(shifts.orgId, org.id), gte(shifts.start, start), lt(shifts.start, end));
}

/** A shift belongs to the date on which it starts. */
export function buildShiftRangeFilter(context, range) {
  return matchShiftStart(context, getInstantRange(range, context.org.timezone));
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

const queryMemberShifts = definePreparedQuery(
  'member_shifts',
  (context, { memberIds, states, start, end }) =>
    context.db
      .select()
      .from(shifts)
      .where(
        and(
          matchShiftStart(context, { start, end }),
          matchAny(shifts.memberId, memberIds),
          matchAny(shifts.state, states),
        ),
      )
      .orderBy(shifts.start),
);

/** Returns the shifts of `memberIds` that start in an inclusive range. Checks no permission. */
export function listMemberShifts(context, { memberIds, from, to, states = shiftState.enumValues }) {
  const interval = getInstantRange({ from, to }, context.org.timezone);
  return queryMemberShifts(context, { memberIds, states, ...interval });
}

export function listPublishedShifts(context, { memberIds, from, to }) {
  return listMemberShifts(context, { memberIds, from, to, states: ['published'] });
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
