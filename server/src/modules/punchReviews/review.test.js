import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { SECOND_MS } from '@hourwell/domain/time';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import { listNotificationTitles } from '../../../testing/factories/notifications.js';
import {
  createLateSync,
  createOfflinePunch,
  getPunch,
  reviewPunch,
  sendDelayedTap,
  sendTap,
} from '../../../testing/factories/punches.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

/** The employee punches in online at 09:00. The other three taps all arrive at 18:00. */
async function createSplitDayFixture() {
  const company = await createCompany(server);
  const { employee } = company;
  await sendTap(employee, 'in');
  server.clock.set('2026-06-01T18:00:00Z');
  const morning = await getBody(sendDelayedTap(server, employee, 'out', '2026-06-01T12:00:00Z'));
  const afternoon = await createOfflinePunch(
    server,
    employee,
    '2026-06-01T13:00:00Z',
    '2026-06-01T17:00:00Z',
  );
  return { ...company, morning, afternoon };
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

      const punch = await getBody(
        reviewPunch(manager, await createLateSync(server, employee), resolution),
      );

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

  it('accepts a punch that only the time of receipt of an earlier late sync covers', async () => {
    const { manager, afternoon } = await createSplitDayFixture();

    assert.equal((await reviewPunch(manager, afternoon)).status, 200);
  });

  it('accepts an open punch that was synced just after an earlier offline day', async () => {
    const { employee, manager } = await createCompany(server);
    await sendDelayedTap(server, employee, 'in', '2026-05-31T09:00:00Z');
    server.clock.advance(SECOND_MS);
    await sendDelayedTap(server, employee, 'out', '2026-05-31T17:00:00Z');
    const punch = await getBody(sendDelayedTap(server, employee, 'in', '2026-06-01T07:00:00Z'));

    assert.equal((await reviewPunch(manager, punch)).status, 200);
  });

  it('returns 409 for keeping a time of receipt that covers an accepted punch', async () => {
    const { manager, morning, afternoon } = await createSplitDayFixture();
    await getBody(reviewPunch(manager, afternoon));

    const response = await reviewPunch(manager, morning, 'keep_server_time');

    assert.equal(response.body.error.code, 'punch_overlap');
  });

  it('applies one of two simultaneous reviews', async () => {
    const { employee, manager, admin } = await createCompany(server);
    const punch = await createLateSync(server, employee);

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
      const punch = await createLateSync(server, company.employee);

      assert.equal((await reviewPunch(caller, punch)).status, expectedStatus);
      assert.equal((await acceptLateSyncs(caller, [punch])).status, expectedStatus);
    });
  }

  it('records a self-review by the only admin', async () => {
    const { admin } = await createOrg(server);
    const punch = await getBody(reviewPunch(admin, await createLateSync(server, admin)));

    assert.equal((await getPunch(admin, punch)).history[0].isSelfReviewed, true);
  });

  it('returns 403 for a self-review when there is another admin', async () => {
    const { admin } = await createOrg(server);
    await createMember(server, admin, { role: 'admin' });

    assert.equal((await reviewPunch(admin, await createLateSync(server, admin))).status, 403);
  });
});

describe('POST /punch-reviews/accept-late-syncs', () => {
  it('accepts punches that are given newest first', async () => {
    const { manager, morning, afternoon } = await createSplitDayFixture();

    const result = await getBody(acceptLateSyncs(manager, [afternoon, morning]));

    assert.deepEqual(result, { acceptedCount: 2, skipped: [] });
  });

  it('sends each member one notification', async () => {
    const { admin, manager, employee, morning, afternoon } = await createSplitDayFixture();
    const managerPunch = await createLateSync(server, manager);

    await getBody(acceptLateSyncs(admin, [morning, managerPunch, afternoon]));

    assert.deepEqual(await Promise.all([employee, manager].map(listNotificationTitles)), [
      ['2 punches accepted'],
      ['Punch accepted'],
    ]);
  });

  it('skips a punch with a clock skew', async () => {
    const { employee, manager } = await createCompany(server);
    const lateSync = await createLateSync(server, employee);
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
