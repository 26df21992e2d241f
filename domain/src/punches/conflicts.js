import { CLOCK_TOLERANCE_MS } from './flags.js';

export function isDelayedTap({ queuedMs }) {
  return queuedMs > CLOCK_TOLERANCE_MS;
}

/** Compares the latest time that the tap can have with the earliest start that the punch can have. */
function isTapBeforePunch({ deviceTime, receivedAt, queuedMs }, { inAt, deviceInAt }) {
  return Math.max(deviceTime, receivedAt - queuedMs) < Math.min(inAt, deviceInAt ?? inAt);
}

/** A delayed punch-out from before the open punch ends an earlier session, so it does not apply. */
export function isTapApplicable(tap, openPunch) {
  if (!openPunch) {
    return tap.kind === 'in';
  }
  return tap.kind === 'out' && !(isDelayedTap(tap) && isTapBeforePunch(tap, openPunch));
}
