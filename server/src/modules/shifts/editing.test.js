import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eq } from 'drizzle-orm';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import {
  createApprovedLeave,
  createLeaveFixture,
  requestLeave,
} from '../../../testing/factories/leave.js';
import { addShift, buildShiftTimes, listVisibleShifts } from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';
import { members } from '../members/tables.js';
import { deleteFutureShifts } from './editing.js';

const server = await startTestServer();

function assertConflict(response, expectedCode) {
  assert.deepEqual([response.status, response.body.error?.code], [409, expectedCode]);
}

it('saves an overnight shift as a draft in the local week in which it starts', async () => {
  const { manager, employee } = await createCompany(server, {
    org: { timezone: 'America/New_York' },
  });
  const times = { start: '2026-06-07T22:00:00-04:00', end: '2026-06-08T06:00:00-04:00' };

  const { status, body } = await addShift(manager, employee, times);

  assert.deepEqual([status, body.state, body.weekKey], [201, 'draft', '2026-W23']);
});

for (const [name, shiftFields, expectedRule] of [
  ['an end equal to the start', { end: '2026-06-01T09:00:00Z' }, 'end_before_start'],
  ['a duration over 24 h', { end: '2026-06-02T09:01:00Z' }, 'shift_too_long'],
  ['a break as long as the shift', { breakMin: 480 }, 'break_too_long'],
  ['a negative break', { breakMin: -1 }, 'below_minimum'],
  ['a malformed start', { start: 'Monday' }, 'invalid'],
]) {
  it(`returns 400 for creating or updating a shift with ${name}`, async () => {
    const { admin } = await createOrg(server);
    const shift = await getBody(addShift(admin, admin));

    const responses = [
      await addShift(admin, admin, shiftFields),
      await admin.patch(`/shifts/${shift.id}`, shiftFields),
    ];

    for (const { status, body } of responses) {
      assert.deepEqual([status, body.error.details.fields[0].rule], [400, expectedRule]);
    }
  });
}

it('returns 409 for 15–20 beside 09–17', async () => {
  const { admin } = await createOrg(server);
  await addShift(admin, admin, buildShiftTimes('2026-06-01', '09:00', '17:00'));

  const response = await addShift(admin, admin, buildShiftTimes('2026-06-01', '15:00', '20:00'));

  assertConflict(response, 'shift_overlap');
});

it('accepts 17–22 beside 09–17', async () => {
  const { admin } = await createOrg(server);
  await addShift(admin, admin, buildShiftTimes('2026-06-01', '09:00', '17:00'));

  const response = await addShift(admin, admin, buildShiftTimes('2026-06-01', '17:00', '22:00'));

  assert.equal(response.status, 201);
});

it('returns 409 for an overlap with the last minute of a 24 h shift', async () => {
  const { admin } = await createOrg(server);
  await addShift(admin, admin, { start: '2026-06-01T09:00:00Z', end: '2026-06-02T09:00:00Z' });

  const response = await addShift(admin, admin, buildShiftTimes('2026-06-02', '08:59', '12:00'));

  assertConflict(response, 'shift_overlap');
});

it('accepts one of two concurrent overlapping shifts', async () => {
  const { admin, manager, employee } = await createCompany(server);

  const responses = await Promise.all([addShift(admin, employee), addShift(manager, employee)]);

  assert.deepEqual(responses.map(response => response.status).sort(), [201, 409]);
});

const LEAVE_DAY = { startDate: '2026-06-08', endDate: '2026-06-08' };
const MORNING_LEAVE = { ...LEAVE_DAY, halfDay: true, halfDayPart: 'am' };
const AFTERNOON_LEAVE = { ...LEAVE_DAY, halfDay: true, halfDayPart: 'pm' };

for (const [name, leaveRequests, expectedCode] of [
  ['refuses a shift on a full day', [LEAVE_DAY], 'shift_on_leave'],
  ['refuses a shift on two half days', [MORNING_LEAVE, AFTERNOON_LEAVE], 'shift_on_leave'],
  ['accepts a shift on one half day', [MORNING_LEAVE], undefined],
]) {
  it(`${name} of approved leave`, async () => {
    const fixture = await createLeaveFixture(server);
    for (const requestFields of leaveRequests) {
      await createApprovedLeave(fixture, requestFields);
    }

    const { manager, employee } = fixture;
    const response = await addShift(manager, employee, buildShiftTimes('2026-06-08'));

    assert.equal(response.body.error?.code, expectedCode);
  });
}

it('accepts a shift on pending leave', async () => {
  const { manager, employee, leaveType } = await createLeaveFixture(server);
  await getBody(requestLeave(employee, leaveType, LEAVE_DAY));

  assert.equal((await addShift(manager, employee, buildShiftTimes('2026-06-08'))).status, 201);
});

it('returns 409 for a deactivated member', async () => {
  const { manager, employee } = await createCompany(server);
  const { db } = server.context;
  await db.update(members).set({ status: 'inactive' }).where(eq(members.id, employee.id));

  assertConflict(await addShift(manager, employee), 'member_inactive');
});

it("deletes a member's future shifts and keeps the one in progress", async () => {
  const { org, admin } = await createOrg(server);
  const currentShift = await getBody(addShift(admin, admin, { start: '2026-06-01T08:00:00Z' }));
  await getBody(addShift(admin, admin, buildShiftTimes('2026-06-02')));

  await deleteFutureShifts({ ...server.context, org }, admin);

  assert.deepEqual(await listVisibleShifts(admin), [currentShift]);
});

for (const [name, getCaller, expectedStatus] of [
  ['the employee', ({ employee }) => employee, 403],
  [
    'a manager of another team',
    ({ admin }) => createMember(server, admin, { role: 'manager' }),
    403,
  ],
  ['an HOD of another team', ({ admin }) => createMember(server, admin, { role: 'hod' }), 403],
  ['an admin of another organization', async () => (await createOrg(server)).admin, 404],
]) {
  it(`returns ${expectedStatus} when ${name} writes an employee's shift`, async () => {
    const company = await createCompany(server);
    const { id } = await getBody(addShift(company.manager, company.employee));
    const caller = await getCaller(company);

    assert.equal((await addShift(caller, company.employee)).status, expectedStatus);
    assert.equal((await caller.patch(`/shifts/${id}`, { label: 'Till' })).status, expectedStatus);
    assert.equal((await caller.delete(`/shifts/${id}`)).status, expectedStatus);
  });
}

it('lets an HOD schedule a direct report', async () => {
  const { admin } = await createOrg(server);
  const hod = await createMember(server, admin, { role: 'hod' });
  const report = await createMember(server, admin, { managerId: hod.id });

  assert.equal((await addShift(hod, report)).status, 201);
});

it("returns 403 for moving a shift to a member outside the caller's team", async () => {
  const { admin, manager, employee } = await createCompany(server);
  const { id } = await getBody(addShift(manager, employee));

  assert.equal((await manager.patch(`/shifts/${id}`, { memberId: admin.id })).status, 403);
});
