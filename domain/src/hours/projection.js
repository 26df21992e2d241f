import { calculateDailyHours, getEffectiveOutAt, sumDailyHours } from './dailyHours.js';
import { findIntervalAt, getUnixSecond } from './intervals.js';

/** Returns the times of `shift` that the approved `leave` of its date does not cover. */
export function getExpectedTimes({ start, end }, leave) {
  const isOnLeave = part =>
    leave.some(({ days, halfDayPart }) => days === 1 || halfDayPart === part);
  const midpoint = new Date((start.getTime() + end.getTime()) / 2);
  return { inAt: isOnLeave('am') ? midpoint : start, outAt: isOnLeave('pm') ? midpoint : end };
}

function createRemainingPunch(shift, leaveDates, { calendar, now }) {
  const date = findIntervalAt(calendar, getUnixSecond(shift.start))?.date;
  const leave = leaveDates.filter(leaveDate => leaveDate.date === date);
  const { inAt, outAt } = getExpectedTimes(shift, leave);
  return { inAt: new Date(Math.max(now, inAt)), outAt };
}

/**
 * Returns the totals that a member reaches by working the rest of their shifts. Takes the
 * parameters of `calculateDailyHours`.
 */
export function calculateProjection(records, settings) {
  const punchesSoFar = records.punches.map(punch => ({
    inAt: punch.inAt,
    outAt: getEffectiveOutAt(punch, settings.now),
  }));
  const remainingPunches = records.shifts
    .map(shift => createRemainingPunch(shift, records.leaveDates, settings))
    .filter(punch => punch.inAt < punch.outAt);

  const punches = [...punchesSoFar, ...remainingPunches];
  const totals = sumDailyHours(calculateDailyHours({ ...records, punches }, settings));
  return { projectedHours: totals.totalHours, projectedOvertimeHours: totals.overtimeHours };
}
