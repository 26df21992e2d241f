import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@hourwell/domain/time';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany } from '../../../testing/factories/company.js';
import { sendDelayedTap, sendTap } from '../../../testing/factories/punches.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

for (const [receivedTime, deviceTime, queuedHours, expectedFlags] of [
  ['09:00', '09:03', 0, []],
  ['09:00', '08:30', 0, ['clock_skew']],
  ['11:00', '09:00', 2, ['late_sync']],
  ['11:00', '08:00', 2, ['clock_skew']],
]) {
  it(`records ${receivedTime} with flags [${expectedFlags}] for a tap at ${deviceTime} queued ${queuedHours} h`, async () => {
    const { employee } = await createCompany(server);
    server.clock.set(`2026-06-01T${receivedTime}:00Z`);

    const { body: punch } = await sendTap(employee, 'in', {
      deviceTime: `2026-06-01T${deviceTime}:00Z`,
      queuedMs: queuedHours * HOUR_MS,
    });

    assert.equal(punch.inAt, `2026-06-01T${receivedTime}:00.000Z`);
    assert.deepEqual(punch.flags, expectedFlags);
  });
}

it('returns 409 "Already punched in." for a second punch-in', async () => {
  const { employee } = await createCompany(server);
  await sendTap(employee, 'in');

  const response = await sendTap(employee, 'in');

  assert.equal(response.status, 409);
  assert.equal(response.body.error.message, 'Already punched in.');
});

it('returns 409 for a punch-out with no open punch', async () => {
  const { employee } = await createCompany(server);

  assert.equal((await sendTap(employee, 'out')).body.error.code, 'not_punched_in');
});

for (const [ownerName, expectedStatus] of [
  ['manager', 201],
  ['employee', 403],
]) {
  it(`returns ${expectedStatus} to the manager for a tap with the ${ownerName}'s memberId`, async () => {
    const company = await createCompany(server);

    const response = await sendTap(company.manager, 'in', { memberId: company[ownerName].id });

    assert.equal(response.status, expectedStatus);
  });
}

it('returns the same punch for a repeated clientId', async () => {
  const { employee } = await createCompany(server);
  const firstResponse = await sendTap(employee, 'in', { clientId: 'repeated' });

  const secondResponse = await sendTap(employee, 'in', { clientId: 'repeated' });

  assert.deepEqual(secondResponse.body, firstResponse.body);
});

it('opens one punch for simultaneous punch-ins', async () => {
  const { employee } = await createCompany(server);

  const responses = await Promise.all([1, 2, 3].map(() => sendTap(employee, 'in')));

  assert.deepEqual(responses.map(response => response.status).sort(), [201, 409, 409]);
});

async function listConflicts(member) {
  return (await getBody(member.get('/punch-conflicts'))).items;
}

it('stores a delayed punch-in as a conflict when a punch is already open', async () => {
  const { employee, manager } = await createCompany(server);
  await sendTap(employee, 'in');

  const response = await sendDelayedTap(server, employee, 'in', '2026-06-01T08:00:00Z', {
    clientId: 'delayed',
  });

  assert.equal(response.status, 409);
  assert.equal(response.body.error.code, 'tap_conflict');
  assert.equal(response.body.error.message, 'Already punched in.');
  for (const reader of [employee, manager]) {
    const [{ clientId, kind, deviceTime }] = await listConflicts(reader);
    assert.deepEqual([clientId, kind, deviceTime], ['delayed', 'in', '2026-06-01T08:00:00.000Z']);
  }
});

for (const [queuedMs, expectedCount] of [
  [5 * MINUTE_MS, 0],
  [5 * MINUTE_MS + 1, 1],
]) {
  it(`stores ${expectedCount} conflicts for a refused punch-out with queuedMs ${queuedMs}`, async () => {
    const { employee } = await createCompany(server);

    await sendTap(employee, 'out', { queuedMs });

    assert.equal((await listConflicts(employee)).length, expectedCount);
  });
}

it('changes nothing when a conflict is replayed at a time when it would apply', async () => {
  const { employee } = await createCompany(server);
  const tapFields = { clientId: 'repeated', queuedMs: HOUR_MS };
  await sendTap(employee, 'in');
  const firstResponse = await sendTap(employee, 'in', tapFields);
  await sendTap(employee, 'out');

  const secondResponse = await sendTap(employee, 'in', tapFields);

  assert.deepEqual(secondResponse.body, firstResponse.body);
  assert.equal((await listConflicts(employee)).length, 1);
  assert.equal((await getBody(employee.get('/punch-state'))).openPunch, null);
});

it('keeps a punch open when a delayed punch-out predates it', async () => {
  const { employee } = await createCompany(server);
  await sendTap(employee, 'in');

  const response = await sendDelayedTap(server, employee, 'out', '2026-05-31T17:00:00Z');

  assert.equal(response.body.error.code, 'tap_conflict');
  assert.equal((await getBody(employee.get('/punch-state'))).openPunch.status, 'open');
});
