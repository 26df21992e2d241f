import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember } from '../../../testing/factories/company.js';
import { createApprovedLeave, createLeaveFixture } from '../../../testing/factories/leave.js';
import {
  addShift,
  buildShiftTimes,
  createPublishedShift,
  listScheduleNotifications,
  listVisibleShifts,
} from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';
import { changeShifts } from './changes.js';

const server = await startTestServer();

async function listChangeNotifications(member) {
  return (await listScheduleNotifications(member)).filter(item => item.title.startsWith('Shift '));
}

async function listChangeTitles(member) {
  return (await listChangeNotifications(member)).map(item => item.title);
}

/** The employee works 09–17 and a colleague 12–20, both on Monday 1 June. */
async function createOverlappingShifts() {
  const company = await createCompany(server);
  const { org, admin, manager, employee } = company;
  const colleague = await createMember(server, admin, { managerId: manager.id });
  const earlyShift = await createPublishedShift(manager, employee);
  const lateTimes = buildShiftTimes('2026-06-01', '12:00', '20:00');
  const lateShift = await createPublishedShift(manager, colleague, lateTimes);

  const exchangeShifts = () =>
    changeShifts({ ...server.context, org }, [
      { id: earlyShift.id, memberId: colleague.id },
      { id: lateShift.id, memberId: employee.id },
    ]);
  return { ...company, colleague, earlyShift, lateShift, exchangeShifts };
}

it('keeps omitted fields and recomputes weekKey in an update', async () => {
  const { manager, employee } = await createCompany(server);
  const shift = await createPublishedShift(manager, employee, { breakMin: 30, label: 'Till' });
  const times = buildShiftTimes('2026-06-08');

  const updatedShift = await getBody(manager.patch(`/shifts/${shift.id}`, times));

  assert.deepEqual(updatedShift, { ...shift, ...times, weekKey: '2026-W24' });
  assert.deepEqual(await listVisibleShifts(employee), [updatedShift]);
});

it('refuses an update that overlaps another shift', async () => {
  const { manager, employee } = await createCompany(server);
  const { id } = await getBody(addShift(manager, employee));
  await addShift(manager, employee, buildShiftTimes('2026-06-01', '18:00', '22:00'));

  const response = await manager.patch(`/shifts/${id}`, { end: '2026-06-01T19:00:00Z' });

  assert.equal(response.body.error.code, 'shift_overlap');
});

for (const [name, originalDate, expectedStatus] of [
  ['onto a date of approved leave', '2026-06-05', 409],
  ['within a date whose leave was approved later', '2026-06-08', 200],
]) {
  it(`returns ${expectedStatus} for moving a shift ${name}`, async () => {
    const fixture = await createLeaveFixture(server);
    const { manager, employee } = fixture;
    const { id } = await getBody(addShift(manager, employee, buildShiftTimes(originalDate)));
    await createApprovedLeave(fixture, { startDate: '2026-06-08', endDate: '2026-06-08' });

    const response = await manager.patch(`/shifts/${id}`, buildShiftTimes('2026-06-08', '10:00'));

    assert.equal(response.status, expectedStatus);
  });
}

it('notifies the employee of a changed published shift', async () => {
  const { manager, employee } = await createCompany(server);
  const { id } = await createPublishedShift(manager, employee);

  await manager.patch(`/shifts/${id}`, buildShiftTimes('2026-06-02', '10:00', '18:00'));

  assert.deepEqual(await listChangeNotifications(employee), [
    {
      title: 'Shift changed',
      body: 'Now: Tue 2 Jun, 10:00 – 18:00\nWas: Mon 1 Jun, 09:00 – 17:00',
      link: '/schedule?date=2026-06-02',
    },
  ]);
});

it('deletes a published shift and notifies the employee', async () => {
  const { manager, employee } = await createCompany(server);
  const { id } = await createPublishedShift(manager, employee);

  await manager.delete(`/shifts/${id}`);

  assert.deepEqual(await listVisibleShifts(manager), []);
  assert.deepEqual(await listChangeTitles(employee), ['Shift removed']);
});

it('notifies both members of a reassigned published shift', async () => {
  const { admin, manager, employee } = await createCompany(server);
  const { id } = await createPublishedShift(admin, employee);

  await admin.patch(`/shifts/${id}`, { memberId: manager.id });

  assert.deepEqual(await listChangeTitles(employee), ['Shift removed']);
  assert.deepEqual(await listChangeTitles(manager), ['Shift added']);
});

it('sends no notification for an update that changes nothing', async () => {
  const { manager, employee } = await createCompany(server);
  const shift = await createPublishedShift(manager, employee);

  await getBody(manager.patch(`/shifts/${shift.id}`, shift));

  assert.deepEqual(await listChangeTitles(employee), []);
});

it('sends no notification for creating, updating or deleting a draft', async () => {
  const { manager, employee } = await createCompany(server);

  const { id } = await getBody(addShift(manager, employee));
  await getBody(manager.patch(`/shifts/${id}`, { breakMin: 15 }));
  await getBody(manager.delete(`/shifts/${id}`));

  assert.deepEqual(await listScheduleNotifications(employee), []);
});

it('exchanges two overlapping shifts, with one notification for each member', async () => {
  const { employee, colleague, earlyShift, lateShift, exchangeShifts } =
    await createOverlappingShifts();

  await exchangeShifts();

  assert.deepEqual(await listVisibleShifts(employee), [{ ...lateShift, memberId: employee.id }]);
  assert.deepEqual(await listVisibleShifts(colleague), [{ ...earlyShift, memberId: colleague.id }]);
  assert.deepEqual(await listChangeTitles(employee), ['Shift changed']);
  assert.deepEqual(await listChangeTitles(colleague), ['Shift changed']);
});

it('changes neither shift when one side of an exchange has a conflict', async () => {
  const { manager, employee, exchangeShifts } = await createOverlappingShifts();
  await addShift(manager, employee, buildShiftTimes('2026-06-01', '19:00', '23:00'));
  const expectedShifts = await listVisibleShifts(manager);

  await assert.rejects(exchangeShifts(), { code: 'shift_overlap' });

  assert.deepEqual(await listVisibleShifts(manager), expectedShifts);
});
