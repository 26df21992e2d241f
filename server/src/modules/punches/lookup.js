import { getPunchFlags } from '@hourwell/domain/punches/flags';
import { getInstantRange } from '@hourwell/domain/time';
import { and, eq, getTableColumns, gte, lt, ne } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { punches } from './tables.js';

export function serializePunch({ clock }, punch) {
  return { ...punch, flags: getPunchFlags(punch, clock.now()) };
}

export async function findOpenPunch({ db, org }, memberId) {
  const [punch] = await db
    .select()
    .from(punches)
    .where(
      and(eq(punches.orgId, org.id), eq(punches.memberId, memberId), eq(punches.status, 'open')),
    );
  return punch;
}

export async function getPunchState(context) {
  const punch = await findOpenPunch(context, context.actor.id);
  return { openPunch: punch ? serializePunch(context, punch) : null };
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
