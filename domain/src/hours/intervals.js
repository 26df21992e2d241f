// An interval is `{ startSecond, endSecond }` in Unix seconds, and excludes its end.
import { SECOND_MS } from '../time.js';

export function getUnixSecond(instant) {
  return Math.floor(instant.getTime() / SECOND_MS);
}

export function getOverlapSeconds(first, second) {
  const startSecond = Math.max(first.startSecond, second.startSecond);
  return Math.max(0, Math.min(first.endSecond, second.endSecond) - startSecond);
}

/** Binary search for the first interval that ends after `second`. */
function findIndexEndingAfter(sortedIntervals, second) {
  let lowIndex = 0;
  let highIndex = sortedIntervals.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedIntervals[middleIndex].endSecond > second) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** `sortedIntervals` are in ascending order and do not overlap each other. */
export function listOverlappingIntervals(sortedIntervals, { startSecond, endSecond }) {
  const startIndex = findIndexEndingAfter(sortedIntervals, startSecond);
  let endIndex = startIndex;
  while (endIndex < sortedIntervals.length && sortedIntervals[endIndex].startSecond < endSecond) {
    endIndex += 1;
  }
  return sortedIntervals.slice(startIndex, endIndex);
}

export function findIntervalAt(sortedIntervals, second) {
  const interval = sortedIntervals[findIndexEndingAfter(sortedIntervals, second)];
  return interval?.startSecond <= second ? interval : undefined;
}
