// A line is `{ label, detail?, amount, isTotal? }`.
import { formatDuration } from '@hourwell/domain/format';
import { negateMoney } from '@hourwell/domain/payroll/money';
import { formatPeriodsPerYear } from '@hourwell/domain/payroll/periods';

// The document names its currency once, because the font lacks some currency signs. An hourly rate
// has up to 4 decimals.
export const formatAmount = new Intl.NumberFormat('en', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 4,
}).format;

function listHourlyLines(payslip) {
  const { regularSeconds, overtimeSeconds, paidLeaveSeconds, hourlyRate } = payslip;
  const describeTime = seconds => `${formatDuration(seconds)} h × ${formatAmount(hourlyRate)}`;
  return [
    { label: 'Regular hours', detail: describeTime(regularSeconds), amount: payslip.regularPay },
    overtimeSeconds > 0 && {
      label: 'Overtime',
      detail: `${describeTime(overtimeSeconds)} × ${payslip.overtimeMultiplier}`,
      amount: payslip.overtimePay,
    },
    paidLeaveSeconds > 0 && {
      label: 'Paid leave',
      detail: describeTime(paidLeaveSeconds),
      amount: payslip.leavePay,
    },
  ].filter(Boolean);
}

function buildSalaryLine({ annualSalary, periodsPerYear, salaryPay }) {
  const detail = `${formatAmount(annualSalary)} a year ÷ ${formatPeriodsPerYear(periodsPerYear)}`;
  return { label: 'Salary', detail, amount: salaryPay };
}

export function listEarningLines(payslip) {
  const { payType, grossAdjustment, adjustmentReason, gross } = payslip;
  const adjustmentLine = { label: 'Adjustment', detail: adjustmentReason, amount: grossAdjustment };
  return [
    ...(payType === 'hourly' ? listHourlyLines(payslip) : [buildSalaryLine(payslip)]),
    ...(grossAdjustment === 0 ? [] : [adjustmentLine]),
    { label: 'Gross pay', amount: gross, isTotal: true },
  ];
}

export function listNetLines(payslip) {
  const { gross, taxRatePct, disabilityRatePct, bonus, bonusDirectDeposit } = payslip;
  const describeRate = ratePct => `${ratePct} % of ${formatAmount(gross)}`;
  const bonusDetail = bonusDirectDeposit ? 'Paid by direct deposit' : 'Not paid by direct deposit';
  return [
    { label: 'Tax', detail: describeRate(taxRatePct), amount: negateMoney(payslip.tax) },
    {
      label: 'Disability insurance',
      detail: describeRate(disabilityRatePct),
      amount: negateMoney(payslip.disability),
    },
    { label: 'Bonus', detail: bonus > 0 ? bonusDetail : 'None', amount: bonus },
    { label: 'Net pay', amount: payslip.net, isTotal: true },
  ];
}
