import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import {
  createOfflinePunch,
  createPunch,
  getPunch,
  listNotificationTitles,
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

/** Monday is worked offline, and synced on Tuesday morning. */
function createLateSync(member) {
  server.clock.set('2026-06-02T08:00:00Z');
  return createOfflinePunch(server, member, '2026-06-01T09:00:00Z', '2026-06-01T17:00:00Z');
}

function acceptLateSyncs(reviewer, punches) {
  return reviewer.post('/punch-reviews/accept-late-syncs', {
    punchIds: punches.map(({ id }) => id),
  });
}

describe('POST /punches/:id/review', () => {
  for (const [resolution, expectedInAt, expectedStatus, expectedTitle] of [
    ['use_device_time', '2026-06-01T09:00:00.000Z', 'corrected', 'Punch accepted'],
    ['keep_server_time', '2026-06-02T08:00:00.000Z', 'closed', 'Punch reviewed'],
  ]) {
    it(`clears the flags and notifies the member for ${resolution}`, async () => {
      const { employee, manager } = await createCompany(server);

      const punch = await getBody(reviewPunch(manager, await createLateSync(employee), resolution));

      assert.deepEqual([punch.inAt, punch.status, punch.flags], [expectedInAt, expectedStatus, []]);
      assert.deepEqual(await listNotificationTitles(employee), [expectedTitle]);
    });
  }

  it('uses the device time at the flagged end only', async () => {
    const { employee, manager } = await createCompany(server);
    await sendTap(employee, 'in', { deviceTime: '2026-06-01T09:03:00Z' });
    server.clock.set('2026-06-01T19:00:00Z');
    const punch = await getBody(sendDelayedTap(server, employee, 'out', '2026-06-01T17:00:00Z'));

    const { inAt, outAt } = await getBody(reviewPunch(manager, punch));

    assert.deepEqual([inAt, outAt], ['2026-06-01T09:00:00.000Z', '2026-06-01T17:00:00.000Z']);
  });

  it('keeps an open punch open', async () => {
    const { employee, manager } = await createCompany(server);
    const punch = await getBody(sendDelayedTap(server, employee, 'in', '2026-06-01T07:00:00Z'));

    const { inAt, status } = await getBody(reviewPunch(manager, punch));

    assert.deepEqual([inAt, status], ['2026-06-01T07:00:00.000Z', 'open']);
  });

  it('returns 409 for a device time in the future', async () => {
    const { employee, manager } = await createCompany(server);
    const punch = await getBody(sendTap(employee, 'in', { deviceTime: '2026-06-01T11:00:00Z' }));

    assert.equal((await reviewPunch(manager, punch)).body.error.code, 'punch_in_future');
  });

  it('applies one of two simultaneous reviews', async () => {
    const { employee, manager, admin } = await createCompany(server);
    const punch = await createLateSync(employee);

    const responses = await Promise.all([reviewPunch(manager, punch), reviewPunch(admin, punch)]);

    assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
  });

  for (const [callerName, createCaller, expectedStatus] of [
    ['the member', ({ employee }) => employee, 403],
    [
      'the manager of another team',
      ({ admin }) => createMember(server, admin, { role: 'manager' }),
      403,
    ],
    ['an HOD outside the team', ({ admin }) => createMember(server, admin, { role: 'hod' }), 403],
    ['another organization', async () => (await createOrg(server)).admin, 404],
  ]) {
    it(`returns ${expectedStatus} to ${callerName}, singly and in bulk`, async () => {
      const company = await createCompany(server);
      const caller = await createCaller(company);
      const punch = await createLateSync(company.employee);

      assert.equal((await reviewPunch(caller, punch)).status, expectedStatus);
      assert.equal((await acceptLateSyncs(caller, [punch])).status, expectedStatus);
    });
  }

  it('records a self-review by the only admin', async () => {
    const { admin } = await createOrg(server);
    const punch = await getBody(reviewPunch(admin, await createLateSync(admin)));

    assert.equal((await getPunch(admin, punch)).history[0].isSelfReviewed, true);
  });

  it('returns 403 for a self-review when there is another admin', async () => {
    const { admin } = await createOrg(server);
    await createMember(server, admin, { role: 'admin' });

    assert.equal((await reviewPunch(admin, await createLateSync(admin))).status, 403);
  });
});

describe('POST /punch-reviews/accept-late-syncs', () => {
  it('accepts oldest first, so the recorded end of a punch does not block the next', async () => {
    const { employee, manager } = await createCompany(server);
    await sendTap(employee, 'in');
    server.clock.set('2026-06-01T18:00:00Z');
    const morning = await getBody(sendDelayedTap(server, employee, 'out', '2026-06-01T12:00:00Z'));
    const afternoon = await createOfflinePunch(
      server,
      employee,
      '2026-06-01T13:00:00Z',
      '2026-06-01T17:00:00Z',
    );

    const result = await getBody(acceptLateSyncs(manager, [afternoon, morning]));

    assert.deepEqual(result, { acceptedCount: 2, skipped: [] });
  });

  it('skips a punch with a clock skew', async () => {
    const { employee, manager } = await createCompany(server);
    const lateSync = await createLateSync(employee);
    const skewedPunch = await getBody(
      sendTap(employee, 'in', { deviceTime: '2026-06-02T07:00:00Z' }),
    );

    const result = await getBody(acceptLateSyncs(manager, [lateSync, skewedPunch]));

    assert.deepEqual(result, {
      acceptedCount: 1,
      skipped: [{ punchId: skewedPunch.id, code: 'single_review_required' }],
    });
  });
});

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
    await createLateSync(employee);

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
    await createLateSync(employee);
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
      punchId: (await createLateSync(employee)).id,
      isVoid: true,
    });

    assert.deepEqual(
      (await listReviewItems(manager)).map(item => item.type),
      ['request'],
    );
  });

  it("leaves out the reviewer's own punches", async () => {
    const { manager } = await createCompany(server);
    await createLateSync(manager);

    assert.deepEqual(await listReviewItems(manager), []);
  });
});
