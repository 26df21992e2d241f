import assert from 'node:assert/strict';
import { it } from 'node:test';
import { buildNextWeekCopies, planMemberCopies } from './copies.js';
import { getShiftInstants, getShiftWallClock } from './times.js';

const TIMEZONE = 'America/New_York';

function buildShift(date, startTime, endTime) {
  return { ...getShiftInstants({ date, startTime, endTime }, TIMEZONE), breakMin: 0 };
}

function listSkipReasons(sourceShifts, member = { status: 'active' }) {
  const copies = buildNextWeekCopies(sourceShifts, TIMEZONE);
  const plan = planMemberCopies(copies, { member, existingShifts: [], approvedLeaveDates: [] });
  return plan.skippedShifts.map(shift => shift.reason);
}

for (const [name, date, startTime, endTime, expectedDate] of [
  ['after daylight saving time starts', '2026-03-02', '09:00', '17:00', '2026-03-09'],
  ['after daylight saving time ends', '2026-10-26', '09:00', '17:00', '2026-11-02'],
  ['that spans a clock change', '2026-10-24', '22:00', '06:00', '2026-10-31'],
]) {
  it(`keeps the wall-clock times of a copy ${name}`, () => {
    const [copy] = buildNextWeekCopies([buildShift(date, startTime, endTime)], TIMEZONE);

    assert.deepEqual(getShiftWallClock(copy, TIMEZONE), { date: expectedDate, startTime, endTime });
  });
}

it('skips a copy that a clock change extends to 25 h', () => {
  const shifts = [buildShift('2026-10-24', '08:00', '08:00')];

  assert.deepEqual(listSkipReasons(shifts), ['invalid_duration']);
});

it('skips a copy that a clock change makes overlap another copy', () => {
  const shifts = [
    buildShift('2026-03-01', '00:00', '02:30'),
    buildShift('2026-03-01', '03:00', '08:00'),
  ];

  assert.deepEqual(listSkipReasons(shifts), ['shift_overlap']);
});

it('skips the copies of a deactivated member', () => {
  const shifts = [buildShift('2026-06-01', '09:00', '17:00')];

  assert.deepEqual(listSkipReasons(shifts, { status: 'inactive' }), ['member_inactive']);
});
