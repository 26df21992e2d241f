import { sumBy } from '../collections.js';
import { addMonthsToDate } from '../time.js';
import { getMonth, getNextMonth, listScheduledEntries } from './accrual.js';
import { addToTotals, calculateBalance, roundDays } from './balance.js';

const PROJECTION_MONTH_COUNT = 12;

export function getProjectionRange(today) {
  return { from: today, to: addMonthsToDate(today, PROJECTION_MONTH_COUNT) };
}

/** Returns the balance on `date` if nothing else changes, and what happens to it until then. */
export function projectBalance(account, date) {
  const entries = listScheduledEntries(account, date);
  const sumKind = kind => sumBy(entries, entry => (entry.kind === kind ? entry.accruedDays : 0));

  return {
    date,
    creditedDays: roundDays(sumKind('accrual')),
    withheldDays: roundDays(sumBy(entries, entry => entry.withheldDays)),
    expiredDays: roundDays(-sumKind('expiry')),
    ...calculateBalance(entries.reduce(addToTotals, account)),
  };
}

/** Returns the first date of the inclusive range on which `days` are available, or null. */
export function findFirstSufficientDate(account, days, { from, to }) {
  const dates = [from, ...listScheduledEntries(account, to).map(entry => entry.date)];
  return dates.find(date => projectBalance(account, date).availableDays >= days) ?? null;
}

/** Returns `{ cause, date, days }` for the days that the next 1st takes away, or null. */
export function findUpcomingLoss(account, today) {
  const date = `${getNextMonth(getMonth(today))}-01`;
  const { expiredDays, withheldDays } = projectBalance(account, date);

  if (expiredDays > 0) {
    return { cause: 'expiry', date, days: expiredDays };
  }
  return withheldDays > 0 ? { cause: 'cap', date, days: withheldDays } : null;
}
