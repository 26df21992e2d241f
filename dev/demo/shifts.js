import {
  addDaysToDate,
  getInstantInZone,
  getWeekKey,
  getWeekday,
  listDates,
} from '@hourwell/domain/time';
import { insertRows } from '../../server/src/db/insertion.js';
import { shifts } from '../../server/src/modules/shifts/tables.js';
import { HISTORY_WEEK_COUNT } from './company.js';

const TIMES_BY_TEAM = {
  Warehouse: ['08:00', '16:30'],
  Delivery: ['07:00', '15:30'],
  'Customer care': ['09:00', '17:30'],
};
const OFFICE_TIMES = ['09:00', '17:30'];
const NIGHT_TIMES = ['22:00', '06:30'];

function buildShift({ org }, member, date) {
  const isNightShift = member.jobTitle === 'Night loader';
  const [startTime, endTime] = isNightShift
    ? NIGHT_TIMES
    : (TIMES_BY_TEAM[member.teamName] ?? OFFICE_TIMES);

  return {
    orgId: org.id,
    memberId: member.id,
    start: getInstantInZone(date, startTime, org.timezone),
    end: getInstantInZone(addDaysToDate(date, isNightShift ? 1 : 0), endTime, org.timezone),
    breakMin: 30,
    label: member.role === 'employee' ? member.jobTitle : '',
    weekKey: getWeekKey(date, org.weekStart),
  };
}

/** Publishes the history, this week and next week, and leaves the week after as a draft. */
export async function addDemoShifts(demo) {
  const dates = listDates({ from: demo.getDate(-HISTORY_WEEK_COUNT, 0), to: demo.getDate(2, 6) });
  const rows = Object.values(demo.memberByKey).flatMap(member =>
    dates
      .filter(date => member.workingWeekdays.includes(getWeekday(date)))
      .map(date => ({
        ...buildShift(demo, member, date),
        state: date < demo.getDate(2, 0) ? 'published' : 'draft',
      })),
  );
  await insertRows(demo.createContext('amara'), shifts, rows);
}
