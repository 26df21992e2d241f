// Each function returns one member's figures for a report, or null when the report omits the member.
// `days` holds results of `calculateDailyHours`. `latestDate` is the last date that adds to a figure.
import { groupBy, sumBy } from '../collections.js';
import { sumDailyHours } from '../hours/dailyHours.js';
import { calculateShiftHours } from '../shifts/times.js';

function isEmployedOn({ hireDate, deactivationDate }, date) {
  return hireDate <= date && (!deactivationDate || date <= deactivationDate);
}

export function calculateHoursFigures({ member, days }) {
  const workedDays = days.filter(day => day.workedSeconds > 0 || day.unreviewedSeconds > 0);
  const isExpected = day => day.scheduledSeconds > 0 || isEmployedOn(member, day.date);
  if (workedDays.length === 0 && !days.some(isExpected)) {
    return null;
  }
  return { ...sumDailyHours(days), latestDate: workedDays.at(-1)?.date ?? null };
}

export function calculateOvertimeFigures({ days }) {
  const overtimeDays = days.filter(day => day.overtimeSeconds > 0);
  if (overtimeDays.length === 0) {
    return null;
  }

  const { overtimeHours, totalHours } = sumDailyHours(days);
  return { overtimeHours, totalHours, latestDate: overtimeDays.at(-1).date };
}

export function calculateAbsenceFigures({ days }) {
  const absentDays = days.filter(day => day.missedShifts.length > 0);
  if (absentDays.length === 0) {
    return null;
  }

  const missedShifts = absentDays.flatMap(day => day.missedShifts);
  return {
    missedShiftCount: missedShifts.length,
    missedHours: sumBy(missedShifts, calculateShiftHours),
    unreviewedHours: sumDailyHours(absentDays).unreviewedHours,
    dates: absentDays.map(day => day.date),
    latestDate: absentDays.at(-1).date,
  };
}

/** Sums `{ leaveTypeId, leaveTypeName, days }` entries to one for each leave type. */
export function sumByLeaveType(entries) {
  return [...groupBy(entries, entry => entry.leaveTypeId)].map(([leaveTypeId, typeEntries]) => ({
    leaveTypeId,
    leaveTypeName: typeEntries[0].leaveTypeName,
    days: sumBy(typeEntries, entry => entry.days),
  }));
}

/** `leaveDates` holds the dates of approved leave in ascending order. */
export function calculateLeaveFigures({ leaveDates }) {
  if (leaveDates.length === 0) {
    return null;
  }

  const days = sumBy(leaveDates, leaveDate => leaveDate.days);
  const paidDays = sumBy(leaveDates, leaveDate => (leaveDate.paid ? leaveDate.days : 0));
  return {
    days,
    paidDays,
    unpaidDays: days - paidDays,
    leaveTypes: sumByLeaveType(leaveDates),
    latestDate: leaveDates.at(-1).date,
  };
}
