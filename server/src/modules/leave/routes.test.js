import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createOrg } from '../../../testing/factories/company.js';
import {
  adjustBalance,
  createAccrualFixture,
  createApprovedLeave,
  createLeaveFixture,
  createLeaveType,
  getAccountParams,
  getAvailableDays,
  getBalance,
  listEntries,
  requestLeave,
} from '../../../testing/factories/leave.js';
import { listNotifications } from '../../../testing/factories/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

/** Reads a list one item a page, so that every cursor is used. */
async function listAllPages(member, path, query) {
  const { items, nextCursor } = await getBody(member.get(path, { ...query, limit: 1 }));
  return nextCursor
    ? [...items, ...(await listAllPages(member, path, { ...query, cursor: nextCursor }))]
    : items;
}

describe('adjustments', () => {
  for (const [condition, days, reason, expectedStatus, expectedDays] of [
    ['passes the cap', 40, 'Long service', 201, 50],
    ['leaves exactly zero', -10, 'Paid out', 201, 0],
    ['goes below zero', -10.01, 'Paid out', 409, 10],
    ['has no reason', 1, ' ', 400, 10],
    ['rounds to no days', 1e-9, 'Typo', 400, 10],
  ]) {
    it(`returns ${expectedStatus} for an adjustment that ${condition}`, async () => {
      const fixture = await createLeaveFixture(server, { availableDays: 10 });

      const response = await adjustBalance(fixture, days, reason);

      assert.equal(response.status, expectedStatus);
      assert.equal(await getAvailableDays(fixture), expectedDays);
    });
  }

  it('notifies the member with the reason', async () => {
    const fixture = await createAccrualFixture(server);

    await adjustBalance(fixture, 2, 'Stocktake');

    const items = await listNotifications(fixture.employee);
    assert.equal(items[0].body, 'Ada Admin added 2 days: Stocktake');
  });
});

describe('leave types and policy', () => {
  it('adds the three starter types', async () => {
    const { admin } = await createOrg(server);

    await getBody(admin.post('/leave/starter-types'));

    const { items } = await getBody(admin.get('/leave/types'));
    assert.deepEqual(
      items.map(item => item.name),
      ['Vacation', 'Sick', 'Unpaid'],
    );
  });

  it('counts and never blocks a type that needs no balance', async () => {
    const fixture = await createAccrualFixture(server, {
      requiresBalance: false,
      accrualDaysPerMonth: 0,
    });

    await createApprovedLeave(fixture);

    assert.equal((await getBalance(fixture.employee, fixture.leaveType)).usedDays, 2);
  });

  it('archives a type that has entries, and keeps its statement', async () => {
    const fixture = await createLeaveFixture(server);

    await getBody(fixture.admin.delete(`/leave/types/${fixture.leaveType.id}`));

    assert.deepEqual((await getBody(fixture.employee.get('/leave/balances'))).items, []);
    assert.equal((await listEntries(fixture)).length, 1);
  });

  it('deletes a type that has no entries', async () => {
    const { admin } = await createOrg(server);
    const { id } = await createLeaveType(admin);

    await getBody(admin.delete(`/leave/types/${id}`));

    assert.deepEqual(
      (await getBody(admin.get('/leave/types', { includeArchived: true }))).items,
      [],
    );
  });

  for (const [name, sendRequest] of [
    ['a request', ({ employee, leaveType }) => requestLeave(employee, leaveType)],
    ['an adjustment', fixture => adjustBalance(fixture, 1)],
  ]) {
    it(`either archives a type or refuses ${name} that races its removal`, async () => {
      const terms = { accrualDaysPerMonth: 0, requiresBalance: false };
      const fixture = await createAccrualFixture(server, terms);
      await getBody(fixture.admin.get('/leave/balances'));

      const [response, { archived }] = await Promise.all([
        sendRequest(fixture),
        getBody(fixture.admin.delete(`/leave/types/${fixture.leaveType.id}`)),
      ]);

      assert.equal(response.status, archived ? 201 : 404);
    });
  }

  it("returns 409 when a type is renamed to another type's name", async () => {
    const { admin } = await createLeaveFixture(server);
    const { id } = await createLeaveType(admin, { name: 'Study' });

    const response = await admin.patch(`/leave/types/${id}`, { name: 'vacation' });

    assert.equal(response.status, 409);
    assert.equal(response.body.error.code, 'name_taken');
  });

  it('shows employees the latest policy text', async () => {
    const { admin, employee } = await createLeaveFixture(server);
    await getBody(admin.put('/leave/policy', { text: 'Draft' }));

    await getBody(admin.put('/leave/policy', { text: 'Apply two weeks ahead.' }));

    assert.equal((await getBody(employee.get('/leave/policy'))).text, 'Apply two weeks ahead.');
  });
});

describe('lists', () => {
  it('keeps the running total and the actors across the pages of a statement', async () => {
    const fixture = await createAccrualFixture(server, { accrualDaysPerMonth: 5 });
    await createApprovedLeave(fixture);

    const entries = await listAllPages(
      fixture.employee,
      '/leave/ledger',
      getAccountParams(fixture),
    );

    assert.deepEqual(
      entries.map(entry => [entry.kind, entry.actorName, entry.availableDays]),
      [
        ['approval', 'Max Manager', 3],
        ['request', 'Eve Employee', 3],
        ['accrual', null, 5],
      ],
    );
  });

  // Eve is at the cap with the lowest balance, because her leave is still to be taken.
  for (const [role, path, query, expectedNames] of [
    ['employee', '/leave/balances', {}, ['Eve']],
    ['manager', '/leave/balances', {}, ['Eve', 'Max']],
    ['manager', '/leave/team-balances', { sort: 'highest' }, ['Max', 'Eve']],
    ['admin', '/leave/team-balances', { sort: 'highest' }, ['Ada', 'Max', 'Eve']],
    ['admin', '/leave/team-balances', { sort: 'lowest' }, ['Eve', 'Ada', 'Max']],
    ['admin', '/leave/team-balances', { atCap: true }, ['Eve']],
    ['admin', '/leave/team-balances', { search: 'max' }, ['Max']],
  ]) {
    it(`lists ${expectedNames} to the ${role} for ${path} ${JSON.stringify(query)}`, async () => {
      const fixture = await createAccrualFixture(server, { capDays: 2 });
      await getBody(adjustBalance(fixture, 1));
      await createApprovedLeave(fixture);

      const items = await listAllPages(fixture[role], path, {
        ...query,
        leaveTypeId: fixture.leaveType.id,
      });

      assert.deepEqual(
        items.map(item => item.fullName.split(' ')[0]),
        expectedNames,
      );
    });
  }

  for (const [date, expectedStatus] of [
    ['2026-05-31', 400],
    ['2027-06-01', 200],
    ['2027-06-02', 400],
  ]) {
    it(`returns ${expectedStatus} for a projection to ${date}`, async () => {
      const fixture = await createAccrualFixture(server);

      const response = await fixture.employee.get('/leave/projection', {
        ...getAccountParams(fixture),
        date,
      });

      assert.equal(response.status, expectedStatus);
    });
  }
});

describe('access', () => {
  const VALID_FIELDS = {
    date: '2026-07-01',
    days: 1,
    reason: 'Test',
    text: '',
    accrualDaysPerMonth: 1,
    capDays: 1,
  };

  /** Calls a route with input that is valid for each of them, about the balance of the admin. */
  function callRoute(caller, [method, path], { admin, leaveType }) {
    const input = { ...VALID_FIELDS, memberId: admin.id, leaveTypeId: leaveType.id };
    return caller[method](path.replace(':id', leaveType.id), input);
  }

  const RECORD_ROUTES = [
    ['get', '/leave/balances'],
    ['get', '/leave/ledger'],
    ['get', '/leave/projection'],
    ['post', '/leave/adjustments'],
    ['put', '/leave/member-rates'],
    ['patch', '/leave/types/:id'],
    ['delete', '/leave/types/:id'],
  ];

  for (const route of [
    ...RECORD_ROUTES,
    ['put', '/leave/policy'],
    ['post', '/leave/starter-types'],
  ]) {
    it(`returns 403 to a manager for ${route.join(' ')}`, async () => {
      const fixture = await createAccrualFixture(server);

      assert.equal((await callRoute(fixture.manager, route, fixture)).status, 403);
    });
  }

  for (const route of [...RECORD_ROUTES, ['get', '/leave/team-balances']]) {
    it(`returns 404 to another organization for ${route.join(' ')}`, async () => {
      const fixture = await createAccrualFixture(server);
      const { admin } = await createOrg(server);

      assert.equal((await callRoute(admin, route, fixture)).status, 404);
    });
  }
});
