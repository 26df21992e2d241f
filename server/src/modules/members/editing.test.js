import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient, getBody } from '../../../testing/apiClient.js';
import {
  createCompany,
  createEmail,
  createMember,
  createOrg,
} from '../../../testing/factories/company.js';
import { createApprovedFixture, getLeaveDetail } from '../../../testing/factories/leaveRequests.js';
import { connectSocket } from '../../../testing/socketClient.js';
import { startTestServer } from '../../../testing/testServer.js';
import { waitUntil } from '../../../testing/waitUntil.js';
import { runTransaction } from '../../db/transaction.js';
import { applyMemberChanges } from './changes.js';
import { lockMembers } from './lookup.js';

const server = await startTestServer();

function updateMember(actor, member, fields) {
  return actor.patch(`/members/${member.id}`, fields);
}

describe('editing a member', () => {
  it('stores the given fields and keeps the others', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const fields = { workingWeekdays: [0, 6], hoursPerDay: 7.5, benefits: ['Gym, "Plus"'] };

    const member = await getBody(updateMember(admin, employee, fields));

    assert.deepEqual(member, {
      ...member,
      ...fields,
      fullName: 'Eve Employee',
      managerId: manager.id,
    });
  });

  it('returns the unchanged member for an empty body', async () => {
    const { admin } = await createOrg(server);

    assert.equal((await getBody(updateMember(admin, admin, {}))).fullName, 'Ada Admin');
  });

  it('gives each member of a batch only their own changes', async () => {
    const { org, admin, manager, employee } = await createCompany(server);

    const updatedMembers = await runTransaction(
      { ...server.context, org, actor: admin },
      async context => {
        const lockedMembers = await lockMembers(context, [admin.id, manager.id, employee.id]);
        const fieldSets = [{ role: 'admin' }, { jobTitle: 'Lead' }, { hourlyRate: 21 }];
        const changes = lockedMembers.map((member, index) => ({
          member,
          fields: fieldSets[index],
        }));
        return applyMemberChanges(context, changes);
      },
    );

    assert.deepEqual(
      updatedMembers.map(({ id, jobTitle, hourlyRate }) => [id, jobTitle, hourlyRate]),
      [
        [manager.id, 'Lead', null],
        [employee.id, '', 21],
      ],
    );
  });

  for (const role of ['employee', 'manager', 'hod']) {
    it(`returns 403 to the role ${role}`, async () => {
      const { admin } = await createOrg(server);
      const member = await createMember(server, admin, { role });

      assert.equal((await updateMember(member, member, { role: 'admin' })).status, 403);
    });
  }

  it('returns 404 for a member, a manager or a team of another organization', async () => {
    const { admin } = await createOrg(server);
    const { admin: foreignAdmin } = await createOrg(server);
    const foreignTeam = await getBody(foreignAdmin.post('/teams', { name: 'Sales' }));

    assert.equal((await updateMember(admin, foreignAdmin, { jobTitle: 'Lead' })).status, 404);
    assert.equal((await updateMember(admin, admin, { managerId: foreignAdmin.id })).status, 404);
    assert.equal((await updateMember(admin, admin, { teamId: foreignTeam.id })).status, 404);
  });

  it('refuses a member as their own manager', async () => {
    const { admin } = await createOrg(server);

    const response = await updateMember(admin, admin, { managerId: admin.id });

    assert.equal(response.body.error.code, 'own_manager');
  });

  for (const [name, fields, expectedDate] of [
    ['a changed rate', { hourlyRate: 21 }, '2026-06-01'],
    ['a changed pay type', { payType: 'salaried' }, '2026-06-01'],
    ['an unchanged rate', { hourlyRate: 20, jobTitle: 'Lead' }, null],
    ['a rate that was unset', { taxRatePct: 10 }, null],
  ]) {
    it(`has payChangeDate ${expectedDate} after ${name}`, async () => {
      const { admin } = await createOrg(server);
      const member = await createMember(server, admin, { hourlyRate: 20 });

      assert.equal(
        (await getBody(updateMember(admin, member, fields))).payChangeDate,
        expectedDate,
      );
    });
  }

  it('recounts upcoming leave when the working weekdays change', async () => {
    const { admin, employee, request } = await createApprovedFixture(server);

    await getBody(updateMember(admin, employee, { workingWeekdays: [2, 3, 4] }));

    assert.equal((await getLeaveDetail(employee, request)).days, 1);
  });

  it('moves access to the new manager, and sends both managers an event', async testContext => {
    const { admin, manager, employee } = await createCompany(server);
    const newManager = await createMember(server, admin, { role: 'manager' });
    const connections = [
      await connectSocket(testContext, server, manager),
      await connectSocket(testContext, server, newManager),
    ];

    await getBody(updateMember(admin, employee, { managerId: newManager.id }));

    await waitUntil(() => connections.every(({ topics }) => topics.includes('leaveRequests')));
    assert.equal((await manager.get(`/members/${employee.id}`)).status, 403);
    assert.equal((await newManager.get(`/members/${employee.id}`)).status, 200);
  });

  it('applies a role change to open sockets and to the next request', async testContext => {
    const { admin, manager, employee } = await createCompany(server);
    const { socket } = await connectSocket(testContext, server, manager);

    await getBody(updateMember(admin, manager, { role: 'employee' }));

    await waitUntil(() => socket.disconnected);
    assert.equal((await manager.get(`/members/${employee.id}`)).status, 403);
  });

  it('revokes the tokens and invites the new address when the e-mail changes', async () => {
    const { admin, employee } = await createCompany(server);
    const email = createEmail();

    const { status } = await getBody(updateMember(admin, employee, { email }));

    assert.equal(status, 'invited');
    assert.equal((await employee.get('/me')).status, 401);
    await server.mailer.waitForEmail(email, 'Join Acme');
    const client = createApiClient(server.url, await server.createToken(email));
    assert.equal((await client.post('/auth/membership', { memberId: employee.id })).status, 200);
  });

  it('keeps the tokens when the e-mail differs only in case and spaces', async () => {
    const { admin, employee } = await createCompany(server);

    await getBody(updateMember(admin, employee, { email: ` ${employee.email.toUpperCase()} ` }));

    assert.equal((await employee.get('/me')).status, 200);
  });

  it("refuses another member's e-mail", async () => {
    const { admin, manager, employee } = await createCompany(server);

    const response = await updateMember(admin, employee, { email: manager.email });

    assert.equal(response.body.error.code, 'email_taken');
  });
});

describe('the last active admin', () => {
  const demoteSelf = admin => updateMember(admin, admin, { role: 'manager' });
  const deactivateSelf = admin => admin.post(`/members/${admin.id}/deactivate`);

  for (const [name, sendRequest] of [
    ['demoted', demoteSelf],
    ['deactivated', deactivateSelf],
    [
      'moved to an unverified address',
      admin => updateMember(admin, admin, { email: createEmail() }),
    ],
  ]) {
    it(`cannot be ${name} while the only other admin is invited`, async () => {
      const { admin } = await createOrg(server);
      await getBody(
        admin.post('/members', { email: createEmail(), fullName: 'Ivy', role: 'admin' }),
      );

      const response = await sendRequest(admin);

      assert.equal(response.body.error.code, 'last_admin');
      assert.equal((await getBody(admin.get('/me'))).member.role, 'admin');
    });
  }

  it('remains when all admins are demoted or deactivated simultaneously', async () => {
    const { admin } = await createOrg(server);
    const otherAdmins = await Promise.all(
      Array.from({ length: 5 }, () => createMember(server, admin, { role: 'admin' })),
    );

    const responses = await Promise.all([deactivateSelf(admin), ...otherAdmins.map(demoteSelf)]);

    const statuses = responses.map(response => response.status).sort();
    assert.deepEqual(statuses, [200, 200, 200, 200, 200, 409]);
  });
});
