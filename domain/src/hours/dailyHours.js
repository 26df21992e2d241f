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

function createShiftInterval(calendar, shift) {
  const startSecond = getUnixSecond(shift.start);
  const date = findIntervalAt(calendar, startSecond)?.date;
  return { shift, date, startSecond, endSecond: getUnixSecond(shift.end) };
}

function collectAttendedShifts(shiftIntervals, punches, now) {
  const attendedIntervals = punches.map(getAttendedTimes).flatMap(times =>
    listOverlappingIntervals(shiftIntervals, {
      startSecond: getUnixSecond(times.inAt),
      endSecond: getUnixSecond(getEffectiveOutAt(times, now)),
    }),
  );
  return new Set(attendedIntervals.map(interval => interval.shift));
}

/** Returns a function from a date to what the flagged punches give it by their device times. */
function calculateProposals(calendar, shiftIntervals, punches) {
  if (!punches.some(hasTapFlag)) {
    return () => null;
  }

  const proposedPunches = punches.map(punch => ({ ...getProposedTimes(punch), recorded: punch }));
  const unflaggedPunches = punches.filter(punch => !hasTapFlag(punch));
  const getProposedTime = calculateWorkedTime(calendar, shiftIntervals, proposedPunches);
  const getUnflaggedTime = calculateWorkedTime(calendar, shiftIntervals, unflaggedPunches);

  return function getProposal(date) {
    const { segments, workedSeconds } = getProposedTime(date);
    const flaggedPunches = segments.map(segment => segment.punch.recorded).filter(hasTapFlag);
    const unreviewedSeconds = Math.max(0, workedSeconds - getUnflaggedTime(date).workedSeconds);
    return flaggedPunches.length > 0 ? { flaggedPunches, workedSeconds, unreviewedSeconds } : null;
  };
}

/** Overtime falls on the dates on which the week's running total is above the threshold. */
function calculateOvertimeByDate(calendar, getWorkedTime, overtimeWeeklyHours) {
  const thresholdSeconds = Math.round(overtimeWeeklyHours * SECONDS_PER_HOUR);
  const overtimeSecondsByDate = new Map();
  let weekSeconds = 0;

  for (const { date, isWeekStart } of calendar) {
    const { workedSeconds } = getWorkedTime(date);
    weekSeconds = (isWeekStart ? 0 : weekSeconds) + workedSeconds;
    const excessSeconds = Math.max(0, weekSeconds - thresholdSeconds);
    overtimeSecondsByDate.set(date, Math.min(workedSeconds, excessSeconds));
  }
  return overtimeSecondsByDate;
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
  const shiftIntervals = shifts.map(shift => createShiftInterval(calendar, shift));
  const shiftPunches = shifts.map(shift => ({ inAt: shift.start, outAt: shift.end }));
  const getWorkedTime = calculateWorkedTime(calendar, shiftIntervals, punches);
  const getScheduledTime = calculateWorkedTime(calendar, shiftIntervals, shiftPunches);
  const getProposal = calculateProposals(calendar, shiftIntervals, punches);

  const overtimeByDate = calculateOvertimeByDate(calendar, getWorkedTime, overtimeWeeklyHours);
  const shiftIntervalsByDate = groupBy(shiftIntervals, interval => interval.date);
  const leaveByDate = groupBy(leaveDates, leaveDate => leaveDate.date);
  const attendedShifts = collectAttendedShifts(shiftIntervals, punches, now);
  const isMissed = shift => !attendedShifts.has(shift) && shift.end <= now;

  return calendar
    .filter(day => day.isInRange)
    .map(({ date }) => {
      const { segments, breaks, workedSeconds } = getWorkedTime(date);
      const dateShifts = (shiftIntervalsByDate.get(date) ?? []).map(interval => interval.shift);
      const leave = leaveByDate.get(date) ?? [];
      const proposal = getProposal(date);
      return {
        date,
        workedSeconds,
        overtimeSeconds: overtimeByDate.get(date),
        scheduledSeconds: getScheduledTime(date).workedSeconds,
        unreviewedSeconds: proposal?.unreviewedSeconds ?? 0,
        shifts: dateShifts,
        missedShifts: leave.length > 0 ? [] : dateShifts.filter(isMissed),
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
