import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eq } from 'drizzle-orm';
import { getBody } from '../../../testing/apiClient.js';
import { createMember, createOrg } from '../../../testing/factories/company.js';
import { createLeaveFixture, decideLeave, requestLeave } from '../../../testing/factories/leave.js';
import {
  createPendingFixture,
  getLeaveDetail,
  grantDays,
  listLeaveNotifications,
} from '../../../testing/factories/leaveRequests.js';
import { createTeam } from '../../../testing/factories/members.js';
import { startTestServer } from '../../../testing/testServer.js';
import { members } from './tables.js';

const server = await startTestServer();
const { db } = server.context;

function updateMember(member, fields) {
  return db.update(members).set(fields).where(eq(members.id, member.id));
}

/** The employee, who has a pending request, reports to Max and is in a team that Tia manages. */
async function createTeamFixture() {
  const fixture = await createPendingFixture(server);
  const teamManager = await createMember(server, fixture.admin, {
    fullName: 'Tia Team',
    role: 'manager',
  });
  const team = await createTeam(fixture.admin, { managerId: teamManager.id });
  await updateMember(fixture.employee, { teamId: team.id });
  return { ...fixture, team, teamManager };
}

async function listApproverNames({ admin, request }) {
  return (await getLeaveDetail(admin, request)).approvers.map(approver => approver.fullName);
}

async function requestOwnLeave(fixture, member, fields) {
  await grantDays(fixture, member);
  return getBody(requestLeave(member, fixture.leaveType, fields));
}

it('asks the member’s manager before the team’s manager', async () => {
  const fixture = await createTeamFixture();

  assert.deepEqual(await listApproverNames(fixture), ['Max Manager']);
  assert.equal((await decideLeave(fixture.teamManager, fixture.request)).status, 403);
});

for (const [name, memberKey, fields, expectedName] of [
  ['the member has no manager', 'employee', { managerId: null }, 'Tia Team'],
  ['the manager is deactivated', 'manager', { status: 'inactive' }, 'Tia Team'],
  ['the manager has the employee role', 'manager', { role: 'employee' }, 'Tia Team'],
  ['the member has no manager or team', 'employee', { managerId: null, teamId: null }, 'Ada Admin'],
]) {
  it(`asks ${expectedName} when ${name}`, async () => {
    const fixture = await createTeamFixture();

    await updateMember(fixture[memberKey], fields);

    assert.deepEqual(await listApproverNames(fixture), [expectedName]);
  });
}

it('asks the admins for a member who manages their own team', async () => {
  const { teamManager, ...fixture } = await createTeamFixture();
  await updateMember(teamManager, { teamId: fixture.team.id });

  const request = await requestOwnLeave(fixture, teamManager);

  assert.deepEqual(await listApproverNames({ ...fixture, request }), ['Ada Admin']);
  assert.equal((await decideLeave(teamManager, request)).status, 403);
});

it('reroutes a pending request after a transfer', async () => {
  const { employee, manager, teamManager, request } = await createTeamFixture();

  await updateMember(employee, { managerId: teamManager.id });

  assert.equal((await decideLeave(manager, request)).status, 403);
  assert.equal((await decideLeave(teamManager, request)).status, 200);
});

for (const [role, expectedStatus] of [
  ['employee', 403],
  ['manager', 403],
  ['hod', 403],
  ['admin', 200],
]) {
  it(`returns ${expectedStatus} for a decision by role ${role} without being the approver`, async () => {
    const { admin, request } = await createPendingFixture(server);
    const colleague = await createMember(server, admin, { role });

    assert.equal((await decideLeave(colleague, request)).status, expectedStatus);
  });
}

it('returns 404 for a decision by an admin of another organization', async () => {
  const { request } = await createPendingFixture(server);
  const { admin } = await createOrg(server);

  assert.equal((await decideLeave(admin, request)).status, 404);
});

for (const [name, startDate, expectedCount] of [
  ['notifies the admins while the approver is on leave', '2026-06-01', 1],
  ['does not notify the admins before the approver’s leave starts', '2026-06-02', 0],
]) {
  it(name, async () => {
    const fixture = await createLeaveFixture(server);
    const { admin, employee, manager, leaveType } = fixture;
    await decideLeave(admin, await requestOwnLeave(fixture, manager, { startDate }));

    const request = await getBody(requestLeave(employee, leaveType));

    assert.equal((await listLeaveNotifications(manager, request)).length, 1);
    assert.equal((await listLeaveNotifications(admin, request)).length, expectedCount);
  });
}

it('lets the only admin decide their own request, and records that', async () => {
  const fixture = await createLeaveFixture(server);
  const request = await requestOwnLeave(fixture, fixture.admin);

  await decideLeave(fixture.admin, request);

  const { timeline } = await getLeaveDetail(fixture.admin, request);
  assert.equal(timeline.at(-1).isSelfDecision, true);
});

for (const [name, addAuthority] of [
  ['another admin is active', ({ admin }) => createMember(server, admin, { role: 'admin' })],
  ['they have a manager', ({ admin, manager }) => updateMember(admin, { managerId: manager.id })],
]) {
  it(`returns 403 for an admin’s own request when ${name}`, async () => {
    const fixture = await createLeaveFixture(server);
    const request = await requestOwnLeave(fixture, fixture.admin);
    await addAuthority(fixture);

    assert.equal((await decideLeave(fixture.admin, request)).status, 403);
  });
}
