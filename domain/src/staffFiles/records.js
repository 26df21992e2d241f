import { balanceDaysSchema } from '../leave/schemas.js';
import { memberUpdateSchema } from '../members/schemas.js';
import { createTextSchema, nameSchema } from '../schemas.js';
import { listFieldIssues } from '../validation.js';
import { parseBalance, parseText, rejectCell } from './cells.js';
import { findColumn } from './columns.js';
import { STAFF_FIELDS } from './fields.js';
import { normalizeCell } from './table.js';

const EMPTY_CELL = /^(|[-–—]+|n\/a)$/i;
const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!)$/;
const MAX_QUOTED_LENGTH = 80;

const SCHEMA_BY_FIELD = {
  ...memberUpdateSchema.shape,
  firstName: nameSchema,
  lastName: nameSchema,
  status: nameSchema,
  teamName: nameSchema,
  // As long as an e-mail address.
  manager: createTextSchema(254),
  balance: balanceDaysSchema,
};

/** Adds the position and the content of a cell to `{ rule, message, limit? }`. */
export function locateIssue({ rule, message, limit }, { row, column, cell = '' }) {
  const value = String(cell).slice(0, MAX_QUOTED_LENGTH);
  return { row, column: column.header, field: column.field, value, rule, message, limit };
}

function validateValue(field, value) {
  const { data, error } = SCHEMA_BY_FIELD[field].safeParse(value);
  return error ? { issue: listFieldIssues(error)[0] } : { value: data };
}

function parseCell(field, cell, notation) {
  if (FORMULA_ERROR.test(cell)) {
    return rejectCell('formula_error', 'Expected a value, not a formula error');
  }
  const parse = field === 'balance' ? parseBalance : (STAFF_FIELDS[field].parse ?? parseText);
  const result = parse(cell, notation);
  return result.issue ? result : validateValue(field, result.value);
}

/** An unquoted separator inside a value moves the rest of its row past the last column. */
function listOverflowIssues({ row, values }, { columns, columnCount }) {
  const cell = values.slice(columnCount).map(normalizeCell).find(Boolean);
  const issue = { rule: 'extra_cells', message: `Expected at most ${columnCount} cells` };
  return cell ? [locateIssue(issue, { row, column: columns.at(-1), cell })] : [];
}

/**
 * Converts a row of `table` to the record `{ row, fields, balances, issues }`. An empty or invalid
 * cell adds nothing to `fields` or `balances`.
 */
export function parseRecord(tableRow, table, notation) {
  const { row, values } = tableRow;
  const record = { row, fields: {}, balances: [], issues: listOverflowIssues(tableRow, table) };

  function addCell(column, cell) {
    const { value, issue } = parseCell(column.field, cell, notation);
    if (issue) {
      record.issues.push(locateIssue(issue, { row, column, cell }));
    } else if (column.field === 'balance') {
      record.balances.push({ leaveTypeId: column.leaveTypeId, unit: column.unit, amount: value });
    } else {
      record.fields[column.field] = value;
    }
  }

  for (const column of table.columns.filter(({ field }) => field)) {
    const cell = normalizeCell(values[column.index]);
    if (!EMPTY_CELL.test(cell)) {
      addCell(column, cell);
    }
  }

  const { fullName, firstName, lastName } = record.fields;
  if (!fullName && firstName && lastName) {
    const nameColumn = { ...findColumn(table.columns, 'lastName'), field: 'fullName' };
    addCell(nameColumn, `${firstName} ${lastName}`);
  }
  return record;
}
