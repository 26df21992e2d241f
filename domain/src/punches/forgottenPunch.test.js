import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findOpenPunchShift, isPunchOutOverdue } from './forgottenPunch.js';

const getInstant = time => `2026-06-01T${time}:00Z`;

for (const [inTime, shiftTimes, currentTime, expected] of [
  ['09:00', [], '20:59', false],
  ['09:00', [], '21:00', true],
  ['09:00', ['09:00-13:00'], '16:59', false],
  ['09:00', ['09:00-13:00'], '17:00', true],
  ['14:00', ['09:00-13:00'], '17:00', false],
  ['12:55', ['09:00-13:00', '13:00-19:00'], '17:00', false],
]) {
  it(`returns ${expected} at ${currentTime} for a punch open since ${inTime} with shifts [${shiftTimes}]`, () => {
    const punch = { inAt: getInstant(inTime) };
    const now = new Date(getInstant(currentTime));
    const shifts = shiftTimes
      .map(times => times.split('-').map(getInstant))
      .map(([start, end]) => ({ start, end }));

    assert.equal(isPunchOutOverdue(punch, findOpenPunchShift(punch, shifts, now), now), expected);
  });
}
