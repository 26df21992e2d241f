import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR_MS } from '@hourwell/domain/time';
import { createCompany } from '../../../testing/factories/company.js';
import { sendTap } from '../../../testing/factories/punches.js';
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
