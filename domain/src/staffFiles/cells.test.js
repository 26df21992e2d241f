import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  parseBalance,
  parseDate,
  parseHourlyRate,
  parsePercentage,
  parseRole,
  parseSalary,
  parseWeekdays,
} from './cells.js';

/** A case is `[cell, expected, notation?]`. `expected` is a value, or `{ rule }` for an issue. */
function describeParser(parse, cases) {
  describe(parse.name, () => {
    for (const [cell, expected, notation] of cases) {
      const condition = notation ? ` with ${JSON.stringify(notation)}` : '';
      it(`gives ${JSON.stringify(expected)} for ${JSON.stringify(cell)}${condition}`, () => {
        const { value, issue } = parse(cell, { today: '2026-06-01', ...notation });
        assert.deepEqual(issue ? { rule: issue.rule } : value, expected);
      });
    }
  });
}

describeParser(parseDate, [
  ['2024-11-02', '2024-11-02'],
  ['2024-11-02', '2024-11-02', { dateOrder: 'dmy' }],
  ['2024/11/2', '2024-11-02'],
  ['20241102', '2024-11-02'],
  ['2024-11-02T00:00:00.000Z', '2024-11-02'],
  ['2 Nov 2024', '2024-11-02'],
  ['02-Nov-24', '2024-11-02'],
  ['November 2nd, 2024', '2024-11-02'],
  [45598, '2024-11-02'],
  ['05/05/2024', '2024-05-05'],
  ['02.11.2024', '2024-11-02', { dateOrder: 'dmy' }],
  ['11/2/2024 12:00 AM', '2024-11-02', { dateOrder: 'mdy' }],
  ['2/11/98', '1998-11-02', { dateOrder: 'dmy' }],
  ['02/11/2024', { rule: 'ambiguous_date' }],
  ['15/03/2021', { rule: 'date_order' }, { dateOrder: 'mdy' }],
  ['2023-02-29', { rule: 'not_a_date' }],
  ['2024', { rule: 'not_a_date' }],
  ['Nov 2024', { rule: 'not_a_date' }],
]);

describeParser(parseHourlyRate, [
  ['24.50', 24.5],
  ['24,50', 24.5],
  ['$24.50', 24.5],
  ['24,50 €', 24.5],
  ['2.45E+01', 24.5],
  ['２４.５', 24.5],
  [18.333333333, 18.3333],
  ['1,250', 1250, { decimalMark: '.' }],
  ['1,250', 1.25, { decimalMark: ',' }],
  ['1,250', { rule: 'ambiguous_number' }],
  ['about 20', { rule: 'not_a_number' }],
  ['1.2.3', { rule: 'not_a_number' }],
  ['Infinity', { rule: 'not_a_number' }],
  ['$', { rule: 'not_a_number' }],
]);

describeParser(parseSalary, [
  ['60,000', 60000],
  ['60.000', 60000],
  ['60 000,50', 60000.5],
  ["60'000.50", 60000.5],
  ['12,00,000', 1200000],
]);

describeParser(parseBalance, [
  ['12,125', 12.125],
  ['−1.5', -1.5],
  ['-1.125', -1.125],
  ['.5', 0.5],
  ['0', 0],
]);

describeParser(parsePercentage, [
  ['0.9%', 0.9],
  [12, 12],
  [0.1, { rule: 'ambiguous_percentage' }],
]);

describeParser(parseRole, [
  ['MANAGER', 'manager'],
  ['Employee.', 'employee'],
  ['Head of Department', 'hod'],
  ['Chef', { rule: 'unknown_role' }],
]);

describeParser(parseWeekdays, [
  ['Mon-Fri', [1, 2, 3, 4, 5]],
  ['mon, tues, thursday', [1, 2, 4]],
  ['Saturday to Monday', [6, 0, 1]],
  [5, { rule: 'not_weekdays' }],
]);
