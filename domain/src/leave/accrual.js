// An account is one member's ledger for one leave type:
// - `accruedDays`, `usedDays`, `pendingDays`: the ledger's totals
// - `accrualDaysPerMonth`, `capDays`, `carryOver`: the terms that apply to the member
// - `startDate`, `endDate`: the dates between which it accrues; `endDate` can be null
// - `settledMonth`: the last month (YYYY-MM) whose scheduled entries are in the ledger, or null
// - `bookedDates`: `{ date, days }` of the approved leave from `settledMonth` on
import { sumBy } from '../collections.js';
import { countDates, getMonthRange } from '../time.js';
import { addToTotals, getAvailableDays, roundDays, roundStoredDays } from './balance.js';

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getNextMonth(month) {
  const year = Number(month.slice(0, 4));
  const monthNumber = Number(month.slice(5));
  return monthNumber === 12
    ? `${year + 1}-01`
    : `${year}-${String(monthNumber + 1).padStart(2, '0')}`;
}

export function isSettlementDue({ startDate, settledMonth }, date) {
  return startDate <= date && (settledMonth === null || settledMonth < getMonth(date));
}

/** Returns the highest `accruedDays` that the cap allows at the start of `date`. */
function getAccrualLimitDays({ capDays, usedDays, bookedDates }, date) {
  const laterDays = sumBy(bookedDates, booked => (booked.date >= date ? booked.days : 0));
  return roundStoredDays(capDays + usedDays - laterDays);
}

export function isAtCap(account, date) {
  const daysBelowCap = getAccrualLimitDays(account, date) - account.accruedDays;
  return account.accrualDaysPerMonth > 0 && roundDays(daysBelowCap) <= 0;
}

/** Splits `earnedDays` into the part that is credited and the part that the cap withholds. */
export function applyCap(totals, { earnedDays, accrualLimitDays }) {
  const daysBelowCap = Math.max(0, accrualLimitDays - totals.accruedDays);
  const accruedDays = roundStoredDays(Math.min(earnedDays, daysBelowCap));
  return { accruedDays, withheldDays: roundStoredDays(earnedDays - accruedDays) };
}

/** Returns the change that expires the available days. An overdrawn balance stays overdrawn. */
export function calculateExpiry(totals) {
  return { accruedDays: Math.min(0, -getAvailableDays(totals)) || 0, withheldDays: 0 };
}

/** Returns the days earned from `date` to the end of its month. */
function getEarnedDays({ accrualDaysPerMonth, endDate }, date) {
  if (endDate !== null && date > endDate) {
    return 0;
  }
  if (date.endsWith('-01')) {
    return accrualDaysPerMonth;
  }
  const month = getMonthRange(date);
  const monthFraction = countDates({ from: date, to: month.to }) / countDates(month);
  return roundStoredDays(accrualDaysPerMonth * monthFraction);
}

function listDueDates({ startDate, settledMonth }, throughDate) {
  const getNextDate = date => `${getNextMonth(getMonth(date))}-01`;
  const hasStarted = settledMonth !== null && getMonth(startDate) <= settledMonth;

  const dates = [];
  let date = hasStarted ? getNextDate(settledMonth) : startDate;
  while (date <= throughDate) {
    dates.push(date);
    date = getNextDate(date);
  }
  return dates;
}

/**
 * Returns the expiries and accruals that fall due after `settledMonth`, up to `throughDate`.
 * Settlement stores them, and a projection only adds them up.
 */
export function listScheduledEntries(account, throughDate) {
  const entries = [];
  let totals = account;

  function addEntry(entry) {
    entries.push(entry);
    totals = addToTotals(totals, entry);
  }

  for (const date of listDueDates(account, throughDate)) {
    // An expiry of zero days is recorded too: it marks the requests that were open on that date.
    if (!account.carryOver && date.endsWith('-01-01')) {
      addEntry({ kind: 'expiry', date, ...calculateExpiry(totals) });
    }

    const earnedDays = getEarnedDays(account, date);
    if (earnedDays > 0) {
      const accrualLimitDays = getAccrualLimitDays(account, date);
      const change = applyCap(totals, { earnedDays, accrualLimitDays });
      addEntry({ kind: 'accrual', date, accrualLimitDays, ...change });
    }
  }
  return entries;
}
