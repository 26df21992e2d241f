import { groupBy, sumBy } from '@hourwell/domain/collections';
import { buildNextWeekCopies, planMemberCopies } from '@hourwell/domain/shifts/copies';
import { MAX_SHIFT_MS } from '@hourwell/domain/shifts/times';
import {
  addDaysToDate,
  getInstantRange,
  getWeekRange,
  getWeekRangeByKey,
} from '@hourwell/domain/time';
import { insertRows } from '../../db/insertion.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { listScheduledMemberIds, writeShiftsInBatches } from './batches.js';
import { buildShiftRangeFilter, listMemberShifts, listOverlappingShifts } from './lookup.js';
import { shifts } from './tables.js';

const MAX_REPORTED_SKIP_COUNT = 100;

const groupByMemberId = rows => groupBy(rows, row => row.memberId);

/** Copies the shifts of the week before `weekKey` into that week, as drafts. */
export async function copyPreviousWeek(context, weekKey, { teamId }) {
  const { org } = context;
  const week = getWeekRangeByKey(weekKey, org.weekStart);
  const previousWeek = getWeekRange(addDaysToDate(week.from, -1), org.weekStart);
  const shiftFilter = buildShiftRangeFilter(context, previousWeek);
  const memberIds = await listScheduledMemberIds(context, { teamId, shiftFilter });

  const results = await writeShiftsInBatches(context, memberIds, async (txContext, members) => {
    const { newShifts, ...result } = await planCopies(txContext, members, { week, previousWeek });
    const rows = newShifts.map(shift => ({ ...shift, orgId: org.id, weekKey }));
    await insertRows(txContext, shifts, rows);
    return { ...result, createdCount: rows.length };
  });
  return summarizeResults(results);
}

async function planCopies(context, members, { week, previousWeek }) {
  const { timezone } = context.org;
  const memberIds = members.map(member => member.id);
  const { start, end } = getInstantRange(week, timezone);
  // A copy that starts on the last date can end in the week after.
  const interval = { start, end: new Date(end.getTime() + MAX_SHIFT_MS) };

  const sourceShifts = await listMemberShifts(context, { memberIds, ...previousWeek });
  const copiesById = groupByMemberId(buildNextWeekCopies(sourceShifts, timezone));
  const shiftsById = groupByMemberId(await listOverlappingShifts(context, memberIds, interval));
  const leaveById = groupByMemberId(await listLeaveDates(context, { memberIds, ...week }));

  const plans = members.map(member =>
    planMemberCopies(copiesById.get(member.id) ?? [], {
      member,
      existingShifts: shiftsById.get(member.id) ?? [],
      approvedLeaveDates: leaveById.get(member.id) ?? [],
    }),
  );
  return {
    sourceCount: sourceShifts.length,
    newShifts: plans.flatMap(plan => plan.newShifts),
    skippedShifts: plans.flatMap(plan => plan.skippedShifts),
  };
}

function summarizeResults(results) {
  const sourceCount = sumBy(results, result => result.sourceCount);
  const createdCount = sumBy(results, result => result.createdCount);
  const skippedShifts = results.flatMap(result => result.skippedShifts);
  return {
    createdCount,
    existingCount: sourceCount - createdCount - skippedShifts.length,
    skippedCount: skippedShifts.length,
    skippedShifts: skippedShifts.slice(0, MAX_REPORTED_SKIP_COUNT),
  };
}
