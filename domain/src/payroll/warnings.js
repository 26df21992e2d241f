import { sumBy } from '../collections.js';
import { addDaysToDate } from '../time.js';

const DEDUCTION_FIELDS = ['taxRatePct', 'disabilityRatePct'];
const OVERTIME_FIELDS = ['overtimeWeeklyHours', 'overtimeMultiplier'];

/** A blocking warning cannot be acknowledged. */
export function isBlockingWarning({ code }) {
  return code === 'unreviewed_flag';
}

/** Moves the blocking warnings to the front. */
export function sortWarnings(warnings) {
  return [...warnings].sort(
    (first, second) => isBlockingWarning(second) - isBlockingWarning(first),
  );
}

/** Returns the organization's pay settings whose value `changes` replaces. */
export function listChangedPaySettings(org, changes) {
  return [...DEDUCTION_FIELDS, ...OVERTIME_FIELDS].filter(
    field => field in changes && org[field] !== null && changes[field] !== org[field],
  );
}

/** Returns the date of a hire or a return after the first date of `period`, or null. */
function findJoinDate({ hireDate, gapEndDate }, { start, end }) {
  if (gapEndDate && start <= gapEndDate && gapEndDate < end) {
    return addDaysToDate(gapEndDate, 1);
  }
  return hireDate > start ? hireDate : null;
}

/** Returns a last date of employment before the last date of `period`, or null. */
function findLastDate({ deactivationDate, gapStartDate }, { start, end }) {
  if (gapStartDate && start < gapStartDate && gapStartDate <= end) {
    return addDaysToDate(gapStartDate, -1);
  }
  return deactivationDate && deactivationDate < end ? deactivationDate : null;
}

/** A salary is never prorated, so the admin decides what these cases are worth. */
function listSalaryWarnings(member, period, days) {
  const leave = days.flatMap(day => day.leave);
  const unpaidDays = sumBy(leave, leaveDate => (leaveDate.paid ? 0 : leaveDate.days));
  const joinDate = findJoinDate(member, period);
  const lastDate = findLastDate(member, period);
  return [
    joinDate && { code: 'joined', date: joinDate },
    lastDate && { code: 'left', date: lastDate },
    unpaidDays > 0 && { code: 'unpaid_leave', days: unpaidDays },
  ].filter(Boolean);
}

/** Covers the member's own rates, and the organization's settings that apply to them. */
function findLatestChangeDate(member, org) {
  const orgFields = [
    ...DEDUCTION_FIELDS.filter(field => member[field] === null),
    ...(member.payType === 'hourly' ? OVERTIME_FIELDS : []),
  ];
  const dates = [member.payChangeDate, ...orgFields.map(field => org.payChangeDates[field])];
  return dates.filter(Boolean).sort().at(-1);
}

function listRateWarnings(member, org, period) {
  const { payType, hourlyRate, annualSalary } = member;
  const isUnset = field => (member[field] ?? org[field]) === null;
  const changeDate = findLatestChangeDate(member, org);
  // A draft uses the current rates, so a change after the period's end affects it too.
  const hasChanged = changeDate && changeDate >= period.start;
  return [
    (payType === 'hourly' ? hourlyRate : annualSalary) === null && { code: 'pay_rate_unset' },
    DEDUCTION_FIELDS.some(isUnset) && { code: 'deduction_rate_unset' },
    hasChanged && { code: 'rate_changed', date: changeDate },
  ].filter(Boolean);
}

/** Returns the warnings that follow from a member's profile, their `days` and their `gross` pay. */
export function listPayslipWarnings({ member, org, period, days, gross }) {
  return [
    ...listRateWarnings(member, org, period),
    ...(member.payType === 'salaried' ? listSalaryWarnings(member, period, days) : []),
    ...(gross < 0 ? [{ code: 'negative_gross' }] : []),
  ];
}
