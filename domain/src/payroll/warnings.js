import { sumBy } from '../collections.js';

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

/** A salary is never prorated, so the admin decides what these cases are worth. */
function listSalaryWarnings({ hireDate, deactivationDate }, period, days) {
  const leave = days.flatMap(day => day.leave);
  const unpaidDays = sumBy(leave, leaveDate => (leaveDate.paid ? 0 : leaveDate.days));
  const hasLeft = deactivationDate !== null && deactivationDate < period.end;
  return [
    hireDate > period.start && { code: 'joined', date: hireDate },
    hasLeft && { code: 'left', date: deactivationDate },
    unpaidDays > 0 && { code: 'unpaid_leave', days: unpaidDays },
  ].filter(Boolean);
}

function listRateWarnings(member, org, period) {
  const { payType, hourlyRate, annualSalary, payChangeDate } = member;
  const isUnset = field => (member[field] ?? org[field]) === null;
  // A draft uses the current rates, so a change after the period's end affects it too.
  const hasChanged = payChangeDate !== null && payChangeDate >= period.start;
  return [
    (payType === 'hourly' ? hourlyRate : annualSalary) === null && { code: 'pay_rate_unset' },
    ['taxRatePct', 'disabilityRatePct'].some(isUnset) && { code: 'deduction_rate_unset' },
    hasChanged && { code: 'rate_changed', date: payChangeDate },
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
