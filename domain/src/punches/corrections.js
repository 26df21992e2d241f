// A change is `{ punchId?, inAt, outAt }` or `{ punchId, isVoid: true }`. Without `punchId` it adds
// a punch, and a null `outAt` leaves the end of the punch as it is.
import { HOUR_MS } from '../time.js';

/** Returns 'add', 'void', 'close' or 'edit'. `punch` is the changed punch, if any. */
export function getChangeAction(change, punch) {
  if (!punch) {
    return 'add';
  }
  if (change.isVoid) {
    return 'void';
  }
  return change.outAt && !punch.outAt ? 'close' : 'edit';
}

/** Returns the times that `punch` has after a change that does not void it. */
export function getChangedTimes(change, punch) {
  return { inAt: change.inAt, outAt: change.outAt ?? punch.outAt };
}

/** Returns the error code of the rule that these times break, or null. */
export function findTimesViolation({ inAt, outAt }, now) {
  if (outAt && outAt < inAt) {
    return 'punch_ends_before_start';
  }
  return (outAt ?? inAt) > now ? 'punch_in_future' : null;
}

/** Returns the length of a closed punch, before any break is deducted. */
export function getPunchHours({ inAt, outAt }) {
  return (new Date(outAt) - new Date(inAt)) / HOUR_MS;
}
