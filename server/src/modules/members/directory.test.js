import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany } from '../../../testing/factories/company.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const company = await createCompany(server, { employee: { fullName: 'Zoë Employee' } });

async function listNames(member, path, query) {
  const { items } = await getBody(member.get(path, query));
  return items.map(item => item.fullName);
}

for (const [role, expectedNames] of [
  ['employee', ['Zoë Employee']],
  ['manager', ['Max Manager', 'Zoë Employee']],
  ['admin', ['Ada Admin', 'Max Manager', 'Zoë Employee']],
]) {
  it(`lists the members in the scope of the ${role}`, async () => {
    assert.deepEqual(await listNames(company[role], '/members'), expectedNames);
  });
}

it('shows an employee only the id, name and job title of a colleague', async () => {
  const { items } = await getBody(company.employee.get('/colleagues'));

  assert.deepEqual(items[0], { id: company.admin.id, fullName: 'Ada Admin', jobTitle: '' });
});

it('searches without regard to case and accents', async () => {
  assert.deepEqual(await listNames(company.admin, '/members', { search: 'ZOE' }), ['Zoë Employee']);
});

it('treats SQL wildcards in a search as text', async () => {
  assert.deepEqual(await listNames(company.admin, '/members', { search: '%' }), []);
});

it('continues a list from nextCursor', async () => {
  const { nextCursor: cursor } = await getBody(company.admin.get('/members', { limit: 2 }));

  assert.deepEqual(await listNames(company.admin, '/members', { cursor }), ['Zoë Employee']);
});

for (const [name, content] of [
  ['too few values', 'Ada'],
  ['a value of the wrong type', 'Ada\0not-an-id'],
]) {
  it(`returns 400 for a cursor with ${name}`, async () => {
    const cursor = Buffer.from(content).toString('base64url');

    assert.equal((await company.admin.get('/members', { cursor })).status, 400);
  });
}
