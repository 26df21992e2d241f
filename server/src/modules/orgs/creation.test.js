import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createOrg } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

it('makes the creator the admin of the new organization', async () => {
  const { org, admin } = await createOrg(server);

  const { member } = (await admin.get('/me')).body;

  assert.deepEqual([member.orgId, member.role, member.status], [org.id, 'admin', 'active']);
});

for (const [field, value] of [
  ['name', ' '],
  ['timezone', 'Mars/Olympus'],
  ['timezone', '+05:00'],
  ['currency', 'dollars'],
  ['weekStart', 7],
]) {
  it(`returns 400 naming ${field} when it is "${value}"`, async () => {
    await assert.rejects(createOrg(server, { [field]: value }), new RegExp(`400.*"${field}: `));
  });
}
