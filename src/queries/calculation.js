// Options for reports and draft pay periods, which the server calculates from every punch in scope.
import { MINUTE_MS } from '@hourwell/domain/time';

// A long range of a large organization takes more than the default timeout.
export const CALCULATION_CONFIG = { timeout: 2 * MINUTE_MS };

/** The query always follows `topics`, and `liveTopics` only once the server has marked it `isLive`. */
export function getRefetchOptions({ isLive, liveTopics, topics = [] }) {
  return {
    topics: isLive ? [...topics, ...liveTopics] : topics,
    // A live result polls too, because no event marks the end of a shift.
    refetchInterval: MINUTE_MS,
  };
}
