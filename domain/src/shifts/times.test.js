import assert from 'node:assert/strict';
import { it } from 'node:test';
import { calculateShiftHours, getShiftInstants } from './times.js';

for (const [name, date, startTime, endTime, expectedHours] of [
  ['a day shift', '2026-06-01', '09:00', '17:00', 7.5],
  ['an overnight shift', '2026-06-01', '23:00', '07:30', 8],
  ['equal start and end times', '2026-06-01', '08:00', '08:00', 23.5],
  ['the night that daylight saving time starts', '2026-03-07', '23:00', '07:30', 7],
  ['the night that daylight saving time ends', '2026-10-31', '23:00', '07:30', 9],
]) {
  it(`counts ${expectedHours} h after a 30 min break for ${name}`, () => {
    const instants = getShiftInstants({ date, startTime, endTime }, 'America/New_York');

    assert.equal(calculateShiftHours({ ...instants, breakMin: 30 }), expectedHours);
  });
}
