import { LONG_SESSION_MS, getPunchFlags } from '@hourwell/domain/punches/flags';
import { getInstantRange } from '@hourwell/domain/time';
import { and, eq, getTableColumns, gte, isNotNull, lt, ne, or, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { requireRecord } from '../../errors.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { punches, reviewCandidateFilter } from './tables.js';

/** The status is a literal, because a prepared query's parameter cannot match a partial index. */
export const openPunchFilter = sql`${punches.status} = 'open'`;

export function serializePunch({ clock }, punch) {
  return { ...punch, flags: getPunchFlags(punch, clock.now()) };
}

/** Returns the condition on `punches` for which `getPunchFlags` is not empty. It is indexed. */
export function buildUnreviewedFlagFilter({ clock, org }) {
  const longSessionStart = new Date(clock.now() - LONG_SESSION_MS);
  return and(
    eq(punches.orgId, org.id),
    reviewCandidateFilter,
    or(isNotNull(punches.outAt), isNotNull(punches.inFlag), lt(punches.inAt, longSessionStart)),
  );
}

/** Returns the punches in the order of `punchIds`, or throws 404. Checks no permission. */
export async function getPunches({ db, org }, punchIds) {
  const rows = await db
    .select()
    .from(punches)
    .where(and(eq(punches.orgId, org.id), matchAny(punches.id, punchIds)));
  const punchById = new Map(rows.map(punch => [punch.id, punch]));
  return punchIds.map(id => requireRecord(punchById.get(id), 'Punch', id));
}

export async function getPunch(context, punchId) {
  const [punch] = await getPunches(context, [punchId]);
  return punch;
}

const queryOpenPunch = definePreparedQuery('open_punch', ({ db, org }, { memberId }) =>
  db
    .select()
    .from(punches)
    .where(and(eq(punches.orgId, org.id), eq(punches.memberId, memberId), openPunchFilter)),
);

export async function findOpenPunch(context, memberId) {
  const [punch] = await queryOpenPunch(context, { memberId });
  return punch;
}

export async function listPunches(context, query) {
  const { start, end } = getInstantRange(query, context.org.timezone);
  const selection = context.db
    .select({ ...getTableColumns(punches), fullName: members.fullName })
    .from(punches)
    .innerJoin(members, eq(members.id, punches.memberId));

  const page = await selectPage(selection, {
    where: and(
      eq(punches.orgId, context.org.id),
      await buildListFilter(context, 'records.read', query),
      ne(punches.status, 'voided'),
      gte(punches.inAt, start),
      lt(punches.inAt, end),
    ),
    sortKey: { inAt: punches.inAt, id: punches.id },
    page: query,
  });
  return { ...page, items: page.items.map(punch => serializePunch(context, punch)) };
}
