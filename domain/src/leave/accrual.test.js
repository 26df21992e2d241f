import assert from 'node:assert/strict';
import { it } from 'node:test';
import { listScheduledEntries } from './accrual.js';
import { EMPTY_TOTALS, roundDays } from './balance.js';
import { findFirstSufficientDate, findUpcomingLoss, projectBalance } from './projection.js';
import { convertToMonthlyRate, convertToYearlyRate } from './rates.js';

function createAccount(fields) {
  return {
    ...EMPTY_TOTALS,
    accrualDaysPerMonth: 1,
    capDays: 20,
    carryOver: true,
    startDate: '2026-01-01',
    endDate: null,
    settledMonth: '2026-12',
    bookedDates: [],
    ...fields,
  };
}

for (const [days, expectedDays] of [
  [1.005, 1.01],
  [-1.005, -1.01],
  [6.999996, 7],
  [-0.000004, 0],
]) {
  it(`rounds ${days} days to ${expectedDays}`, () => {
    assert.equal(roundDays(days), expectedDays);
  });
}

it('stores 7 days a year as 0.583333 a month, and shows them as 7 again', () => {
  assert.equal(convertToMonthlyRate(7, 'year'), 0.583333);
  assert.equal(convertToYearlyRate(0.583333), 7);
});

for (const [condition, fields, expectedDays] of [
  ['the last day of employment is the 1st', { endDate: '2027-01-01' }, 1],
  ['employment ended the day before', { endDate: '2026-12-31' }, 0],
  ['the member starts later', { startDate: '2027-01-02', settledMonth: null }, 0],
  ['the balance is above the cap', { accruedDays: 25 }, 25],
  ['an overdrawn balance reaches the expiry', { carryOver: false, usedDays: 3 }, -2],
]) {
  it(`projects ${expectedDays} days on 1 January when ${condition}`, () => {
    assert.equal(projectBalance(createAccount(fields), '2027-01-01').availableDays, expectedDays);
  });
}

it('prorates a start on 29 February by the 29 days of that month', () => {
  const account = createAccount({ startDate: '2028-02-29', settledMonth: null });

  assert.equal(listScheduledEntries(account, '2028-02-29')[0].accruedDays, 0.034483);
});

it('counts only the dates before the 1st as taken when leave spans it', () => {
  const bookedDates = ['2026-12-31', '2027-01-01'].map(date => ({ date, days: 1 }));
  const account = createAccount({
    accrualDaysPerMonth: 2,
    accruedDays: 20,
    usedDays: 2,
    bookedDates,
  });

  assert.equal(projectBalance(account, '2027-01-01').creditedDays, 1);
});

for (const [condition, fields, expectedLoss] of [
  ['the accrual just reaches the cap', { accruedDays: 19 }, null],
  ['the accrual passes the cap', { accruedDays: 19.5 }, { cause: 'cap', days: 0.5 }],
  [
    'days expire',
    { carryOver: false, accruedDays: 6, pendingDays: 2 },
    { cause: 'expiry', days: 4 },
  ],
]) {
  it(`finds a loss of ${expectedLoss?.days ?? 0} days when ${condition}`, () => {
    const loss = findUpcomingLoss(createAccount(fields), '2026-12-01');

    assert.deepEqual(loss, expectedLoss && { ...expectedLoss, date: '2027-01-01' });
  });
}

for (const [days, expectedDate] of [
  [2, '2026-12-10'],
  [3.5, '2027-02-01'],
  [15, null],
]) {
  it(`finds ${days} days available on ${expectedDate ?? 'no date'}, starting from 2`, () => {
    const account = createAccount({ accruedDays: 2 });
    const range = { from: '2026-12-10', to: '2027-12-10' };

    assert.equal(findFirstSufficientDate(account, days, range), expectedDate);
  });
}
