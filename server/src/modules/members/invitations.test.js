import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createEmail, createOrg } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

function inviteMember(admin, memberFields) {
  return admin.post('/members', { email: createEmail(), fullName: 'Ivy Invited', ...memberFields });
}

it('e-mails the invited member the address of the app', async () => {
  const { admin } = await createOrg(server, { name: 'Acme' });

  const { body: member } = await inviteMember(admin);

  const email = await server.mailer.waitForEmail(member.email, 'Join Acme');
  assert.match(email.text, /https:\/\/hourwell\.example\.com\/app\//);
});

it('returns 409 for an address that is already a member, in any letter case', async () => {
  const { admin } = await createOrg(server);

  const response = await inviteMember(admin, { email: admin.email.toUpperCase() });

  assert.equal(response.status, 409);
  assert.equal(response.body.error.code, 'email_taken');
});

it('returns 404 for a managerId of another organization', async () => {
  const { admin } = await createOrg(server);
  const { admin: foreignAdmin } = await createOrg(server);

  assert.equal((await inviteMember(admin, { managerId: foreignAdmin.id })).status, 404);
});

it('stores only the last 4 characters of a bank reference', async () => {
  const { admin } = await createOrg(server);

  const response = await inviteMember(admin, { bankRefMasked: 'DE89 3704 0044 0532 0130 00' });

  assert.equal(response.body.bankRefMasked, '•••• 3000');
});
