import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, HOUR_MS } from '@hourwell/domain/time';
import { eq } from 'drizzle-orm';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import {
  sendAnnouncement,
  sendDirectMessage,
  sendReply,
} from '../../../testing/factories/messages.js';
import { listDeliveredEmails } from '../../../testing/deliveredEmails.js';
import { connectSocket } from '../../../testing/socketClient.js';
import { startTestServer } from '../../../testing/testServer.js';
import { waitUntil } from '../../../testing/waitUntil.js';
import { members, teams } from '../members/tables.js';

const server = await startTestServer();
const { db } = server.context;

async function listItems(member, path, query) {
  return (await getBody(member.get(path, query))).items;
}

async function getUnreadCount(member) {
  return (await getBody(member.get('/messages/unread-count'))).unreadCount;
}

async function listNotificationTitles(member) {
  return (await listItems(member, '/notifications')).map(item => item.title);
}

async function createTeam({ orgId }, fields) {
  const [team] = await db
    .insert(teams)
    .values({ orgId, name: 'Dock', ...fields })
    .returning();
  return team;
}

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
    assert.deepEqual(await Promise.all(people.map(getUnreadCount)), [1, 1, 0]);
    assert.deepEqual(await Promise.all(people.map(listNotificationTitles)), [[title], [title], []]);
  });

  it("reaches the sender's reports when no team is named", async () => {
    const { admin, manager, employee } = await createCompany(server);

    await sendAnnouncement(manager, { audience: 'team' });

    assert.deepEqual(await Promise.all([employee, admin].map(getUnreadCount)), [1, 0]);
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
      assert.equal((await listItems(reader, '/messages', { view: 'teams' })).length, expectedCount);
    });
  }

  it('lists a reply as the latest message for the whole audience', async () => {
    const { admin, manager, employee } = await createCompany(server);

    await sendReply(employee, await sendAnnouncement(admin, { body: 'Fire drill' }), 'When?');

    const [thread] = await listItems(manager, '/messages');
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

    const [thread] = await listItems(await createMember(server, admin), '/messages');

    assert.equal(thread.unreadCount, 0);
  });
});

describe('direct threads', () => {
  it('keeps simultaneous first messages of two members in one thread', async () => {
    const { manager, employee } = await createCompany(server);

    const [first, second] = await Promise.all([
      sendDirectMessage(employee, manager),
      sendDirectMessage(manager, employee),
    ]);

    assert.equal(first.threadId, second.threadId);
    assert.deepEqual([first.targetId, second.targetId], [manager.id, employee.id]);
  });

  for (const [method, suffix] of [
    ['get', ''],
    ['get', '/messages'],
    ['get', '/readers'],
    ['post', '/messages'],
    ['post', '/read'],
  ]) {
    it(`returns 403 to an admin for ${method} /threads/:id${suffix}`, async () => {
      const { admin, manager, employee } = await createCompany(server);
      const { threadId } = await sendDirectMessage(employee, manager);

      const response = await admin[method](`/threads/${threadId}${suffix}`, { body: 'Hello' });

      assert.equal(response.status, 403);
    });
  }

  for (const view of ['inbox', 'teams']) {
    it(`leaves the thread out of an admin's "${view}" view`, async () => {
      const { admin, manager, employee } = await createCompany(server);
      await sendDirectMessage(employee, manager);

      assert.deepEqual(await listItems(admin, '/messages', { view }), []);
    });
  }

  it('returns 404 for a thread or a member of another organization', async () => {
    const { manager, employee } = await createCompany(server);
    const { admin: outsider } = await createOrg(server);
    const message = await sendDirectMessage(employee, manager);

    await assert.rejects(sendReply(outsider, message), /gave 404/);
    await assert.rejects(sendDirectMessage(outsider, employee), /gave 404/);
  });

  it('returns 409 for a deactivated recipient', async () => {
    const { admin, employee } = await createCompany(server);
    await db.update(members).set({ status: 'inactive' }).where(eq(members.id, employee.id));

    await assert.rejects(sendDirectMessage(admin, employee), /gave 409.*recipient_inactive/);
  });

  it('returns 400 for a message to oneself', async () => {
    const { admin } = await createOrg(server);

    await assert.rejects(sendDirectMessage(admin, admin), /gave 400.*self_message/);
  });

  it("tells the recipient's socket", async t => {
    const { manager, employee } = await createCompany(server);
    const { topics } = await connectSocket(t, server, employee);

    await sendDirectMessage(manager, employee);

    assert.ok(await waitUntil(() => topics.includes('messages')));
  });

  it('keeps one notification, of the latest message', async () => {
    const { manager, employee } = await createCompany(server);
    await sendDirectMessage(manager, employee, 'One');
    await sendDirectMessage(manager, employee, 'Two');

    const bodies = (await listItems(employee, '/notifications')).map(item => item.body);

    assert.deepEqual(bodies, ['Two']);
  });

  it('sends no further e-mail until the thread is read', async () => {
    const { manager, employee } = await createCompany(server);
    const { threadId } = await sendDirectMessage(manager, employee, 'One');
    server.clock.advance(HOUR_MS);
    await sendDirectMessage(manager, employee, 'Two');
    await employee.post(`/threads/${threadId}/read`);
    await sendDirectMessage(manager, employee, 'Three');

    const emails = await listDeliveredEmails(server, employee.email, 'Message from');

    assert.deepEqual(emails.map(({ text }) => text.split('\n')[0]).sort(), ['One', 'Three']);
  });
});

describe('read state', () => {
  it('records who has read an announcement', async () => {
    const { admin, employee } = await createCompany(server);
    const { threadId } = await sendAnnouncement(admin);

    await employee.post(`/threads/${threadId}/read`);

    const [message] = await listItems(admin, `/threads/${threadId}/messages`);
    assert.deepEqual(message.readBy, [employee.id]);
    assert.deepEqual(await listItems(admin, `/threads/${threadId}/readers`), [
      { id: employee.id, fullName: 'Eve Employee', jobTitle: '' },
    ]);
  });

  for (const [sequenceNumbers, expectedCount] of [
    [[1], 1],
    [[2, 1], 0],
    [[99], 0],
  ]) {
    it(`leaves ${expectedCount} of 2 unread after reading up to ${sequenceNumbers.join(', then ')}`, async () => {
      const { manager, employee } = await createCompany(server);
      await sendDirectMessage(manager, employee);
      const { threadId } = await sendDirectMessage(manager, employee);

      for (const sequenceNumber of sequenceNumbers) {
        await employee.post(`/threads/${threadId}/read`, { sequenceNumber });
      }

      assert.equal(await getUnreadCount(employee), expectedCount);
    });
  }

  it('marks the notification of that thread alone as read', async () => {
    const { admin, manager, employee } = await createCompany(server);
    await sendAnnouncement(admin);
    const { threadId } = await sendDirectMessage(manager, employee);

    await employee.post(`/threads/${threadId}/read`);

    assert.equal((await employee.get('/notifications/unread-count')).body.unreadCount, 1);
  });
});

for (const [description, fields, expectedField] of [
  ['a blank body', { body: ' ' }, 'body'],
  ['a body of 10,001 characters', { body: 'a'.repeat(10_001) }, 'body'],
  ['a direct message without a recipient', { audience: 'direct' }, 'targetId'],
]) {
  it(`returns 400 for ${description}`, async () => {
    const { admin } = await createOrg(server);

    await assert.rejects(
      sendAnnouncement(admin, fields),
      new RegExp(`gave 400.*"${expectedField}: `),
    );
  });
}
