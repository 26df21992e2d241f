import { roundDecimal } from '../decimal.js';
import { formatFullDateRange } from '../format.js';
import { addDaysToDate, addMonthsToDate, countDates, getMonthRange } from '../time.js';

/** With this many decimals, salary ÷ periodsPerYear equals salary × days ÷ 365 to the cent. */
export const PERIODS_PER_YEAR_SCALE = 10;

const DAYS_PER_YEAR = 365;
const MONTHS_PER_YEAR = 12;
const HALF_MONTHS_PER_YEAR = 24;
const PERIODS_PER_YEAR_BY_DAY_COUNT = { 7: 52, 14: 26, 28: 13 };

export function getPeriodRange({ start, end }) {
  return { from: start, to: end };
}

/** Returns "1 Jun – 30 Jun 2026", or both years when they differ. */
export function formatPeriod({ start, end }) {
  return formatFullDateRange(start, end);
}

export function formatPeriodsPerYear(periodsPerYear) {
  return String(roundDecimal(periodsPerYear, 6));
}

function getWholeMonthEnd(start) {
  return addDaysToDate(addMonthsToDate(start, 1), -1);
}

/** Returns undefined unless `start` is the 1st or the 16th. */
function getHalfMonthEnd(start) {
  const { from, to } = getMonthRange(start);
  return { [from]: addDaysToDate(from, 14), [addDaysToDate(from, 15)]: to }[start];
}

function isWholeMonth({ start, end }) {
  // Adding a month to 31 January gives 28 February, which is four weeks later and not a month.
  return end === getWholeMonthEnd(start) && addDaysToDate(end, 1).slice(8) === start.slice(8);
}

export function calculatePeriodsPerYear(period) {
  if (isWholeMonth(period)) {
    return MONTHS_PER_YEAR;
  }
  if (period.end === getHalfMonthEnd(period.start)) {
    return HALF_MONTHS_PER_YEAR;
  }
  const dayCount = countDates(getPeriodRange(period));
  return (
    PERIODS_PER_YEAR_BY_DAY_COUNT[dayCount] ??
    roundDecimal(DAYS_PER_YEAR / dayCount, PERIODS_PER_YEAR_SCALE)
  );
}

/** Returns the dates that follow `latestPeriod` at its frequency, or else the month of `today`. */
export function suggestNextPeriod(latestPeriod, today) {
  if (!latestPeriod) {
    const { from, to } = getMonthRange(today);
    return { start: from, end: to };
  }

  const start = addDaysToDate(latestPeriod.end, 1);
  const endByPeriodsPerYear = {
    [MONTHS_PER_YEAR]: getWholeMonthEnd(start),
    [HALF_MONTHS_PER_YEAR]: getHalfMonthEnd(start),
  };
  const sameLengthEnd = addDaysToDate(latestPeriod.end, countDates(getPeriodRange(latestPeriod)));
  return { start, end: endByPeriodsPerYear[latestPeriod.periodsPerYear] ?? sameLengthEnd };
}
