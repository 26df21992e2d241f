import { findDuplicateColumn } from '@hourwell/domain/staffFiles/columns';
import { parseRecord } from '@hourwell/domain/staffFiles/records';
import { findStaffTable, inferNotation } from '@hourwell/domain/staffFiles/table';
import { BadRequestError } from '../../errors.js';
import { assertRowLimit } from './rowLimit.js';
import { readSheets } from './sheets.js';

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

  const records = table.rows.map(row => parseRecord(row, table, notation));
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
  assertRowLimit(rowCount);
}

function assertDistinctColumns(columns) {
  const column = findDuplicateColumn(columns)?.header;
  if (column) {
    const message = `Column "${column}" repeats an earlier column.`;
    throw new BadRequestError('duplicate_column', message, { column });
  }
}
