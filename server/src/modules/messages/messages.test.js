import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@hourwell/domain/time';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createOrg } from '../../../testing/factories/company.js';
import { deactivateMember } from '../../../testing/factories/members.js';
import {
  countUnreadMessages,
  listThreads,
  sendAnnouncement,
  sendDirectMessage,
  sendReply,
} from '../../../testing/factories/messages.js';
import { listNotifications } from '../../../testing/factories/notifications.js';
import { listDeliveredEmails } from '../../../testing/deliveredEmails.js';
import { connectSocket } from '../../../testing/socketClient.js';
import { startTestServer } from '../../../testing/testServer.js';
import { waitUntil } from '../../../testing/waitUntil.js';

const server = await startTestServer();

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

      assert.deepEqual(await listThreads(admin, { view }), []);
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
    await deactivateMember(admin, employee);

    await assert.rejects(sendDirectMessage(admin, employee), /gave 409.*recipient_inactive/);
  });

  it('returns 400 for a message to oneself', async () => {
    const { admin } = await createOrg(server);

    await assert.rejects(sendDirectMessage(admin, admin), /gave 400.*self_message/);
  });

  it("tells the recipient's socket", async testContext => {
    const { manager, employee } = await createCompany(server);
    const { topics } = await connectSocket(testContext, server, employee);

    await sendDirectMessage(manager, employee);

    assert.ok(await waitUntil(() => topics.includes('messages')));
  });

  it('keeps one notification, of the latest message', async () => {
    const { manager, employee } = await createCompany(server);
    await sendDirectMessage(manager, employee, 'One');
    await sendDirectMessage(manager, employee, 'Two');

    const bodies = (await listNotifications(employee)).map(item => item.body);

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

    const [message] = (await getBody(admin.get(`/threads/${threadId}/messages`))).items;
    assert.deepEqual(message.readBy, [employee.id]);
    assert.deepEqual((await getBody(admin.get(`/threads/${threadId}/readers`))).items, [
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

      assert.equal(await countUnreadMessages(employee), expectedCount);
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
