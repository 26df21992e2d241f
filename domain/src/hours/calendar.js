import { addDaysToDate, getStartOfDate, getWeekRange, getWeekday, listDates } from '../time.js';
import { getUnixSecond } from './intervals.js';

const DAYS_PER_WEEK = 7;

/** Extends `range` to whole weeks, and then by `marginDays` at each end. */
export function getWholeWeekRange({ from, to }, weekStart, marginDays) {
  return {
    from: addDaysToDate(getWeekRange(from, weekStart).from, -marginDays),
    to: addDaysToDate(getWeekRange(to, weekStart).to, marginDays),
  };
}

/**
 * Converts the dates around `range` to intervals, so that the calculation compares integers and
 * converts no punch to a time zone. The adjacent weeks are included because hours move between weeks.
 */
export function createCalendar(range, { timezone, weekStart }) {
  const dates = listDates(getWholeWeekRange(range, weekStart, DAYS_PER_WEEK));
  const startSeconds = [...dates, addDaysToDate(dates.at(-1), 1)].map(date =>
    getUnixSecond(getStartOfDate(date, timezone)),
  );

  return dates.map((date, index) => {
    const nextWeekIndex = index - (index % DAYS_PER_WEEK) + DAYS_PER_WEEK;
    return {
      index,
      date,
      weekday: getWeekday(date),
      startSecond: startSeconds[index],
      endSecond: startSeconds[index + 1],
      isInRange: range.from <= date && date <= range.to,
      isWeekStart: index % DAYS_PER_WEEK === 0,
      nextWeek: { index: nextWeekIndex, startSecond: startSeconds[nextWeekIndex] },
    };
  });
}
