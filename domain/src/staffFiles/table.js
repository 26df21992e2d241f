import { MAX_HEADER_ROW, findColumn, isHeaderRow, matchColumns } from './columns.js';
import { inferDateOrder } from './dates.js';
import { inferDecimalMark } from './numbers.js';
import { normalizeText, unescapeFormula } from './text.js';

const TOTAL_LABEL = /^(grand |sub)?(totals?|sum):?$/i;
const DECIMAL_FIELDS = ['hourlyRate', 'annualSalary', 'hoursPerDay', 'balance'];

/** Converts a value of the CSV or workbook reader to a number, or to text that may be empty. */
export function normalizeCell(value) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? String(value);
  }
  return Number.isFinite(value) ? value : unescapeFormula(normalizeText(String(value ?? '')));
}

function isTotalRow(values) {
  const texts = values.map(value => String(value ?? '').trim()).filter(Boolean);
  return TOTAL_LABEL.test(texts[0]) && !texts.some(text => text.includes('@'));
}

/** A row whose content is all in ignored columns, such as a running number, names no person. */
function isPersonRow(values, columns) {
  const hasValue = ({ field, index }) => field && normalizeCell(values[index]) !== '';
  return columns.some(hasValue) && !isTotalRow(values);
}

/**
 * Finds the staff list in `sheet` (an array of rows), or returns undefined when it has no header.
 * In `rows`, `row` is the number that a spreadsheet shows.
 */
export function findStaffTable(sheet, leaveTypes) {
  const headerIndex = sheet.slice(0, MAX_HEADER_ROW).findIndex(isHeaderRow);
  if (headerIndex === -1) {
    return undefined;
  }

  const headers = sheet[headerIndex].map(value => String(normalizeCell(value)));
  const columns = matchColumns(headers, leaveTypes);
  return {
    columns,
    columnCount: headers.length,
    rows: sheet.flatMap((values, index) =>
      index > headerIndex && isPersonRow(values, columns) ? [{ row: index + 1, values }] : [],
    ),
  };
}

function listDistinctTexts({ rows }, column) {
  const values = column ? [...new Set(rows.map(row => row.values[column.index]))] : [];
  return values.filter(value => typeof value === 'string').map(normalizeCell);
}

/** Returns the `dateOrder` and `decimalMark` that the table's cells prove, where they do. */
export function inferNotation(table, today) {
  const decimalColumns = table.columns.filter(({ field }) => DECIMAL_FIELDS.includes(field));
  const dateTexts = listDistinctTexts(table, findColumn(table.columns, 'hireDate'));
  const numberTexts = decimalColumns.flatMap(column => listDistinctTexts(table, column));
  return {
    dateOrder: inferDateOrder(dateTexts, today),
    decimalMark: inferDecimalMark(numberTexts),
  };
}
