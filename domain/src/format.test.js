import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  formatDateRange,
  formatDays,
  formatDuration,
  formatFullDateRange,
  formatHours,
  formatTime,
} from './format.js';

for (const [formatValue, parameters, expected] of [
  [formatHours, [8], '8.0 h'],
  [formatHours, [7.75], '7.75 h'],
  [formatHours, [1.005], '1.01 h'],
  [formatDays, [0.999996], '1 day'],
  [formatDays, [2.548387], '2.55 days'],
  [formatDuration, [144_061], '40:01:01'],
  [formatDateRange, ['2026-06-01', '2026-06-01'], 'Mon 1 Jun'],
  [formatDateRange, ['2026-06-01', '2026-06-03'], 'Mon 1 Jun – Wed 3 Jun'],
  [formatFullDateRange, ['2026-06-01', '2026-06-30'], '1 Jun – 30 Jun 2026'],
  [formatFullDateRange, ['2026-12-28', '2027-01-10'], '28 Dec 2026 – 10 Jan 2027'],
  [formatTime, ['2026-06-01T17:05:00Z', 'America/New_York', true], '13:05'],
  [formatTime, ['2026-06-01T17:05:00Z', 'America/New_York', false], '1:05\u00a0PM'],
]) {
  it(`${formatValue.name}(${parameters.join(', ')}) returns "${expected}"`, () => {
    assert.equal(formatValue(...parameters), expected);
  });
}
