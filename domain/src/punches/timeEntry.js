// Converts the date and HH:mm times of a correction form to instants.
import { addDaysToDate, getDateInZone, getInstantInZone, getTimeInZone } from '../time.js';

/** Returns the first instant after `inAt` at which the clock shows `outTime`. */
export function getOutInstant(inAt, outTime, timezone) {
  const dayOffset = outTime > getTimeInZone(inAt, timezone) ? 0 : 1;
  const outDate = addDaysToDate(getDateInZone(inAt, timezone), dayOffset);
  return getInstantInZone(outDate, outTime, timezone);
}

function keepUnchangedInstant(instant, initialInstant, timezone) {
  const formatMinute = value => getDateInZone(value, timezone) + getTimeInZone(value, timezone);
  const isUnchanged = initialInstant && formatMinute(initialInstant) === formatMinute(instant);
  return isUnchanged ? new Date(initialInstant) : instant;
}

/**
 * An end that still reads as in `initialTimes` keeps that instant, with its seconds and its side of
 * a clock change. A null `outTime` gives a null `outAt`.
 */
export function getEnteredTimes({ date, inTime, outTime }, initialTimes, timezone) {
  const inAt = getInstantInZone(date, inTime, timezone);
  const outAt = outTime && getOutInstant(inAt, outTime, timezone);
  return {
    inAt: keepUnchangedInstant(inAt, initialTimes.inAt, timezone),
    outAt: outAt && keepUnchangedInstant(outAt, initialTimes.outAt, timezone),
  };
}
