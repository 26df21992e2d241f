import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createCalendar } from '../hours/calendar.js';
import { calculateDailyHours } from '../hours/dailyHours.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { calculatePayslip, sumPayslips } from './payslip.js';
import { calculatePeriodsPerYear, getPeriodRange } from './periods.js';
import { listPayslipWarnings } from './warnings.js';

const ORG = {
  timezone: 'UTC',
  weekStart: 1,
  overtimeWeeklyHours: 40,
  overtimeMultiplier: 1.5,
  taxRatePct: 10,
  disabilityRatePct: 1,
  payChangeDates: {},
};
const MEMBER = {
  payType: 'hourly',
  hourlyRate: 20,
  annualSalary: null,
  taxRatePct: null,
  disabilityRatePct: null,
  hoursPerDay: 8,
  hireDate: '2020-01-01',
  deactivationDate: null,
  payChangeDate: null,
};
const SALARIED = { payType: 'salaried', annualSalary: 60_000 };
const FRIDAY_LEAVE = { date: '2026-06-05', days: 1, paid: true };
const UNPAID_LEAVE = { ...FRIDAY_LEAVE, paid: false };
const FRIDAY_SHIFT = {
  start: new Date('2026-06-05T08:00Z'),
  end: new Date('2026-06-05T18:00Z'),
  breakMin: 30,
};

/** `dailyHours` are worked on consecutive dates from Monday 1 June 2026, the period's start. */
function buildInput({ member, org, entries, end = '2026-06-30', dailyHours = [], ...records }) {
  const dates = { start: '2026-06-01', end };
  const punches = dailyHours.map((hours, index) => {
    const inMs = Date.parse(dates.start) + index * DAY_MS;
    return { inAt: new Date(inMs), outAt: new Date(inMs + Math.round(hours * HOUR_MS)) };
  });
  const settings = {
    ...ORG,
    calendar: createCalendar(getPeriodRange(dates), ORG),
    now: new Date(end),
  };
  return {
    member: { ...MEMBER, ...member },
    org: { ...ORG, ...org },
    period: { ...dates, periodsPerYear: calculatePeriodsPerYear(dates) },
    days: calculateDailyHours({ punches, shifts: [], leaveDates: [], ...records }, settings),
    entries: { bonus: 0, grossAdjustment: 0, ...entries },
  };
}

describe('calculatePayslip', () => {
  for (const [name, fields, expected] of [
    [
      'pays 42 h at 20 with an untaxed bonus of 50',
      { dailyHours: [14, 14, 14], entries: { bonus: 50 } },
      { regularHours: 40, overtimeHours: 2, gross: 860, tax: 86, disability: 8.6, net: 815.4 },
    ],
    [
      'pays 855.00 for 45 h at 18',
      { member: { hourlyRate: 18 }, dailyHours: [15, 15, 15] },
      { gross: 855 },
    ],
    [
      'pays 960.00 and no overtime for 36 h and 1.5 days of paid leave',
      {
        dailyHours: [12, 12, 12],
        leaveDates: [{ date: '2026-06-04', days: 0.5, paid: true }, FRIDAY_LEAVE],
      },
      { gross: 960, leavePay: 240, overtimeHours: 0 },
    ],
    [
      'rounds 1 % of 1015.50 up to 10.16',
      { entries: { grossAdjustment: 1015.5 } },
      { disability: 10.16 },
    ],
    ['pays 5000.00 of a salary of 60,000 for a month', { member: SALARIED }, { gross: 5000 }],
    [
      'pays 11 ÷ 365 of a salary for 11 days',
      { member: SALARIED, end: '2026-06-11' },
      { gross: 1808.22 },
    ],
    [
      'adds neither overtime nor leave to a salary',
      { member: SALARIED, dailyHours: [15, 15, 15], leaveDates: [FRIDAY_LEAVE] },
      { gross: 5000 },
    ],
    [
      'ignores the former salary of an hourly member',
      { member: { annualSalary: 60_000 }, dailyHours: [1] },
      { gross: 20 },
    ],
    [
      "pays leave for the hours of the date's shift",
      { shifts: [FRIDAY_SHIFT], leaveDates: [FRIDAY_LEAVE] },
      { paidLeaveHours: 9.5 },
    ],
    [
      'pays leave for hoursPerDay without a shift',
      { member: { hoursPerDay: 6 }, leaveDates: [FRIDAY_LEAVE] },
      { paidLeaveHours: 6 },
    ],
    ['pays nothing for unpaid leave', { leaveDates: [UNPAID_LEAVE] }, { gross: 0 }],
    [
      'taxes the gross after a negative adjustment',
      { dailyHours: [10], entries: { grossAdjustment: -50 } },
      { gross: 150, tax: 15 },
    ],
    ['pays 20 minutes without rounding the hours', { dailyHours: [1 / 3] }, { gross: 6.67 }],
    [
      'rounds each line half up before summing',
      {
        member: { hourlyRate: 1.005, hoursPerDay: 1 },
        dailyHours: [1],
        leaveDates: [FRIDAY_LEAVE],
      },
      { regularPay: 1.01, leavePay: 1.01, gross: 2.02 },
    ],
    [
      "prefers a member's own rates, even 0, to the organization's",
      { member: { taxRatePct: 0, disabilityRatePct: 2 }, dailyHours: [10] },
      { tax: 0, disability: 4 },
    ],
    [
      'pays 0 at an unset rate',
      { member: { hourlyRate: null }, dailyHours: [8] },
      { regularHours: 8, net: 0 },
    ],
  ]) {
    it(name, () => {
      const payslip = calculatePayslip(buildInput(fields));
      assert.deepEqual(payslip, { ...payslip, ...expected });
    });
  }
});

it('sums payslips without binary floating-point error', () => {
  const payslips = [0.1, 0.2].map(gross => ({
    gross,
    bonus: 0,
    tax: 0,
    disability: 0,
    net: gross,
  }));
  assert.deepEqual(sumPayslips(payslips), {
    gross: 0.3,
    bonus: 0,
    tax: 0,
    disability: 0,
    net: 0.3,
  });
});

describe('listPayslipWarnings', () => {
  for (const [name, fields, expectedCodes] of [
    ['a salaried joiner', { member: { ...SALARIED, hireDate: '2026-06-02' } }, ['joined']],
    ['a salaried leaver', { member: { ...SALARIED, deactivationDate: '2026-06-29' } }, ['left']],
    [
      'employment on exactly the dates of the period',
      { member: { ...SALARIED, hireDate: '2026-06-01', deactivationDate: '2026-06-30' } },
      [],
    ],
    [
      'unpaid leave on a salary',
      { member: SALARIED, leaveDates: [UNPAID_LEAVE] },
      ['unpaid_leave'],
    ],
    [
      'an hourly joiner with unpaid leave',
      { member: { hireDate: '2026-06-02' }, leaveDates: [UNPAID_LEAVE] },
      [],
    ],
    ['an unset hourly rate', { member: { hourlyRate: null } }, ['pay_rate_unset']],
    ['an unset salary', { member: { payType: 'salaried' } }, ['pay_rate_unset']],
    ['an unset tax rate', { org: { taxRatePct: null } }, ['deduction_rate_unset']],
    ['a rate changed before the period', { member: { payChangeDate: '2026-05-31' } }, []],
    ['a rate changed in the period', { member: { payChangeDate: '2026-06-10' } }, ['rate_changed']],
    [
      'a rate changed after the period',
      { member: { payChangeDate: '2026-07-01' } },
      ['rate_changed'],
    ],
    ['a gross below zero', { entries: { grossAdjustment: -1 } }, ['negative_gross']],
  ]) {
    it(`lists ${expectedCodes[0] ?? 'nothing'} for ${name}`, () => {
      const input = buildInput(fields);
      const warnings = listPayslipWarnings({ ...input, gross: calculatePayslip(input).gross });
      const codes = warnings.map(warning => warning.code);
      assert.deepEqual(codes, expectedCodes);
    });
  }
});
