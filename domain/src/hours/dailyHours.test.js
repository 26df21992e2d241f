import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDaysToDate } from '../time.js';
import { sumDailyHours } from './dailyHours.js';
import {
  DAY_SHIFT,
  FRIDAY,
  MONDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  WEEKDAYS,
  buildPunch,
  calculateDays,
  getHoursByDate,
  getInstant,
} from './testing/fixtures.js';

function buildOfflinePunch(inTime, outTime) {
  return {
    ...buildPunch(TUESDAY, '08:00', '08:00'),
    deviceInAt: getInstant(MONDAY, inTime),
    deviceOutAt: getInstant(MONDAY, outTime),
    inFlag: 'late_sync',
    outFlag: 'late_sync',
  };
}

describe('overtime', () => {
  const buildTenHourPunch = date => buildPunch(date, '08:00', '18:00');
  const thirtyHours = [MONDAY, TUESDAY, WEDNESDAY].map(buildTenHourPunch);

  it('is 10.0 h for 30 h in one week and 50 h in the next', () => {
    const fiftyHours = WEEKDAYS.map(date => buildTenHourPunch(addDaysToDate(date, 7)));

    const days = calculateDays({ punches: [...thirtyHours, ...fiftyHours] });

    assert.equal(sumDailyHours(days).overtimeHours, 10);
  });

  it('falls on the dates on which the running total is above the threshold', () => {
    const input = { punches: thirtyHours, overtimeWeeklyHours: 17.5 };

    assert.deepEqual(getHoursByDate(input, 'overtimeSeconds'), { [TUESDAY]: 2.5, [WEDNESDAY]: 10 });
  });

  it('belongs to the second of two ranges that cut a week into 30 h and 16 h', () => {
    const sixteenHours = [THURSDAY, FRIDAY].map(date => buildPunch(date, '09:00', '17:00'));
    const punches = [...thirtyHours, ...sixteenHours];

    const first = sumDailyHours(calculateDays({ punches, from: MONDAY, to: WEDNESDAY }));
    const second = sumDailyHours(calculateDays({ punches, from: THURSDAY, to: SUNDAY }));

    assert.deepEqual([first.totalHours, first.overtimeHours], [30, 0]);
    assert.deepEqual([second.totalHours, second.overtimeHours], [16, 6]);
  });
});

describe('hours awaiting approval', () => {
  const lateSyncedIn = { deviceInAt: getInstant(MONDAY, '09:00'), inFlag: 'late_sync' };

  const cases = [
    {
      name: 'puts a day synced the next morning on the date worked',
      punches: [buildOfflinePunch('09:00', '17:00')],
      expected: { worked: {}, unreviewed: { [MONDAY]: 7.5 } },
    },
    {
      name: 'counts a punch with one flagged end as recorded',
      punches: [{ ...buildPunch(MONDAY, '11:00', '17:00'), ...lateSyncedIn }],
      expected: { worked: { [MONDAY]: 5.5 }, unreviewed: { [MONDAY]: 7.5 } },
    },
    {
      name: "leaves out the date's unflagged punches",
      punches: [buildPunch(MONDAY, '06:00', '08:00'), buildOfflinePunch('09:00', '17:00')],
      expected: { worked: { [MONDAY]: 2 }, unreviewed: { [MONDAY]: 7.5 } },
    },
    {
      name: 'has none for an open punch',
      punches: [{ ...buildPunch(MONDAY, '11:00'), ...lateSyncedIn }],
      expected: { worked: {}, unreviewed: {} },
    },
    {
      name: 'has none when the device times are in reverse order',
      punches: [buildOfflinePunch('17:00', '09:00')],
      expected: { worked: {}, unreviewed: {} },
    },
  ];

  for (const { name, punches, expected } of cases) {
    it(name, () => {
      const worked = getHoursByDate({ shifts: [DAY_SHIFT], punches });
      const unreviewed = getHoursByDate({ shifts: [DAY_SHIFT], punches }, 'unreviewedSeconds');

      assert.deepEqual({ worked, unreviewed }, expected);
    });
  }
});

describe('a shift', () => {
  const offlinePunch = buildOfflinePunch('09:00', '17:00');
  const cases = [
    ['is missed when it ended with no punch', {}, true],
    [
      'is missed despite a punch outside it',
      { punches: [buildPunch(MONDAY, '18:00', '19:00')] },
      true,
    ],
    [
      'is missed despite a punch left open days before',
      { punches: [buildPunch('2026-05-29', '09:00')] },
      true,
    ],
    [
      'is missed when only a clock skew puts a punch in it',
      { punches: [{ ...offlinePunch, inFlag: 'clock_skew', outFlag: 'clock_skew' }] },
      true,
    ],
    ['is not missed with an unreviewed late sync', { punches: [offlinePunch] }, false],
    ['is not missed before it ends', { now: getInstant(MONDAY, '16:59') }, false],
    [
      'is not missed with a short punch',
      { punches: [buildPunch(MONDAY, '09:00', '09:01')] },
      false,
    ],
    ['is not missed with an open punch', { punches: [buildPunch(MONDAY, '08:55')] }, false],
    ['is not missed with approved leave', { leaveDates: [{ date: MONDAY, days: 1 }] }, false],
  ];

  for (const [name, input, isMissed] of cases) {
    it(name, () => {
      const [monday] = calculateDays({ shifts: [DAY_SHIFT], ...input });

      assert.deepEqual(monday.missedShifts, isMissed ? [DAY_SHIFT] : []);
    });
  }
});
