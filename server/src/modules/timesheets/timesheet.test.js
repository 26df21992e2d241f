import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listDates } from '@hourwell/domain/time';
import { eq } from 'drizzle-orm';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createOrg } from '../../../testing/factories/company.js';
import { createApprovedLeave, createLeaveFixture } from '../../../testing/factories/leave.js';
import { createPunch, sendTap, sendTapAt } from '../../../testing/factories/punches.js';
import { addShift, createPublishedShift } from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';
import { insertRows } from '../../db/insertion.js';
import { members } from '../members/tables.js';
import { punches } from '../punches/tables.js';

const server = await startTestServer();

function getTimesheet(member, from = '2026-06-01', to = from) {
  return getBody(member.get(`/timesheets/${member.id}`, { from, to }));
}

/** Records 12 h on each date from Monday 1 June 2026 until `to`. */
async function createTwelveHourDays(member, to) {
  for (const date of listDates({ from: '2026-06-01', to })) {
    await createPunch(server, member, `${date}T09:00:00Z`, `${date}T21:00:00Z`);
  }
}

describe('GET /timesheets/:memberId', () => {
  it('counts overtime from the start of a week that the range cuts', async () => {
    const { admin } = await createOrg(server);
    await createTwelveHourDays(admin, '2026-06-04');

    const { dailyTotals, totalHours, overtimeHours } = await getTimesheet(admin, '2026-06-04');

    assert.deepEqual([totalHours, overtimeHours], [12, 8]);
    assert.deepEqual(
      dailyTotals.map(day => [day.date, day.hours, day.overtimeHours]),
      [['2026-06-04', 12, 8]],
    );
  });

  it('deducts the break of a shift only once it is published', async () => {
    const { admin } = await createOrg(server);
    const { weekKey } = await getBody(addShift(admin, admin, { breakMin: 30 }));
    await createPunch(server, admin, '2026-06-01T09:00:00Z', '2026-06-01T17:00:00Z');

    const withDraft = await getTimesheet(admin);
    await getBody(admin.post(`/weeks/${weekKey}/publish`));
    const withPublished = await getTimesheet(admin);

    assert.deepEqual([withDraft.totalHours, withDraft.scheduledHours], [8, 0]);
    assert.deepEqual([withPublished.totalHours, withPublished.scheduledHours], [7.5, 7.5]);
  });

  it('matches a punch from days before the range with the shift that it overlaps most', async () => {
    const { admin } = await createOrg(server);
    for (const date of ['2026-06-05', '2026-06-08']) {
      const times = { start: `${date}T09:00:00Z`, end: `${date}T17:00:00Z` };
      await createPublishedShift(admin, admin, { ...times, breakMin: 30 });
    }
    await createPunch(server, admin, '2026-06-05T09:00:00Z', '2026-06-08T10:00:00Z');

    assert.equal((await getTimesheet(admin, '2026-06-08')).totalHours, 10);
  });

  it('shows a day synced weeks later as awaiting approval on the date worked', async () => {
    const { admin } = await createOrg(server);
    await createPublishedShift(admin, admin, { breakMin: 30 });
    server.clock.set('2026-06-24T08:00:00Z');
    await getBody(sendTap(admin, 'in', { deviceTime: '2026-06-01T09:00:00Z' }));
    const punch = await getBody(sendTap(admin, 'out', { deviceTime: '2026-06-01T17:00:00Z' }));

    const [day] = (await getTimesheet(admin)).dailyTotals;

    assert.deepEqual([day.hours, day.unreviewedHours, day.punches[0].id], [0, 7.5, punch.id]);
  });

  it('returns an open punch beside the total, and not in it', async () => {
    const { admin } = await createOrg(server);
    const punch = await sendTapAt(server, admin, 'in', '2026-06-01T09:00:00Z');
    server.clock.set('2026-06-01T12:00:00Z');

    const { totalHours, openPunch } = await getTimesheet(admin);

    assert.deepEqual([totalHours, openPunch.id], [0, punch.id]);
    assert.equal((await getTimesheet(admin, '2026-05-31')).openPunch, null);
  });

  it('leaves out a voided punch', async () => {
    const { admin } = await createOrg(server);
    await createTwelveHourDays(admin, '2026-06-01');
    await server.context.db
      .update(punches)
      .set({ status: 'voided' })
      .where(eq(punches.memberId, admin.id));

    const [day] = (await getTimesheet(admin)).dailyTotals;

    assert.deepEqual([day.hours, day.punches], [0, []]);
  });

  it('shows approved leave on its dates', async () => {
    const fixture = await createLeaveFixture(server);
    await createApprovedLeave(fixture, { startDate: '2026-06-08', endDate: '2026-06-08' });

    const { dailyTotals } = await getTimesheet(fixture.employee, '2026-06-08', '2026-06-09');

    assert.deepEqual(
      dailyTotals.map(day => day.leave.map(leave => leave.leaveTypeName)),
      [['Vacation'], []],
    );
  });

  it("returns 403 outside the caller's scope", async () => {
    const { manager, employee } = await createCompany(server);

    const response = await employee.get(`/timesheets/${manager.id}?from=2026-06-01&to=2026-06-07`);

    assert.equal(response.status, 403);
  });

  it('returns 404 for a member of another organization', async () => {
    const { admin } = await createOrg(server);
    const { admin: otherAdmin } = await createOrg(server);

    const response = await otherAdmin.get(`/timesheets/${admin.id}?from=2026-06-01&to=2026-06-07`);

    assert.equal(response.status, 404);
  });
});

describe('team timesheets', () => {
  /** On Wednesday night, the employee has 36 h and an 8 h shift on Friday. */
  async function createOvertimeRisk() {
    const company = await createCompany(server);
    const { manager, employee } = company;
    await createPublishedShift(manager, employee, {
      start: '2026-06-05T09:00:00Z',
      end: '2026-06-05T17:00:00Z',
    });
    await createTwelveHourDays(employee, '2026-06-03');
    return company;
  }

  function insertMembers(org, memberCount, memberFields) {
    const rows = Array.from({ length: memberCount }, (_, index) => ({
      orgId: org.id,
      email: `${index}@example.com`,
      fullName: 'Same Name',
      hireDate: '2026-01-01',
      createdAt: server.clock.now(),
      ...memberFields,
    }));
    return insertRows(server.context, members, rows);
  }

  it("projects the overtime of the members in the caller's scope", async () => {
    const { manager } = await createOvertimeRisk();

    const { items } = await getBody(manager.get('/team-timesheets'));

    assert.deepEqual(
      items.map(item => [item.fullName, item.totalHours, item.projectedOvertimeHours]),
      [
        ['Eve Employee', 36, 4],
        ['Max Manager', 0, 0],
      ],
    );
  });

  it('pages only the members with actual or projected overtime for overtimeOnly', async () => {
    const { admin, manager, employee } = await createOvertimeRisk();
    await createTwelveHourDays(manager, '2026-06-04');
    const getPage = cursor =>
      getBody(admin.get('/team-timesheets', { overtimeOnly: true, limit: 1, cursor }));

    const firstPage = await getPage();
    const lastPage = await getPage(firstPage.nextCursor);

    assert.deepEqual(
      [firstPage.items[0].memberId, lastPage.items[0].memberId, lastPage.nextCursor],
      [employee.id, manager.id, null],
    );
  });

  it('lists a deactivated member until the week of their last day', async () => {
    const { org, admin } = await createOrg(server);
    await insertMembers(org, 1, { status: 'inactive', deactivationDate: '2026-06-01' });
    const countItems = async date =>
      (await getBody(admin.get('/team-timesheets', { date }))).items.length;

    assert.equal(await countItems('2026-06-07'), 2);
    assert.equal(await countItems('2026-06-08'), 1);
  });

  it('exports the filtered week as CSV', async () => {
    const { manager, employee } = await createOvertimeRisk();

    const { text } = await manager.get('/team-timesheets/export', { overtimeOnly: true });

    const [header, ...rows] = text.trim().split('\r\n');
    assert.match(header, /^Name,E-mail,Team,2026-06-01,.*,2026-06-07,Total hours,Overtime hours,/);
    assert.deepEqual(rows, [`Eve Employee,${employee.email},,12,12,12,0,0,0,0,36,0,8,0,4`]);
  });

  it('exports each member once across several batches', async () => {
    const { org, admin } = await createOrg(server);
    await insertMembers(org, 450);

    const { text } = await admin.get('/team-timesheets/export', { search: 'Same Name' });

    const rows = text.split('\r\n').slice(1);
    assert.deepEqual([rows.length, new Set(rows).size], [450, 450]);
  });
});
