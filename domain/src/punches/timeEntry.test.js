import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getEnteredTimes } from './timeEntry.js';

const TIMEZONE = 'America/New_York';

for (const [outTime, expected] of [
  ['23:00', '2026-06-01T23:00:00-04:00'],
  ['06:00', '2026-06-02T06:00:00-04:00'],
]) {
  it(`ends a punch from 22:00 to ${outTime} at ${expected}`, () => {
    const { outAt } = getEnteredTimes(
      { date: '2026-06-01', inTime: '22:00', outTime },
      {},
      TIMEZONE,
    );

    assert.deepEqual(outAt, new Date(expected));
  });
}

it('keeps the exact instant of an unchanged end in a repeated hour', () => {
  const initialTimes = { outAt: '2026-11-01T01:30:42-05:00' };
  const entry = { date: '2026-10-31', inTime: '20:00', outTime: '01:30' };

  assert.deepEqual(
    getEnteredTimes(entry, initialTimes, TIMEZONE).outAt,
    new Date(initialTimes.outAt),
  );
});
