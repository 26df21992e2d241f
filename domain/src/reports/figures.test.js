import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  MONDAY,
  NEXT_MONDAY,
  TUESDAY,
  buildPunch,
  buildShift,
  calculateDays,
  getInstant,
} from '../hours/testing/fixtures.js';
import { calculateEfficiencyFigures, summarizeEfficiency } from './efficiency.js';
import { calculateAbsenceFigures, calculateHoursFigures } from './memberFigures.js';
import { summarizeOvertime } from './summaries.js';

const shifts = [buildShift(MONDAY, '09:00', '17:00', 0)];
const sixHourPunch = buildPunch(MONDAY, '09:00', '15:00');
const duringShift = getInstant(MONDAY, '16:59');

describe('calculateAbsenceFigures', () => {
  it('counts a published shift that ended with no punch, less its break', () => {
    const days = calculateDays({ shifts: [buildShift(MONDAY, '09:00', '17:00', 30)] });

    const { missedShiftCount, missedHours, dates } = calculateAbsenceFigures({ days });

    assert.deepEqual([missedShiftCount, missedHours, dates], [1, 7.5, [MONDAY]]);
  });

  for (const [condition, records] of [
    ['has a punch', { punches: [sixHourPunch] }],
    ['has an open punch', { punches: [buildPunch(MONDAY, '09:00')] }],
    ['is on a date of approved leave', { leaveDates: [{ date: MONDAY, days: 1 }] }],
    ['has not ended', { now: duringShift }],
  ]) {
    it(`omits a shift that ${condition}`, () => {
      assert.equal(calculateAbsenceFigures({ days: calculateDays({ shifts, ...records }) }), null);
    });
  }
});

describe('summarizeEfficiency', () => {
  function summarizeMembers(memberRecords) {
    const rows = memberRecords.map(({ now = new Date('2027-01-01'), ...records }) =>
      calculateEfficiencyFigures({ days: calculateDays({ ...records, now }) }, now),
    );
    return summarizeEfficiency(rows, { weekStart: 1 });
  }

  for (const [condition, records, expectedPct] of [
    ['6 h worked of 8 h', { shifts, punches: [sixHourPunch] }, 75],
    ['10 h worked of 8 h', { shifts, punches: [buildPunch(MONDAY, '08:00', '18:00')] }, 125],
    ['a missed shift', { shifts }, 0],
    [
      '6 h of 8 h, and a Monday worked without a shift',
      { shifts, punches: [sixHourPunch, buildPunch(NEXT_MONDAY, '09:00', '17:00')] },
      75,
    ],
    ['a punch without a shift', { punches: [sixHourPunch] }, null],
    ['a shift on a day of leave', { shifts, leaveDates: [{ date: MONDAY, days: 1 }] }, null],
    ['a shift on a half day of leave', { shifts, leaveDates: [{ date: MONDAY, days: 0.5 }] }, null],
    ['a shift that has not ended', { shifts, now: duringShift }, null],
  ]) {
    it(`gives Monday ${expectedPct} for ${condition}`, () => {
      assert.equal(summarizeMembers([records]).items[0].efficiencyPct, expectedPct);
    });
  }

  it('divides the summed hours instead of averaging percentages', () => {
    const { totals } = summarizeMembers([
      { shifts, punches: [sixHourPunch] },
      { shifts: [buildShift(TUESDAY, '09:00', '11:00', 0)] },
    ]);

    assert.deepEqual(totals, { totalHours: 6, scheduledHours: 10, efficiencyPct: 60 });
  });

  it('orders the weekdays from weekStart', () => {
    const { items } = summarizeEfficiency([], { weekStart: 6 });

    assert.deepEqual(
      items.map(item => item.weekday),
      [6, 0, 1, 2, 3, 4, 5],
    );
  });
});

describe('calculateHoursFigures', () => {
  for (const [name, member, punches, expectedHours] of [
    ['lists an employed member without hours', { hireDate: TUESDAY }, [], 0],
    ['omits a member who was hired later', { hireDate: '2026-07-01' }, [], undefined],
    [
      'omits a member who left earlier',
      { hireDate: '2020-01-01', deactivationDate: '2026-05-31' },
      [],
      undefined,
    ],
    ['lists hours worked before the hire date', { hireDate: '2026-07-01' }, [sixHourPunch], 6],
  ]) {
    it(name, () => {
      const figures = calculateHoursFigures({ member, days: calculateDays({ punches }) });

      assert.equal(figures?.totalHours, expectedHours);
    });
  }
});

describe('summarizeOvertime', () => {
  const summarizeValues = values =>
    summarizeOvertime(values.map(overtimeHours => ({ overtimeHours })));

  it('sums ten rows of 6 minutes to exactly 1 h', () => {
    assert.equal(summarizeValues(Array(10).fill(0.1)).totals.overtimeHours, 1);
  });

  it('ranks the five largest rows', () => {
    const { ranking } = summarizeValues([2, 7, 1, 5, 3, 6]);

    assert.deepEqual(
      ranking.map(entry => entry.value),
      [7, 6, 5, 3, 2],
    );
  });
});
