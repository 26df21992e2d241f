import { MINUTE_MS, getInstantInZone, getWeekday, listDates } from '@hourwell/domain/time';
import { insertRows } from '../../server/src/db/insertion.js';
import { listLeaveDates } from '../../server/src/modules/leaveRequests/lookup.js';
import { punches } from '../../server/src/modules/punches/tables.js';
import { HISTORY_WEEK_COUNT } from './company.js';

function buildPunch({ org, now }, { member, date }, index) {
  const getInstant = (time, offsetMinutes) =>
    new Date(getInstantInZone(date, time, org.timezone).getTime() + offsetMinutes * MINUTE_MS);
  const inAt = getInstant('09:00', ((index * 7) % 11) - 7);
  const outAt = getInstant('17:00', ((index * 5) % 13) - 6);
  const closingFields = outAt <= now ? { outAt, status: 'closed' } : { status: 'open' };
  return { orgId: org.id, memberId: member.id, inAt, source: 'app', ...closingFields };
}

export async function addDemoPunches(demo) {
  const context = demo.createContext('amara');
  const staff = Object.values(demo.memberByKey);
  const range = { from: demo.getDate(-HISTORY_WEEK_COUNT, 0), to: demo.today };
  const leaveDates = await listLeaveDates(context, {
    ...range,
    memberIds: staff.map(({ id }) => id),
  });
  const isWorked = ({ member, date }) =>
    member.workingWeekdays.includes(getWeekday(date)) &&
    !leaveDates.some(leave => leave.memberId === member.id && leave.date === date);

  const rows = staff
    .flatMap(member => listDates(range).map(date => ({ member, date })))
    .filter(isWorked)
    .map((workday, index) => buildPunch(demo, workday, index))
    .filter(punch => punch.inAt <= demo.now);
  await insertRows(context, punches, rows);
}
