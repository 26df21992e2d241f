import { addDaysToDate, getInstantInZone } from '../../time.js';
import { createCalendar } from '../calendar.js';
import { calculateDailyHours, convertToHours } from '../dailyHours.js';

export const TIMEZONE = 'America/New_York';
export const MONDAY = '2026-06-01';
export const TUESDAY = '2026-06-02';
export const WEDNESDAY = '2026-06-03';
export const THURSDAY = '2026-06-04';
export const FRIDAY = '2026-06-05';
export const SATURDAY = '2026-06-06';
export const SUNDAY = '2026-06-07';
export const NEXT_MONDAY = '2026-06-08';
export const WEEKDAYS = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY];

export const getInstant = (date, time) => getInstantInZone(date, time, TIMEZONE);

/** An `outTime` before `inTime` is on the next date. Without `outTime`, the punch is open. */
export function buildPunch(date, inTime, outTime) {
  const outDate = outTime < inTime ? addDaysToDate(date, 1) : date;
  return { inAt: getInstant(date, inTime), outAt: outTime ? getInstant(outDate, outTime) : null };
}

export function buildShift(date, startTime, endTime, breakMin = 30) {
  const { inAt, outAt } = buildPunch(date, startTime, endTime);
  return { start: inAt, end: outAt, breakMin };
}

export function buildParameters({
  punches = [],
  shifts = [],
  leaveDates = [],
  from = MONDAY,
  to = addDaysToDate(from, 13),
  weekStart = 1,
  overtimeWeeklyHours = 40,
  now = new Date('2027-01-01'),
}) {
  const calendar = createCalendar({ from, to }, { timezone: TIMEZONE, weekStart });
  return [
    { punches, shifts, leaveDates },
    { calendar, overtimeWeeklyHours, now },
  ];
}

export const calculateDays = input => calculateDailyHours(...buildParameters(input));

/** Returns `field` in hours for each date on which it is not zero. */
export function getHoursByDate(input, field = 'workedSeconds') {
  const days = calculateDays(input).filter(day => day[field] !== 0);
  return Object.fromEntries(days.map(day => [day.date, convertToHours(day[field])]));
}

export const DAY_SHIFT = buildShift(MONDAY, '09:00', '17:00');
export const SUNDAY_NIGHT = {
  shifts: [buildShift(SUNDAY, '22:00', '06:00')],
  punches: [buildPunch(SUNDAY, '22:00', '06:00')],
};

export function buildClockChangeNight(date) {
  return {
    from: date,
    shifts: [buildShift(date, '23:00', '07:30')],
    punches: [buildPunch(date, '23:00', '07:30')],
  };
}
