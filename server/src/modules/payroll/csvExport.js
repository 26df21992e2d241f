import { roundDecimal } from '@hourwell/domain/decimal';
import { getPeriodFileName } from '@hourwell/domain/payroll/fileNames';
import { getPeriod } from './periods.js';
import { iteratePeriodBatches } from './preview.js';
import { serializePayslip } from './storage.js';

// Four decimals of an hour distinguish every second.
const HOURS_SCALE = 4;

const VALUE_GETTER_BY_HEADER = {
  Name: payslip => payslip.fullName,
  'E-mail': payslip => payslip.email,
  'Bank reference': payslip => payslip.bankRefMasked,
  'Period start': payslip => payslip.start,
  'Period end': payslip => payslip.end,
  State: payslip => payslip.state,
  Currency: (payslip, org) => org.currency,
  'Regular hours': payslip => roundDecimal(payslip.regularHours, HOURS_SCALE),
  'Overtime hours': payslip => roundDecimal(payslip.overtimeHours, HOURS_SCALE),
  'Paid leave hours': payslip => roundDecimal(payslip.paidLeaveHours, HOURS_SCALE),
  'Hourly rate': payslip => payslip.hourlyRate,
  Salary: payslip => payslip.salaryPay,
  'Regular pay': payslip => payslip.regularPay,
  'Overtime pay': payslip => payslip.overtimePay,
  'Leave pay': payslip => payslip.leavePay,
  Adjustment: payslip => payslip.grossAdjustment,
  'Adjustment reason': payslip => payslip.adjustmentReason,
  Gross: payslip => payslip.gross,
  Tax: payslip => payslip.tax,
  Disability: payslip => payslip.disability,
  Bonus: payslip => payslip.bonus,
  'Bonus by direct deposit': payslip => (payslip.bonusDirectDeposit ? 'Yes' : 'No'),
  Net: payslip => payslip.net,
};

/** Returns the CSV rows of every payslip of a period. */
export async function exportPeriod(context, periodId) {
  const period = await getPeriod(context, periodId);
  const valueGetters = Object.values(VALUE_GETTER_BY_HEADER);
  const rows = [Object.keys(VALUE_GETTER_BY_HEADER)];

  for await (const batch of iteratePeriodBatches(context, period)) {
    for (const payslip of batch.rows.map(serializePayslip)) {
      rows.push(valueGetters.map(getValue => getValue(payslip, context.org)));
    }
  }
  return { fileName: getPeriodFileName(period), rows };
}
