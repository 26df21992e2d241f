import { groupBy, sumBy } from '../collections.js';
import {
  LONG_SESSION_MS,
  getAttendedTimes,
  getProposedTimes,
  hasTapFlag,
} from '../punches/flags.js';
import { SECONDS_PER_HOUR } from '../time.js';
import { findIntervalAt, getUnixSecond, listOverlappingIntervals } from './intervals.js';
import { calculateWorkedTime } from './workedTime.js';

/** An open punch runs until `now`, but one that was forgotten does not cover the following days. */
export function getEffectiveOutAt({ inAt, outAt }, now) {
  return outAt ?? new Date(Math.min(now, inAt.getTime() + LONG_SESSION_MS));
}

function createShiftInterval(calendar, shift, index) {
  const startSecond = getUnixSecond(shift.start);
  const dayIndex = findIntervalAt(calendar, startSecond)?.index;
  return { index, shift, dayIndex, startSecond, endSecond: getUnixSecond(shift.end) };
}

/** Returns the shifts that have ended, and that no punch overlaps. */
function listUnattendedShifts(shiftIntervals, punches, now) {
  const isAttended = shiftIntervals.map(() => false);
  for (const times of punches.map(getAttendedTimes)) {
    const startSecond = getUnixSecond(times.inAt);
    const endSecond = getUnixSecond(getEffectiveOutAt(times, now));
    for (const { index } of listOverlappingIntervals(shiftIntervals, { startSecond, endSecond })) {
      isAttended[index] = true;
    }
  }
  return shiftIntervals
    .filter(({ index, shift }) => !isAttended[index] && shift.end <= now)
    .map(interval => interval.shift);
}

/** Returns a function from a day's index to what the flagged punches give it by their device times. */
function calculateProposals(calendar, shiftIntervals, punches) {
  if (!punches.some(hasTapFlag)) {
    return () => null;
  }

  const proposedPunches = punches.map(punch => ({ recorded: punch, ...getProposedTimes(punch) }));
  const unflaggedPunches = punches.filter(punch => !hasTapFlag(punch));
  const proposedDays = calculateWorkedTime(calendar, shiftIntervals, proposedPunches);
  const unflaggedDays = calculateWorkedTime(calendar, shiftIntervals, unflaggedPunches);

  return function getProposal(dayIndex) {
    const { segments, workedSeconds } = proposedDays[dayIndex];
    const flaggedPunches = segments.map(segment => segment.punch.recorded).filter(hasTapFlag);
    const unreviewedSeconds = Math.max(0, workedSeconds - unflaggedDays[dayIndex].workedSeconds);
    return flaggedPunches.length > 0 ? { flaggedPunches, workedSeconds, unreviewedSeconds } : null;
  };
}

/** Overtime falls on the days on which the week's running total is above the threshold. */
function calculateOvertimeSeconds(calendar, workedDays, overtimeWeeklyHours) {
  const thresholdSeconds = Math.round(overtimeWeeklyHours * SECONDS_PER_HOUR);
  let weekSeconds = 0;

  return calendar.map(({ index, isWeekStart }) => {
    const { workedSeconds } = workedDays[index];
    weekSeconds = (isWeekStart ? 0 : weekSeconds) + workedSeconds;
    return Math.min(workedSeconds, Math.max(0, weekSeconds - thresholdSeconds));
  });
}

/** Returns the shifts that start on each day of `calendar`. */
function groupShiftsByDay(calendar, shiftIntervals) {
  const shiftsByDay = calendar.map(() => []);
  for (const { dayIndex, shift } of shiftIntervals) {
    shiftsByDay[dayIndex]?.push(shift);
  }
  return shiftsByDay;
}

/**
 * Returns one member's result for each date in the range of `calendar`, in integer seconds. The
 * records cover whole weeks: punches that are not voided, published shifts in ascending order, and
 * the dates of approved leave.
 */
export function calculateDailyHours(
  { punches, shifts, leaveDates },
  { calendar, overtimeWeeklyHours, now },
) {
  const shiftIntervals = shifts.map((shift, index) => createShiftInterval(calendar, shift, index));
  const shiftPunches = shifts.map(shift => ({ inAt: shift.start, outAt: shift.end }));
  const workedDays = calculateWorkedTime(calendar, shiftIntervals, punches);
  const scheduledDays = calculateWorkedTime(calendar, shiftIntervals, shiftPunches);
  const getProposal = calculateProposals(calendar, shiftIntervals, punches);

  const overtimeSeconds = calculateOvertimeSeconds(calendar, workedDays, overtimeWeeklyHours);
  const shiftsByDay = groupShiftsByDay(calendar, shiftIntervals);
  const leaveByDate = groupBy(leaveDates, leaveDate => leaveDate.date);
  const unattendedShifts = listUnattendedShifts(shiftIntervals, punches, now);
  const isUnattended = shift => unattendedShifts.includes(shift);

  return calendar
    .filter(day => day.isInRange)
    .map(({ index, date, weekday }) => {
      const { segments, breaks, workedSeconds } = workedDays[index];
      const leave = leaveByDate.get(date) ?? [];
      const proposal = getProposal(index);
      return {
        date,
        weekday,
        workedSeconds,
        overtimeSeconds: overtimeSeconds[index],
        scheduledSeconds: scheduledDays[index].workedSeconds,
        unreviewedSeconds: proposal?.unreviewedSeconds ?? 0,
        shifts: shiftsByDay[index],
        missedShifts: leave.length > 0 ? [] : shiftsByDay[index].filter(isUnattended),
        leave,
        segments,
        breaks,
        proposal,
      };
    });
}

export function convertToHours(seconds) {
  return seconds / SECONDS_PER_HOUR;
}

/** Sums results of `calculateDailyHours`, and converts to hours only afterwards. */
export function sumDailyHours(days) {
  const sumHours = field => convertToHours(sumBy(days, day => day[field]));
  return {
    totalHours: sumHours('workedSeconds'),
    overtimeHours: sumHours('overtimeSeconds'),
    scheduledHours: sumHours('scheduledSeconds'),
    unreviewedHours: sumHours('unreviewedSeconds'),
  };
}
