import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import {
  createApprovedLeave,
  createLeaveFixture,
  getBalance,
  requestLeave,
} from '../../../testing/factories/leave.js';
import {
  NEXT_WEEK,
  createApprovedFixture,
  createPendingFixture,
  createTeammate,
  getLeaveDetail,
  listLeaveNotifications,
} from '../../../testing/factories/leaveRequests.js';
import { createPublishedShift } from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const WEDNESDAY_SHIFT = { start: '2026-06-10T09:00:00Z', end: '2026-06-10T17:00:00Z' };

function addHoliday({ admin }, date = '2026-06-10') {
  return getBody(admin.post('/holidays', { date, name: 'Founders’ Day' }));
}

function setWorkingWeekdays({ admin, employee }, workingWeekdays) {
  return getBody(admin.patch(`/members/${employee.id}`, { workingWeekdays }));
}

async function getDays({ employee, request }) {
  return (await getLeaveDetail(employee, request)).days;
}

it('notifies the member when a holiday is added', async () => {
  const fixture = await createApprovedFixture(server, NEXT_WEEK);

  await addHoliday(fixture);

  const [notification] = await listLeaveNotifications(fixture.employee, fixture.request);
  assert.match(notification.body, /now counts 4 days instead of 5 days/);
});

it('returns a day to every request of every member that spans a new holiday', async () => {
  const fixture = await createApprovedFixture(server, NEXT_WEEK);
  const { admin, employee, leaveType } = fixture;
  const teammate = await createTeammate(server, fixture);
  const laterDates = { startDate: '2026-06-15', endDate: '2026-06-17' };
  await getBody(requestLeave(employee, leaveType, laterDates));
  await createApprovedLeave({ ...fixture, employee: teammate }, laterDates);

  const holidays = ['2026-06-10', '2026-06-16'].map(date => ({ date, name: 'Fair' }));
  await getBody(admin.post('/holidays/batch', { holidays }));

  assert.deepEqual(
    [await getBalance(employee, leaveType), await getBalance(teammate, leaveType)],
    [
      { accruedDays: 10, usedDays: 4, pendingDays: 2, availableDays: 4 },
      { accruedDays: 10, usedDays: 2, pendingDays: 0, availableDays: 8 },
    ],
  );
});

it('charges the day again when the holiday is removed', async () => {
  const fixture = await createPendingFixture(server, NEXT_WEEK);
  const holiday = await addHoliday(fixture);

  await getBody(fixture.admin.delete(`/holidays/${holiday.id}`));

  assert.equal((await getBalance(fixture.employee, fixture.leaveType)).pendingDays, 5);
});

it('charges nothing when the only date becomes a holiday', async () => {
  const fixture = await createApprovedFixture(server, { endDate: '2026-06-08' });

  await addHoliday(fixture, '2026-06-08');

  assert.equal((await getBalance(fixture.employee, fixture.leaveType)).usedDays, 0);
});

it('does not notify for a holiday on a day off', async () => {
  const fixture = await createPendingFixture(server, NEXT_WEEK);

  await addHoliday(fixture, '2026-06-13');

  assert.deepEqual(await listLeaveNotifications(fixture.employee, fixture.request), []);
});

it('counts a holiday that is added at the moment of the submission', async () => {
  const fixture = await createLeaveFixture(server);

  await Promise.all([
    requestLeave(fixture.employee, fixture.leaveType, NEXT_WEEK),
    addHoliday(fixture),
  ]);

  assert.equal((await getBalance(fixture.employee, fixture.leaveType)).pendingDays, 4);
});

it('ignores a shift that was published after the request, also in a recount', async () => {
  const fixture = await createPendingFixture(server, NEXT_WEEK);
  await createPublishedShift(fixture.manager, fixture.employee, WEDNESDAY_SHIFT);

  await addHoliday(fixture);

  assert.equal(await getDays(fixture), 4);
});

it('keeps charging a new holiday that had a shift when the request was made', async () => {
  const fixture = await createLeaveFixture(server);
  await createPublishedShift(fixture.manager, fixture.employee, WEDNESDAY_SHIFT);
  const request = await getBody(requestLeave(fixture.employee, fixture.leaveType, NEXT_WEEK));

  await addHoliday(fixture);

  assert.equal(await getDays({ ...fixture, request }), 5);
});

for (const [name, instant, expectedDays] of [
  ['before the leave', '2026-06-05T09:00:00Z', 1],
  ['on its third day', '2026-06-10T09:00:00Z', 3],
  ['after the leave', '2026-06-15T09:00:00Z', 5],
]) {
  it(`charges ${expectedDays} of a week when the member moves to Fridays only ${name}`, async () => {
    const fixture = await createApprovedFixture(server, NEXT_WEEK);
    server.clock.set(instant);

    await setWorkingWeekdays(fixture, [5]);

    assert.equal(await getDays(fixture), expectedDays);
  });
}

it('recounts past leave for a holiday with the weekdays that applied then', async () => {
  const fixture = await createApprovedFixture(server, NEXT_WEEK);
  server.clock.set('2026-06-15T09:00:00Z');
  await setWorkingWeekdays(fixture, [5]);

  await addHoliday(fixture);

  assert.equal(await getDays(fixture), 4);
});

it('ends current leave today and cancels later leave on deactivation', async () => {
  const fixture = await createApprovedFixture(server, NEXT_WEEK);
  const { admin, employee, leaveType } = fixture;
  await getBody(
    requestLeave(employee, leaveType, { startDate: '2026-06-22', endDate: '2026-06-23' }),
  );
  server.clock.set('2026-06-09T09:00:00Z');

  await getBody(admin.post(`/members/${employee.id}/deactivate`));

  const { items } = await getBody(admin.get('/leave/balances', { memberId: employee.id }));
  const [{ usedDays, pendingDays }] = items;
  assert.deepEqual({ usedDays, pendingDays }, { usedDays: 2, pendingDays: 0 });
});
