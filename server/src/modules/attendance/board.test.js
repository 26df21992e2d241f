import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@hourwell/domain/time';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createMember, createOrg } from '../../../testing/factories/company.js';
import {
  createApprovedLeave,
  createLeaveFixture,
  requestLeave,
} from '../../../testing/factories/leave.js';
import { createTeam } from '../../../testing/factories/members.js';
import {
  correctPunch,
  createLateSync,
  createPunch,
  reviewPunch,
  sendTap,
  sendTapAt,
} from '../../../testing/factories/punches.js';
import { addShift, createPublishedShift } from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const DATE_BY_WEEKDAY = { Sun: '2026-05-31', Mon: '2026-06-01', Tue: '2026-06-02' };
const MONDAY_LEAVE = { startDate: DATE_BY_WEEKDAY.Mon, endDate: DATE_BY_WEEKDAY.Mon };

/** Converts "Mon 09:00" to an instant in UTC. */
function parseInstant(text) {
  const [weekday, time] = text.split(' ');
  return `${DATE_BY_WEEKDAY[weekday]}T${time}:00.000Z`;
}

async function getOwnItem(member, query) {
  const { items } = await getBody(member.get('/attendance', query));
  return items.find(item => item.memberId === member.id);
}

async function listNames(member, query) {
  const { items } = await getBody(member.get('/attendance', query));
  return items.map(item => item.fullName);
}

/** A case is [name, alternating in and out taps, now, the board's weekday, status, minutesLate]. */
function describeShiftCases(start, end, cases) {
  describe(`with a shift from ${start} to ${end}, a member`, () => {
    for (const [name, taps, now, weekday, status, minutesLate] of cases) {
      it(`is ${status} ${name}`, async () => {
        const { admin } = await createOrg(server);
        await createPublishedShift(admin, admin, {
          start: parseInstant(start),
          end: parseInstant(end),
        });
        for (const [index, tap] of taps.entries()) {
          await sendTapAt(server, admin, index % 2 === 0 ? 'in' : 'out', parseInstant(tap));
        }
        server.clock.set(parseInstant(now));

        const item = await getOwnItem(admin, { date: DATE_BY_WEEKDAY[weekday] });

        assert.deepEqual([item.status, item.minutesLate], [status, minutesLate]);
      });
    }
  });
}

const LUNCH_TAPS = ['Mon 09:12', 'Mon 12:00', 'Mon 12:30'];

describeShiftCases('Mon 09:00', 'Mon 17:00', [
  ['on another date', [], 'Mon 10:00', 'Tue', 'unscheduled', 0],
  ['5 minutes after the start', [], 'Mon 09:05', 'Mon', 'scheduled', 0],
  ['6 minutes after the start', [], 'Mon 09:06', 'Mon', 'late', 6],
  ['at the end', [], 'Mon 17:00', 'Mon', 'absent', 0],
  ['and on time within 5 minutes', ['Mon 09:05'], 'Mon 10:00', 'Mon', 'punched_in', 0],
  ['and late by the first punch', LUNCH_TAPS, 'Mon 13:00', 'Mon', 'punched_in', 12],
  ['after a closed punch', ['Mon 09:00', 'Mon 12:00'], 'Mon 18:00', 'Mon', 'punched_out', 0],
  ['on the day after an open punch', ['Mon 09:00'], 'Tue 08:00', 'Tue', 'punched_in', 0],
  ['tomorrow, despite an open punch', ['Mon 09:00'], 'Mon 10:00', 'Tue', 'unscheduled', 0],
  ['on the day before an open punch', ['Mon 09:00'], 'Mon 10:00', 'Sun', 'unscheduled', 0],
]);

const NIGHT_TAPS = ['Mon 22:00', 'Tue 02:00', 'Tue 02:30', 'Tue 06:00'];

describeShiftCases('Mon 22:00', 'Tue 06:00', [
  ['after midnight', ['Mon 22:10'], 'Tue 02:00', 'Tue', 'punched_in', 10],
  ['after midnight with no punch', [], 'Tue 00:30', 'Tue', 'late', 150],
  ['during the break', NIGHT_TAPS.slice(0, 2), 'Tue 02:10', 'Tue', 'punched_out', 0],
  ['on Monday once it ends', [], 'Tue 06:00', 'Mon', 'absent', 0],
  ['on Tuesday once it ends', NIGHT_TAPS, 'Tue 07:00', 'Tue', 'unscheduled', 0],
  ['on Monday by a Tuesday punch', NIGHT_TAPS.slice(2), 'Tue 07:00', 'Mon', 'punched_out', 270],
]);

describeShiftCases('Tue 00:00', 'Tue 08:00', [
  ['after arriving on Monday', ['Mon 23:55', 'Tue 08:00'], 'Tue 09:00', 'Tue', 'punched_out', 0],
]);

describe('a Monday shift that is synced on Tuesday', () => {
  async function createLateSyncFixture() {
    const { admin } = await createOrg(server);
    await createPublishedShift(admin, admin);
    return { admin, punch: await createLateSync(server, admin) };
  }

  for (const [weekday, expectedStatus, expectedCount] of [
    ['Mon', 'punched_out', 1],
    ['Tue', 'unscheduled', 0],
  ]) {
    it(`gives ${expectedStatus} on ${weekday} before its review`, async () => {
      const { admin } = await createLateSyncFixture();

      const { status, punches } = await getOwnItem(admin, { date: DATE_BY_WEEKDAY[weekday] });

      assert.deepEqual([status, punches.length], [expectedStatus, expectedCount]);
    });
  }

  it('gives absent on Mon once the reviewer keeps the server time', async () => {
    const { admin, punch } = await createLateSyncFixture();

    await getBody(reviewPunch(admin, punch, 'keep_server_time'));

    assert.equal((await getOwnItem(admin, { date: DATE_BY_WEEKDAY.Mon })).status, 'absent');
  });
});

for (const [flag, queuedMs, expectedMinutes] of [
  ['late_sync', 2 * HOUR_MS, 0],
  ['clock_skew', 0, 120],
]) {
  it(`gives minutesLate ${expectedMinutes} for a ${flag} tap of 09:00 received at 11:00`, async () => {
    const { admin } = await createOrg(server);
    await createPublishedShift(admin, admin);
    server.clock.set(parseInstant('Mon 11:00'));

    await sendTap(admin, 'in', { deviceTime: parseInstant('Mon 09:00'), queuedMs });

    assert.equal((await getOwnItem(admin)).minutesLate, expectedMinutes);
  });
}

describe('GET /attendance', () => {
  it('shows approved leave instead of a missed shift', async () => {
    const fixture = await createLeaveFixture(server);
    await createPublishedShift(fixture.manager, fixture.employee);
    await createApprovedLeave(fixture, MONDAY_LEAVE);
    server.clock.set(parseInstant('Mon 18:00'));

    const { status, leave } = await getOwnItem(fixture.employee);

    assert.deepEqual([status, leave[0].leaveTypeName], ['on_leave', 'Vacation']);
  });

  it('shows since when a member is punched in, even on leave', async () => {
    const fixture = await createLeaveFixture(server);
    await createApprovedLeave(fixture, MONDAY_LEAVE);
    await sendTapAt(server, fixture.employee, 'in', parseInstant('Mon 10:00'));

    const { status, since } = await getOwnItem(fixture.employee);

    assert.deepEqual([status, since], ['punched_in', parseInstant('Mon 10:00')]);
  });

  it('ignores a draft shift, pending leave and a voided punch', async () => {
    const { manager, employee, leaveType } = await createLeaveFixture(server);
    await getBody(addShift(manager, employee));
    await getBody(requestLeave(employee, leaveType, MONDAY_LEAVE));
    const { id } = await createPunch(
      server,
      employee,
      parseInstant('Mon 09:00'),
      parseInstant('Mon 10:00'),
    );
    await getBody(correctPunch(manager, employee, { punchId: id, isVoid: true }));

    assert.equal((await getOwnItem(employee)).status, 'unscheduled');
  });

  it("defaults to today in the organization's time zone", async () => {
    const { admin } = await createOrg(server, { timezone: 'Pacific/Auckland' });
    server.clock.set(parseInstant('Mon 13:00'));

    assert.equal((await getBody(admin.get('/attendance'))).date, DATE_BY_WEEKDAY.Tue);
  });

  it('pages one status, and counts every status', async () => {
    const { admin, employee } = await createCompany(server);
    await sendTapAt(server, employee, 'in', parseInstant('Mon 09:00'));
    const query = { status: 'unscheduled', limit: 1 };

    const { counts, nextCursor } = await getBody(admin.get('/attendance', query));

    assert.deepEqual([counts.punched_in, counts.unscheduled, counts.late], [1, 2, 0]);
    assert.deepEqual(await listNames(admin, { ...query, cursor: nextCursor }), ['Max Manager']);
  });

  it('filters by search', async () => {
    const { admin } = await createCompany(server);

    assert.deepEqual(await listNames(admin, { search: 'eve' }), ['Eve Employee']);
  });

  it('filters by teamId', async () => {
    const { admin } = await createOrg(server);
    const team = await createTeam(admin);
    await createMember(server, admin, { fullName: 'Zoë Dock', teamId: team.id });

    assert.deepEqual(await listNames(admin, { teamId: team.id }), ['Zoë Dock']);
  });

  it("lists only the caller's scope", async () => {
    const { manager, employee } = await createCompany(server);

    assert.deepEqual(await listNames(manager), ['Eve Employee', 'Max Manager']);
    assert.deepEqual(await listNames(employee), ['Eve Employee']);
  });

  for (const query of [{ date: '2026-02-30' }, { status: 'asleep' }, { cursor: 'YQBi' }]) {
    it(`returns 400 for ${JSON.stringify(query)}`, async () => {
      const { admin } = await createOrg(server);

      assert.equal((await admin.get('/attendance', query)).status, 400);
    });
  }
});
