import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { decideLeave, getBalance } from '../../../testing/factories/leave.js';
import {
  NEXT_WEEK,
  cancelLeave,
  createApprovedFixture,
  createPendingFixture,
  createTeammate,
  getLeaveDetail,
  listLeaveNotifications,
  shortenLeave,
} from '../../../testing/factories/leaveRequests.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const FULL_BALANCE = { accruedDays: 10, usedDays: 0, pendingDays: 0, availableDays: 10 };
const BALANCE_BY_DECISION = {
  approved: { accruedDays: 10, usedDays: 2, pendingDays: 0, availableDays: 8 },
  denied: FULL_BALANCE,
};

describe('a decision', () => {
  for (const [decision, expectedBalance] of Object.entries(BALANCE_BY_DECISION)) {
    it(`settles the pending days when ${decision}`, async () => {
      const { employee, manager, leaveType, request } = await createPendingFixture(server);

      await decideLeave(manager, request, decision);

      assert.deepEqual(await getBalance(employee, leaveType), expectedBalance);
    });

    it(`notifies the member when ${decision}`, async () => {
      const { employee, manager, request } = await createPendingFixture(server);

      await decideLeave(manager, request, decision);

      assert.equal((await listLeaveNotifications(employee, request))[0].title, `Leave ${decision}`);
    });
  }

  it('is refused the second time, with who decided and how', async () => {
    const { admin, request } = await createApprovedFixture(server);

    const { status, body } = await decideLeave(admin, request, 'denied');

    assert.deepEqual([status, body.error.code], [409, 'already_decided']);
    assert.deepEqual(body.error.details, {
      state: 'approved',
      deciderName: 'Max Manager',
      comment: '',
    });
  });

  it('is applied once when two arrive at the same moment', async () => {
    const { admin, employee, manager, leaveType, request } = await createPendingFixture(server);

    const responses = await Promise.all([
      decideLeave(manager, request, 'approved'),
      decideLeave(admin, request, 'denied'),
    ]);

    const { state } = responses.find(response => response.ok).body;
    assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
    assert.deepEqual(await getBalance(employee, leaveType), BALANCE_BY_DECISION[state]);
  });

  it('attaches an all-day calendar event to the approval e-mail', async () => {
    const { employee, request } = await createApprovedFixture(server);

    const { icalEvent } = await server.mailer.waitForEmail(employee.email, 'Leave approved');

    assert.match(icalEvent.content, new RegExp(`UID:${request.id}\r\nSEQUENCE:2`));
    assert.match(icalEvent.content, /DTSTART;VALUE=DATE:20260608\r\nDTEND;VALUE=DATE:20260610/);
  });
});

describe('a cancellation', () => {
  for (const [name, createFixture, actorKey, instant] of [
    ['the member while it is pending', createPendingFixture, 'employee', '2026-06-20T09:00:00Z'],
    ['the member before it starts', createApprovedFixture, 'employee', '2026-06-07T23:59:00Z'],
    ['the approver after it ended', createApprovedFixture, 'manager', '2026-06-20T09:00:00Z'],
    ['an admin after it started', createApprovedFixture, 'admin', '2026-06-08T09:00:00Z'],
  ]) {
    it(`by ${name} returns the days`, async () => {
      const fixture = await createFixture(server);
      server.clock.set(instant);

      const { body } = await cancelLeave(fixture[actorKey], fixture.request);

      assert.equal(body.state, 'cancelled');
      assert.deepEqual(await getBalance(fixture.employee, fixture.leaveType), FULL_BALANCE);
    });
  }

  it('by the member is refused once the leave has started', async () => {
    const { employee, request } = await createApprovedFixture(server);
    server.clock.set('2026-06-08T00:00:00Z');

    const { status, body } = await cancelLeave(employee, request);

    assert.deepEqual([status, body.error.code], [409, 'leave_started']);
  });

  it('by a teammate gets 403', async () => {
    const fixture = await createPendingFixture(server);
    const teammate = await createTeammate(server, fixture);

    assert.equal((await cancelLeave(teammate, fixture.request)).status, 403);
  });

  it('is refused the second time', async () => {
    const { employee, request } = await createPendingFixture(server);
    await cancelLeave(employee, request);

    assert.equal((await cancelLeave(employee, request)).body.error.code, 'already_decided');
  });

  it('is not blocked by an empty balance', async () => {
    const { employee, request } = await createApprovedFixture(server, { endDate: '2026-06-19' });

    assert.equal((await cancelLeave(employee, request)).status, 200);
  });

  it('leaves the whole balance available when it races an approval', async () => {
    const { employee, manager, leaveType, request } = await createPendingFixture(server);

    await Promise.all([decideLeave(manager, request), cancelLeave(employee, request)]);

    assert.equal((await getLeaveDetail(employee, request)).state, 'cancelled');
    assert.deepEqual(await getBalance(employee, leaveType), FULL_BALANCE);
  });

  it('by the member notifies the approver', async () => {
    const { employee, manager, request } = await createPendingFixture(server);

    await cancelLeave(employee, request, { comment: 'Plans changed' });

    const [{ title, body }] = await listLeaveNotifications(manager, request);
    assert.equal(title, 'Eve Employee cancelled their leave');
    assert.equal(body, 'Mon 8 Jun – Tue 9 Jun (2 days) “Plans changed”');
  });

  it('withdraws the calendar event', async () => {
    const { employee, request } = await createApprovedFixture(server);

    await cancelLeave(employee, request);

    const { icalEvent } = await server.mailer.waitForEmail(employee.email, 'Leave cancelled');
    assert.match(icalEvent.content, /METHOD:CANCEL/);
    assert.match(icalEvent.content, new RegExp(`UID:${request.id}\r\nSEQUENCE:3`));
  });
});

describe('a shortening', () => {
  for (const [name, dates, expectedDays] of [
    ['drops a half day that it removes', { endDate: '2026-06-10' }, 3],
    ['keeps a half day that remains', { startDate: '2026-06-11' }, 1.5],
  ]) {
    it(name, async () => {
      const fixture = await createApprovedFixture(server, { ...NEXT_WEEK, halfDay: true });

      await shortenLeave(fixture.manager, fixture.request, dates);

      assert.equal((await getBalance(fixture.employee, fixture.leaveType)).usedDays, expectedDays);
    });
  }

  for (const [name, actorKey, dates, expectedCode] of [
    ['by the member', 'employee', { endDate: '2026-06-10' }, 'forbidden'],
    ['to a later end', 'manager', { endDate: '2026-06-15' }, 'leave_not_shorter'],
    ['to the weekend alone', 'manager', { startDate: '2026-06-13' }, 'no_working_day'],
  ]) {
    it(`${name} gets ${expectedCode}`, async () => {
      const fixture = await createApprovedFixture(server, NEXT_WEEK);

      const { body } = await shortenLeave(fixture[actorKey], fixture.request, dates);

      assert.equal(body.error.code, expectedCode);
    });
  }

  it('follows the earlier events in the timeline', async () => {
    const { admin, employee, request } = await createApprovedFixture(server);
    await shortenLeave(admin, request, { endDate: '2026-06-08', comment: 'Back early' });

    const { timeline } = await getLeaveDetail(employee, request);

    assert.deepEqual(
      timeline.map(event => [event.kind, event.actorName, event.days, event.comment]),
      [
        ['submitted', 'Eve Employee', 2, ''],
        ['approved', 'Max Manager', 2, ''],
        ['shortened', 'Ada Admin', 1, 'Back early'],
      ],
    );
  });
});
