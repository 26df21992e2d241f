import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createMember } from '../../../testing/factories/company.js';
import { createApprovedLeave, requestLeave } from '../../../testing/factories/leave.js';
import {
  NEXT_WEEK,
  cancelLeave,
  createApprovedFixture,
  createTeammate,
} from '../../../testing/factories/leaveRequests.js';
import { createPublishedShift } from '../../../testing/factories/shifts.js';
import { connectSocket } from '../../../testing/socketClient.js';
import { startTestServer } from '../../../testing/testServer.js';
import { waitUntil } from '../../../testing/waitUntil.js';

const server = await startTestServer();

const [MONDAY, TUESDAY, WEDNESDAY] = ['2026-06-08', '2026-06-09', '2026-06-10'];

/** The employee is away on Tuesday, and has a pending request for Wednesday. */
async function createTeamFixture() {
  const fixture = await createApprovedFixture(server, { startDate: TUESDAY, reason: 'Private' });
  const { employee, leaveType } = fixture;
  await getBody(requestLeave(employee, leaveType, { startDate: WEDNESDAY, endDate: WEDNESDAY }));
  return { ...fixture, teammate: await createTeammate(server, fixture) };
}

/** Returns the counts for Monday, Tuesday and Wednesday. */
async function getCalendarCounts(member) {
  const { items } = await getBody(member.get('/leave-calendar', { from: MONDAY, to: WEDNESDAY }));
  return {
    approved: items.map(day => day.approvedCount),
    pending: items.map(day => day.pendingCount),
  };
}

for (const [actorKey, pending] of [
  ['manager', [0, 0, 1]],
  ['admin', [0, 0, 1]],
  ['employee', [0, 0, 1]],
  ['teammate', [0, 0, 0]],
]) {
  it(`counts the leave that the ${actorKey} may see on each day`, async () => {
    const fixture = await createTeamFixture();

    assert.deepEqual(await getCalendarCounts(fixture[actorKey]), { approved: [0, 1, 0], pending });
  });
}

for (const [change, makeChange, isExpected] of [
  ['an approval', fixture => createApprovedLeave(fixture, { endDate: MONDAY }), true],
  ['cancelled leave', ({ employee, request }) => getBody(cancelLeave(employee, request)), true],
  [
    'a pending request',
    ({ employee, leaveType }) => getBody(requestLeave(employee, leaveType, { endDate: MONDAY })),
    false,
  ],
]) {
  it(`sends a teammate ${isExpected ? 'an' : 'no'} event for ${change}`, async testContext => {
    const fixture = await createTeamFixture();
    const { topics } = await connectSocket(testContext, server, fixture.teammate);

    await makeChange(fixture);
    // This event reaches everyone, after any event of the change.
    await getBody(fixture.admin.put('/leave/policy', { text: 'Ask early.' }));
    await waitUntil(() => topics.includes('policy'));

    assert.equal(topics.includes('leaveRequests'), isExpected);
  });
}

it('counts no leave of another team', async () => {
  const { admin } = await createApprovedFixture(server);
  const colleague = await createMember(server, admin, { managerId: admin.id });

  assert.deepEqual((await getCalendarCounts(colleague)).approved, [0, 0, 0]);
});

it('counts a member with both halves of a date once', async () => {
  const fixture = await createApprovedFixture(server, { halfDay: true, halfDayPart: 'am' });
  await createApprovedLeave(fixture, { startDate: TUESDAY, halfDay: true, halfDayPart: 'pm' });

  assert.deepEqual((await getCalendarCounts(fixture.manager)).approved, [1, 1, 0]);
});

it('sends a teammate neither the type, the reason nor the id of a request', async () => {
  const { employee, teammate, leaveType, request } = await createTeamFixture();
  const expectedAbsence = {
    memberId: employee.id,
    fullName: 'Eve Employee',
    state: 'approved',
    startDate: TUESDAY,
    endDate: TUESDAY,
    halfDayPart: null,
  };

  const day = await getBody(teammate.get('/leave-calendar/absences', { date: TUESDAY }));
  const preview = await getBody(
    teammate.get('/leave-requests/preview', { leaveTypeId: leaveType.id, ...NEXT_WEEK }),
  );

  assert.deepEqual(day.items, [expectedAbsence]);
  assert.deepEqual(preview.absences, [expectedAbsence]);
  assert.equal((await teammate.get(`/leave-requests/${request.id}`)).status, 403);
});

it('pages the absences of a day by name, with their type for the manager', async () => {
  const { manager, teammate, leaveType } = await createTeamFixture();
  await getBody(requestLeave(teammate, leaveType));
  const getPage = cursor =>
    getBody(manager.get('/leave-calendar/absences', { date: TUESDAY, limit: 1, cursor }));

  const firstPage = await getPage();
  const secondPage = await getPage(firstPage.nextCursor);

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(
      item => `${item.fullName}: ${item.leaveTypeName}`,
    ),
    ['Cory Colleague: Vacation', 'Eve Employee: Vacation'],
  );
});

it('shows the approver the balance, the absences, the coverage and the shifts', async () => {
  const { manager, teammate, leaveType } = await createTeamFixture();
  const times = { start: `${MONDAY}T09:00:00Z`, end: `${MONDAY}T17:00:00Z` };
  const shift = await createPublishedShift(manager, teammate, times);
  const request = await getBody(requestLeave(teammate, leaveType, NEXT_WEEK));

  const impact = await getBody(manager.get(`/leave-requests/${request.id}/impact`));

  assert.deepEqual(impact.balance, { beforeDays: 10, afterDays: 5 });
  assert.deepEqual(
    impact.absences.map(absence => absence.state),
    ['approved', 'pending'],
  );
  assert.deepEqual(impact.lowestCoverage, { date: TUESDAY, presentCount: 0, pendingCount: 0 });
  assert.deepEqual(
    impact.shifts.map(({ id }) => id),
    [shift.id],
  );
});

it('does not count a teammate as in on their day off', async () => {
  const fixture = await createTeamFixture();
  await createTeammate(server, fixture, { workingWeekdays: [1, 2] });
  await createTeammate(server, fixture, { workingWeekdays: [1, 2] });
  const { id } = await getBody(requestLeave(fixture.teammate, fixture.leaveType, NEXT_WEEK));

  const impact = await getBody(fixture.manager.get(`/leave-requests/${id}/impact`));

  assert.equal(impact.teamSize, 4);
  assert.deepEqual(impact.lowestCoverage, { date: WEDNESDAY, presentCount: 1, pendingCount: 1 });
});

it('returns 403 when the member asks for the impact of their own request', async () => {
  const { employee, request } = await createApprovedFixture(server);

  assert.equal((await employee.get(`/leave-requests/${request.id}/impact`)).status, 403);
});
