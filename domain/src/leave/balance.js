// Rounding here uses integers, because one page of balances rounds thousands of figures.
const MICRODAYS_PER_DAY = 1_000_000;
const MICRODAYS_PER_HUNDREDTH = 10_000;

/** Rounds to the 6 decimals with which days are stored. */
export function roundStoredDays(days) {
  return Math.round(days * MICRODAYS_PER_DAY) / MICRODAYS_PER_DAY || 0;
}

/** Rounds half away from zero to the 2 decimals at which days are shown and compared. */
export function roundDays(days) {
  const microdays = Math.round(Math.abs(days) * MICRODAYS_PER_DAY);
  return (Math.sign(days) * Math.round(microdays / MICRODAYS_PER_HUNDREDTH)) / 100 || 0;
}

/** The sums of a ledger's three columns when it has no entries. */
export const EMPTY_TOTALS = { accruedDays: 0, usedDays: 0, pendingDays: 0 };

export function addToTotals(totals, { accruedDays = 0, usedDays = 0, pendingDays = 0 }) {
  return {
    accruedDays: roundStoredDays(totals.accruedDays + accruedDays),
    usedDays: totals.usedDays + usedDays,
    pendingDays: totals.pendingDays + pendingDays,
  };
}

/** Returns the available days at their stored precision. */
export function getAvailableDays({ accruedDays, usedDays, pendingDays }) {
  return roundStoredDays(accruedDays - usedDays - pendingDays);
}

/** Converts a ledger's totals to the figures that are shown and compared. */
export function calculateBalance({ accruedDays, usedDays, pendingDays }) {
  return {
    accruedDays: roundDays(accruedDays),
    usedDays: roundDays(usedDays),
    pendingDays: roundDays(pendingDays),
    availableDays: roundDays(roundDays(accruedDays) - usedDays - pendingDays),
  };
}

export function convertDaysToHours(days, hoursPerDay) {
  return roundDays(days * hoursPerDay);
}
