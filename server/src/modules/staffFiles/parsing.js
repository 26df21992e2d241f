import { setImmediate } from 'node:timers/promises';
import { splitIntoBatches } from '@hourwell/domain/collections';
import { MAX_IMPORT_ROWS } from '@hourwell/domain/limits';
import { findDuplicateColumn } from '@hourwell/domain/staffFiles/columns';
import { parseRecord } from '@hourwell/domain/staffFiles/records';
import { findStaffTable, inferNotation } from '@hourwell/domain/staffFiles/table';
import { BadRequestError, TooLargeError } from '../../errors.js';
import { readSheets } from './sheets.js';

const BATCH_ROW_COUNT = 500;

/** Returns the `columns` and `records` of a staff file. Invalid cells are in the records' `issues`. */
export async function parseStaffFile(buffer, { leaveTypes, dateOrder, today }) {
  const { sheets, delimiter, quoteError } = await readSheets(buffer);
  assertQuotesClosed(quoteError);
  const tables = sheets.map(sheet => findStaffTable(sheet, leaveTypes)).filter(Boolean);
  assertOneTable(tables);
  const [table] = tables;
  assertRowCount(table.rows.length);
  assertDistinctColumns(table.columns);

  const inferred = inferNotation(table, today);
  const notation = {
    dateOrder: dateOrder ?? inferred.dateOrder,
    // Spreadsheets separate cells by commas only where the decimal mark is a point.
    decimalMark: inferred.decimalMark ?? (delimiter === ',' ? '.' : undefined),
    today,
  };

  const records = [];
  for (const rows of splitIntoBatches(table.rows, BATCH_ROW_COUNT)) {
    await setImmediate();
    records.push(...rows.map(row => parseRecord(row, table, notation)));
  }
  return { columns: table.columns, records };
}

function assertQuotesClosed(quoteError) {
  if (quoteError) {
    const row = quoteError.row + 1;
    throw new BadRequestError('unclosed_quote', `Row ${row}: ${quoteError.message}.`, { row });
  }
}

function assertOneTable(tables) {
  if (tables.length === 0) {
    throw new BadRequestError('no_email_column', 'Expected a header row with an "Email" column.');
  }
  if (tables.length > 1) {
    const message = `${tables.length} sheets have an "Email" column, expected 1.`;
    throw new BadRequestError('several_sheets', message);
  }
}

function assertRowCount(rowCount) {
  if (rowCount === 0) {
    throw new BadRequestError('no_rows', 'Expected at least one row below the header.');
  }
  if (rowCount > MAX_IMPORT_ROWS) {
    const message = `The file has ${rowCount} rows, which exceeds the limit of ${MAX_IMPORT_ROWS}.`;
    throw new TooLargeError('too_many_rows', message, { maxRows: MAX_IMPORT_ROWS });
  }
}

function assertDistinctColumns(columns) {
  const column = findDuplicateColumn(columns)?.header;
  if (column) {
    const message = `Column "${column}" repeats an earlier column.`;
    throw new BadRequestError('duplicate_column', message, { column });
  }
}
