// An entry is the `{ date, inTime, outTime }` of a correction form, with times as HH:mm.
import { HOUR_MS, addDaysToDate, getDateInZone, getInstantInZone, getTimeInZone } from '../time.js';

const DEFAULT_IN_TIME = '09:00';
const DEFAULT_LENGTH_MS = 8 * HOUR_MS;

/** Returns the times to offer for a missing punch on a date with these published shifts. */
export function getMissingPunchTimes({ date, shifts: [shift] }, timezone) {
  return shift
    ? { inAt: shift.start, outAt: shift.end }
    : { inAt: getInstantInZone(date, DEFAULT_IN_TIME, timezone) };
}

/** An unknown end is put 8 h from the known one, but not after `now` once the punch has started. */
export function getInitialEntry({ inAt, outAt }, now, timezone) {
  const inMs = inAt ? new Date(inAt).getTime() : new Date(outAt) - DEFAULT_LENGTH_MS;
  const defaultOutMs = Math.min(inMs + DEFAULT_LENGTH_MS, now > inMs ? now : Infinity);
  return {
    date: getDateInZone(inMs, timezone),
    inTime: getTimeInZone(inMs, timezone),
    outTime: getTimeInZone(outAt ?? defaultOutMs, timezone),
  };
}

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
