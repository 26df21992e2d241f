import { groupBy } from '@hourwell/domain/collections';
import { buildDirectory } from '@hourwell/domain/staffFiles/directory';
import { listImportIssues } from '@hourwell/domain/staffFiles/issues';
import { getRowAction, listNewTeamNames, planRows } from '@hourwell/domain/staffFiles/plan';
import { BadRequestError } from '../../errors.js';
import { planOpeningBalances } from '../leave/openingBalances.js';
import { assertPermission } from '../members/access.js';
import { getToday } from '../orgs/calendar.js';
import { listAllMembers, listAllTeams, listBalanceTypes } from './lookup.js';
import { parseInWorker } from './parseInWorker.js';
import { saveRows } from './storage.js';

// `details.rows` lists every issue.
const MAX_ISSUES_IN_MESSAGE = 20;

export async function importStaff(context, buffer, options) {
  assertPermission(context, 'org.manage');
  const today = getToday(context);
  const { dryRun, dateOrder, effectiveDate = today } = options;

  const leaveTypes = await listBalanceTypes(context);
  const file = await parseInWorker(buffer, { leaveTypes, dateOrder, today });
  const directory = buildDirectory(file.records, await listAllMembers(context));
  assertNoIssues(listImportIssues(file, directory));

  // Planning runs before the transaction, which would keep the lock of every member that it reads.
  const teams = await listAllTeams(context);
  const plannedRows = planRows(file, { directory, teams, effectiveDate });
  const rows = await planBalances(context, plannedRows, effectiveDate);
  if (!dryRun) {
    await saveRows(context, rows, effectiveDate);
  }

  return {
    dryRun,
    effectiveDate,
    columns: file.columns,
    newTeamNames: listNewTeamNames(rows, teams),
    ...describeRows(rows),
  };
}

function formatIssue({ row, column, value, message }) {
  return `Row ${row}, column "${column}", value "${value}": ${message}.`;
}

/** Reports invalid cells first: they need a new file, which may settle the date order itself. */
function assertNoIssues(issues) {
  const invalidCells = issues.filter(issue => issue.rule !== 'ambiguous_date');
  if (invalidCells.length > 0) {
    const message = invalidCells.slice(0, MAX_ISSUES_IN_MESSAGE).map(formatIssue).join(' ');
    throw new BadRequestError('invalid_rows', message, { rows: invalidCells });
  }
  if (issues.length > 0) {
    const { row, column, value } = issues[0];
    throw new BadRequestError('ambiguous_dates', formatIssue(issues[0]), { row, column, value });
  }
}

/** Adds `isSkipped` and `previousDays` to the balances of each row. */
async function planBalances(context, rows, effectiveDate) {
  const balances = rows.flatMap(({ row, memberId, balances: rowBalances }) =>
    rowBalances.map(balance => ({ ...balance, row, memberId })),
  );
  const plan = await planOpeningBalances(context, balances, effectiveDate);
  const balancesByRow = groupBy(plan, balance => balance.row);

  return rows.map(plannedRow => ({
    ...plannedRow,
    balances: (balancesByRow.get(plannedRow.row) ?? []).map(
      ({ row, memberId, ...balance }) => balance,
    ),
  }));
}

function describeRows(plannedRows) {
  const rows = plannedRows.map(plannedRow => {
    const { memberId, isSkipped, ...row } = plannedRow;
    return { ...row, action: getRowAction(plannedRow) };
  });
  const countRows = action => rows.filter(row => row.action === action).length;

  return {
    createdCount: countRows('created'),
    updatedCount: countRows('updated'),
    unchangedCount: countRows('unchanged'),
    skippedCount: countRows('skipped'),
    rows,
  };
}
