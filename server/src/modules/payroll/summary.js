import { MAX_PAGE_SIZE } from '@hourwell/domain/limits';
import { isLiveCalculation } from '@hourwell/domain/liveUpdates';
import { isBlockingWarning } from '@hourwell/domain/payroll/warnings';
import { getPeriod } from './periods.js';
import { previewPeriod } from './preview.js';

export async function getPeriodSummary(context, periodId) {
  const period = await getPeriod(context, periodId);
  const { rows, totals, warnings } = await previewPeriod(context, period);
  return {
    payslipCount: rows.length,
    totals,
    warningCount: warnings.length,
    blockingCount: warnings.filter(isBlockingWarning).length,
    warnings: warnings.slice(0, MAX_PAGE_SIZE),
    isLive: isLiveCalculation(rows.length, { from: period.start, to: period.end }),
  };
}
