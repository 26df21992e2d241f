import { HOUR_MS, MINUTE_MS, getDateInZone } from '../time.js';

// Leaves time to reach the door before the reminder to punch out.
const END_DELAY_MS = 10 * MINUTE_MS;
// Android delivers an inexact alarm up to an hour late, so a due reminder stays listed that long.
const MAX_DELIVERY_DELAY_MS = HOUR_MS;
const DAY_PART_BY_KIND = { in: 'am', out: 'pm' };

function listPunchInReminders(shifts) {
  return shifts.map(shift => ({ kind: 'in', shift, dueMs: Date.parse(shift.start) }));
}

function listPunchOutReminders(shifts, punchedInAt) {
  const isDuringShift = instantMs =>
    shifts.some(({ start, end }) => Date.parse(start) <= instantMs && instantMs < Date.parse(end));

  return shifts
    .filter(shift => Date.parse(punchedInAt) < Date.parse(shift.end))
    .map(shift => ({ kind: 'out', shift, dueMs: Date.parse(shift.end) + END_DELAY_MS }))
    .filter(reminder => !isDuringShift(reminder.dueMs));
}

function isOnApprovedLeave({ kind, shift }, leaveRequests, timezone) {
  const date = getDateInZone(shift.start, timezone);

  return leaveRequests.some(({ state, startDate, endDate, halfDayPart }) => {
    const isWorkedHalf = date === endDate && halfDayPart && halfDayPart !== DAY_PART_BY_KIND[kind];
    return state === 'approved' && startDate <= date && date <= endDate && !isWorkedHalf;
  });
}

/**
 * Returns the `{ kind, shift, dueMs }` reminders that apply for as long as the punch state stays as
 * it is. `kind` is the missing tap. Instants are ISO strings; `punchedInAt` is null when punched out.
 */
export function listShiftReminders({ shifts, leaveRequests, punchedInAt, timezone, now }) {
  const publishedShifts = shifts.filter(shift => shift.state === 'published');
  const reminders = punchedInAt
    ? listPunchOutReminders(publishedShifts, punchedInAt)
    : listPunchInReminders(publishedShifts);

  return reminders
    .filter(reminder => now - reminder.dueMs < MAX_DELIVERY_DELAY_MS)
    .filter(reminder => !isOnApprovedLeave(reminder, leaveRequests, timezone));
}
