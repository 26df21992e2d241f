import { formatFullDateRange } from '../format.js';
import { addDaysToDate, addMonthsToDate, getMonthRange, getWeekRange } from '../time.js';

/** Returns `{ name, range }` for each preset of the date filter. */
export function listRangePresets(today, weekStart) {
  const year = today.slice(0, 4);
  return [
    { name: 'thisWeek', range: getWeekRange(today, weekStart) },
    { name: 'lastWeek', range: getWeekRange(addDaysToDate(today, -7), weekStart) },
    { name: 'thisMonth', range: getMonthRange(today) },
    { name: 'lastMonth', range: getMonthRange(addMonthsToDate(today, -1)) },
    { name: 'thisYear', range: { from: `${year}-01-01`, to: `${year}-12-31` } },
  ];
}

/** Always names the year, because a report is kept: "1 Jun – 30 Jun 2026". */
export function formatReportRange({ from, to }) {
  return formatFullDateRange(from, to);
}

export function getReportFileName({ type, range }, extension) {
  return `${type}-${range.from}-to-${range.to}.${extension}`;
}
