import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createApprovedLeave } from '../../../testing/factories/leave.js';
import {
  createAcceptedSwap,
  createShiftFixture,
  decideRequest,
  requestChange,
  requestSwap,
} from '../../../testing/factories/shiftRequests.js';
import {
  addShift,
  buildShiftTimes,
  createPublishedShift,
  listVisibleShifts,
} from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const THURSDAY = buildShiftTimes('2026-06-04');
const LAST_FRIDAY = buildShiftTimes('2026-05-29');

const createChange = fixture => getBody(requestChange(fixture));
const updateShift = ({ admin, shift }, fields) =>
  getBody(admin.patch(`/shifts/${shift.id}`, fields));

for (const [kind, sendRequest, createRequest] of [
  ['swap', requestSwap, createAcceptedSwap],
  ['change', requestChange, createChange],
]) {
  for (const [name, getShift, expectedStatus] of [
    ["a colleague's shift", fixture => fixture.colleagueShift, 403],
    ["another organization's shift", async () => (await createShiftFixture(server)).shift, 404],
    ['a draft', ({ manager, employee }) => getBody(addShift(manager, employee, THURSDAY)), 404],
    [
      'a past shift',
      ({ admin, employee }) => createPublishedShift(admin, employee, LAST_FRIDAY),
      409,
    ],
  ]) {
    it(`returns ${expectedStatus} for a ${kind} of ${name}`, async () => {
      const fixture = await createShiftFixture(server);

      const response = await sendRequest({ ...fixture, shift: await getShift(fixture) });

      assert.equal(response.status, expectedStatus);
    });
  }

  for (const [name, invalidateShift, expectedCode] of [
    [
      'was deleted',
      ({ admin, shift }) => admin.delete(`/shifts/${shift.id}`),
      'request_shift_deleted',
    ],
    [
      'was reassigned',
      fixture => updateShift(fixture, { memberId: fixture.manager.id }),
      'request_shift_reassigned',
    ],
    [
      'has new times',
      fixture => updateShift(fixture, { end: '2026-06-02T18:00:00Z' }),
      'request_shift_edited',
    ],
    ['has ended', ({ shift }) => server.clock.set(shift.end), 'shift_ended'],
  ]) {
    it(`shows but cannot approve a ${kind} whose shift ${name}`, async () => {
      const fixture = await createShiftFixture(server);
      const request = await createRequest(fixture);
      await invalidateShift(fixture);

      const response = await decideRequest(fixture.manager, request);

      const detail = await getBody(fixture.employee.get(`/requests/${request.id}`));
      assert.equal(response.body.error.code, expectedCode);
      assert.equal(detail.staleCode, expectedCode);
      assert.equal(detail.snapshot.shift.end, '2026-06-02T17:00:00.000Z');
    });
  }

  it(`approves a ${kind} whose shift has a new label only`, async () => {
    const fixture = await createShiftFixture(server);
    const request = await createRequest(fixture);
    await updateShift(fixture, { label: 'Till' });

    assert.equal((await decideRequest(fixture.manager, request)).status, 200);
  });

  it(`changes no shift when a ${kind} is denied`, async () => {
    const fixture = await createShiftFixture(server);
    const { manager, shift, colleagueShift } = fixture;

    await getBody(decideRequest(manager, await createRequest(fixture), 'denied'));

    assert.deepEqual(await listVisibleShifts(manager), [shift, colleagueShift]);
  });
}

it('moves the shift to the requested times when a change is approved', async () => {
  const fixture = await createShiftFixture(server);
  const times = { start: '2026-06-08T22:00:00.000Z', end: '2026-06-09T06:00:00.000Z' };

  await decideRequest(fixture.manager, await getBody(requestChange(fixture, times)));

  assert.deepEqual(await listVisibleShifts(fixture.employee), [
    { ...fixture.shift, ...times, weekKey: '2026-W24' },
  ]);
});

for (const [name, times, expectedCode] of [
  ['the same times', buildShiftTimes('2026-06-02'), 'shift_unchanged'],
  ['an end before the start', buildShiftTimes('2026-06-02', '17:00', '09:00'), 'invalid_input'],
  ['past times', LAST_FRIDAY, 'shift_times_past'],
  ['times that overlap a shift', buildShiftTimes('2026-06-04', '15:00', '20:00'), 'shift_overlap'],
  ['a date of approved leave', buildShiftTimes('2026-06-05'), 'shift_on_leave'],
]) {
  it(`refuses a change to ${name}`, async () => {
    const fixture = await createShiftFixture(server);
    await createPublishedShift(fixture.manager, fixture.employee, THURSDAY);
    await createApprovedLeave(fixture, { startDate: '2026-06-05', endDate: '2026-06-05' });

    assert.equal((await requestChange(fixture, times)).body.error.code, expectedCode);
  });
}

it('reports an overlap with a draft to the approver only', async () => {
  const fixture = await createShiftFixture(server);
  await addShift(fixture.manager, fixture.employee, THURSDAY);
  const request = await getBody(requestChange(fixture, THURSDAY));

  const response = await decideRequest(fixture.manager, request);

  assert.equal(response.body.error.code, 'shift_overlap');
});
