import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { listDeliveredEmails } from '../../../testing/deliveredEmails.js';
import { createCompany, createEmail, createOrg } from '../../../testing/factories/company.js';
import {
  createAccrualFixture,
  createApprovedLeave,
  createLeaveFixture,
  getAvailableDays,
} from '../../../testing/factories/leave.js';
import { getLeaveDetail } from '../../../testing/factories/leaveRequests.js';
import { deactivateMember } from '../../../testing/factories/members.js';
import { listNotificationTitles } from '../../../testing/factories/notifications.js';
import { getPunch, requestCorrection, sendTap } from '../../../testing/factories/punches.js';
import {
  createShiftFixture,
  decideRequest,
  requestChange,
  requestSwap,
} from '../../../testing/factories/shiftRequests.js';
import {
  buildShiftTimes,
  createPublishedShift,
  listVisibleShifts,
} from '../../../testing/factories/shifts.js';
import { connectSocket } from '../../../testing/socketClient.js';
import { startTestServer } from '../../../testing/testServer.js';
import { waitUntil } from '../../../testing/waitUntil.js';

const server = await startTestServer();

function deactivateEmployee({ admin, employee }) {
  return deactivateMember(admin, employee);
}

function reactivateEmployee({ admin, employee }) {
  return getBody(admin.post(`/members/${employee.id}/reactivate`));
}

async function createInvitedFixture() {
  const { admin } = await createOrg(server);
  const employee = await getBody(admin.post('/members', { email: createEmail(), fullName: 'Ivy' }));
  return { admin, employee };
}

it('closes the sockets of a deactivated member and refuses their token', async testContext => {
  const fixture = await createCompany(server);
  const { socket } = await connectSocket(testContext, server, fixture.employee);

  await deactivateEmployee(fixture);

  await waitUntil(() => socket.disconnected);
  assert.equal((await fixture.employee.get('/me')).status, 401);
});

it('reactivates a member without restoring their tokens', async () => {
  const fixture = await createCompany(server);
  await deactivateEmployee(fixture);

  const { status, deactivationDate } = await reactivateEmployee(fixture);

  assert.deepEqual({ status, deactivationDate }, { status: 'active', deactivationDate: null });
  assert.equal((await fixture.employee.get('/me')).status, 401);
});

it('removes future shifts and keeps past ones', async () => {
  const fixture = await createCompany(server);
  const { manager, employee } = fixture;
  const pastShift = await createPublishedShift(manager, employee, buildShiftTimes('2026-06-02'));
  await createPublishedShift(manager, employee, buildShiftTimes('2026-06-04'));
  server.clock.set('2026-06-03T09:00:00Z');

  await deactivateEmployee(fixture);

  const shiftIds = (await listVisibleShifts(manager)).map(shift => shift.id);
  assert.deepEqual(shiftIds, [pastShift.id]);
});

it('cancels future leave and keeps the leave already taken', async () => {
  const fixture = await createLeaveFixture(server);
  const pastLeave = await createApprovedLeave(fixture);
  const futureLeave = await createApprovedLeave(fixture, {
    startDate: '2026-06-22',
    endDate: '2026-06-24',
  });
  server.clock.set('2026-06-15T09:00:00Z');

  await deactivateEmployee(fixture);

  assert.equal((await getLeaveDetail(fixture.admin, pastLeave)).state, 'approved');
  assert.equal((await getLeaveDetail(fixture.admin, futureLeave)).state, 'cancelled');
  assert.equal(await getAvailableDays(fixture), 8);
});

for (const [kind, submitRequest, memberName] of [
  ['change', requestChange, 'employee'],
  ['swap', requestSwap, 'employee'],
  ['swap', requestSwap, 'colleague'],
]) {
  it(`cancels a pending ${kind} when its ${memberName} is deactivated`, async () => {
    const fixture = await createShiftFixture(server);
    const { id } = await getBody(submitRequest(fixture));

    await deactivateMember(fixture.admin, fixture[memberName]);

    assert.equal((await getBody(fixture.admin.get(`/requests/${id}`))).state, 'cancelled');
  });
}

it('notifies the requester of a swap whose colleague is deactivated', async () => {
  const fixture = await createShiftFixture(server);
  await getBody(requestSwap(fixture));

  await deactivateMember(fixture.admin, fixture.colleague);

  assert.equal((await listNotificationTitles(fixture.employee))[0], 'Shift swap cancelled');
});

it('lets the manager approve a correction of a deactivated member', async () => {
  const fixture = await createCompany(server);
  const times = { inAt: '2026-05-29T09:00:00Z', outAt: '2026-05-29T17:00:00Z' };
  const request = await getBody(requestCorrection(fixture.employee, times));

  await deactivateEmployee(fixture);

  assert.equal((await getBody(decideRequest(fixture.manager, request))).state, 'approved');
});

it('leaves the end of an open punch for the manager to enter', async () => {
  const fixture = await createCompany(server);
  const punch = await getBody(sendTap(fixture.employee, 'in'));

  await deactivateEmployee(fixture);

  assert.equal((await getPunch(fixture.manager, punch)).outAt, null);
  assert.deepEqual(await listNotificationTitles(fixture.manager), [
    'Close Eve Employee’s last punch',
  ]);
});

it('accrues up to the deactivation and no further', async () => {
  const fixture = await createAccrualFixture(server);
  server.clock.set('2026-08-10T09:00:00Z');
  await deactivateEmployee(fixture);

  server.clock.set('2026-12-10T09:00:00Z');

  assert.equal(await getAvailableDays(fixture), 3);
});

it('accrues again after reactivation, and not for the inactive months', async () => {
  const fixture = await createAccrualFixture(server);
  await deactivateEmployee(fixture);
  server.clock.set('2026-10-10T09:00:00Z');
  await reactivateEmployee(fixture);

  server.clock.set('2026-11-02T09:00:00Z');

  // June and November.
  assert.equal(await getAvailableDays(fixture), 2);
});

it('filters the list by status, and counts every status', async () => {
  const fixture = await createCompany(server);
  await deactivateEmployee(fixture);

  const { items, countByStatus } = await getBody(
    fixture.admin.get('/members', { status: 'inactive' }),
  );

  assert.deepEqual(
    items.map(item => item.fullName),
    ['Eve Employee'],
  );
  assert.deepEqual(countByStatus, { invited: 0, active: 2, inactive: 1 });
});

it('invites a reactivated member who has never signed in', async () => {
  const fixture = await createInvitedFixture();
  await deactivateEmployee(fixture);

  const { status, email } = await reactivateEmployee(fixture);

  assert.equal(status, 'invited');
  assert.equal((await listDeliveredEmails(server, email, 'Join Acme')).length, 2);
});

it('resends an invitation', async () => {
  const { admin, employee } = await createInvitedFixture();

  await getBody(admin.post(`/members/${employee.id}/resend-invitation`));

  assert.equal((await listDeliveredEmails(server, employee.email, 'Join Acme')).length, 2);
});

it('refuses a second deactivation', async () => {
  const fixture = await createInvitedFixture();
  await deactivateEmployee(fixture);

  await assert.rejects(deactivateEmployee(fixture), /member_inactive/);
});

for (const [action, expectedCode] of [
  ['reactivate', 'not_inactive'],
  ['resend-invitation', 'not_invited'],
]) {
  it(`refuses ${action} for an active member`, async () => {
    const { admin } = await createOrg(server);

    const response = await admin.post(`/members/${admin.id}/${action}`);

    assert.equal(response.body.error.code, expectedCode);
  });
}

for (const action of ['deactivate', 'reactivate', 'resend-invitation']) {
  it(`returns 403 for ${action} by a manager`, async () => {
    const { manager, employee } = await createCompany(server);

    assert.equal((await manager.post(`/members/${employee.id}/${action}`)).status, 403);
  });
}
