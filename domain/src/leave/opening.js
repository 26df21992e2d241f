import { groupBy } from '../collections.js';
import { applyCap, calculateExpiry } from './accrual.js';
import { addToTotals, calculateBalance, getAvailableDays, roundStoredDays } from './balance.js';

/** A figure equal to the displayed balance keeps the decimals that are not displayed. */
function calculateOpeningChange(totals, openingDays) {
  const isDisplayedBalance = calculateBalance(totals).availableDays === openingDays;
  return isDisplayedBalance ? 0 : roundStoredDays(openingDays - getAvailableDays(totals));
}

/** Returns the `accruedDays` that `entry` would have if it were posted on top of `totals`. */
function recalculateAccruedDays(totals, entry) {
  switch (entry.kind) {
    case 'accrual': {
      const earnedDays = entry.accruedDays + entry.withheldDays;
      return applyCap(totals, { earnedDays, accrualLimitDays: entry.accrualLimitDays }).accruedDays;
    }
    case 'expiry':
      return calculateExpiry(totals).accruedDays;
    case 'opening':
      return calculateOpeningChange(totals, entry.openingDays);
    default:
      return entry.accruedDays;
  }
}

/** Replays `entries` on top of `initialTotals`, and returns a correction for each that differs. */
function listCorrections(initialTotals, entries) {
  const correctionsByEntryId = groupBy(entries, entry => entry.correctedEntryId);
  const corrections = [];
  let totals = initialTotals;

  for (const entry of entries.filter(({ kind }) => kind !== 'correction')) {
    const posted = (correctionsByEntryId.get(entry.id) ?? []).reduce(addToTotals, entry);
    const accruedDays = recalculateAccruedDays(totals, entry);
    const differenceDays = roundStoredDays(accruedDays - posted.accruedDays);
    if (differenceDays !== 0) {
      corrections.push({
        kind: 'correction',
        date: entry.date,
        correctedEntryId: entry.id,
        accruedDays: differenceDays,
        withheldDays: entry.kind === 'accrual' ? -differenceDays : 0,
      });
    }
    totals = addToTotals(totals, { ...entry, accruedDays });
  }
  return corrections;
}

/**
 * Returns the entries that make `openingDays` available at the end of `date`. `totals` are the
 * ledger's totals at that point. The cap and the expiry depend on the balance, so those among
 * `laterEntries` (oldest first) are corrected to what they would have been.
 */
export function listOpeningEntries({ date, openingDays, totals, laterEntries }) {
  const accruedDays = calculateOpeningChange(totals, openingDays);
  const opening = { kind: 'opening', date, openingDays, accruedDays };
  return [opening, ...listCorrections(addToTotals(totals, opening), laterEntries)];
}
