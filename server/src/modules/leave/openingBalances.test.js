import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createOrg } from '../../../testing/factories/company.js';
import {
  createAccrualFixture,
  createAdminContext,
  createApprovedLeave,
  createLeaveFixture,
  getAccountParams,
  getAvailableDays,
} from '../../../testing/factories/leave.js';
import { startTestServer } from '../../../testing/testServer.js';
import { planOpeningBalances, postOpeningBalances } from './openingBalances.js';

const server = await startTestServer();

async function postOpening(fixture, days, effectiveDate) {
  const rows = [{ ...getAccountParams(fixture), days }];
  const [plan] = await postOpeningBalances(
    createAdminContext(server, fixture),
    rows,
    effectiveDate,
  );
  return plan;
}

for (const [condition, terms, expectedDays] of [
  ['January accrues on top', {}, 11.5],
  ["a cap of 11 limits January's accrual", { capDays: 11 }, 11],
  ['the days do not carry over', { carryOver: false }, 1.5],
]) {
  it(`gives ${expectedDays} days for 10 as of 31 December when ${condition}`, async () => {
    server.clock.set('2026-01-20');
    const fixture = await createAccrualFixture(server, { accrualDaysPerMonth: 1.5, ...terms });

    await postOpening(fixture, 10, '2025-12-31');

    assert.equal(await getAvailableDays(fixture), expectedDays);
  });
}

it('sets the available days today, whatever is booked', async () => {
  const fixture = await createLeaveFixture(server);
  await createApprovedLeave(fixture);

  await postOpening(fixture, 4.25);

  assert.equal(await getAvailableDays(fixture), 4.25);
});

it('skips a figure equal to the last one, so leave taken since is not refunded', async () => {
  const fixture = await createLeaveFixture(server);
  await postOpening(fixture, 12);
  await createApprovedLeave(fixture);

  const { isSkipped } = await postOpening(fixture, 12);

  assert.equal(isSkipped, true);
  assert.equal(await getAvailableDays(fixture), 10);
});

it('credits what the cap withheld when a mistaken figure is replaced', async () => {
  const fixture = await createAccrualFixture(server, { capDays: 20 });
  server.clock.set('2026-08-10');
  await postOpening(fixture, 100, '2026-06-30');

  await postOpening(fixture, 10, '2026-06-30');

  assert.equal(await getAvailableDays(fixture), 12);
});

it('keeps an opening balance when one with an earlier date is posted', async () => {
  const fixture = await createAccrualFixture(server);
  await postOpening(fixture, 5);

  await postOpening(fixture, 20, '2026-03-31');

  assert.equal(await getAvailableDays(fixture), 5);
});

it('plans existing and new members without changing a balance', async () => {
  const fixture = await createLeaveFixture(server, { availableDays: 3 });
  const row = { ...getAccountParams(fixture), days: 9 };

  const plan = await planOpeningBalances(createAdminContext(server, fixture), [
    row,
    { ...row, memberId: null },
  ]);

  assert.deepEqual(
    plan.map(item => item.previousDays),
    [3, null],
  );
  assert.equal(await getAvailableDays(fixture), 3);
});

it('refuses an effectiveDate in the future', async () => {
  const fixture = await createLeaveFixture(server);

  await assert.rejects(postOpening(fixture, 1, '2026-06-02'), { status: 400 });
});

it('refuses a member of another organization', async () => {
  const fixture = await createLeaveFixture(server);
  const { admin: employee } = await createOrg(server);

  await assert.rejects(postOpening({ ...fixture, employee }, 1), { status: 404 });
});
