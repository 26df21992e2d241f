import Papa from 'papaparse';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Sends `rows` (arrays, the header first) as a download. Pass numbers as numbers, not strings. */
export function sendCsv(res, fileName, rows) {
  res.attachment(fileName);
  res.send(BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX }));
}
