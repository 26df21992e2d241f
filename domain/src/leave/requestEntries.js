import { EMPTY_TOTALS, addToTotals } from './balance.js';

const sumEntries = entries => entries.reduce(addToTotals, EMPTY_TOTALS);

/**
 * Returns the entries that make a ledger agree with `request`. `postedEntries` are the request's
 * entries so far. The days that it held on `lastExpiryDate` (or null) expire once it releases them.
 */
export function listRequestEntries({ request, kind, postedEntries, lastExpiryDate }) {
  const posted = sumEntries(postedEntries);
  const pendingDays = request.state === 'pending' ? request.days : 0;
  const usedDays = request.state === 'approved' ? request.days : 0;
  const entry = {
    kind,
    pendingDays: pendingDays - posted.pendingDays,
    usedDays: usedDays - posted.usedDays,
  };

  const atExpiry = sumEntries(
    postedEntries.filter(({ date }) => lastExpiryDate !== null && date < lastExpiryDate),
  );
  const releasedDays = atExpiry.pendingDays + atExpiry.usedDays - pendingDays - usedDays;
  const accruedDays = -Math.max(0, releasedDays) - posted.accruedDays;
  return accruedDays === 0 ? [entry] : [entry, { kind: 'late_expiry', accruedDays }];
}
