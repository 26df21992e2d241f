import { HOUR_MS } from '../time.js';
import { getAttendedTimes } from './flags.js';

const MAX_OPEN_MS = 12 * HOUR_MS;
const MAX_PAST_SHIFT_MS = 4 * HOUR_MS;

const getEpochMs = instant => new Date(instant).getTime();

export function getWorkStart(punch) {
  return getAttendedTimes(punch).inAt;
}

/** Returns the shift that an open punch has overlapped most in its first 12 h, if any. */
export function findOpenPunchShift(punch, shifts, now) {
  const startMs = getEpochMs(getWorkStart(punch));
  const endMs = Math.min(now, startMs + MAX_OPEN_MS);
  const getOverlapMs = ({ start, end }) =>
    Math.min(endMs, getEpochMs(end)) - Math.max(startMs, getEpochMs(start));

  return shifts
    .filter(shift => getOverlapMs(shift) > 0)
    .sort((first, second) => getOverlapMs(second) - getOverlapMs(first))[0];
}

export function isPunchOutOverdue(punch, shift, now) {
  const isPastShift = Boolean(shift) && now - getEpochMs(shift.end) >= MAX_PAST_SHIFT_MS;
  return isPastShift || now - getEpochMs(punch.inAt) >= MAX_OPEN_MS;
}
