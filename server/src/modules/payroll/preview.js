import { sumPayslips } from '@hourwell/domain/payroll/payslip';
import { sortWarnings } from '@hourwell/domain/payroll/warnings';
import { and } from 'drizzle-orm';
import { memberFields } from '../members/lookup.js';
import { iterateMemberBatches, selectMemberPage } from '../timesheets/memberBatches.js';
import { buildDraftPayeeFilter, calculateDraftRows } from './drafts.js';
import { buildDifferenceWarning, listEarlierDifferences } from './reconciliation.js';
import { listRecordWarnings } from './recordWarnings.js';
import { buildFinalizedPayeeFilter, listPayeeRows, serializePayslip } from './storage.js';

function buildPayeeQuery(context, period, memberFilter) {
  const buildFilter = period.state === 'draft' ? buildDraftPayeeFilter : buildFinalizedPayeeFilter;
  return { fields: memberFields, where: and(buildFilter(context, period), memberFilter) };
}

/** Returns the `{ rows, warnings }` of `payees`, for a period in either state. */
async function loadPayeeRows(context, period, payees) {
  return period.state === 'draft'
    ? calculateDraftRows(context, period, payees)
    : { rows: await listPayeeRows(context, period, payees), warnings: [] };
}

/** Returns a page of a period's rows. `memberFilter` is a condition on `members`. */
export async function loadPeriodPage(context, period, { memberFilter, page }) {
  const query = buildPayeeQuery(context, period, memberFilter);
  const { items: payees, nextCursor } = await selectMemberPage(context, { ...query, page });
  const { rows } = await loadPayeeRows(context, period, payees);
  return { items: rows, nextCursor };
}

/** Yields `{ rows, warnings }` for each batch of a period's payees. */
export function iteratePeriodBatches(context, period, memberFilter) {
  const query = buildPayeeQuery(context, period, memberFilter);
  return iterateMemberBatches(context, query, payees => loadPayeeRows(context, period, payees));
}

async function loadAllRows(context, period, memberFilter) {
  const rows = [];
  const batchTotals = [];
  const warnings = [];
  for await (const batch of iteratePeriodBatches(context, period, memberFilter)) {
    rows.push(...batch.rows);
    batchTotals.push(sumPayslips(batch.rows.map(serializePayslip)));
    warnings.push(...batch.warnings);
  }
  return { rows, totals: sumPayslips(batchTotals), warnings };
}

async function previewDraft(context, period, memberFilter) {
  // Read before the hours: a punch that is reviewed in between then still counts as unreviewed.
  const recordWarnings = await listRecordWarnings(context, period, memberFilter);
  const differences = await listEarlierDifferences(context, period, memberFilter);
  const { rows, totals, warnings: rowWarnings } = await loadAllRows(context, period, memberFilter);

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
    : loadAllRows(context, period, memberFilter);
}
