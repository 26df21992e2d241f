import { getPeriodRange } from '@hourwell/domain/payroll/periods';
import { getProposedTimes } from '@hourwell/domain/punches/flags';
import { getDateInZone, getInstantRange } from '@hourwell/domain/time';
import { and, between, eq, gte, lt, or } from 'drizzle-orm';
import { buildRangeFilter } from '../leaveRequests/storage.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { members } from '../members/tables.js';
import { pendingConflictFilter } from '../punches/conflicts.js';
import { buildUnreviewedFlagFilter } from '../punches/lookup.js';
import { punches, taps } from '../punches/tables.js';
import { requests } from '../requests/tables.js';

/** Returns, for each warning code, the `table` and `filter` of its records and their date. */
function listWarningSources(context, period) {
  const { timezone } = context.org;
  const range = getPeriodRange(period);
  const { start, end } = getInstantRange(range, timezone);
  const matchPeriod = (...columns) =>
    or(...columns.map(column => and(gte(column, start), lt(column, end))));
  const getPunchDate = punch => getDateInZone(getProposedTimes(punch).inAt, timezone);

  return [
    {
      code: 'unreviewed_flag',
      table: punches,
      filter: and(
        buildUnreviewedFlagFilter(context),
        matchPeriod(punches.inAt, punches.outAt, punches.deviceInAt, punches.deviceOutAt),
      ),
      getDate: getPunchDate,
    },
    {
      code: 'punch_conflict',
      table: taps,
      filter: and(pendingConflictFilter, matchPeriod(taps.deviceTime, taps.receivedAt)),
      getDate: tap => getDateInZone(tap.deviceTime, timezone),
    },
    {
      code: 'pending_request',
      table: requests,
      filter: and(eq(requests.state, 'pending'), between(requests.date, range.from, range.to)),
      getDate: request => request.date,
    },
    {
      code: 'pending_leave',
      table: leaveRequests,
      filter: and(eq(leaveRequests.state, 'pending'), buildRangeFilter(range)),
      getDate: request => request.startDate,
    },
    {
      code: 'open_punch',
      table: punches,
      filter: and(eq(punches.status, 'open'), lt(punches.inAt, end)),
      getDate: getPunchDate,
    },
  ];
}

async function listSourceWarnings({ db, org }, { code, table, filter, getDate }, memberFilter) {
  const rows = await db
    .select({ record: table, memberId: members.id, fullName: members.fullName })
    .from(table)
    .innerJoin(members, eq(members.id, table.memberId))
    .where(and(eq(table.orgId, org.id), filter, memberFilter))
    .orderBy(members.fullName, table.id);
  return rows.map(({ record, ...member }) => ({
    code,
    ...member,
    recordId: record.id,
    date: getDate(record),
  }));
}

/** Lists the punches and requests of `period` that are still undecided, the blocking ones first. */
export async function listRecordWarnings(context, period, memberFilter) {
  const warningLists = [];
  for (const source of listWarningSources(context, period)) {
    warningLists.push(await listSourceWarnings(context, source, memberFilter));
  }
  return warningLists.flat();
}
