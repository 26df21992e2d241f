import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createMember } from '../../../testing/factories/company.js';
import {
  createLeaveFixture,
  decideLeave,
  getBalance,
  requestLeave,
} from '../../../testing/factories/leave.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

async function createPendingRequest() {
  const fixture = await createLeaveFixture(server, { availableDays: 10 });
  return { ...fixture, request: await getBody(requestLeave(fixture.employee, fixture.leaveType)) };
}

for (const [decision, expectedBalance] of [
  ['approved', { accruedDays: 10, usedDays: 2, pendingDays: 0, availableDays: 8 }],
  ['denied', { accruedDays: 10, usedDays: 0, pendingDays: 0, availableDays: 10 }],
]) {
  it(`settles the pending days when the request is ${decision}`, async () => {
    const { employee, manager, leaveType, request } = await createPendingRequest();

    await decideLeave(manager, request, decision);

    assert.deepEqual(await getBalance(employee, leaveType), expectedBalance);
  });
}

it('returns 409 for a second decision', async () => {
  const { admin, manager, request } = await createPendingRequest();
  await decideLeave(manager, request, 'approved');

  const response = await decideLeave(admin, request, 'denied');

  assert.equal(response.status, 409);
  assert.equal(response.body.error.code, 'already_decided');
});

it('returns 403 for a manager who is not the approver', async () => {
  const { admin, request } = await createPendingRequest();
  const otherManager = await createMember(server, admin, { role: 'manager' });

  assert.equal((await decideLeave(otherManager, request)).status, 403);
});
