import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createMember } from '../../../testing/factories/company.js';
import { decideLeave, requestLeave } from '../../../testing/factories/leave.js';
import {
  createApprovedFixture,
  createPendingFixture,
  listLeaveNotifications,
} from '../../../testing/factories/leaveRequests.js';
import { requestCorrection } from '../../../testing/factories/punches.js';
import {
  createAcceptedSwap,
  createShiftFixture,
  decideRequest,
  requestChange,
  requestSwap,
} from '../../../testing/factories/shiftRequests.js';
import { buildShiftTimes } from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';
import { remindLeaveApprovers } from '../leaveRequests/tasks.js';

const server = await startTestServer();

const TOMORROW = { startDate: '2026-06-02', endDate: '2026-06-02' };

async function listIds(member, path, query) {
  return (await getBody(member.get(path, query))).items.map(item => item.id);
}

/** Reads the list one item a page, so that each cursor is exercised. */
async function listApprovalKinds(member, query) {
  const { items, nextCursor } = await getBody(member.get('/approvals', { ...query, limit: 1 }));
  const laterKinds = nextCursor
    ? await listApprovalKinds(member, { ...query, cursor: nextCursor })
    : [];
  return [...items.map(item => item.kind), ...laterKinds];
}

/** The correction concerns 29 May, the change 1 June, the swap 2 June and the leave 1 June. */
async function createMixedFixture() {
  const fixture = await createShiftFixture(server);
  const { employee, leaveType } = fixture;
  const punchTimes = { inAt: '2026-05-29T09:00:00Z', outAt: '2026-05-29T17:00:00Z' };
  const leaveDates = { startDate: '2026-06-01', endDate: '2026-06-01' };
  return {
    ...fixture,
    swap: await createAcceptedSwap(fixture),
    change: await getBody(requestChange(fixture, buildShiftTimes('2026-06-01'))),
    leave: await getBody(requestLeave(employee, leaveType, leaveDates)),
    correction: await getBody(requestCorrection(employee, punchTimes)),
  };
}

it('pages pending requests of every kind, soonest start first', async () => {
  const { manager } = await createMixedFixture();

  assert.deepEqual(await listApprovalKinds(manager), [
    'punchCorrection',
    'change',
    'leave',
    'swap',
  ]);
});

it('counts pending requests by category', async () => {
  const { manager } = await createMixedFixture();

  const counts = await getBody(manager.get('/approvals/counts'));

  assert.deepEqual(counts, { total: 4, leave: 1, shifts: 2, punches: 1 });
});

it('filters by category', async () => {
  const { manager } = await createMixedFixture();

  assert.deepEqual(await listApprovalKinds(manager, { category: 'shifts' }), ['change', 'swap']);
});

it('pages the history, latest decision first', async () => {
  const { manager, swap, leave, correction } = await createMixedFixture();
  await decideRequest(manager, correction);
  server.clock.advance(1000);
  await decideLeave(manager, leave, 'denied');
  server.clock.advance(1000);
  await decideRequest(manager, swap);

  const kinds = await listApprovalKinds(manager, { view: 'history' });

  assert.deepEqual(kinds, ['swap', 'leave', 'punchCorrection']);
});

it('omits the swaps that the colleague has not accepted', async () => {
  const { manager, ...fixture } = await createShiftFixture(server);
  const declinedSwap = await getBody(requestSwap(fixture));
  await getBody(fixture.colleague.post(`/requests/${declinedSwap.id}/decline`));
  await getBody(requestSwap(fixture));

  assert.deepEqual(await listApprovalKinds(manager), []);
  assert.deepEqual(await listApprovalKinds(manager, { view: 'history' }), []);
});

it("omits the requests of another manager's team", async () => {
  const { admin } = await createMixedFixture();
  const otherManager = await createMember(server, admin, { role: 'manager' });

  assert.deepEqual(await listApprovalKinds(otherManager), []);
});

it('returns 403 for an employee', async () => {
  const { employee } = await createPendingFixture(server);

  assert.equal((await employee.get('/approvals')).status, 403);
});

for (const [view, createFixture, instant] of [
  ['pending', createPendingFixture, '2026-06-10T09:00:00Z'],
  ['upcoming', createApprovedFixture, '2026-06-09T09:00:00Z'],
  ['past', createApprovedFixture, '2026-06-10T09:00:00Z'],
]) {
  it(`lists a member's ${view} leave in that view alone`, async () => {
    const { employee, request } = await createFixture(server);
    server.clock.set(instant);

    const counts = await getBody(employee.get('/leave-requests/counts'));

    assert.deepEqual(counts, { upcoming: 0, pending: 0, past: 0, [view]: 1 });
    assert.deepEqual(await listIds(employee, '/leave-requests', { view }), [request.id]);
  });
}

for (const [name, createFixture, dates, instant, expectedCount] of [
  ['has waited under 3 days', createPendingFixture, {}, '2026-06-04T08:59:00Z', 0],
  ['has waited 3 days', createPendingFixture, {}, '2026-06-04T09:00:00Z', 1],
  ['starts tomorrow', createPendingFixture, TOMORROW, '2026-06-01T10:00:00Z', 1],
  ['is due before 08:00', createPendingFixture, {}, '2026-06-05T07:59:00Z', 0],
  ['is decided', createApprovedFixture, {}, '2026-06-04T09:00:00Z', 0],
]) {
  it(`sends ${expectedCount ? 'one' : 'no'} reminder when a request ${name}`, async () => {
    const { manager, request } = await createFixture(server, dates);
    server.clock.set(instant);

    await Promise.all([remindLeaveApprovers(server.context), remindLeaveApprovers(server.context)]);

    const notifications = await listLeaveNotifications(manager, request);
    const reminders = notifications.filter(({ title }) => title.startsWith('Reminder'));
    assert.equal(reminders.length, expectedCount);
  });
}
