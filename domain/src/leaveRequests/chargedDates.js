import { getWeekday, listDates } from '../time.js';

/** Returns `{ date, days }` for each working day of a request. */
export function listChargedDates({ startDate, endDate, halfDay }, { workingWeekdays }) {
  const dates = listDates({ from: startDate, to: endDate }).filter(date =>
    workingWeekdays.includes(getWeekday(date)),
  );
  return dates.map(date => ({ date, days: halfDay && date === dates.at(-1) ? 0.5 : 1 }));
}
