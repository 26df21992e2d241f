import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getTimeInZone } from '../time.js';
import { listShiftReminders } from './shiftReminders.js';

const getInstant = time => `2026-06-01T${time}:00Z`;

function createShift(startTime, endTime, state = 'published') {
  return { start: getInstant(startTime), end: getInstant(endTime), state };
}

function createLeave(fields) {
  const dates = { startDate: '2026-06-01', endDate: '2026-06-01' };
  return { state: 'approved', halfDayPart: null, ...dates, ...fields };
}

const DEFAULT_INPUT = {
  shifts: [createShift('09:00', '17:00')],
  leaveRequests: [],
  punchedInAt: null,
  timezone: 'UTC',
  now: new Date(getInstant('08:00')),
};
const punchedInAt = getInstant('07:55');

for (const [name, input, expected] of [
  ['reminds to punch in at the start of a shift', {}, ['in 09:00']],
  ['reminds to punch out 10 minutes after its end', { punchedInAt }, ['out 17:10']],
  ['skips a draft', { shifts: [createShift('09:00', '17:00', 'draft')] }, []],
  ['keeps a reminder that is 59 minutes due', { now: new Date(getInstant('09:59')) }, ['in 09:00']],
  ['drops a reminder that is an hour due', { now: new Date(getInstant('10:00')) }, []],
  ['skips a shift that ended before the punch', { punchedInAt: getInstant('17:05') }, []],
  [
    'reminds once after two shifts that touch',
    { punchedInAt, shifts: [createShift('09:00', '17:00'), createShift('17:00', '22:00')] },
    ['out 22:10'],
  ],
  ['skips a day of approved leave', { leaveRequests: [createLeave()] }, []],
  ['ignores pending leave', { leaveRequests: [createLeave({ state: 'pending' })] }, ['in 09:00']],
  ['skips the start on a morning off', { leaveRequests: [createLeave({ halfDayPart: 'am' })] }, []],
  [
    'keeps the start on an afternoon off',
    { leaveRequests: [createLeave({ halfDayPart: 'pm' })] },
    ['in 09:00'],
  ],
  [
    'treats the dates before a half day as full days',
    { leaveRequests: [createLeave({ endDate: '2026-06-02', halfDayPart: 'pm' })] },
    [],
  ],
  [
    "takes the shift's date in the organization's time zone",
    {
      shifts: [createShift('16:00', '23:00')],
      leaveRequests: [createLeave()],
      timezone: 'Asia/Tokyo',
    },
    ['in 16:00'],
  ],
]) {
  it(name, () => {
    const reminders = listShiftReminders({ ...DEFAULT_INPUT, ...input });

    const actual = reminders.map(({ kind, dueMs }) => `${kind} ${getTimeInZone(dueMs, 'UTC')}`);
    assert.deepEqual(actual, expected);
  });
}
