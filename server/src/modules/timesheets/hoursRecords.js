import { groupBy } from '@hourwell/domain/collections';
import { getWholeWeekRange } from '@hourwell/domain/hours/calendar';
import { DAY_MS, getDateInZone, getInstantRange } from '@hourwell/domain/time';
import { and, eq, gte, isNotNull, isNull, lt, ne, not, or } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { punches } from '../punches/tables.js';
import { listPublishedShifts } from '../shifts/lookup.js';

// The break of a shift that crosses a week's end depends on its punches on both sides.
const MARGIN_DAYS = 1;
// A punch adds hours to its own week and to the next one only.
const LOOKBACK_MS = 7 * DAY_MS;

/** Returns the punches recorded in `range`, and those that only their device time places there. */
async function listRangePunches({ db, org }, memberIds, range) {
  const { start, end } = getInstantRange(range, org.timezone);
  const matchStart = column => and(gte(column, new Date(start - LOOKBACK_MS)), lt(column, end));
  const isRecordedInRange = and(
    matchStart(punches.inAt),
    or(isNull(punches.outAt), gte(punches.outAt, start)),
  );
  const selectPunches = filter =>
    db
      .select()
      .from(punches)
      .where(
        and(
          eq(punches.orgId, org.id),
          matchAny(punches.memberId, memberIds),
          ne(punches.status, 'voided'),
          filter,
        ),
      );

  return {
    recordedPunches: await selectPunches(isRecordedInRange),
    proposedPunches: await selectPunches(
      and(isNotNull(punches.inFlag), matchStart(punches.deviceInAt), not(isRecordedInRange)),
    ),
  };
}

/** A punch that lasts several days can match a shift outside `range`. */
function extendRangeToPunches(range, rangePunches, timezone) {
  const { start, end } = getInstantRange(range, timezone);
  let firstMs = start.getTime();
  let lastMs = end.getTime() - 1;
  for (const { inAt, outAt } of rangePunches) {
    if (outAt) {
      firstMs = Math.min(firstMs, inAt.getTime());
      lastMs = Math.max(lastMs, outAt.getTime());
    }
  }
  return { from: getDateInZone(firstMs, timezone), to: getDateInZone(lastMs, timezone) };
}

/** Returns a function from a member's id to the records that decide their hours in `range`. */
export async function loadHoursRecords(context, memberIds, range) {
  const { timezone, weekStart } = context.org;
  const weeks = getWholeWeekRange(range, weekStart, MARGIN_DAYS);
  const groupByMember = rows => groupBy(rows, row => row.memberId);

  const { recordedPunches, proposedPunches } = await listRangePunches(context, memberIds, weeks);
  const shiftRange = extendRangeToPunches(weeks, recordedPunches, timezone);
  const shifts = await listPublishedShifts(context, { memberIds, ...shiftRange });
  const leaveDates = await listLeaveDates(context, { memberIds, ...weeks });

  const punchesByMember = groupByMember([...recordedPunches, ...proposedPunches]);
  const shiftsByMember = groupByMember(shifts);
  const leaveDatesByMember = groupByMember(leaveDates);
  return memberId => ({
    punches: punchesByMember.get(memberId) ?? [],
    shifts: shiftsByMember.get(memberId) ?? [],
    leaveDates: leaveDatesByMember.get(memberId) ?? [],
  });
}
