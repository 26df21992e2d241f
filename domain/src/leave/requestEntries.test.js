import assert from 'node:assert/strict';
import { it } from 'node:test';
import { listRequestEntries } from './requestEntries.js';

const buildAccrual = accruedDays => ({ kind: 'accrual', date: '2026-12-01', accruedDays });
const buildExpiry = year => ({ kind: 'expiry', date: `${year}-01-01`, accruedDays: 0 });

function buildRequestEntry(leaveRequestId, pendingDays) {
  return { kind: 'request', date: '2026-12-10', leaveRequestId, pendingDays };
}

function listLateExpiryDays(ledger, requests) {
  return listRequestEntries(ledger, requests, { kind: 'recount', date: '2028-01-10' })
    .filter(entry => entry.kind === 'late_expiry')
    .map(entry => -entry.accruedDays);
}

for (const [accruedDays, expectedDays] of [
  [4, [2, 2]],
  [3, [1, 2]],
  [1, [1]],
  [0, []],
]) {
  it(`expires ${accruedDays} of the 4 days that two requests release when ${accruedDays} had accrued`, () => {
    const ids = ['first', 'second'];
    const requestEntries = ids.map(id => buildRequestEntry(id, 2));
    const ledger = [buildAccrual(accruedDays), ...requestEntries, buildExpiry(2027)];
    const requests = ids.map(id => ({ id, state: 'cancelled', days: 2 }));

    assert.deepEqual(listLateExpiryDays(ledger, requests), expectedDays);
  });
}

for (const [state, expectedDays] of [
  ['approved', []],
  ['cancelled', [4]],
]) {
  it(`keeps an earlier year's late expiry when the request is ${state}`, () => {
    const source = { date: '2027-02-01', leaveRequestId: 'first' };
    const ledger = [
      buildAccrual(5),
      buildRequestEntry('first', 5),
      buildExpiry(2027),
      { ...source, kind: 'recount', pendingDays: -1 },
      { ...source, kind: 'late_expiry', accruedDays: -1 },
      buildExpiry(2028),
    ];

    assert.deepEqual(listLateExpiryDays(ledger, [{ id: 'first', state, days: 4 }]), expectedDays);
  });
}
