import assert from 'node:assert/strict';
import { it } from 'node:test';
import { formatReportRange, listRangePresets } from './ranges.js';

for (const [name, from, to] of [
  ['thisWeek', '2028-03-26', '2028-04-01'],
  ['lastWeek', '2028-03-19', '2028-03-25'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-12-31'],
]) {
  it(`gives ${name} as ${from} to ${to} on 31 March 2028, with weeks from Sunday`, () => {
    const presets = listRangePresets('2028-03-31', 0);

    assert.deepEqual(presets.find(preset => preset.name === name).range, { from, to });
  });
}

for (const [from, to, expectedText] of [
  ['2026-06-01', '2026-06-01', '1 Jun 2026'],
  ['2026-06-01', '2026-06-30', '1 Jun – 30 Jun 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
]) {
  it(`formats a range as "${expectedText}"`, () => {
    assert.equal(formatReportRange({ from, to }), expectedText);
  });
}
