import { roundDecimal } from '../decimal.js';

/** Days are stored with 6 decimals, and shown and compared at 2. */
export function roundDays(days) {
  return roundDecimal(days, 2);
}

/** Builds a balance from the sums of a ledger's three columns. */
export function calculateBalance({ accruedDays, usedDays, pendingDays }) {
  return {
    accruedDays: roundDays(accruedDays),
    usedDays: roundDays(usedDays),
    pendingDays: roundDays(pendingDays),
    availableDays: roundDays(roundDays(accruedDays) - usedDays - pendingDays),
  };
}
