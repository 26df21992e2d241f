import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculateProjection } from './projection.js';
import {
  FRIDAY,
  MONDAY,
  TUESDAY,
  WEEKDAYS,
  buildParameters,
  buildPunch,
  buildShift,
  getInstant,
} from './testing/fixtures.js';

describe('the projection of five 9.5 h shifts, on Tuesday at noon', () => {
  const shifts = WEEKDAYS.map(date => buildShift(date, '08:00', '18:00'));
  const punches = [buildPunch(MONDAY, '08:00', '19:00'), buildPunch(TUESDAY, '08:00')];
  const halfDay = { date: FRIDAY, days: 0.5, halfDayPart: 'pm' };

  const cases = [
    ['adds the open punch and the remaining shifts', { punches }, 48.5, 8.5],
    ['leaves out the time that was missed', {}, 34, 0],
    ['leaves out a day of leave', { punches, leaveDates: [{ date: FRIDAY, days: 1 }] }, 39, 0],
    ['leaves out half of a shift for a half day', { punches, leaveDates: [halfDay] }, 43.5, 3.5],
  ];

  for (const [name, input, projectedHours, projectedOvertimeHours] of cases) {
    it(name, () => {
      const parameters = buildParameters({ shifts, now: getInstant(TUESDAY, '12:00'), ...input });

      const projection = calculateProjection(...parameters);

      assert.deepEqual(projection, { projectedHours, projectedOvertimeHours });
    });
  }
});
