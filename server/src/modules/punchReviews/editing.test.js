import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember } from '../../../testing/factories/company.js';
import { listNotificationTitles } from '../../../testing/factories/notifications.js';
import {
  correctPunch,
  createPunch,
  getPunch,
  listReviewItems,
  requestCorrection,
  sendDelayedTap,
  sendTap,
} from '../../../testing/factories/punches.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const getInstant = time => `2026-06-01T${time}:00.000Z`;

/** The employee punches in at 09:00, and the clock then stands at 22:00. */
async function createOpenPunchFixture() {
  const company = await createCompany(server);
  const punch = await getBody(sendTap(company.employee, 'in'));
  server.clock.set(getInstant('22:00'));
  return { ...company, punch };
}

describe('POST /punch-corrections', () => {
  for (const [action, change, expectedStatus, expectedTitle] of [
    [
      'add',
      { punchId: null, inAt: getInstant('06:00'), outAt: getInstant('09:00') },
      'corrected',
      'Punch added',
    ],
    ['edit', { inAt: getInstant('08:00') }, 'open', 'Punch changed'],
    [
      'close',
      { inAt: getInstant('09:00'), outAt: getInstant('17:00') },
      'corrected',
      'Punch closed',
    ],
    ['void', { isVoid: true }, 'voided', 'Punch voided'],
  ]) {
    it(`applies "${action}" at once, records it and notifies the member`, async () => {
      const { employee, manager, punch } = await createOpenPunchFixture();

      const changedPunch = await getBody(
        correctPunch(manager, employee, { punchId: punch.id, ...change }),
      );

      const { status, history } = await getPunch(employee, changedPunch);
      assert.deepEqual([status, history[0].action], [expectedStatus, action]);
      assert.deepEqual(await listNotificationTitles(employee), [expectedTitle]);
    });
  }

  it('returns 403 to the member', async () => {
    const { employee, punch } = await createOpenPunchFixture();

    const response = await correctPunch(employee, employee, { punchId: punch.id, isVoid: true });

    assert.equal(response.status, 403);
  });

  it('returns 409 for a punch after the start of an open punch', async () => {
    const { employee, manager } = await createOpenPunchFixture();

    const response = await correctPunch(manager, employee, {
      inAt: getInstant('18:00'),
      outAt: getInstant('19:00'),
    });

    assert.equal(response.body.error.code, 'punch_overlap');
  });
});

describe('conflicts', () => {
  async function createConflictFixture() {
    const company = await createCompany(server);
    await createPunch(server, company.employee, getInstant('09:00'), getInstant('17:00'));
    server.clock.set(getInstant('22:00'));
    await sendDelayedTap(server, company.employee, 'out', getInstant('18:00'));
    const [conflict] = await listReviewItems(company.manager);
    return { ...company, conflict, dismissalPath: `/punch-conflicts/${conflict.id}/dismiss` };
  }

  it('gives the effect of the suggested change', async () => {
    const { conflict } = await createConflictFixture();

    assert.deepEqual(conflict.hoursEffect, [{ date: '2026-06-01', hoursBefore: 8, hoursAfter: 9 }]);
  });

  it('resolves a conflict with the correction that is made from it', async () => {
    const { employee, manager, conflict } = await createConflictFixture();
    const { conflictIds, ...change } = conflict.suggestion;

    const punch = await getBody(correctPunch(manager, employee, change, { conflictIds }));

    const [{ state, punchId }] = (await getBody(employee.get('/punch-conflicts'))).items;
    assert.deepEqual([state, punchId, punch.outAt], ['resolved', punch.id, getInstant('18:00')]);
  });

  it('dismisses a conflict once', async () => {
    const { manager, dismissalPath } = await createConflictFixture();

    assert.equal((await manager.post(dismissalPath)).body.state, 'dismissed');
    assert.equal((await manager.post(dismissalPath)).body.error.code, 'already_reviewed');
  });

  it('notifies the member of a dismissal', async () => {
    const { employee, manager, dismissalPath } = await createConflictFixture();

    await getBody(manager.post(dismissalPath));

    assert.deepEqual(await listNotificationTitles(employee), ['Punch-out dismissed']);
  });

  it('returns 403 when the member dismisses their own conflict', async () => {
    const { employee, dismissalPath } = await createConflictFixture();

    assert.equal((await employee.post(dismissalPath)).status, 403);
  });

  it('hides a conflict and its punch from a colleague', async () => {
    const { admin, conflict } = await createConflictFixture();
    const colleague = await createMember(server, admin);

    assert.deepEqual((await getBody(colleague.get('/punch-conflicts'))).items, []);
    assert.equal((await colleague.get(`/punches/${conflict.suggestion.punchId}`)).status, 403);
  });
});

describe('POST /punches/:id/close-forgotten', () => {
  function closeForgottenPunch(member, punch, time) {
    return member.post(`/punches/${punch.id}/close-forgotten`, {
      outAt: getInstant(time),
      reason: 'Forgot',
    });
  }

  it('closes the punch at server time, and files a correction with the given time', async () => {
    const { employee, punch } = await createOpenPunchFixture();

    await closeForgottenPunch(employee, punch, '17:00');

    const { outAt, pendingRequests } = await getPunch(employee, punch);
    assert.equal(outAt, getInstant('22:00'));
    assert.equal(pendingRequests[0].payload.outAt, getInstant('17:00'));
  });

  for (const [time, expectedCode] of [
    ['08:00', 'punch_ends_before_start'],
    ['23:00', 'punch_in_future'],
  ]) {
    it(`returns ${expectedCode} for ${time}, and leaves the punch open`, async () => {
      const { employee, punch } = await createOpenPunchFixture();

      const response = await closeForgottenPunch(employee, punch, time);

      assert.equal(response.body.error.code, expectedCode);
      assert.equal((await getPunch(employee, punch)).status, 'open');
    });
  }

  it('repeats the start of a pending correction', async () => {
    const { employee, punch } = await createOpenPunchFixture();
    await requestCorrection(employee, { punchId: punch.id, inAt: getInstant('08:00') });

    const { payload } = await getBody(closeForgottenPunch(employee, punch, '17:00'));

    assert.equal(payload.inAt, getInstant('08:00'));
  });

  it("returns 403 for another member's punch", async () => {
    const { manager, punch } = await createOpenPunchFixture();

    assert.equal((await closeForgottenPunch(manager, punch, '17:00')).status, 403);
  });
});
