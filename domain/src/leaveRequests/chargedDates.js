import { groupBy, sumBy } from '../collections.js';
import { getWeekRange, getWeekday, listDates } from '../time.js';

export const HALF_DAY = 0.5;

function listWorkingDatesInWeek(dates, weekShiftDates, { weekdayPeriods, holidays }) {
  const shiftDates = dates.filter(date => weekShiftDates.includes(date));
  const otherDates = dates.filter(
    date => !shiftDates.includes(date) && !holidays.some(holiday => holiday.date === date),
  );

  const regularDates = [];
  for (const date of otherDates) {
    const { workingWeekdays } = weekdayPeriods.findLast(period => period.from <= date);
    const isWorkingWeekday = candidate => workingWeekdays.includes(getWeekday(candidate));
    // The filter leaves out dates that were taken under an earlier period's weekdays.
    const chargedCount = shiftDates.length + regularDates.filter(isWorkingWeekday).length;
    const isWeekFull = Math.max(weekShiftDates.length, chargedCount) >= workingWeekdays.length;
    if (isWorkingWeekday(date) && !isWeekFull) {
      regularDates.push(date);
    }
  }
  return [...shiftDates, ...regularDates].sort();
}

/**
 * Returns `{ date, days }` for each working day of a request. `calendar` holds:
 * - `weekStart`, and `holidays` as `{ date }`;
 * - `shiftDates`: the distinct dates with a published shift, for every whole week of the request;
 * - `weekdayPeriods`: `{ from, workingWeekdays }`, oldest first, each valid until the next.
 */
export function listChargedDates({ startDate, endDate, halfDay }, calendar) {
  const getWeekFrom = date => getWeekRange(date, calendar.weekStart).from;
  const datesByWeek = groupBy(listDates({ from: startDate, to: endDate }), getWeekFrom);
  const shiftDatesByWeek = groupBy(calendar.shiftDates, getWeekFrom);

  const dates = [...datesByWeek].flatMap(([weekFrom, weekDates]) =>
    listWorkingDatesInWeek(weekDates, shiftDatesByWeek.get(weekFrom) ?? [], calendar),
  );
  return dates.map(date => ({ date, days: halfDay && date === dates.at(-1) ? HALF_DAY : 1 }));
}

export function sumChargedDays(chargedDates) {
  return sumBy(chargedDates, chargedDate => chargedDate.days);
}

export function findHalfDate(chargedDates) {
  return chargedDates.find(chargedDate => chargedDate.days === HALF_DAY)?.date;
}

/** Returns `{ date, days, status, holidayName }` for every date of a request, charged or not. */
export function explainDates({ startDate, endDate }, chargedDates, holidays) {
  const daysByDate = new Map(chargedDates.map(({ date, days }) => [date, days]));

  return listDates({ from: startDate, to: endDate }).map(date => {
    const days = daysByDate.get(date) ?? 0;
    const holidayName = holidays.find(holiday => holiday.date === date)?.name ?? null;
    const unchargedStatus = holidayName ? 'holiday' : 'day_off';
    return { date, days, status: days > 0 ? 'counted' : unchargedStatus, holidayName };
  });
}
