import { addDaysToDate } from '../time.js';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const TIME_SUFFIX = /[t ]\d{1,2}:\d{2}[\d:.]*( ?[ap]m|z|[+-][\d:]+)?$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;
// A spreadsheet stores a date as the number of days since this one.
const SERIAL_EPOCH = '1899-12-30';
// A two-digit year further ahead than this belongs to the previous century.
const MAX_YEARS_AHEAD = 5;

function expandYear(year, today) {
  if (year.length !== 2) {
    return year;
  }
  const isTooFarAhead = Number(`20${year}`) > Number(today.slice(0, 4)) + MAX_YEARS_AHEAD;
  return isTooFarAhead ? `19${year}` : `20${year}`;
}

function getMonthNumber(month) {
  const index = MONTH_NAMES.findIndex(name => month.length >= 3 && name.startsWith(month));
  return index === -1 ? month : String(index + 1);
}

function buildDate([year, month, day], today) {
  const [paddedMonth, paddedDay] = [getMonthNumber(month), day].map(part => part.padStart(2, '0'));
  const date = `${expandYear(year, today)}-${paddedMonth}-${paddedDay}`;
  // `Date` turns 30 February into a date in March.
  const exists = /^\d{4}-\d{2}-\d{2}$/.test(date) && new Date(date).toJSON()?.startsWith(date);
  return exists ? date : undefined;
}

function splitDate(text) {
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return addDaysToDate(SERIAL_EPOCH, Math.floor(Number(text))).split('-');
  }
  const compactParts = text.match(/^(\d{4})(\d{2})(\d{2})$/)?.slice(1);
  return compactParts ?? text.split(/[ ,./-]/).filter(Boolean);
}

/**
 * Returns the date that `text` means with the day first (`dmy`) and with the month first (`mdy`).
 * Both are equal for a spelling such as 2024-01-31 or 31 Jan 2024. An impossible one is undefined.
 */
export function getDateReadings(text, today) {
  const parts = splitDate(
    text.normalize('NFKC').toLowerCase().replace(TIME_SUFFIX, '').replace(ORDINAL_SUFFIX, ''),
  );
  if (parts.length !== 3) {
    return {};
  }

  const [first, second, third] = parts;
  const dmy = buildDate([third, second, first], today);
  const mdy = buildDate([third, first, second], today);
  if (/^\d{1,2}$/.test(first) && /^\d{1,2}$/.test(second)) {
    return { dmy, mdy };
  }
  const date = /^\d{4}$/.test(first) ? buildDate(parts, today) : (dmy ?? mdy);
  return { dmy: date, mdy: date };
}

/** Returns the order of the first of `texts` that is a date in only one order. */
export function inferDateOrder(texts, today) {
  for (const text of texts) {
    const { dmy, mdy } = getDateReadings(text, today);
    if (Boolean(dmy) !== Boolean(mdy)) {
      return dmy ? 'dmy' : 'mdy';
    }
  }
  return undefined;
}
