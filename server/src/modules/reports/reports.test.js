import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { createCompany, createOrg } from '../../../testing/factories/company.js';
import {
  createApprovedLeave,
  createLeaveFixture,
  createLeaveType,
  requestLeave,
} from '../../../testing/factories/leave.js';
import { recordDailyHours } from '../../../testing/factories/payroll.js';
import { createOfflinePunch, sendTapAt } from '../../../testing/factories/punches.js';
import { JUNE, createOvertimeFixture, getReport } from '../../../testing/factories/reports.js';
import {
  addShift,
  buildShiftTimes,
  createPublishedShift,
} from '../../../testing/factories/shifts.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const listNames = ({ items }) => items.map(item => item.fullName);

/** From Monday 8 June, a shift a day: 6 h worked, approved leave, pending leave, and a draft. */
async function createShiftWeekFixture() {
  const fixture = await createLeaveFixture(server);
  const { manager, employee, leaveType } = fixture;
  for (const date of ['2026-06-08', '2026-06-09', '2026-06-10']) {
    await createPublishedShift(manager, employee, buildShiftTimes(date));
  }
  await getBody(addShift(manager, employee, buildShiftTimes('2026-06-11')));
  await createApprovedLeave(fixture, { startDate: '2026-06-09', endDate: '2026-06-09' });
  await getBody(
    requestLeave(employee, leaveType, { startDate: '2026-06-10', endDate: '2026-06-10' }),
  );
  await recordDailyHours(server, employee, [6], '2026-06-08');
  server.clock.set('2026-06-15T09:00:00Z');
  return fixture;
}

describe('GET /reports/:type', () => {
  it('counts overtime on its own date when the range cuts the week', async () => {
    const { admin } = await createOvertimeFixture(server);

    const earlier = await getReport(admin, 'overtime', { to: '2026-06-02' });
    const later = await getReport(admin, 'overtime', { from: '2026-06-03' });

    assert.deepEqual(earlier.totals, { memberCount: 0, overtimeHours: 0 });
    assert.deepEqual(later.totals, { memberCount: 1, overtimeHours: 2 });
  });

  it('reports absence only for a published shift with no punch and no approved leave', async () => {
    const { admin } = await createShiftWeekFixture();

    const { items, totals } = await getReport(admin, 'absence');

    assert.deepEqual(items[0].dates, ['2026-06-10']);
    assert.deepEqual(totals, { memberCount: 1, missedShiftCount: 1, missedHours: 8 });
  });

  it('reports a shift worked offline as awaiting approval, and not as an absence', async () => {
    const { admin, employee } = await createShiftWeekFixture();
    await createOfflinePunch(server, employee, '2026-06-10T09:00:00Z', '2026-06-10T17:00:00Z');

    const hours = await getReport(admin, 'hours');
    const absence = await getReport(admin, 'absence');

    assert.deepEqual([hours.totals.unreviewedHours, absence.totals.missedShiftCount], [8, 0]);
  });

  it('counts an open punch as attendance with no hours', async () => {
    const { admin, employee } = await createShiftWeekFixture();
    await sendTapAt(server, employee, 'in', '2026-06-10T09:00:00Z');
    server.clock.set('2026-06-10T18:00:00Z');

    const hours = await getReport(admin, 'hours');
    const absence = await getReport(admin, 'absence');

    assert.deepEqual([hours.totals.totalHours, absence.totals.missedShiftCount], [6, 0]);
  });

  it('leaves efficiency blank for approved leave, drafts and days without shifts', async () => {
    const { admin } = await createShiftWeekFixture();

    const { items } = await getReport(admin, 'efficiency');

    assert.deepEqual(
      items.map(item => item.efficiencyPct),
      [75, null, 0, null, null, null, null],
    );
  });

  it('counts each day of approved leave on its own date, by leave type', async () => {
    const fixture = await createLeaveFixture(server);
    const leaveType = await createLeaveType(fixture.admin, {
      name: 'Unpaid',
      paid: false,
      requiresBalance: false,
    });
    await createApprovedLeave(fixture, { startDate: '2026-06-29', endDate: '2026-07-03' });
    await createApprovedLeave({ ...fixture, leaveType }, { halfDay: true });

    const { totals, ranking } = await getReport(fixture.admin, 'leave-usage');

    assert.deepEqual(totals, { memberCount: 1, days: 3.5, paidDays: 2, unpaidDays: 1.5 });
    assert.deepEqual(
      ranking.map(entry => `${entry.label} ${entry.value}`),
      ['Vacation 2', 'Unpaid 1.5'],
    );
  });

  it('totals the whole scope on the first page, and resumes after it on the next', async () => {
    const { admin } = await createOvertimeFixture(server);

    const first = await getReport(admin, 'hours', { limit: 1 });
    const next = await getReport(admin, 'hours', { limit: 3, cursor: first.nextCursor });

    assert.deepEqual([listNames(first), first.totals.totalHours], [['Ada Admin'], 42]);
    assert.deepEqual(listNames(next), ['Eve Employee', 'Hal Head', 'Max Manager']);
    assert.equal(next.nextCursor, null);
  });

  it('stops being live above 15,000 member-days', async () => {
    const { admin } = await createOrg(server);
    for (let index = 0; index < 41; index += 1) {
      await getBody(admin.post('/members', { email: `${index}@example.com`, fullName: 'Cory' }));
    }

    const month = await getReport(admin, 'hours');
    const year = await getReport(admin, 'hours', { from: '2026-01-01', to: '2026-12-31' });

    assert.deepEqual([month.isLive, year.isLive], [true, false]);
  });

  for (const [condition, type, query] of [
    ['an unknown type', 'payroll', JUNE],
    ['a missing date', 'hours', { from: JUNE.from }],
    ['a reversed range', 'hours', { from: JUNE.to, to: JUNE.from }],
    ['a range of 367 days', 'hours', { from: '2026-01-01', to: '2027-01-02' }],
    ['a malformed cursor', 'hours', { ...JUNE, cursor: 'abcd' }],
  ]) {
    it(`returns 400 for ${condition}`, async () => {
      const { admin } = await createOrg(server);

      assert.equal((await admin.get(`/reports/${type}`, query)).status, 400);
    });
  }
});

describe('access to reports', () => {
  const allNames = ['Ada Admin', 'Eve Employee', 'Hal Head', 'Max Manager'];

  for (const [role, expectedNames] of [
    ['manager', ['Eve Employee']],
    ['hod', allNames],
    ['admin', allNames],
  ]) {
    it(`gives the role ${role} ${expectedNames.length} of the 4 members`, async () => {
      const fixture = await createOvertimeFixture(server);

      assert.deepEqual(listNames(await getReport(fixture[role], 'hours')), expectedNames);
    });
  }

  for (const path of [
    '/reports/hours',
    '/reports/hours/export',
    '/report-recipients',
    '/report-shares',
  ]) {
    it(`returns 403 to an employee for ${path}`, async () => {
      const { employee } = await createCompany(server);

      assert.equal((await employee.get(path, JUNE)).status, 403);
    });
  }
});

describe('GET /reports/:type/export', () => {
  for (const [type, expectedPattern] of [
    ['hours', /Eve Employee,[^,]+,,6,0,24,0$/],
    ['absence', /Eve Employee,[^,]+,,1,8,0,2026-06-10$/],
    ['leave-usage', /Eve Employee,[^,]+,,1,1,0,Vacation: 1$/],
    ['efficiency', /Monday,6,8,75\r\nTuesday,0,0,\r\nWednesday,0,8,0\r\n/],
  ]) {
    it(`writes the figures of ${type} as CSV`, async () => {
      const { manager } = await createShiftWeekFixture();

      assert.match((await manager.get(`/reports/${type}/export`, JUNE)).text, expectedPattern);
    });
  }
});
