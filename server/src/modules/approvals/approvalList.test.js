import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { decideLeave, requestLeave } from '../../../testing/factories/leave.js';
import {
  createApprovedFixture,
  createPendingFixture,
  listLeaveNotifications,
} from '../../../testing/factories/leaveRequests.js';
import { startTestServer } from '../../../testing/testServer.js';
import { remindLeaveApprovers } from '../leaveRequests/tasks.js';

const server = await startTestServer();

const TOMORROW = { startDate: '2026-06-02', endDate: '2026-06-02' };

async function listIds(member, path, query) {
  return (await getBody(member.get(path, query))).items.map(item => item.id);
}

async function createTwoRequests() {
  const { request: laterRequest, ...fixture } = await createPendingFixture(server);
  const soonerRequest = await getBody(requestLeave(fixture.employee, fixture.leaveType, TOMORROW));
  return { ...fixture, soonerRequest, laterRequest };
}

it('lists and counts pending requests, soonest start first', async () => {
  const { manager, soonerRequest, laterRequest } = await createTwoRequests();

  assert.deepEqual(await listIds(manager, '/approvals'), [soonerRequest.id, laterRequest.id]);
  assert.deepEqual(await getBody(manager.get('/approvals/counts')), { total: 2, leave: 2 });
});

it('lists the history, latest decision first', async () => {
  const { manager, soonerRequest, laterRequest } = await createTwoRequests();
  await decideLeave(manager, laterRequest, 'denied');
  server.clock.advance(1000);
  await decideLeave(manager, soonerRequest, 'approved');

  const ids = await listIds(manager, '/approvals', { view: 'history' });

  assert.deepEqual(ids, [soonerRequest.id, laterRequest.id]);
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
