import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { eq } from 'drizzle-orm';
import { getBody } from '../../../testing/apiClient.js';
import { listDeliveredEmails } from '../../../testing/deliveredEmails.js';
import { createCompany, createOrg } from '../../../testing/factories/company.js';
import { listNotifications } from '../../../testing/factories/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';
import { members } from '../members/tables.js';
import { notifyMembers } from './delivery.js';

const server = await startTestServer();
const { db } = server.context;

function notifyMember(member, title = 'Leave approved') {
  const context = { ...server.context, org: { id: member.orgId } };
  return notifyMembers(context, [member.id], {
    category: 'leave',
    title,
    body: '2 days',
    link: '/leave',
  });
}

async function getUnreadCount(member) {
  return (await getBody(member.get('/notifications/unread-count'))).unreadCount;
}

describe('delivery', () => {
  it('e-mails the body with the URL of the screen', async () => {
    const { admin } = await createOrg(server);

    await notifyMember(admin);

    const { text } = await server.mailer.waitForEmail(admin.email, 'Leave approved');
    assert.equal(text, '2 days\n\nOpen in Hourwell: https://hourwell.example.com/app/leave');
  });

  for (const [category, changes, expected] of [
    ['leave', {}, { emailCount: 1, shouldAlert: true }],
    ['leave', { isEmailEnabled: false }, { emailCount: 0, shouldAlert: true }],
    ['leave', { isAlertEnabled: false }, { emailCount: 1, shouldAlert: false }],
    ['pay', { isEmailEnabled: false, isAlertEnabled: false }, { emailCount: 1, shouldAlert: true }],
  ]) {
    it(`lists a leave notification and obeys ${category}: ${JSON.stringify(changes)}`, async () => {
      const { admin } = await createOrg(server);
      await getBody(admin.patch(`/notifications/preferences/${category}`, changes));

      await notifyMember(admin);

      const [{ shouldAlert }] = await listNotifications(admin);
      const emails = await listDeliveredEmails(server, admin.email, 'Leave approved');
      assert.deepEqual({ emailCount: emails.length, shouldAlert }, expected);
    });
  }

  it('skips a deactivated member', async () => {
    const { employee } = await createCompany(server);
    await db.update(members).set({ status: 'inactive' }).where(eq(members.id, employee.id));

    await notifyMember(employee);

    assert.deepEqual(await listDeliveredEmails(server, employee.email, 'Leave approved'), []);
  });
});

describe('preferences', () => {
  it('keeps one channel when the other changes', async () => {
    const { admin } = await createOrg(server);
    await admin.patch('/notifications/preferences/punches', { isEmailEnabled: false });
    await admin.patch('/notifications/preferences/punches', { isAlertEnabled: false });

    const { items } = await getBody(admin.get('/notifications/preferences'));

    assert.deepEqual(items.slice(0, 2), [
      { category: 'punches', isEmailEnabled: false, isAlertEnabled: false },
      { category: 'leave', isEmailEnabled: true, isAlertEnabled: true },
    ]);
  });

  it('returns 400 for an unknown category', async () => {
    const { admin } = await createOrg(server);

    assert.equal((await admin.patch('/notifications/preferences/weather', {})).status, 400);
  });
});

describe('inbox', () => {
  it('pages from the newest notification', async () => {
    const { admin } = await createOrg(server);
    await notifyMember(admin, 'Older');
    await notifyMember(admin, 'Newer');

    const firstPage = await getBody(admin.get('/notifications', { limit: 1 }));
    const lastPage = await getBody(admin.get('/notifications', { cursor: firstPage.nextCursor }));

    const titles = [...firstPage.items, ...lastPage.items].map(item => item.title);
    assert.deepEqual(titles, ['Newer', 'Older']);
  });

  it('marks one notification as read', async () => {
    const { admin } = await createOrg(server);
    await Promise.all([notifyMember(admin), notifyMember(admin)]);
    const [{ id }] = await listNotifications(admin);

    await admin.post('/notifications/read', { id });

    assert.equal(await getUnreadCount(admin), 1);
  });

  it("marks all of the caller's notifications as read, and nobody else's", async () => {
    const { admin, employee } = await createCompany(server);
    await Promise.all([notifyMember(admin), notifyMember(admin), notifyMember(employee)]);

    await admin.post('/notifications/read');

    assert.deepEqual(await Promise.all([admin, employee].map(getUnreadCount)), [0, 1]);
  });

  it("does not list another member's notifications for an admin", async () => {
    const { admin, employee } = await createCompany(server);

    await notifyMember(employee);

    assert.deepEqual(await listNotifications(admin), []);
  });
});
