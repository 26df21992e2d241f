import { convertToHours } from '../hours/dailyHours.js';
import { listWeekdays } from '../weekdays.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const EMPTY_SUM = { workedSeconds: 0, scheduledSeconds: 0 };

function addSeconds(first, second) {
  return {
    workedSeconds: first.workedSeconds + second.workedSeconds,
    scheduledSeconds: first.scheduledSeconds + second.scheduledSeconds,
  };
}

/** A shift that has not ended would count as scheduled and not worked. */
function isCountedDay({ shifts, leave }, now) {
  const hasEnded = shift => shift.end.getTime() <= now.getTime();
  return shifts.length > 0 && leave.length === 0 && shifts.every(hasEnded);
}

/** Returns one member's `weekdaySums`, indexed by weekday, from results of `calculateDailyHours`. */
export function calculateEfficiencyFigures({ days }, now) {
  const weekdaySums = WEEKDAYS.map(() => EMPTY_SUM);
  const countedDays = days.filter(day => isCountedDay(day, now));
  for (const day of countedDays) {
    weekdaySums[day.weekday] = addSeconds(weekdaySums[day.weekday], day);
  }
  return { weekdaySums };
}

function calculateEfficiency({ workedSeconds, scheduledSeconds }) {
  return {
    totalHours: convertToHours(workedSeconds),
    scheduledHours: convertToHours(scheduledSeconds),
    efficiencyPct: scheduledSeconds > 0 ? (100 * workedSeconds) / scheduledSeconds : null,
  };
}

/** Returns `{ items, totals }` with one item for each weekday, starting at `weekStart`. */
export function summarizeEfficiency(rows, { weekStart }) {
  const weekdaySums = WEEKDAYS.map(weekday =>
    rows.map(row => row.weekdaySums[weekday]).reduce(addSeconds, EMPTY_SUM),
  );

  return {
    items: listWeekdays(weekStart).map(weekday => ({
      weekday,
      ...calculateEfficiency(weekdaySums[weekday]),
    })),
    totals: calculateEfficiency(weekdaySums.reduce(addSeconds)),
  };
}
