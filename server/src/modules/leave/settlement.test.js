import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createEmail } from '../../../testing/factories/company.js';
import {
  adjustBalance,
  createAccrualFixture,
  createAdminContext,
  createApprovedLeave,
  decideLeave,
  getAccountParams,
  getAvailableDays,
  getBalance,
  listEntries,
  requestLeave,
  updateLeaveType,
} from '../../../testing/factories/leave.js';
import { cancelLeave, shortenLeave } from '../../../testing/factories/leaveRequests.js';
import { listNotifications } from '../../../testing/factories/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';
import { buildEntryRow } from './entries.js';
import { sendLossNotices } from './lossNotices.js';
import { settleAccruals } from './settlement.js';
import { ledgerEntries } from './tables.js';

const server = await startTestServer();

describe('accrual', () => {
  for (const [name, creationDate, terms, readDate, expectedDays] of [
    ['a hire on 15 March', '2026-01-10', { hireDate: '2026-03-15' }, '2026-05-16', 2.55],
    ['a hire date still to come', '2026-01-10', { hireDate: '2026-03-15' }, '2026-03-14', 0],
    ['a type created on the 20th', '2026-01-20', {}, '2026-01-20', 1],
    [
      '6 accruals of 0.5 with a cap of 2',
      '2026-01-01',
      { accrualDaysPerMonth: 0.5, capDays: 2 },
      '2026-06-01',
      2,
    ],
    [
      'a 1st that has begun only in Auckland',
      '2026-01-10',
      { org: { timezone: 'Pacific/Auckland' } },
      '2026-01-31T11:00Z',
      2,
    ],
  ]) {
    it(`gives ${expectedDays} days for ${name}`, async () => {
      server.clock.set(creationDate);
      const fixture = await createAccrualFixture(server, terms);

      server.clock.set(readDate);

      assert.equal(await getAvailableDays(fixture), expectedDays);
    });
  }

  it('passes a 7-day request after 12 accruals of 0.583333', async () => {
    const fixture = await createAccrualFixture(server, { accrualDaysPerMonth: 0.583333 });
    server.clock.set('2027-05-01');
    assert.equal(await getAvailableDays(fixture), 7);

    await createApprovedLeave(fixture, { startDate: '2027-05-03', endDate: '2027-05-11' });

    assert.equal(await getAvailableDays(fixture), 0);
  });

  it('credits 3 days once when simultaneous reads follow an outage from 20 January to 3 April', async () => {
    server.clock.set('2026-01-20');
    const fixture = await createAccrualFixture(server);
    assert.equal(await getAvailableDays(fixture), 1);

    server.clock.set('2026-04-03');
    const results = await Promise.all([1, 2, 3, 4].map(() => getAvailableDays(fixture)));

    assert.deepEqual(results, [4, 4, 4, 4]);
  });

  it('has a constraint that refuses a second accrual in a month', async () => {
    const fixture = await createAccrualFixture(server);
    const context = createAdminContext(server, fixture);
    await settleAccruals(context, [fixture.employee.id]);

    const row = buildEntryRow(context, getAccountParams(fixture), {
      kind: 'accrual',
      date: '2026-06-15',
    });

    await assert.rejects(
      context.db.insert(ledgerEntries).values(row),
      error => error.cause.constraint === 'ledger_entries_once_a_month_index',
    );
  });

  it('credits an invited member', async () => {
    const fixture = await createAccrualFixture(server);
    const employee = await getBody(
      fixture.admin.post('/members', { email: createEmail(), fullName: 'Ivy' }),
    );

    assert.equal(await getAvailableDays({ ...fixture, employee }), 1);
  });

  it('applies a changed rate from the next accrual, though earlier months were never read', async () => {
    const fixture = await createAccrualFixture(server, { accrualDaysPerMonth: 0 });
    server.clock.set('2026-08-15');
    await updateLeaveType(fixture, { accrualDaysPerMonth: 2 });

    server.clock.set('2026-09-01');

    assert.equal(await getAvailableDays(fixture), 2);
  });

  it("applies a member's own rate and cap to that member alone", async () => {
    const fixture = await createAccrualFixture(server, { capDays: 2.5 });
    const input = { ...getAccountParams(fixture), accrualDaysPerMonth: 3, capDays: 6 };
    await getBody(fixture.admin.put('/leave/member-rates', input));

    server.clock.set('2026-08-01');

    assert.deepEqual(
      (await listEntries(fixture)).map(entry => entry.days),
      [2, 3, 1],
    );
    assert.equal(await getAvailableDays({ ...fixture, employee: fixture.manager }), 2.5);
  });

  it('accrues nothing between a deactivation and a reactivation', async () => {
    const fixture = await createAccrualFixture(server);
    const { admin, employee } = fixture;
    await getBody(admin.post(`/members/${employee.id}/deactivate`));
    server.clock.set('2026-10-15');
    await getBody(admin.post(`/members/${employee.id}/reactivate`));

    server.clock.set('2026-11-01');

    assert.deepEqual(
      (await listEntries(fixture)).map(entry => entry.date),
      ['2026-11-01', '2026-06-01'],
    );
  });

  it('accrues nothing while the type is archived', async () => {
    const fixture = await createAccrualFixture(server);
    await updateLeaveType(fixture, { archived: true });
    server.clock.set('2026-10-15');
    await updateLeaveType(fixture, { archived: false });

    server.clock.set('2026-11-01');

    assert.equal(await getAvailableDays(fixture), 2);
  });
});

describe('cap', () => {
  async function createCappedFixture() {
    const fixture = await createAccrualFixture(server, { accrualDaysPerMonth: 2, capDays: 20 });
    await getBody(adjustBalance(fixture, 18));
    return fixture;
  }

  it('gives 17 days when 5 are taken at a cap of 20 and 2 accrue', async () => {
    const fixture = await createCappedFixture();
    await createApprovedLeave(fixture, { endDate: '2026-06-12' });

    server.clock.set('2026-07-01');

    assert.equal(await getAvailableDays(fixture), 17);
  });

  it('withholds the accrual when the days are only booked, and then cancelled', async () => {
    const fixture = await createCappedFixture();
    const request = await createApprovedLeave(fixture, {
      startDate: '2026-08-03',
      endDate: '2026-08-07',
    });

    server.clock.set('2026-07-02');
    await cancelLeave(fixture.employee, request);

    const [cancellation, accrual] = await listEntries(fixture);
    assert.equal(cancellation.availableDays, 20);
    assert.equal(accrual.withheldDays, 2);
  });

  it('is not beaten by booking later days and shortening them', async () => {
    const fixture = await createCappedFixture();
    const request = await createApprovedLeave(fixture, {
      startDate: '2026-08-03',
      endDate: '2026-08-07',
    });

    server.clock.set('2026-07-02');
    await getBody(shortenLeave(fixture.manager, request, { endDate: '2026-08-03' }));

    assert.equal(await getAvailableDays(fixture), 19);
  });
});

describe('expiry', () => {
  /** The employee has 7 days by December, of which 2 are pending for February. */
  async function createExpiringFixture() {
    const fixture = await createAccrualFixture(server, { carryOver: false });
    server.clock.set('2026-12-01');
    const dates = { startDate: '2027-02-08', endDate: '2027-02-09' };
    return {
      ...fixture,
      request: await getBody(requestLeave(fixture.employee, fixture.leaveType, dates)),
    };
  }

  it("expires the available days before January's accrual, and keeps the pending ones", async () => {
    const { employee, leaveType } = await createExpiringFixture();

    server.clock.set('2027-01-01');

    const expectedBalance = { accruedDays: 3, usedDays: 0, pendingDays: 2, availableDays: 1 };
    assert.deepEqual(await getBalance(employee, leaveType), expectedBalance);
  });

  for (const [change, releaseDays, expectedDays] of [
    ['denied', ({ manager, request }) => decideLeave(manager, request, 'denied'), 2],
    ['cancelled', ({ employee, request }) => cancelLeave(employee, request), 2],
    ['recounted', ({ admin }) => admin.post('/holidays', { date: '2027-02-08', name: 'Fair' }), 1],
  ]) {
    it(`expires ${expectedDays} of last year's days when their request is ${change}`, async () => {
      const fixture = await createExpiringFixture();
      server.clock.set('2027-01-10');

      await releaseDays(fixture);

      const [{ kind, days, availableDays }] = await listEntries(fixture);
      assert.deepEqual([kind, days, availableDays], ['late_expiry', -expectedDays, 1]);
    });
  }

  it('returns the days of a request made on 1 January', async () => {
    const fixture = await createExpiringFixture();
    server.clock.set('2027-01-01');
    const request = await createApprovedLeave(fixture, {
      startDate: '2027-01-11',
      endDate: '2027-01-11',
    });

    await cancelLeave(fixture.employee, request);

    assert.equal(await getAvailableDays(fixture), 1);
  });
});

describe('loss notice', () => {
  for (const [cause, terms, expectedBody] of [
    ['the days expire', { carryOver: false }, /^7 days will expire on 1 January/],
    [
      'the cap withholds days',
      { capDays: 7 },
      /^The cap of 7 days will withhold 1 day on 1 January/,
    ],
  ]) {
    it(`is sent once in the month before ${cause}`, async () => {
      const fixture = await createAccrualFixture(server, terms);

      for (const date of ['2026-11-30', '2026-12-01', '2026-12-02']) {
        server.clock.set(date);
        await sendLossNotices(createAdminContext(server, fixture));
      }

      const items = await listNotifications(fixture.employee);
      assert.equal(items.length, 1);
      assert.match(items[0].body, expectedBody);
    });
  }
});
