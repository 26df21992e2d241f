import { groupBy } from '../collections.js';
import { addDaysToDate, getDateInZone, getInstantInZone, getTimeInZone } from '../time.js';
import { findShiftConflict } from './conflicts.js';
import { shiftDurationSchema } from './schemas.js';

function getIntervalKey({ start, end }) {
  return `${start.getTime()}/${end.getTime()}`;
}

function addWeekInZone(instant, timezone) {
  const date = addDaysToDate(getDateInZone(instant, timezone), 7);
  return getInstantInZone(date, getTimeInZone(instant, timezone), timezone);
}

/** Returns a copy of each shift at the same wall-clock times one week later. */
export function buildNextWeekCopies(shifts, timezone) {
  // Time-zone conversion is slow, and most shifts share their times with others.
  return [...groupBy(shifts, getIntervalKey).values()].flatMap(group => {
    const start = addWeekInZone(group[0].start, timezone);
    const end = addWeekInZone(group[0].end, timezone);
    const times = { start, end, date: getDateInZone(start, timezone) };
    return group.map(({ memberId, breakMin, label }) => ({ memberId, breakMin, label, ...times }));
  });
}

/**
 * Divides one member's `copies` into those to create and those to skip, each with its `reason`.
 * A copy whose times the member already has is in neither list.
 */
export function planMemberCopies(copies, { member, existingShifts, approvedLeaveDates }) {
  const existingKeys = new Set(existingShifts.map(getIntervalKey));
  const newShifts = [];
  const skippedShifts = [];

  for (const copy of copies.filter(shift => !existingKeys.has(getIntervalKey(shift)))) {
    const otherShifts = [...existingShifts, ...newShifts];
    // A clock change makes a copy longer or shorter than its original.
    const reason = shiftDurationSchema.safeParse(copy).success
      ? findShiftConflict(copy, { member, otherShifts, approvedLeaveDates })
      : 'invalid_duration';

    if (reason) {
      skippedShifts.push({ ...copy, fullName: member.fullName, reason });
    } else {
      newShifts.push(copy);
    }
  }
  return { newShifts, skippedShifts };
}
