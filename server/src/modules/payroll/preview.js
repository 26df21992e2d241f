import { sumPayslips } from '@hourwell/domain/payroll/payslip';
import { sortWarnings } from '@hourwell/domain/payroll/warnings';
import { calculateDraftPage } from './drafts.js';
import { buildDifferenceWarning, listEarlierDifferences } from './reconciliation.js';
import { listRecordWarnings } from './recordWarnings.js';
import { iteratePages, selectFinalizedPage, serializePayslip } from './storage.js';

/** Returns `{ items, nextCursor, warnings }` for a page of the rows of a period in either state. */
export async function loadPeriodPage(context, period, options) {
  return period.state === 'draft'
    ? calculateDraftPage(context, period, options)
    : { ...(await selectFinalizedPage(context, period, options)), warnings: [] };
}

/** Returns `{ rows, totals, warnings }` for all pages of `loadPeriodPage`. */
async function loadAllPages(context, period, memberFilter) {
  const rows = [];
  const pageTotals = [];
  const warnings = [];
  const loadPage = page => loadPeriodPage(context, period, { memberFilter, page });
  for await (const page of iteratePages(loadPage)) {
    rows.push(...page.items);
    pageTotals.push(sumPayslips(page.items.map(serializePayslip)));
    warnings.push(...page.warnings);
  }
  return { rows, totals: sumPayslips(pageTotals), warnings };
}

async function previewDraft(context, period, memberFilter) {
  // Read before the hours: a punch that is reviewed in between then still counts as unreviewed.
  const recordWarnings = await listRecordWarnings(context, period, memberFilter);
  const differences = await listEarlierDifferences(context, period, memberFilter);
  const { rows, totals, warnings: rowWarnings } = await loadAllPages(context, period, memberFilter);

  const payslipIdByMemberId = new Map(rows.map(row => [row.memberId, row.id]));
  const warnings = [
    ...differences.map(buildDifferenceWarning),
    ...rowWarnings,
    ...recordWarnings,
  ].map(warning => ({ ...warning, payslipId: payslipIdByMemberId.get(warning.memberId) ?? null }));
  return { rows, totals, warnings: sortWarnings(warnings), differences };
}

/**
 * Returns the `rows`, `totals` and `warnings` of a period, and for a draft the `differences` of
 * earlier periods. The optional `memberFilter` is a condition on `members`. Checks no permission.
 */
export function previewPeriod(context, period, memberFilter) {
  return period.state === 'draft'
    ? previewDraft(context, period, memberFilter)
    : loadAllPages(context, period, memberFilter);
}
