// Finds the hours that changed after they were paid. The latest finalized period is recalculated
// for everyone, and older ones only for the members whose punches or leave were changed since.
import { calculateGrossDifference, calculatePaidTime } from '@hourwell/domain/payroll/payslip';
import { getPeriodRange } from '@hourwell/domain/payroll/periods';
import { getInstantRange } from '@hourwell/domain/time';
import { and, desc, eq, gte, lt, min, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { leaveEvents, leaveRequests } from '../leaveRequests/tables.js';
import { members } from '../members/tables.js';
import { punchRevisions, punches } from '../punches/tables.js';
import { iterateMemberBatches } from '../timesheets/memberBatches.js';
import { loadHoursIterator } from '../timesheets/memberHours.js';
import { buildFinalizedPayeeFilter, listPayeeRows } from './storage.js';
import { payPeriods, payslips } from './tables.js';

function listEarlierPeriods({ db, org }, period) {
  return db
    .select()
    .from(payPeriods)
    .where(
      and(
        eq(payPeriods.orgId, org.id),
        eq(payPeriods.state, 'finalized'),
        lt(payPeriods.start, period.start),
      ),
    )
    .orderBy(desc(payPeriods.start));
}

/** Returns a function from a period to the members with a change after `since` that can affect it. */
async function loadChangedMembers({ db, org }, since) {
  const firstInAt = sql`min(least(${punchRevisions.inAt}, ${punchRevisions.previousInAt}))`;
  const punchChanges = await db
    .select({ memberId: punches.memberId, firstInAt: firstInAt.mapWith(punchRevisions.inAt) })
    .from(punchRevisions)
    .innerJoin(punches, eq(punches.id, punchRevisions.punchId))
    .where(and(eq(punchRevisions.orgId, org.id), gte(punchRevisions.createdAt, since)))
    .groupBy(punches.memberId);
  const leaveChanges = await db
    .select({ memberId: leaveRequests.memberId, firstDate: min(leaveRequests.startDate) })
    .from(leaveEvents)
    .innerJoin(leaveRequests, eq(leaveRequests.id, leaveEvents.leaveRequestId))
    .where(and(eq(leaveEvents.orgId, org.id), gte(leaveEvents.createdAt, since)))
    .groupBy(leaveRequests.memberId);

  return function listChangedMemberIds(period) {
    const { end } = getInstantRange(getPeriodRange(period), org.timezone);
    return [
      ...punchChanges.filter(change => change.firstInAt < end),
      ...leaveChanges.filter(change => change.firstDate <= period.end),
    ].map(change => change.memberId);
  };
}

/** Recalculates the hours of `payees` with the overtime threshold that they were finalized with. */
async function listPayeeDifferences(context, period, payees) {
  const rows = await listPayeeRows(context, period, payees);
  const hourlyPayees = rows
    .filter(row => row.statement.payType === 'hourly')
    .map(row => ({ id: row.memberId, row }));
  if (hourlyPayees.length === 0) {
    return [];
  }

  const org = { ...context.org, overtimeWeeklyHours: rows[0].statement.overtimeWeeklyHours };
  const range = getPeriodRange(period);
  const payeeHours = await loadHoursIterator({ ...context, org }, hourlyPayees, range);

  const differences = [];
  for await (const { member, days } of payeeHours) {
    const { statement, reconciledTime } = member.row;
    const paidTime = calculatePaidTime(days, statement);
    const previousTime = reconciledTime ?? statement;
    const grossDifference = calculateGrossDifference(statement, previousTime, paidTime);
    if (grossDifference !== 0) {
      differences.push({ row: member.row, paidTime, grossDifference });
    }
  }
  return differences;
}

async function listPeriodDifferences(context, period, memberFilter) {
  const where = and(buildFinalizedPayeeFilter(context, period), memberFilter);
  const loadBatch = payees => listPayeeDifferences(context, period, payees);
  const differences = [];
  for await (const batch of iterateMemberBatches(context, { where }, loadBatch)) {
    differences.push(...batch);
  }
  return differences;
}

/** Returns `{ row, paidTime, grossDifference }` for each payslip before `period` that is outdated. */
export async function listEarlierDifferences(context, period, memberFilter) {
  const [latestPeriod, ...olderPeriods] = await listEarlierPeriods(context, period);
  if (!latestPeriod) {
    return [];
  }

  const differenceLists = [await listPeriodDifferences(context, latestPeriod, memberFilter)];
  const listChangedMemberIds = await loadChangedMembers(context, latestPeriod.finalizedAt);
  for (const olderPeriod of olderPeriods) {
    const memberIds = listChangedMemberIds(olderPeriod);
    if (memberIds.length > 0) {
      const changedFilter = and(memberFilter, matchAny(members.id, memberIds));
      differenceLists.push(await listPeriodDifferences(context, olderPeriod, changedFilter));
    }
  }
  return differenceLists.flat();
}

export function buildDifferenceWarning({ row, grossDifference }) {
  const { id, memberId, fullName, start, end } = row;
  return {
    code: 'earlier_hours_changed',
    memberId,
    fullName,
    recordId: id,
    start,
    end,
    grossDifference,
  };
}

/** Keeps later periods from reporting `differences` again. */
export async function markDifferencesReconciled({ db }, differences) {
  for (const { row, paidTime } of differences) {
    await db.update(payslips).set({ reconciledTime: paidTime }).where(eq(payslips.id, row.id));
  }
}
