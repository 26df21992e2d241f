export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Returns the 7 weekday numbers (0 is Sunday) in the order of a week from `weekStart`. */
export function listWeekdays(weekStart) {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}
