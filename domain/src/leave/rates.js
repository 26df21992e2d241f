import { roundDays, roundStoredDays } from './balance.js';

const MONTHS_PER_YEAR = 12;

export const RATE_PERIODS = ['year', 'month'];

/** Converts days per `period` ('year' or 'month') to the stored monthly rate. */
export function convertToMonthlyRate(days, period) {
  return period === 'year' ? roundStoredDays(days / MONTHS_PER_YEAR) : days;
}

export function convertToYearlyRate(accrualDaysPerMonth) {
  return roundDays(accrualDaysPerMonth * MONTHS_PER_YEAR);
}
