// A `date` is a YYYY-MM-DD string, a `time` is an HH:mm string, and an `instant` is anything that
// `new Date()` accepts. No function here reads the system's clock or time zone.
import { tzOffset } from '@date-fns/tz';
import { UTCDateMini } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { getISOWeek } from 'date-fns/getISOWeek';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const SECONDS_PER_HOUR = 3600;

const MONDAY = 1;
const THURSDAY = 4;

function formatUtcDate(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

export function getZoneOffsetMs(instant, timezone) {
  return tzOffset(timezone, new Date(instant)) * MINUTE_MS;
}

/** Returns a Date whose UTC fields are the wall-clock fields of `instant` in `timezone`. */
function getWallClock(instant, timezone) {
  return new Date(new Date(instant).getTime() + getZoneOffsetMs(instant, timezone));
}

export function getDateInZone(instant, timezone) {
  return formatUtcDate(getWallClock(instant, timezone));
}

export function getTimeInZone(instant, timezone) {
  return getWallClock(instant, timezone).toISOString().slice(11, 16);
}

/** A repeated `time` resolves to its first occurrence; a skipped one moves forward by the gap. */
export function getInstantInZone(date, time, timezone) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    nearbyMs => new Date(wallClockMs - getZoneOffsetMs(nearbyMs, timezone)),
  );
  const isExact = candidate => getWallClock(candidate, timezone).getTime() === wallClockMs;
  return candidates.find(isExact) ?? candidates[0];
}

export function getStartOfDate(date, timezone) {
  return getInstantInZone(date, '00:00', timezone);
}

/** Converts inclusive dates to the half-open interval [start, end). */
export function getInstantRange({ from, to }, timezone) {
  return {
    start: getStartOfDate(from, timezone),
    end: getStartOfDate(addDaysToDate(to, 1), timezone),
  };
}

export function addDaysToDate(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addMonthsToDate(date, monthCount) {
  return formatUtcDate(addMonths(new UTCDateMini(date), monthCount));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

export function countDates({ from, to }) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDates(range) {
  return Array.from({ length: countDates(range) }, (_, index) => addDaysToDate(range.from, index));
}

export function getMonthRange(date) {
  return {
    from: `${date.slice(0, 7)}-01`,
    to: formatUtcDate(lastDayOfMonth(new UTCDateMini(date))),
  };
}

export function getWeekRange(date, weekStart) {
  const from = addDaysToDate(date, -((getWeekday(date) - weekStart + 7) % 7));
  return { from, to: addDaysToDate(from, 6) };
}

function getThursdayOfWeek(date, weekStart) {
  return addDaysToDate(getWeekRange(date, weekStart).from, (THURSDAY - weekStart + 7) % 7);
}

/** Returns YYYY-Www: the ISO week of the Thursday inside the week that contains `date`. */
export function getWeekKey(date, weekStart) {
  const thursday = getThursdayOfWeek(date, weekStart);
  const weekNumber = getISOWeek(new UTCDateMini(thursday));
  return `${thursday.slice(0, 4)}-W${String(weekNumber).padStart(2, '0')}`;
}

export function getWeekRangeByKey(weekKey, weekStart) {
  const [year, weekNumber] = weekKey.split('-W');
  // 4 January is always in ISO week 1.
  const firstThursday = getThursdayOfWeek(`${year}-01-04`, MONDAY);
  return getWeekRange(addDaysToDate(firstThursday, (Number(weekNumber) - 1) * 7), weekStart);
}
