import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import {
  createApprovedLeave,
  createLeaveFixture,
  requestLeave,
} from '../../../testing/factories/leave.js';
import {
  addShift,
  buildShiftTimes,
  createPublishedShift,
  listScheduleNotifications,
  listVisibleShifts,
} from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';
import { teams } from '../members/tables.js';

const server = await startTestServer();

async function insertTeam(org) {
  const row = { orgId: org.id, name: 'Warehouse' };
  const [team] = await server.context.db.insert(teams).values(row).returning();
  return team;
}

it("publishes only the week's drafts in the caller's scope", async () => {
  const { admin, manager, employee } = await createCompany(server);
  const shift = await getBody(addShift(manager, employee, buildShiftTimes('2026-06-07')));
  await addShift(manager, employee, buildShiftTimes('2026-06-08'));
  await addShift(admin, admin, buildShiftTimes('2026-06-07'));

  const result = await getBody(manager.post('/weeks/2026-W23/publish'));

  assert.deepEqual(result, { publishedCount: 1 });
  assert.deepEqual(await listVisibleShifts(employee), [{ ...shift, state: 'published' }]);
});

it('sends one notification to each affected member when a week is published twice at once', async () => {
  const { admin, manager, employee } = await createCompany(server);
  await addShift(manager, employee, { ...buildShiftTimes('2026-06-03'), label: 'Till' });
  await addShift(manager, employee, { ...buildShiftTimes('2026-06-02'), breakMin: 30 });

  await Promise.all([admin, manager].map(caller => caller.post('/weeks/2026-W23/publish')));

  assert.deepEqual(await listScheduleNotifications(manager), []);
  assert.deepEqual(await listScheduleNotifications(employee), [
    {
      title: 'Schedule published for 1 Jun – 7 Jun',
      body: 'Tue 2 Jun, 09:00 – 17:00, 30 min break\nWed 3 Jun, 09:00 – 17:00, Till',
      link: '/schedule?date=2026-06-01',
    },
  ]);
});

for (const [weekKey, expectedStatus] of [
  ['2026-W53', 200],
  ['2025-W53', 400],
  ['2026-W00', 400],
  ['2026-23', 400],
]) {
  it(`returns ${expectedStatus} for the week key ${weekKey}`, async () => {
    const { admin } = await createOrg(server);

    assert.equal((await admin.post(`/weeks/${weekKey}/publish`)).status, expectedStatus);
  });
}

for (const [path, countField] of [
  ['/weeks/2026-W23/publish', 'publishedCount'],
  ['/weeks/2026-W24/copy', 'createdCount'],
]) {
  it(`limits ${path} to teamId`, async () => {
    const { org, admin } = await createOrg(server);
    const { id: teamId } = await insertTeam(org);
    await addShift(admin, await createMember(server, admin, { teamId }));
    await addShift(admin, admin);

    assert.equal((await getBody(admin.post(path, { teamId })))[countField], 1);
  });

  it(`refuses ${path} outside the caller's scope`, async () => {
    const { org, manager, employee } = await createCompany(server);
    const { admin: otherOrgAdmin } = await createOrg(server);
    const { id: teamId } = await insertTeam(org);

    assert.equal((await employee.post(path)).status, 403);
    assert.equal((await manager.post(path, { teamId })).status, 403);
    assert.equal((await otherOrgAdmin.post(path, { teamId })).status, 404);
  });
}

it('copies the previous week as drafts at the same wall-clock times across a clock change', async () => {
  const { admin } = await createOrg(server, { timezone: 'America/New_York' });
  const fields = {
    ...buildShiftTimes('2026-03-02', '14:00', '22:00'),
    breakMin: 30,
    label: 'Till',
  };
  const shift = await createPublishedShift(admin, admin, fields);

  await admin.post('/weeks/2026-W11/copy');

  const [copy] = await listVisibleShifts(admin, { from: '2026-03-09', to: '2026-03-15' });
  const times = buildShiftTimes('2026-03-09', '13:00', '21:00');
  assert.deepEqual(copy, { ...shift, ...times, id: copy.id, weekKey: '2026-W11', state: 'draft' });
});

it('adds nothing when a week is copied again', async () => {
  const { admin } = await createOrg(server);
  await addShift(admin, admin);
  await admin.post('/weeks/2026-W24/copy');

  const { body } = await admin.post('/weeks/2026-W24/copy');

  assert.deepEqual(body, { createdCount: 0, existingCount: 1, skippedCount: 0, skippedShifts: [] });
});

it('skips and reports the copies that conflict with leave or with a shift', async () => {
  const fixture = await createLeaveFixture(server);
  const { manager, employee } = fixture;
  await addShift(manager, employee, buildShiftTimes('2026-06-01'));
  await addShift(manager, employee, buildShiftTimes('2026-06-02'));
  await addShift(manager, employee, { start: '2026-06-07T22:00:00Z', end: '2026-06-08T06:00:00Z' });
  await createApprovedLeave(fixture, { startDate: '2026-06-08', endDate: '2026-06-08' });
  await addShift(manager, employee, buildShiftTimes('2026-06-15', '05:00', '13:00'));

  const { createdCount, skippedShifts } = await getBody(manager.post('/weeks/2026-W24/copy'));

  assert.equal(createdCount, 1);
  assert.deepEqual(
    skippedShifts.map(({ date, reason }) => `${date} ${reason}`),
    ['2026-06-08 shift_on_leave', '2026-06-14 shift_overlap'],
  );
});

for (const [role, expected] of [
  ['manager', { memberCount: 2, shiftCount: 2, scheduledHours: 15.5, draftCount: 1 }],
  ['employee', { memberCount: 1, shiftCount: 1, scheduledHours: 7.5, draftCount: 0 }],
]) {
  it(`schedules ${expected.scheduledHours} h for the ${role} from 7.5 h published and an 8 h draft`, async () => {
    const company = await createCompany(server);
    await createPublishedShift(company.manager, company.employee, { breakMin: 30 });
    await addShift(company.manager, company.employee, buildShiftTimes('2026-06-02'));

    const { items, draftCount } = await getBody(company[role].get('/weeks/2026-W23/schedule'));

    const [{ shifts, scheduledHours }] = items;
    assert.deepEqual(
      { memberCount: items.length, shiftCount: shifts.length, scheduledHours, draftCount },
      expected,
    );
  });
}

it('includes approved and pending leave in the schedule', async () => {
  const fixture = await createLeaveFixture(server);
  const { manager, employee, leaveType } = fixture;
  await createApprovedLeave(fixture, { startDate: '2026-06-08', endDate: '2026-06-08' });
  await requestLeave(employee, leaveType, { startDate: '2026-06-10', endDate: '2026-06-10' });

  const { items } = await getBody(manager.get('/weeks/2026-W24/schedule'));

  assert.deepEqual(
    items[0].leaveDates.map(({ date, state }) => `${date} ${state}`),
    ['2026-06-08 approved', '2026-06-10 pending'],
  );
});

it('pages the schedule by member', async () => {
  const { admin, manager } = await createCompany(server);
  const path = '/weeks/2026-W23/schedule';

  const { nextCursor } = await getBody(admin.get(path, { limit: 2 }));
  const lastPage = await getBody(admin.get(path, { limit: 2, cursor: nextCursor }));

  assert.deepEqual([lastPage.items[0].memberId, lastPage.nextCursor], [manager.id, null]);
});

it("returns 403 when an employee reads another member's shifts", async () => {
  const { manager, employee } = await createCompany(server);
  const query = { memberId: manager.id, from: '2026-06-01', to: '2026-06-07' };

  assert.equal((await employee.get('/shifts', query)).status, 403);
  assert.equal((await employee.get('/weeks/2026-W23/schedule', query)).status, 403);
});
