import { MINUTE_MS } from '../time.js';

export const LATE_THRESHOLD_MS = 5 * MINUTE_MS;

/**
 * Returns the whole minutes by which an arrival at `arrivedAt` is late, or 0. Among a date's sorted
 * `shifts`, the arrival is for the first that has not ended.
 */
export function calculateMinutesLate(shifts, arrivedAt) {
  const shift = shifts.find(({ end }) => end > arrivedAt) ?? shifts.at(-1);
  const delayMs = shift ? arrivedAt - shift.start : 0;
  return delayMs > LATE_THRESHOLD_MS ? Math.floor(delayMs / MINUTE_MS) : 0;
}
