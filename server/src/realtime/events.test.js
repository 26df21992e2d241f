import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createCompany, createMember } from '../../testing/factories/company.js';
import { createLeaveType } from '../../testing/factories/leave.js';
import { sendTap } from '../../testing/factories/punches.js';
import { connectSocket } from '../../testing/socketClient.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

const server = await startTestServer();

for (const role of ['employee', 'manager', 'admin']) {
  it(`tells the ${role} about the employee's punch`, async t => {
    const company = await createCompany(server);
    const { topics } = await connectSocket(t, server, company[role]);

    await sendTap(company.employee, 'in');

    assert.ok(await waitUntil(() => topics.includes('punches')));
  });
}

it('does not tell another manager about the punch', async t => {
  const { admin, employee } = await createCompany(server);
  const otherManager = await createMember(server, admin, { role: 'manager' });
  const { topics } = await connectSocket(t, server, otherManager);

  await sendTap(employee, 'in');
  // This later event reaches everyone, so its arrival bounds the wait.
  await createLeaveType(admin);
  await waitUntil(() => topics.includes('leaveTypes'));

  assert.equal(topics.includes('punches'), false);
});

it('refuses a socket with an unknown token', async t => {
  await assert.rejects(connectSocket(t, server, { token: 'unknown' }), { message: 'unauthorized' });
});

it('closes the socket at sign-out', async t => {
  const { employee } = await createCompany(server);
  const { socket } = await connectSocket(t, server, employee);

  await employee.post('/auth/logout');

  assert.ok(await waitUntil(() => socket.disconnected));
});
