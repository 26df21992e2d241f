// A ledger is the list of every entry of one member and leave type.
import { groupBy, sumBy } from '../collections.js';
import { EMPTY_TOTALS, addToTotals, getAvailableDays, roundStoredDays } from './balance.js';

const sumEntries = entries => entries.reduce(addToTotals, EMPTY_TOTALS);

function findLastExpiryDate(ledger) {
  const dates = ledger.filter(entry => entry.kind === 'expiry').map(entry => entry.date);
  return dates.sort().at(-1);
}

/** Adds up the days that `entries` give back. A request that grew in total gives back none. */
function sumReleasedDays(entries) {
  const entriesByRequestId = groupBy(entries, entry => entry.leaveRequestId);
  const changes = [...entriesByRequestId.values()].map(sumEntries);
  return sumBy(changes, ({ usedDays, pendingDays }) => Math.max(0, -usedDays - pendingDays));
}

/**
 * Returns the change of `accruedDays` that is due because requests have released days that they
 * held at the last expiry. Days that were overdrawn then had not accrued, so they do not expire.
 */
function calculateLateExpiry(ledger) {
  const expiryDate = findLastExpiryDate(ledger);
  if (!expiryDate) {
    return 0;
  }

  const earlierEntries = ledger.filter(entry => entry.date < expiryDate);
  const laterEntries = ledger.filter(entry => entry.date >= expiryDate);
  const overdrawnDays = Math.max(0, -getAvailableDays(sumEntries(earlierEntries)));
  const expiredDays = Math.max(0, sumReleasedDays(laterEntries) - overdrawnDays);
  const posted = sumEntries(laterEntries.filter(entry => entry.kind === 'late_expiry'));
  return roundStoredDays(-expiredDays - posted.accruedDays);
}

function calculateRequestChange(ledger, { id, state, days }) {
  const posted = sumEntries(ledger.filter(entry => entry.leaveRequestId === id));
  return {
    pendingDays: (state === 'pending' ? days : 0) - posted.pendingDays,
    usedDays: (state === 'approved' ? days : 0) - posted.usedDays,
  };
}

/** Returns the entries that make `ledger` agree with the `state` and `days` of its `requests`. */
export function listRequestEntries(ledger, requests, { kind, date }) {
  const entries = [];
  for (const request of requests) {
    const source = { date, leaveRequestId: request.id };
    entries.push({ ...source, kind, ...calculateRequestChange(ledger, request) });

    const accruedDays = calculateLateExpiry([...ledger, ...entries]);
    if (accruedDays !== 0) {
      entries.push({ ...source, kind: 'late_expiry', accruedDays });
    }
  }
  return entries;
}
