import { sumBy } from '../collections.js';

/**
 * Returns the code of the first rule that keeps `shift` from `member`, or null. `shift.date` is the
 * date on which it starts. `otherShifts` and `approvedLeaveDates` belong to `member`.
 */
export function findShiftConflict(shift, { member, otherShifts, approvedLeaveDates }) {
  if (member.status === 'inactive') {
    return 'member_inactive';
  }
  // Two approved halves make a full day.
  if (sumBy(approvedLeaveDates, leave => (leave.date === shift.date ? leave.days : 0)) >= 1) {
    return 'shift_on_leave';
  }
  if (otherShifts.some(other => other.start < shift.end && shift.start < other.end)) {
    return 'shift_overlap';
  }
  return null;
}
