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
  const getUnflagged = await reader.readPunches(context, unflaggedFilter);
  // Flagged punches are few, and their flags and device times count too, so they are read whole.
  const flaggedFilter = and(isCounted, hasTapFlag, or(isRecordedInRange, isProposedInRange));
  const getFlagged = await rowReader.readPunches(context, flaggedFilter);
  return memberId => [...getUnflagged(memberId), ...getFlagged(memberId)];
}

/** A punch that lasts several days can match a shift outside `range`. */
function extendRangeToPunches(range, memberIds, getPunches, timezone) {
  const { start, end } = getInstantRange(range, timezone);
  const [startMs, endMs] = [start.getTime(), end.getTime()];
  const isClosedInRange = ({ inAt, outAt }) =>
    inAt.getTime() < endMs && outAt?.getTime() >= startMs;

  let firstMs = startMs;
  let lastMs = endMs - 1;
  for (const memberId of memberIds) {
    for (const { inAt, outAt } of getPunches(memberId).filter(isClosedInRange)) {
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
  const getShifts = await reader.readShifts(context, filter);
  const compareStarts = (first, second) => first.start.getTime() - second.start.getTime();
  return memberId => getShifts(memberId).sort(compareStarts);
}

/** Returns a function from a member's id to the records that decide their hours in `range`. */
export async function loadHoursRecords(context, memberIds, range, reader = rowReader) {
  const { timezone, weekStart } = context.org;
  const weeks = getWholeWeekRange(range, weekStart, MARGIN_DAYS);

  const getPunches = await readRangePunches(context, memberIds, weeks, reader);
  const shiftRange = extendRangeToPunches(weeks, memberIds, getPunches, timezone);
  const getShifts = await readPublishedShifts(context, memberIds, shiftRange, reader);
  const getLeaveDates = groupByMember(await listLeaveDates(context, { memberIds, ...weeks }));

  return memberId => ({
    punches: getPunches(memberId),
    shifts: getShifts(memberId),
    leaveDates: getLeaveDates(memberId),
  });
}
