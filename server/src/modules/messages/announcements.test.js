import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '@hourwell/domain/time';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import { createTeam } from '../../../testing/factories/members.js';
import {
  countUnreadMessages,
  listThreads,
  sendAnnouncement,
  sendReply,
} from '../../../testing/factories/messages.js';
import { listNotificationTitles } from '../../../testing/factories/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

describe('announcements', () => {
  for (const [role, audience, expectedStatus] of [
    ['employee', 'all', 403],
    ['employee', 'team', 403],
    ['manager', 'all', 403],
    ['hod', 'all', 201],
    ['admin', 'all', 201],
  ]) {
    it(`returns ${expectedStatus} when the ${role} announces to "${audience}"`, async () => {
      const { admin } = await createOrg(server);
      const sender = await createMember(server, admin, { role });

      const response = await sender.post('/messages', { audience, body: 'Fire drill' });

      assert.equal(response.status, expectedStatus);
    });
  }

  it('returns 403 when a manager announces to a team of someone else', async () => {
    const { admin, manager } = await createCompany(server);
    const team = await createTeam(admin);

    await assert.rejects(
      sendAnnouncement(manager, { audience: 'team', targetId: team.id }),
      /gave 403/,
    );
  });

  it('returns 409 when no team is named and nobody reports to the sender', async () => {
    const { admin } = await createOrg(server);

    await assert.rejects(sendAnnouncement(admin, { audience: 'team' }), /gave 409.*no_reports/);
  });

  it('returns 404 for a team of another organization', async () => {
    const { admin } = await createOrg(server);
    const team = await createTeam((await createOrg(server)).admin);

    await assert.rejects(
      sendAnnouncement(admin, { audience: 'team', targetId: team.id }),
      /gave 404/,
    );
  });

  it('reaches the members and the manager of the team, and nobody else', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const team = await createTeam(admin, { managerId: manager.id });
    const teamMember = await createMember(server, admin, { teamId: team.id });

    await sendAnnouncement(admin, { audience: 'team', targetId: team.id });

    const people = [teamMember, manager, employee];
    const title = 'Announcement from Ada Admin';
    assert.deepEqual(await Promise.all(people.map(countUnreadMessages)), [1, 1, 0]);
    assert.deepEqual(await Promise.all(people.map(listNotificationTitles)), [[title], [title], []]);
  });

  it("reaches the sender's reports when no team is named", async () => {
    const { admin, manager, employee } = await createCompany(server);

    await sendAnnouncement(manager, { audience: 'team' });

    assert.deepEqual(await Promise.all([employee, admin].map(countUnreadMessages)), [1, 0]);
    assert.deepEqual(await listNotificationTitles(employee), ['Announcement from Max Manager']);
  });

  for (const [role, expectedStatus, expectedCount] of [
    ['employee', 403, 0],
    ['manager', 403, 0],
    ['hod', 200, 1],
    ['admin', 200, 1],
  ]) {
    it(`returns ${expectedStatus} for a team's announcement to an outside ${role}`, async () => {
      const { admin, manager } = await createCompany(server);
      const reader = await createMember(server, admin, { role });
      const { threadId } = await sendAnnouncement(manager, { audience: 'team' });

      assert.equal((await reader.get(`/threads/${threadId}`)).status, expectedStatus);
      assert.equal((await listThreads(reader, { view: 'teams' })).length, expectedCount);
    });
  }

  it('lists a reply as the latest message for the whole audience', async () => {
    const { admin, manager, employee } = await createCompany(server);

    await sendReply(employee, await sendAnnouncement(admin, { body: 'Fire drill' }), 'When?');

    const [thread] = await listThreads(manager);
    assert.deepEqual([thread.excerpt, thread.latestMessage.body], ['Fire drill', 'When?']);
  });

  it('notifies only the author and those who replied about replies', async () => {
    const { admin, manager, employee } = await createCompany(server);
    const announcement = await sendAnnouncement(admin);

    await sendReply(employee, announcement);
    await sendReply(admin, announcement);

    assert.deepEqual(await Promise.all([admin, employee, manager].map(listNotificationTitles)), [
      ['Reply from Eve Employee'],
      ['Reply from Ada Admin'],
      ['Announcement from Ada Admin'],
    ]);
  });

  it('lists an earlier announcement as read for a new member', async () => {
    const { admin } = await createOrg(server);
    await sendAnnouncement(admin);
    server.clock.advance(DAY_MS);

    const [thread] = await listThreads(await createMember(server, admin));

    assert.equal(thread.unreadCount, 0);
  });
});
