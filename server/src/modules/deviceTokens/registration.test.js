import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eq } from 'drizzle-orm';
import { createCompany } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';
import { deviceTokens } from './tables.js';

const server = await startTestServer();

function registerToken(member, token) {
  return member.post('/device-tokens', { token, platform: 'ios' });
}

function listTokens(org) {
  return server.context.db
    .select({ memberId: deviceTokens.memberId, token: deviceTokens.token })
    .from(deviceTokens)
    .where(eq(deviceTokens.orgId, org.id));
}

it('keeps only the latest token of a session', async () => {
  const { org, employee } = await createCompany(server);
  await registerToken(employee, 'first');

  const response = await registerToken(employee, 'second');

  assert.equal(response.status, 204);
  assert.deepEqual(await listTokens(org), [{ memberId: employee.id, token: 'second' }]);
});

it('moves a token to the member who signed in on the device last', async () => {
  const { org, employee, manager } = await createCompany(server);
  await registerToken(employee, 'shared');

  await registerToken(manager, 'shared');

  assert.deepEqual(await listTokens(org), [{ memberId: manager.id, token: 'shared' }]);
});

it('removes only the token of the session that signs out', async () => {
  const { org, employee, manager } = await createCompany(server);
  await registerToken(employee, 'employee');
  await registerToken(manager, 'manager');

  await employee.post('/auth/logout');

  assert.deepEqual(await listTokens(org), [{ memberId: manager.id, token: 'manager' }]);
});

for (const [description, token] of [
  ['is empty', ' '],
  ['has 513 characters', 'x'.repeat(513)],
]) {
  it(`returns 400 when the token ${description}`, async () => {
    const { employee } = await createCompany(server);

    assert.equal((await registerToken(employee, token)).status, 400);
  });
}
