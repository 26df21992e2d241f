import { isLiveCalculation } from '@hourwell/domain/liveUpdates';
import { and, eq } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { buildScopeFilter } from '../members/access.js';
import { memberSortKey } from '../members/lookup.js';
import { members } from '../members/tables.js';
import { calculateReport, listMemberRows } from './calculation.js';

async function isLiveRange(context, range) {
  const memberCount = await context.db.$count(members, buildScopeFilter(context, 'reports.read'));
  return isLiveCalculation(memberCount, range);
}

/** Returns the first `limit` of `rows`, with the member cursor at which the calculation resumes. */
async function sliceRows({ db, org }, rows, limit) {
  const memberIds = rows.slice(0, limit + 1).map(row => row.memberId);
  const { nextCursor } = await selectPage(db.select(memberSortKey).from(members), {
    where: and(eq(members.orgId, org.id), matchAny(members.id, memberIds)),
    sortKey: memberSortKey,
    page: { limit },
  });
  return { items: rows.slice(0, limit), nextCursor };
}

/** Only the first page calculates the whole scope, so only it has `totals` and `ranking`. */
export async function getReportPage(context, type, { cursor, limit, ...range }) {
  const isPaged = type !== 'efficiency';
  if (isPaged && cursor) {
    const rows = await listMemberRows(context, type, { range, cursor, maxRowCount: limit + 1 });
    return { id: type, ...(await sliceRows(context, rows, limit)), totals: null };
  }

  const report = await calculateReport(context, type, range);
  const page = isPaged ? await sliceRows(context, report.items, limit) : { nextCursor: null };
  return { ...report, ...page, isLive: await isLiveRange(context, range) };
}
