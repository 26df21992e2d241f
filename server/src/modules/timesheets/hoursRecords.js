import { getWholeWeekRange } from '@hourwell/domain/hours/calendar';
import { DAY_MS, getDateInZone, getInstantRange } from '@hourwell/domain/time';
import { and, eq, gte, isNotNull, isNull, lt, ne, not, or } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { punches } from '../punches/tables.js';
import { buildShiftRangeFilter } from '../shifts/lookup.js';
import { shifts } from '../shifts/tables.js';
import { groupByMember, rowReader } from './recordReaders.js';

// The break of a shift that crosses a week's end depends on its punches on both sides.
const MARGIN_DAYS = 1;
// A punch adds hours to its own week and to the next one only.
const LOOKBACK_MS = 7 * DAY_MS;

const hasTapFlag = or(isNotNull(punches.inFlag), isNotNull(punches.outFlag));

/** Reads the punches recorded in `range`, and those that only their device time places there. */
async function readRangePunches(context, memberIds, range, reader) {
  const { start, end } = getInstantRange(range, context.org.timezone);
  const matchStart = column => and(gte(column, new Date(start - LOOKBACK_MS)), lt(column, end));
  const isRecordedInRange = and(
    matchStart(punches.inAt),
    or(isNull(punches.outAt), gte(punches.outAt, start)),
  );
  const isProposedInRange = and(isNotNull(punches.inFlag), matchStart(punches.deviceInAt));
  const isCounted = and(
    eq(punches.orgId, context.org.id),
    matchAny(punches.memberId, memberIds),
    ne(punches.status, 'voided'),
  );

  const unflaggedFilter = and(isCounted, not(hasTapFlag), isRecordedInRange);
  const punchesByMember = await reader.readPunches(context, unflaggedFilter);
  // Flagged punches are few, and their flags and device times count too, so they are read whole.
  const flaggedFilter = and(isCounted, hasTapFlag, or(isRecordedInRange, isProposedInRange));
  for (const [memberId, flaggedPunches] of await rowReader.readPunches(context, flaggedFilter)) {
    punchesByMember.set(memberId, [...(punchesByMember.get(memberId) ?? []), ...flaggedPunches]);
  }
  return punchesByMember;
}

/** A punch that lasts several days can match a shift outside `range`. */
function extendRangeToPunches(range, punchesByMember, timezone) {
  const { start, end } = getInstantRange(range, timezone);
  let firstMs = start.getTime();
  let lastMs = end.getTime() - 1;
  for (const memberPunches of punchesByMember.values()) {
    for (const { inAt, outAt } of memberPunches.filter(punch => punch.outAt)) {
      firstMs = Math.min(firstMs, inAt.getTime());
      lastMs = Math.max(lastMs, outAt.getTime());
    }
  }
  return { from: getDateInZone(firstMs, timezone), to: getDateInZone(lastMs, timezone) };
}

async function readPublishedShifts(context, memberIds, range, reader) {
  const filter = and(
    buildShiftRangeFilter(context, range),
    matchAny(shifts.memberId, memberIds),
    eq(shifts.state, 'published'),
  );
  const shiftsByMember = await reader.readShifts(context, filter);
  for (const memberShifts of shiftsByMember.values()) {
    memberShifts.sort((first, second) => first.start.getTime() - second.start.getTime());
  }
  return shiftsByMember;
}

/** Returns a function from a member's id to the records that decide their hours in `range`. */
export async function loadHoursRecords(context, memberIds, range, reader = rowReader) {
  const { timezone, weekStart } = context.org;
  const weeks = getWholeWeekRange(range, weekStart, MARGIN_DAYS);

  const punchesByMember = await readRangePunches(context, memberIds, weeks, reader);
  const shiftRange = extendRangeToPunches(weeks, punchesByMember, timezone);
  const shiftsByMember = await readPublishedShifts(context, memberIds, shiftRange, reader);
  const leaveDatesByMember = groupByMember(await listLeaveDates(context, { memberIds, ...weeks }));

  return memberId => ({
    punches: punchesByMember.get(memberId) ?? [],
    shifts: shiftsByMember.get(memberId) ?? [],
    leaveDates: leaveDatesByMember.get(memberId) ?? [],
  });
}
