// A cell is a non-empty string, or a number from a workbook. A parser takes a cell and the file's
// `notation` (`{ dateOrder, decimalMark, today }`), and returns `{ value }` or `{ issue }`.
import { roundDecimal } from '../decimal.js';
import { WEEKDAY_NAMES } from '../weekdays.js';
import { getDateReadings } from './dates.js';
import { listNumberReadings } from './numbers.js';
import { getKeywordKey } from './text.js';

const ROLE_KEYWORDS = {
  employee: ['employee', 'staff', 'member', 'user'],
  manager: ['manager', 'supervisor'],
  hod: ['hod', 'headofdepartment'],
  admin: ['admin', 'administrator'],
};
const PAY_TYPE_KEYWORDS = { hourly: ['hourly', 'hour'], salaried: ['salaried', 'salary'] };
const INACTIVE_KEYWORDS = ['inactive', 'deactivated', 'terminated', 'archived', 'left'];

export function rejectCell(rule, message) {
  return { issue: { rule, message } };
}

export function parseText(cell) {
  return { value: String(cell) };
}

function parseKeyword(cell, keywordsByValue, rule) {
  const values = Object.keys(keywordsByValue);
  const key = getKeywordKey(String(cell));
  const value = values.find(candidate => keywordsByValue[candidate].includes(key));
  return value ? { value } : rejectCell(rule, `Expected one of ${values.join(', ')}`);
}

export function parseRole(cell) {
  return parseKeyword(cell, ROLE_KEYWORDS, 'unknown_role');
}

export function parsePayType(cell) {
  return parseKeyword(cell, PAY_TYPE_KEYWORDS, 'unknown_pay_type');
}

/** Other products have many words for current staff, so only those for former staff are listed. */
export function parseStatus(cell) {
  return { value: INACTIVE_KEYWORDS.includes(getKeywordKey(String(cell))) ? 'inactive' : 'active' };
}

export function parseDate(cell, { dateOrder, today }) {
  const readings = getDateReadings(String(cell), today);
  if (!readings.dmy && !readings.mdy) {
    return rejectCell('not_a_date', 'Expected an existing date, such as 2024-01-31');
  }
  if (!dateOrder && readings.dmy !== readings.mdy) {
    return rejectCell('ambiguous_date', 'The day or the month may be first; set dateOrder');
  }
  const value = readings[dateOrder ?? 'dmy'];
  return value ? { value } : rejectCell('date_order', `Expected the date order "${dateOrder}"`);
}

/** `selectValue` chooses between the two readings of a number such as 1,250. */
function parseNumber(cell, decimalCount, selectValue) {
  const readings = typeof cell === 'number' ? [{ value: cell }] : listNumberReadings(cell);
  const values = [...new Set(readings.map(reading => reading.value))];
  if (values.length === 0) {
    return rejectCell('not_a_number', 'Expected a number');
  }

  const value = values.length === 1 ? values[0] : selectValue(values, readings);
  return value === undefined
    ? rejectCell('ambiguous_number', 'The separator may mark decimals or thousands')
    : { value: roundDecimal(value, decimalCount) };
}

/** A salary never has three decimals, so 60,000 and 60.000 are both sixty thousand. */
export function parseSalary(cell) {
  return parseNumber(cell, 2, values => Math.max(...values));
}

export function parseHourlyRate(cell, { decimalMark }) {
  const selectValue = (_, readings) =>
    readings.find(reading => reading.decimalMark === decimalMark)?.value;
  return parseNumber(cell, 4, selectValue);
}

/** For a quantity that stays below 1,000, so that 1,250 and 1.250 are both 1.25. */
function parseSmallNumber(cell, decimalCount) {
  return parseNumber(cell, decimalCount, ([a, b]) => (Math.abs(a) < Math.abs(b) ? a : b));
}

export function parseHoursPerDay(cell) {
  return parseSmallNumber(cell, 2);
}

export function parseBalance(cell) {
  return parseSmallNumber(cell, 6);
}

/** A workbook stores a cell that shows 10% as 0.1, and the reader does not report its format. */
export function parsePercentage(cell) {
  return typeof cell === 'number' && cell > 0 && cell < 1
    ? rejectCell('ambiguous_percentage', 'The number may be a percentage or a fraction')
    : parseSmallNumber(cell, 4);
}

function findWeekday(text) {
  return WEEKDAY_NAMES.findIndex(name => text.length >= 2 && name.toLowerCase().startsWith(text));
}

/** Reads lists and ranges: "Mon, Tue, Thu", "Mon-Fri", "Saturday to Wednesday". */
export function parseWeekdays(cell) {
  const ranges = String(cell)
    .toLowerCase()
    .replace(/ ?[-–] ?| to /g, '-')
    .split(/[ ,;/]+/)
    .map(range => range.split('-').map(findWeekday));
  if (ranges.some(range => range.length > 2 || range.includes(-1))) {
    return rejectCell('not_weekdays', 'Expected weekday names, such as Mon-Fri');
  }

  const expandRange = ([first, last = first]) =>
    Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7);
  return { value: ranges.flatMap(expandRange) };
}
