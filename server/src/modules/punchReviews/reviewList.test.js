import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany } from '../../../testing/factories/company.js';
import { listNotificationTitles } from '../../../testing/factories/notifications.js';
import {
  createLateSync,
  createPunch,
  getPunch,
  listReviewItems,
  requestCorrection,
  reviewPunch,
  sendDelayedTap,
  sendTap,
} from '../../../testing/factories/punches.js';
import { createPublishedShift } from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';
import { notifyLongSessions } from '../punches/tasks.js';

const server = await startTestServer();

describe('long sessions', () => {
  for (const isClosed of [false, true]) {
    for (const [instant, expectedFlags] of [
      ['2026-06-02T01:00:00Z', []],
      ['2026-06-02T01:00:01Z', ['long_session']],
    ]) {
      it(`lists flags [${expectedFlags}] for a punch ${isClosed ? 'closed' : 'open'} at ${instant}`, async () => {
        const { employee, manager } = await createCompany(server);
        const punch = await getBody(sendTap(employee, 'in'));
        server.clock.set(instant);
        if (isClosed) {
          await sendTap(employee, 'out', { deviceTime: instant });
        }

        assert.deepEqual((await getPunch(manager, punch)).flags, expectedFlags);
        assert.equal((await listReviewItems(manager)).length, expectedFlags.length);
      });
    }
  }

  it('clears the flag when the reviewer keeps the times', async () => {
    const { employee, manager } = await createCompany(server);
    const punch = await createPunch(
      server,
      employee,
      '2026-06-01T06:00:00Z',
      '2026-06-01T23:00:00Z',
    );

    await reviewPunch(manager, punch, 'keep_server_time');

    assert.deepEqual(await listReviewItems(manager), []);
  });

  it('flags a punch again when it closes after a review', async () => {
    const { employee, manager } = await createCompany(server);
    const punch = await getBody(sendTap(employee, 'in'));
    server.clock.set('2026-06-02T02:00:00Z');
    await getBody(reviewPunch(manager, punch, 'keep_server_time'));

    const { flags } = await getBody(
      sendTap(employee, 'out', { deviceTime: '2026-06-02T02:00:00Z' }),
    );

    assert.deepEqual(flags, ['long_session']);
  });

  it('flags an open punch whose clock skew was reviewed earlier', async () => {
    const { employee, manager } = await createCompany(server);
    const punch = await getBody(sendTap(employee, 'in', { deviceTime: '2026-06-01T08:00:00Z' }));
    await getBody(reviewPunch(manager, punch, 'keep_server_time'));

    server.clock.set('2026-06-02T02:00:00Z');

    assert.deepEqual((await getPunch(manager, punch)).flags, ['long_session']);
  });

  it('notifies the manager and the member once', async () => {
    const { employee, manager } = await createCompany(server);
    await sendTap(employee, 'in');

    for (const instant of ['2026-06-02T01:01:00Z', '2026-06-02T02:00:00Z']) {
      server.clock.set(instant);
      await notifyLongSessions(server.context);
    }

    assert.deepEqual(await listNotificationTitles(manager), ['Eve Employee is still punched in']);
    assert.deepEqual(await listNotificationTitles(employee), ['You are still punched in']);
  });
});

describe('GET /punch-reviews', () => {
  it('gives the effect of the device times, after the break of the shift', async () => {
    const { employee, manager } = await createCompany(server);
    await createPublishedShift(manager, employee, { breakMin: 30 });
    await createLateSync(server, employee);

    const [{ hoursEffect }] = await listReviewItems(manager);

    assert.deepEqual(hoursEffect, [{ date: '2026-06-01', hoursBefore: 0, hoursAfter: 7.5 }]);
  });

  it('lists a punch from a device whose clock is decades off', async () => {
    const { employee, manager } = await createCompany(server);
    await sendTap(employee, 'in', { deviceTime: '1970-01-01T00:00:00Z' });
    await sendTap(employee, 'out', { deviceTime: '2199-01-01T00:00:00Z' });

    assert.deepEqual((await listReviewItems(manager))[0].flags, ['clock_skew']);
  });

  it('pages and counts conflicts, punches and requests together, in order of arrival', async () => {
    const { employee, manager } = await createCompany(server);
    await sendDelayedTap(server, employee, 'out', '2026-05-29T17:00:00Z');
    await createLateSync(server, employee);
    await requestCorrection(employee, {
      inAt: '2026-05-28T09:00:00Z',
      outAt: '2026-05-28T17:00:00Z',
    });

    const firstPage = await getBody(manager.get('/punch-reviews', { limit: 2 }));
    const lastPage = await getBody(manager.get('/punch-reviews', { cursor: firstPage.nextCursor }));

    assert.deepEqual(
      [...firstPage.items, ...lastPage.items].map(item => item.type),
      ['conflict', 'punch', 'request'],
    );
    assert.deepEqual(await getBody(manager.get('/punch-reviews/count')), { count: 3 });
  });

  it('lists a pending correction in place of its flagged punch', async () => {
    const { employee, manager } = await createCompany(server);
    await requestCorrection(employee, {
      punchId: (await createLateSync(server, employee)).id,
      isVoid: true,
    });

    assert.deepEqual(
      (await listReviewItems(manager)).map(item => item.type),
      ['request'],
    );
  });

  it("leaves out the reviewer's own punches", async () => {
    const { manager } = await createCompany(server);
    await createLateSync(server, manager);

    assert.deepEqual(await listReviewItems(manager), []);
  });
});
