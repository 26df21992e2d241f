import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../../testing/factories/company.js';
import { listNotificationTitles } from '../../../../testing/factories/notifications.js';
import {
  correctPunch,
  createPunch,
  getPunch,
  requestCorrection,
} from '../../../../testing/factories/punches.js';
import { decideRequest } from '../../../../testing/factories/shiftRequests.js';
import { startTestServer } from '../../../../testing/testServer.js';

const server = await startTestServer();

const MONDAY = { from: '2026-06-01', to: '2026-06-01' };

function createTimes(inTime, outTime) {
  return { inAt: `2026-06-01T${inTime}:00.000Z`, outAt: `2026-06-01T${outTime}:00.000Z` };
}

/** The employee has a punch from 09:00 to 17:00, and the clock stands at 20:00. */
async function createPunchFixture() {
  const company = await createCompany(server);
  const { inAt, outAt } = createTimes('09:00', '17:00');
  const punch = await createPunch(server, company.employee, inAt, outAt);
  server.clock.set('2026-06-01T20:00:00Z');
  return { ...company, punch };
}

async function createRequestFixture(change = createTimes('08:00', '17:00')) {
  const fixture = await createPunchFixture();
  const payload = { punchId: fixture.punch.id, ...change };
  return { ...fixture, request: await getBody(requestCorrection(fixture.employee, payload)) };
}

for (const [name, change, expectedHours] of [
  ['changes the times', createTimes('08:00', '17:00'), 9],
  ['adds a punch that touches another', { punchId: null, ...createTimes('17:00', '19:00') }, 10],
  ['voids a punch', { isVoid: true }, 0],
]) {
  it(`gives the predicted ${expectedHours} h when an approved correction ${name}`, async () => {
    const { employee, manager, request } = await createRequestFixture(change);
    const { hoursEffect } = await getBody(manager.get(`/requests/${request.id}`));

    await decideRequest(manager, request);

    const { totalHours } = await getBody(employee.get(`/timesheets/${employee.id}`, MONDAY));
    assert.deepEqual([hoursEffect[0].hoursAfter, totalHours], [expectedHours, expectedHours]);
  });
}

it('keeps the original in the history, with who changed it, when and why', async () => {
  const { employee, manager, punch, request } = await createRequestFixture();

  await decideRequest(manager, request);

  const { status, history } = await getPunch(employee, punch);
  const [{ previousInAt, actorName, createdAt, reason }] = history;
  assert.equal(status, 'corrected');
  assert.deepEqual(
    [previousInAt, actorName, createdAt, reason],
    [punch.inAt, 'Max Manager', '2026-06-01T20:00:00.000Z', request.reason],
  );
});

it('leaves the punch unchanged when the request is denied', async () => {
  const { employee, manager, punch, request } = await createRequestFixture();

  await getBody(decideRequest(manager, request, 'denied'));

  assert.equal((await getPunch(employee, punch)).inAt, punch.inAt);
});

it('notifies the approver of the request, and the member of the decision', async () => {
  const { employee, manager, request } = await createRequestFixture();

  await decideRequest(manager, request, 'denied');

  assert.deepEqual(await listNotificationTitles(manager), ['Punch correction from Eve Employee']);
  assert.deepEqual(await listNotificationTitles(employee), ['Punch correction denied']);
});

for (const [name, payload, expectedCode, reason] of [
  ['has no reason', createTimes('06:00', '07:00'), 'invalid_input', ' '],
  ['has no times', {}, 'invalid_input'],
  ['voids no punch', { isVoid: true }, 'invalid_input'],
  ['ends before it starts', createTimes('07:00', '06:00'), 'invalid_input'],
  ['ends in the future', createTimes('18:00', '21:00'), 'punch_in_future'],
  ['overlaps another punch', createTimes('16:00', '18:00'), 'punch_overlap'],
]) {
  it(`returns ${expectedCode} for a correction that ${name}`, async () => {
    const { employee } = await createPunchFixture();

    assert.equal(
      (await requestCorrection(employee, payload, reason)).body.error.code,
      expectedCode,
    );
  });
}

for (const [expectedCode, change] of [
  ['punch_overlap', { punchId: null, ...createTimes('18:00', '19:00') }],
  ['punch_voided', { isVoid: true }],
]) {
  it(`returns ${expectedCode} on approval when the same change was applied meanwhile`, async () => {
    const { employee, manager, request } = await createRequestFixture(change);
    await getBody(correctPunch(manager, employee, request.payload));

    assert.equal((await decideRequest(manager, request)).body.error.code, expectedCode);
  });
}

it('replaces the pending correction of the same punch', async () => {
  const { employee, punch } = await createRequestFixture();

  const { id } = await getBody(requestCorrection(employee, { punchId: punch.id, isVoid: true }));

  const { pendingRequests } = await getPunch(employee, punch);
  assert.deepEqual(
    pendingRequests.map(request => request.id),
    [id],
  );
});

for (const [name, change] of [
  ['is refused', createTimes('09:00', '21:00')],
  ['adds another punch', { punchId: null, ...createTimes('18:00', '19:00') }],
]) {
  it(`keeps a correction pending when the next one ${name}`, async () => {
    const { employee, punch, request } = await createRequestFixture();

    await requestCorrection(employee, { punchId: punch.id, ...change });

    assert.equal((await getBody(employee.get(`/requests/${request.id}`))).state, 'pending');
  });
}

it('applies one of two simultaneous decisions', async () => {
  const { admin, manager, request } = await createRequestFixture();

  const responses = await Promise.all(
    [admin, manager].map(decider => decideRequest(decider, request)),
  );

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
});

it('refuses a decision after the member has cancelled', async () => {
  const { employee, manager, request } = await createRequestFixture();

  await employee.post(`/requests/${request.id}/cancel`);

  assert.equal((await decideRequest(manager, request)).body.error.details.state, 'cancelled');
});

it('returns 403 when the member decides their own request', async () => {
  const { employee, request } = await createRequestFixture();

  assert.equal((await decideRequest(employee, request)).status, 403);
});

for (const [callerName, createCaller, expectedStatus] of [
  ['the manager of another team', admin => createMember(server, admin, { role: 'manager' }), 403],
  ['another organization', async () => (await createOrg(server)).admin, 404],
]) {
  it(`returns ${expectedStatus} and an empty list to ${callerName}`, async () => {
    const { admin, request } = await createRequestFixture();
    const caller = await createCaller(admin);

    assert.equal((await caller.get(`/requests/${request.id}`)).status, expectedStatus);
    assert.equal((await caller.post(`/requests/${request.id}/cancel`)).status, expectedStatus);
    assert.equal((await decideRequest(caller, request)).status, expectedStatus);
    assert.equal((await requestCorrection(caller, request.payload)).status, expectedStatus);
    assert.deepEqual((await getBody(caller.get('/requests'))).items, []);
  });
}
