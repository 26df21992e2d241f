import { MAX_IMPORT_ROWS } from '@hourwell/domain/limits';
import { MAX_HEADER_ROW } from '@hourwell/domain/staffFiles/columns';
import { TooLargeError } from '../../errors.js';

const QUOTED_CELL = /"[^"]*"/g;
const ADDRESS_TO_LINE_END = /@.*/g;

export function assertRowLimit(rowCount) {
  if (rowCount > MAX_IMPORT_ROWS) {
    const message = `The file exceeds the limit of ${MAX_IMPORT_ROWS} rows.`;
    throw new TooLargeError('too_many_rows', message, { maxRows: MAX_IMPORT_ROWS });
  }
}

/** Returns a lower bound of a CSV file's people: its rows with an "@", less possible title rows. */
export function getMinimumRowCount(buffer) {
  const rowsText = buffer
    .toString('latin1')
    .replace(QUOTED_CELL, cell => (cell.includes('@') ? '@' : ''));
  return (rowsText.match(ADDRESS_TO_LINE_END)?.length ?? 0) - MAX_HEADER_ROW;
}
