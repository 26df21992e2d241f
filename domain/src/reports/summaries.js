// Each function converts all member rows of a report to `{ items, totals, ranking }`. `ranking` holds
// the chart's bars as `{ id, label, value }`, the largest first.
import { sumBy } from '../collections.js';
import { convertToHours } from '../hours/dailyHours.js';
import { SECONDS_PER_HOUR } from '../time.js';
import { sumByLeaveType } from './memberFigures.js';

const RANKED_MEMBER_COUNT = 5;

/** Sums whole seconds, so that no floating-point error accumulates. */
function sumHours(rows, field) {
  return convertToHours(sumBy(rows, row => Math.round(row[field] * SECONDS_PER_HOUR)));
}

function rankEntries(entries) {
  return entries
    .filter(entry => entry.value > 0)
    .sort((first, second) => second.value - first.value);
}

function rankMembers(rows, field) {
  const entries = rows.map(row => ({ id: row.memberId, label: row.fullName, value: row[field] }));
  return rankEntries(entries).slice(0, RANKED_MEMBER_COUNT);
}

export function summarizeHours(rows) {
  const totals = {
    memberCount: rows.length,
    totalHours: sumHours(rows, 'totalHours'),
    overtimeHours: sumHours(rows, 'overtimeHours'),
    scheduledHours: sumHours(rows, 'scheduledHours'),
    unreviewedHours: sumHours(rows, 'unreviewedHours'),
  };
  return { items: rows, totals, ranking: rankMembers(rows, 'totalHours') };
}

export function summarizeOvertime(rows) {
  const totals = { memberCount: rows.length, overtimeHours: sumHours(rows, 'overtimeHours') };
  return { items: rows, totals, ranking: rankMembers(rows, 'overtimeHours') };
}

export function summarizeAbsence(rows) {
  const totals = {
    memberCount: rows.length,
    missedShiftCount: sumBy(rows, row => row.missedShiftCount),
    missedHours: sumHours(rows, 'missedHours'),
  };
  return { items: rows, totals, ranking: rankMembers(rows, 'missedShiftCount') };
}

export function summarizeLeave(rows) {
  const totals = {
    memberCount: rows.length,
    days: sumBy(rows, row => row.days),
    paidDays: sumBy(rows, row => row.paidDays),
    unpaidDays: sumBy(rows, row => row.unpaidDays),
  };
  const entries = sumByLeaveType(rows.flatMap(row => row.leaveTypes)).map(entry => ({
    id: entry.leaveTypeId,
    label: entry.leaveTypeName,
    value: entry.days,
  }));
  return { items: rows, totals, ranking: rankEntries(entries) };
}
