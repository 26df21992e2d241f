import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addDaysToDate,
  getDateInZone,
  getInstantInZone,
  getTimeInZone,
  getWeekKey,
} from '../time.js';

/** Queries rely on this limit: a shift that covers an instant starts at most this long before it. */
export const MAX_SHIFT_MS = DAY_MS;

/** Returns the elapsed hours from `start` to `end`, less the break. */
export function calculateShiftHours({ start, end, breakMin }) {
  return (end - start - breakMin * MINUTE_MS) / HOUR_MS;
}

export function getShiftWeekKey({ start }, { timezone, weekStart }) {
  return getWeekKey(getDateInZone(start, timezone), weekStart);
}

export function isOvernightShift({ startTime, endTime }) {
  return endTime <= startTime;
}

export function getShiftWallClock({ start, end }, timezone) {
  return {
    date: getDateInZone(start, timezone),
    startTime: getTimeInZone(start, timezone),
    endTime: getTimeInZone(end, timezone),
  };
}

/** An `endTime` at or before `startTime` falls on the next date. */
export function getShiftInstants({ date, startTime, endTime }, timezone) {
  const endDate = isOvernightShift({ startTime, endTime }) ? addDaysToDate(date, 1) : date;
  return {
    start: getInstantInZone(date, startTime, timezone),
    end: getInstantInZone(endDate, endTime, timezone),
  };
}
