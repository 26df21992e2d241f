// A line is `{ label, detail?, amount, isTotal? }`.
import { formatDuration, formatMoney } from '@hourwell/domain/format';
import { negateMoney } from '@hourwell/domain/payroll/money';
import { formatPeriodsPerYear } from '@hourwell/domain/payroll/periods';

function listHourlyLines(payslip, currency) {
  const { regularSeconds, overtimeSeconds, paidLeaveSeconds } = payslip;
  const rateText = formatMoney(payslip.hourlyRate, currency);
  const describeTime = seconds => `${formatDuration(seconds)} h × ${rateText}`;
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

function listSalaryLines({ annualSalary, periodsPerYear, salaryPay }, currency) {
  const salaryText = formatMoney(annualSalary, currency);
  const detail = `${salaryText} a year ÷ ${formatPeriodsPerYear(periodsPerYear)}`;
  return [{ label: 'Salary', detail, amount: salaryPay }];
}

export function listEarningLines(payslip, currency) {
  const { payType, grossAdjustment, adjustmentReason, gross } = payslip;
  const listPayLines = payType === 'hourly' ? listHourlyLines : listSalaryLines;
  const adjustmentLine = { label: 'Adjustment', detail: adjustmentReason, amount: grossAdjustment };
  return [
    ...listPayLines(payslip, currency),
    ...(grossAdjustment === 0 ? [] : [adjustmentLine]),
    { label: 'Gross pay', amount: gross, isTotal: true },
  ];
}

export function listNetLines(payslip, currency) {
  const { gross, taxRatePct, disabilityRatePct, bonus, bonusDirectDeposit } = payslip;
  const describeRate = ratePct => `${ratePct}% of ${formatMoney(gross, currency)}`;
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
