import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../../testing/apiClient.js';
import { createMember, createOrg } from '../../../../testing/factories/company.js';
import { createApprovedLeave } from '../../../../testing/factories/leave.js';
import {
  acceptSwap,
  createAcceptedSwap,
  createShiftFixture,
  decideRequest,
  listShiftMemberIds,
  requestSwap,
} from '../../../../testing/factories/shiftRequests.js';
import {
  buildShiftTimes,
  createPublishedShift,
  listScheduleNotifications,
} from '../../../../testing/factories/shifts.js';
import { startTestServer } from '../../../../testing/testServer.js';

const server = await startTestServer();

async function createSwapFixture() {
  const fixture = await createShiftFixture(server);
  const request = await getBody(requestSwap(fixture));
  return { ...fixture, request, path: `/requests/${request.id}` };
}

function addOverlappingShift({ manager, colleague }) {
  return createPublishedShift(manager, colleague, buildShiftTimes('2026-06-02', '13:00', '21:00'));
}

/** Returns, oldest first, the titles of the notifications that link to `path`. */
async function listTitles(member, path) {
  const notifications = await listScheduleNotifications(member);
  return notifications
    .filter(item => item.link === path)
    .map(item => item.title)
    .reverse();
}

it('exchanges both shifts on approval', async () => {
  const fixture = await createShiftFixture(server);

  await decideRequest(fixture.manager, await createAcceptedSwap(fixture));

  assert.deepEqual(await listShiftMemberIds(fixture), [fixture.colleague.id, fixture.employee.id]);
});

it('moves one shift when the colleague gives none in return', async () => {
  const { request, colleague, ...fixture } = await createSwapFixture();
  await acceptSwap(colleague, request);

  await decideRequest(fixture.manager, request);

  assert.deepEqual(await listShiftMemberIds(fixture), [colleague.id, colleague.id]);
});

for (const [name, addConflict, expectedCode] of [
  ['the colleague has a new overlapping shift', addOverlappingShift, 'shift_overlap'],
  [
    'the requester has new leave on the return date',
    fixture => createApprovedLeave(fixture, { startDate: '2026-06-03', endDate: '2026-06-03' }),
    'shift_on_leave',
  ],
  [
    'the return shift has new times',
    ({ manager, colleagueShift }) =>
      manager.patch(`/shifts/${colleagueShift.id}`, { end: '2026-06-03T20:00:00Z' }),
    'request_shift_edited',
  ],
]) {
  it(`changes neither shift when ${name}`, async () => {
    const fixture = await createShiftFixture(server);
    const { manager, employee, colleague } = fixture;
    const request = await createAcceptedSwap(fixture);
    await addConflict(fixture);

    const response = await decideRequest(manager, request);

    assert.equal(response.body.error.code, expectedCode);
    assert.deepEqual(await listShiftMemberIds(fixture), [employee.id, colleague.id]);
  });
}

it('refuses a decision before the colleague accepts', async () => {
  const { manager, request } = await createSwapFixture();

  assert.equal((await decideRequest(manager, request)).body.error.code, 'swap_not_accepted');
});

it('accepts an overlapping shift only in exchange for the shift that it overlaps', async () => {
  const fixture = await createShiftFixture(server);
  const overlappingShift = await addOverlappingShift(fixture);
  const request = await getBody(requestSwap(fixture));

  assert.equal((await acceptSwap(fixture.colleague, request)).body.error.code, 'shift_overlap');
  assert.equal((await acceptSwap(fixture.colleague, request, overlappingShift)).status, 200);
});

it('returns 403 for a return shift of another member', async () => {
  const { colleague, request, shift } = await createSwapFixture();

  assert.equal((await acceptSwap(colleague, request, shift)).status, 403);
});

for (const role of ['employee', 'admin']) {
  it(`returns 403 when the ${role} answers for the colleague`, async () => {
    const fixture = await createSwapFixture();

    assert.equal((await acceptSwap(fixture[role], fixture.request)).status, 403);
  });
}

for (const [firstAnswer, secondAnswer, expectedCode] of [
  ['accept', 'decline', 'swap_already_accepted'],
  ['decline', 'accept', 'already_decided'],
]) {
  it(`refuses "${secondAnswer}" after "${firstAnswer}"`, async () => {
    const { colleague, path } = await createSwapFixture();
    await getBody(colleague.post(`${path}/${firstAnswer}`));

    assert.equal((await colleague.post(`${path}/${secondAnswer}`)).body.error.code, expectedCode);
  });
}

for (const [name, getColleague, expectedStatus] of [
  ['the requester', fixture => fixture.employee, 400],
  ['of another organization', async () => (await createOrg(server)).admin, 404],
  [
    'deactivated',
    ({ admin, colleague }) => getBody(admin.post(`/members/${colleague.id}/deactivate`)),
    409,
  ],
]) {
  it(`returns ${expectedStatus} when the colleague is ${name}`, async () => {
    const fixture = await createShiftFixture(server);

    const response = await requestSwap({ ...fixture, colleague: await getColleague(fixture) });

    assert.equal(response.status, expectedStatus);
  });
}

it('shows a swap to its colleague and to no other employee', async () => {
  const { admin, colleague, path } = await createSwapFixture();
  const otherEmployee = await createMember(server, admin);

  assert.equal((await getBody(colleague.get('/requests'))).items.length, 1);
  assert.equal((await getBody(colleague.get(path))).canAnswer, true);
  assert.equal((await getBody(otherEmployee.get('/requests'))).items.length, 0);
  assert.equal((await otherEmployee.get(path)).status, 403);
});

it('applies one of two opposite swaps that are approved at the same moment', async () => {
  const fixture = await createShiftFixture(server);
  const { manager, employee, colleague, shift, colleagueShift } = fixture;
  const oppositeFixture = {
    employee: colleague,
    colleague: employee,
    shift: colleagueShift,
    colleagueShift: shift,
  };
  const requests = await Promise.all([fixture, oppositeFixture].map(createAcceptedSwap));

  const responses = await Promise.all(requests.map(request => decideRequest(manager, request)));

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
  assert.deepEqual(await listShiftMemberIds(fixture), [colleague.id, employee.id]);
});

const NEW_SWAP_TITLE = 'Shift swap from Eve Employee';

it('notifies each member of the steps of an approved swap', async () => {
  const { manager, employee, colleague, request, path } = await createSwapFixture();

  await acceptSwap(colleague, request);
  await decideRequest(manager, request);

  assert.deepEqual(await listTitles(employee, path), [
    'Shift swap accepted',
    'Shift swap approved',
  ]);
  assert.deepEqual(await listTitles(colleague, path), [NEW_SWAP_TITLE, 'Shift swap approved']);
  assert.deepEqual(await listTitles(manager, path), [NEW_SWAP_TITLE]);
});

it('notifies the requester, and not the manager, of a declined swap', async () => {
  const { manager, employee, colleague, path } = await createSwapFixture();

  await colleague.post(`${path}/decline`);

  assert.deepEqual(await listTitles(employee, path), ['Shift swap declined']);
  assert.deepEqual(await listTitles(manager, path), []);
});

it('notifies the colleague and the manager when an accepted swap is cancelled', async () => {
  const { manager, employee, colleague, request, path } = await createSwapFixture();
  await acceptSwap(colleague, request);

  await employee.post(`${path}/cancel`);

  assert.deepEqual(await listTitles(colleague, path), [NEW_SWAP_TITLE, 'Shift swap cancelled']);
  assert.deepEqual(await listTitles(manager, path), [NEW_SWAP_TITLE, 'Shift swap cancelled']);
});
