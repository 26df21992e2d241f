import { HOUR_MS, MINUTE_MS } from '../time.js';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
export const LONG_SESSION_MS = 16 * HOUR_MS;
export const TAP_FLAGS = ['clock_skew', 'late_sync'];

/** Returns the flag for a tap whose device time differs from its time of receipt, or null. */
export function getTapFlag({ deviceTime, queuedMs }, receivedAt) {
  const differenceMs = receivedAt - deviceTime;
  if (Math.abs(differenceMs) <= CLOCK_TOLERANCE_MS) {
    return null;
  }
  return Math.abs(differenceMs - queuedMs) <= CLOCK_TOLERANCE_MS ? 'late_sync' : 'clock_skew';
}

/** Returns the unreviewed flags of a punch. */
export function getPunchFlags(punch, now) {
  const isLongSession = (punch.outAt ?? now) - punch.inAt > LONG_SESSION_MS;
  const lengthFlag = isLongSession && !punch.isLengthReviewed ? 'long_session' : null;
  return [...new Set([punch.inFlag, punch.outFlag, lengthFlag])].filter(Boolean);
}

/** Returns the times of a punch with the device time at each flagged end. */
export function getProposedTimes(punch) {
  return {
    inAt: punch.inFlag ? punch.deviceInAt : punch.inAt,
    outAt: punch.outFlag ? punch.deviceOutAt : punch.outAt,
  };
}

/**
 * Returns when the member was at work, as far as it is known before a review. The wait in the queue
 * explains the device time of a late sync. Nothing explains that of a clock skew.
 */
export function getAttendedTimes(punch) {
  return {
    inAt: punch.inFlag === 'late_sync' ? punch.deviceInAt : punch.inAt,
    outAt: punch.outFlag === 'late_sync' ? punch.deviceOutAt : punch.outAt,
  };
}

export function hasTapFlag({ inFlag, outFlag }) {
  return Boolean(inFlag || outFlag);
}

/** A late sync can be accepted in bulk, unless the other end of the punch has a clock skew. */
export function isBulkAcceptable({ inFlag, outFlag }) {
  const tapFlags = [inFlag, outFlag];
  return tapFlags.includes('late_sync') && !tapFlags.includes('clock_skew');
}
