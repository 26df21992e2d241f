import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { calculatePeriodsPerYear, formatPeriod, suggestNextPeriod } from './periods.js';

describe('calculatePeriodsPerYear', () => {
  for (const [name, start, end, expected] of [
    ['a calendar month', '2026-07-01', '2026-07-31', 12],
    ['the 26th to the 25th', '2026-06-26', '2026-07-25', 12],
    ['a month of 28 days', '2026-02-01', '2026-02-28', 12],
    ['the 1st to the 15th', '2026-06-01', '2026-06-15', 24],
    ['the 16th to the end of the month', '2026-07-16', '2026-07-31', 24],
    ['a second half of 14 days', '2028-02-16', '2028-02-29', 24],
    ['7 days', '2026-06-01', '2026-06-07', 52],
    ['14 days', '2026-06-01', '2026-06-14', 26],
    ['28 days', '2026-06-01', '2026-06-28', 13],
    ['28 days from 31 January', '2026-01-31', '2026-02-27', 13],
    ['10 days', '2026-06-01', '2026-06-10', 36.5],
  ]) {
    it(`returns ${expected} for ${name}`, () => {
      assert.equal(calculatePeriodsPerYear({ start, end }), expected);
    });
  }
});

describe('suggestNextPeriod', () => {
  it('starts with the current month', () => {
    const expected = { start: '2026-06-01', end: '2026-06-30' };
    assert.deepEqual(suggestNextPeriod(undefined, '2026-06-10'), expected);
  });

  for (const [start, end, periodsPerYear, expectedStart, expectedEnd] of [
    ['2026-02-01', '2026-02-28', 12, '2026-03-01', '2026-03-31'],
    ['2026-02-01', '2026-02-28', 13, '2026-03-01', '2026-03-28'],
    ['2026-01-26', '2026-02-25', 12, '2026-02-26', '2026-03-25'],
    ['2026-07-01', '2026-07-15', 24, '2026-07-16', '2026-07-31'],
    ['2026-07-16', '2026-07-31', 24, '2026-08-01', '2026-08-15'],
    ['2026-12-14', '2026-12-27', 26, '2026-12-28', '2027-01-10'],
  ]) {
    it(`ends on ${expectedEnd} after ${start} to ${end}, at ${periodsPerYear} a year`, () => {
      const expected = { start: expectedStart, end: expectedEnd };
      assert.deepEqual(suggestNextPeriod({ start, end, periodsPerYear }), expected);
    });
  }
});

it('formats a period across the end of a year with both years', () => {
  assert.equal(
    formatPeriod({ start: '2026-12-28', end: '2027-01-10' }),
    '28 Dec 2026 – 10 Jan 2027',
  );
});
