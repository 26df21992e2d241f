import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createMember, createOrg } from '../../../testing/factories/company.js';
import { connectSocket } from '../../../testing/socketClient.js';
import { startTestServer } from '../../../testing/testServer.js';
import { waitUntil } from '../../../testing/waitUntil.js';

const server = await startTestServer();

async function createTeamFixture() {
  const { admin } = await createOrg(server);
  const manager = await createMember(server, admin, { fullName: 'Max Manager', role: 'manager' });
  const team = await getBody(admin.post('/teams', { name: 'Sales', managerId: manager.id }));
  const employee = await createMember(server, admin, { teamId: team.id });
  return { admin, manager, employee, teamPath: `/teams/${team.id}` };
}

it("lists one manager's teams with the manager's name and the member count", async () => {
  const { admin, manager } = await createTeamFixture();
  await getBody(admin.post('/teams', { name: 'Support' }));

  const { items } = await getBody(manager.get('/teams', { managerId: manager.id }));

  const rows = items.map(team => [team.name, team.managerName, team.memberCount]);
  assert.deepEqual(rows, [['Sales', 'Max Manager', 1]]);
});

it('renames a team and keeps its manager', async () => {
  const { admin, manager, teamPath } = await createTeamFixture();

  const { name, managerId } = await getBody(admin.patch(teamPath, { name: 'Field sales' }));

  assert.deepEqual({ name, managerId }, { name: 'Field sales', managerId: manager.id });
});

it('refuses a name that is in use, in any letter case', async () => {
  const { admin, teamPath } = await createTeamFixture();
  await getBody(admin.post('/teams', { name: 'Support' }));

  assert.equal((await admin.post('/teams', { name: 'SALES' })).body.error.code, 'name_taken');
  assert.equal((await admin.patch(teamPath, { name: 'support' })).body.error.code, 'name_taken');
});

it("moves access to a team's new manager, and sends the old one an event", async testContext => {
  const { admin, manager, employee, teamPath } = await createTeamFixture();
  const newManager = await createMember(server, admin, { role: 'manager' });
  const { topics } = await connectSocket(testContext, server, manager);

  await getBody(admin.patch(teamPath, { managerId: newManager.id }));

  await waitUntil(() => topics.includes('members'));
  assert.equal((await manager.get(`/members/${employee.id}`)).status, 403);
  assert.equal((await newManager.get(`/members/${employee.id}`)).status, 200);
});

it('keeps the members of a deleted team', async () => {
  const { admin, employee, teamPath } = await createTeamFixture();

  await getBody(admin.delete(teamPath));

  assert.equal((await getBody(employee.get('/me'))).member.teamId, null);
  assert.deepEqual((await getBody(admin.get('/teams'))).items, []);
});

it('returns 403 for every write by a manager', async () => {
  const { manager, teamPath } = await createTeamFixture();

  assert.equal((await manager.post('/teams', { name: 'Support' })).status, 403);
  assert.equal((await manager.patch(teamPath, { name: 'Support' })).status, 403);
  assert.equal((await manager.delete(teamPath)).status, 403);
});

it('returns 404 for a team or a manager of another organization', async () => {
  const { manager, teamPath } = await createTeamFixture();
  const { admin } = await createOrg(server);

  assert.equal((await admin.post('/teams', { name: 'Sales', managerId: manager.id })).status, 404);
  assert.equal((await admin.patch(teamPath, { name: 'Support' })).status, 404);
  assert.equal((await admin.delete(teamPath)).status, 404);
});
