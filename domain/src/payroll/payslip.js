import { sumBy } from '../collections.js';
import { convertToHours } from '../hours/dailyHours.js';
import { calculateShiftHours } from '../shifts/times.js';
import { SECONDS_PER_HOUR } from '../time.js';
import { calculatePercentage, calculateTimePay, divideMoney, sumMoney } from './money.js';

/** Returns the rates and settings that a payslip uses. An unset rate counts as 0. */
function getPayTerms({ member, org, period }) {
  const isHourly = member.payType === 'hourly';
  return {
    payType: member.payType,
    hourlyRate: isHourly ? (member.hourlyRate ?? 0) : 0,
    annualSalary: isHourly ? 0 : (member.annualSalary ?? 0),
    periodsPerYear: period.periodsPerYear,
    hoursPerDay: member.hoursPerDay,
    overtimeWeeklyHours: org.overtimeWeeklyHours,
    overtimeMultiplier: org.overtimeMultiplier,
    taxRatePct: member.taxRatePct ?? org.taxRatePct ?? 0,
    disabilityRatePct: member.disabilityRatePct ?? org.disabilityRatePct ?? 0,
  };
}

function calculatePaidLeaveSeconds({ shifts, leave }, hoursPerDay) {
  const paidDays = sumBy(leave, ({ paid, days }) => (paid ? days : 0));
  const dayHours = shifts.length > 0 ? sumBy(shifts, calculateShiftHours) : hoursPerDay;
  return Math.round(paidDays * dayHours * SECONDS_PER_HOUR);
}

/** Sums `days`, the results of `calculateDailyHours` for the dates of a period. */
export function calculatePaidTime(days, { hoursPerDay }) {
  const leaveDays = days.filter(day => day.leave.length > 0);
  return {
    regularSeconds: sumBy(days, day => day.workedSeconds - day.overtimeSeconds),
    overtimeSeconds: sumBy(days, day => day.overtimeSeconds),
    paidLeaveSeconds: sumBy(leaveDays, day => calculatePaidLeaveSeconds(day, hoursPerDay)),
  };
}

function calculateEarnings(paidTime, terms) {
  const { hourlyRate, overtimeMultiplier, annualSalary, periodsPerYear } = terms;
  return {
    salaryPay: divideMoney(annualSalary, periodsPerYear),
    regularPay: calculateTimePay(paidTime.regularSeconds, hourlyRate),
    overtimePay: calculateTimePay(paidTime.overtimeSeconds, hourlyRate, overtimeMultiplier),
    leavePay: calculateTimePay(paidTime.paidLeaveSeconds, hourlyRate),
  };
}

/** Returns a payslip's rates, durations and amounts. `entries` are those that the admin made. */
export function calculatePayslip({ member, org, period, days, entries }) {
  const terms = getPayTerms({ member, org, period });
  const paidTime = calculatePaidTime(days, terms);
  const earnings = calculateEarnings(paidTime, terms);

  const gross = sumMoney([...Object.values(earnings), entries.grossAdjustment]);
  const tax = calculatePercentage(gross, terms.taxRatePct);
  const disability = calculatePercentage(gross, terms.disabilityRatePct);

  return {
    regularHours: convertToHours(paidTime.regularSeconds),
    overtimeHours: convertToHours(paidTime.overtimeSeconds),
    paidLeaveHours: convertToHours(paidTime.paidLeaveSeconds),
    ...terms,
    ...paidTime,
    ...earnings,
    gross,
    tax,
    disability,
    net: sumMoney([gross, entries.bonus, -tax, -disability]),
  };
}

/** Returns how much more `paidTime` earns than `previousPaidTime`, at the rates of `payslip`. */
export function calculateGrossDifference(payslip, previousPaidTime, paidTime) {
  const sumEarnings = time => sumMoney(Object.values(calculateEarnings(time, payslip)));
  return sumMoney([sumEarnings(paidTime), -sumEarnings(previousPaidTime)]);
}

/** Also sums its own results, so a period can be totalled in batches. */
export function sumPayslips(payslips) {
  const sumField = field => sumMoney(payslips.map(payslip => payslip[field]));
  return {
    gross: sumField('gross'),
    bonus: sumField('bonus'),
    tax: sumField('tax'),
    disability: sumField('disability'),
    net: sumField('net'),
  };
}
