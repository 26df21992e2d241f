import { groupBy } from '../collections.js';

function countCoverage(date, workingDates, leaveDates) {
  const collectMemberIds = state =>
    new Set(leaveDates.filter(item => item.state === state).map(item => item.memberId));
  const awayIds = collectMemberIds('approved');
  const pendingIds = collectMemberIds('pending');
  const presentDates = workingDates.filter(({ memberId }) => !awayIds.has(memberId));

  return {
    date,
    presentCount: presentDates.length,
    pendingCount: presentDates.filter(({ memberId }) => pendingIds.has(memberId)).length,
  };
}

/**
 * Returns `{ date, presentCount, pendingCount }` for the first of `dates` with the fewest teammates
 * in, or null without dates. `workingDates` holds `{ memberId, date }`, and `leaveDates` adds
 * `state`. `pendingCount` is how many of those present have a pending request for that date.
 */
export function findLowestCoverage(dates, { workingDates, leaveDates }) {
  const workingByDate = groupBy(workingDates, item => item.date);
  const leaveByDate = groupBy(leaveDates, item => item.date);
  const coverages = dates.map(date =>
    countCoverage(date, workingByDate.get(date) ?? [], leaveByDate.get(date) ?? []),
  );

  const lowestCount = Math.min(...coverages.map(coverage => coverage.presentCount));
  return coverages.find(coverage => coverage.presentCount === lowestCount) ?? null;
}
