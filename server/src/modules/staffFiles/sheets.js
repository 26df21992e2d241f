import { MAX_HEADER_ROW, isHeaderRow } from '@hourwell/domain/staffFiles/columns';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { BadRequestError } from '../../errors.js';
import { assertRowLimit, getMinimumRowCount } from './rowLimit.js';

// The first bytes of XLSX, and of the XLS format that the reader refuses by name.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
// Excel neither shows nor counts this line.
const SEPARATOR_HINT = /^sep=.\n/i;
const SPACES_BEFORE_QUOTED_CELL = /(?<=[,;\t]) +(?="[^"])/g;

/** A title or a decimal comma would mislead Papa Parse's guess, so it gets the header alone. */
function guessDelimiter(text) {
  const lines = text.split('\n', MAX_HEADER_ROW).map(line => Papa.parse(line));
  return lines.find(({ data }) => data.some(isHeaderRow))?.meta.delimiter ?? ',';
}

function readCsv(buffer) {
  const text = iconv
    .decode(buffer, chardet.detect(buffer))
    .replace(/\r\n?/g, '\n')
    .replace(SEPARATOR_HINT, '')
    .replace(SPACES_BEFORE_QUOTED_CELL, '');
  const delimiter = guessDelimiter(text);
  const { data, errors } = Papa.parse(text, { delimiter });
  return { sheets: [data], delimiter, quoteError: errors[0] };
}

async function readWorkbook(buffer) {
  return { sheets: (await readExcelFile(buffer)).map(sheet => sheet.data) };
}

/** Returns the `sheets` of a file as arrays of rows and, for CSV, its `delimiter` and `quoteError`. */
export async function readSheets(buffer) {
  const isWorkbook = WORKBOOK_SIGNATURES.includes(buffer.toString('hex', 0, 4));
  if (!isWorkbook) {
    // Reading a file that is far too long would delay its refusal by seconds.
    assertRowLimit(getMinimumRowCount(buffer));
  }

  try {
    return isWorkbook ? await readWorkbook(buffer) : readCsv(buffer);
  } catch (error) {
    throw new BadRequestError('unreadable_file', `Expected a CSV or XLSX file. ${error.message}`);
  }
}
