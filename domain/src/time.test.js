import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  addDaysToDate,
  addMonthsToDate,
  getDateInZone,
  getInstantInZone,
  getMonthRange,
  getWeekKey,
  getWeekRange,
  getWeekRangeByKey,
} from './time.js';

describe('getDateInZone', () => {
  for (const [timezone, expected] of [
    ['America/Los_Angeles', '2026-05-31'],
    ['Asia/Kathmandu', '2026-06-01'],
  ]) {
    it(`returns ${expected} for 03:00 UTC on 1 June in ${timezone}`, () => {
      assert.equal(getDateInZone('2026-06-01T03:00:00Z', timezone), expected);
    });
  }
});

describe('getInstantInZone', () => {
  for (const [name, date, time, timezone, expected] of [
    ['an ordinary time', '2026-06-01', '09:00', 'America/New_York', '2026-06-01T13:00Z'],
    ['a time after a change', '2026-03-08', '07:30', 'America/New_York', '2026-03-08T11:30Z'],
    ['a skipped time', '2026-03-08', '02:30', 'America/New_York', '2026-03-08T07:30Z'],
    ['a repeated time', '2026-11-01', '01:30', 'America/New_York', '2026-11-01T05:30Z'],
    ['a skipped midnight', '2026-09-06', '00:00', 'America/Santiago', '2026-09-06T04:00Z'],
  ]) {
    it(`resolves ${name}`, () => {
      assert.deepEqual(getInstantInZone(date, time, timezone), new Date(expected));
    });
  }
});

describe('months', () => {
  it('clamps the day when the target month is shorter', () => {
    assert.equal(addMonthsToDate('2026-01-31', 1), '2026-02-28');
  });

  it('ends February on the 29th in a leap year', () => {
    assert.deepEqual(getMonthRange('2028-02-10'), { from: '2028-02-01', to: '2028-02-29' });
  });
});

describe('weeks', () => {
  for (const [weekStart, expected] of [
    [1, '2026-W53'],
    [0, '2027-W01'],
  ]) {
    it(`gives Sunday 3 January 2027 the key ${expected} when weekStart is ${weekStart}`, () => {
      assert.equal(getWeekKey('2027-01-03', weekStart), expected);
    });
  }

  it('resolves the key of any date to the week of that date', () => {
    const property = fc.property(fc.nat(20_000), fc.nat(6), (dayOffset, weekStart) => {
      const date = addDaysToDate('2000-01-01', dayOffset);
      const weekKey = getWeekKey(date, weekStart);

      assert.deepEqual(getWeekRangeByKey(weekKey, weekStart), getWeekRange(date, weekStart));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
