import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getRowTitle } from '../../testing/contract/accessTable.js';
import { createContractFixture } from '../../testing/contract/fixture.js';
import { DATE_RANGE } from '../../testing/contract/records.js';
import { createOrg } from '../../testing/factories/company.js';
import { connectSocket } from '../../testing/socketClient.js';
import { startTestServer } from '../../testing/testServer.js';
import { waitUntil } from '../../testing/waitUntil.js';

const ORG_MEMBERS = ['employee', 'teammate', 'manager', 'otherManager', 'hod', 'admin'];
const CALLERS = [...ORG_MEMBERS, 'foreignAdmin'];
const READERS = ['employee', 'manager', 'hod', 'admin'];
const READERS_AND_TEAMMATE = ['employee', 'teammate', 'manager', 'hod', 'admin'];
const APPROVERS = ['manager', 'admin'];
const REPORT_READERS = ['manager', 'hod', 'admin'];

const server = await startTestServer();
const { admin: foreignAdmin } = await createOrg(server);
const { records, rows, sendRow } = await createContractFixture(server);
const clients = CALLERS.map(name => ({ ...records, foreignAdmin })[name]);

describe("a list without memberId discloses the employee's data within scope only", () => {
  const { employee, leaveType, approvedLeave, pendingLeave, correction, draftShift } = records;
  const query = { ...DATE_RANGE, date: approvedLeave.startDate };

  for (const [path, description, text, expectedNames] of [
    ['/colleagues', 'name', employee.fullName, ORG_MEMBERS],
    ['/colleagues', 'e-mail address', employee.email, []],
    ['/colleagues', 'hourly rate', employee.hourlyRate, []],
    ['/members', 'profile', employee.id, READERS],
    ['/members/export', 'hourly rate', employee.hourlyRate, ['admin']],
    ['/teams', 'team', records.team.id, ORG_MEMBERS],
    ['/punches', 'punch', records.punch.id, READERS],
    ['/punch-state', 'open punch', records.openPunch.id, ['employee']],
    ['/punch-conflicts', 'conflict', records.conflict.id, READERS],
    ['/punch-reviews', 'flagged punch', records.flaggedPunch.id, APPROVERS],
    ['/attendance', 'status', employee.id, READERS],
    ['/team-timesheets', 'hours', employee.id, READERS],
    ['/team-timesheets/export', 'hours', employee.fullName, READERS],
    ['/shifts', 'published shift', records.shift.id, READERS],
    ['/shifts', 'draft shift', draftShift.id, APPROVERS],
    ['/weeks/2026-W23/schedule', 'published shift', records.shift.id, READERS],
    ['/weeks/2026-W23/schedule', 'draft shift', draftShift.id, APPROVERS],
    ['/requests', 'correction', correction.id, READERS],
    ['/requests', 'swap with the teammate', records.incomingSwap.id, READERS_AND_TEAMMATE],
    ['/approvals', 'correction', correction.id, APPROVERS],
    ['/approvals', 'leave request', pendingLeave.id, APPROVERS],
    ['/leave/types', 'leave type', leaveType.id, ORG_MEMBERS],
    ['/leave/balances', 'balance', employee.id, READERS],
    [`/leave/team-balances?leaveTypeId=${leaveType.id}`, 'balance', employee.id, READERS],
    ['/leave-requests', 'leave request', pendingLeave.id, READERS],
    ['/leave-calendar/absences', 'absence', employee.id, READERS_AND_TEAMMATE],
    ['/leave-calendar/absences', 'leave type', leaveType.name, READERS],
    ['/leave-calendar/absences', 'leave reason', approvedLeave.reason, []],
    ['/payslips', 'payslip', records.payslip.id, ['employee', 'hod', 'admin']],
    ['/payslips', 'draft payslip', records.draftPayslip.id, []],
    ['/payperiods', 'pay period', records.draftPeriod.id, ['hod', 'admin']],
    ['/reports/hours', 'hours', employee.id, REPORT_READERS],
    ['/reports/leave-usage', 'leave', employee.id, REPORT_READERS],
    ['/reports/hours/export', 'hours', employee.fullName, REPORT_READERS],
    ['/report-shares', 'forwarded report', records.teamShare.id, ['hod']],
    ['/messages', 'direct thread', records.directThread.id, ['employee', 'manager']],
    ['/messages', 'team announcement', records.teamThread.id, ['employee', 'teammate', 'manager']],
    ['/messages?view=teams', 'direct thread among the teams', records.directThread.id, []],
    ['/notifications', 'notification', records.notification.id, ['employee']],
  ]) {
    const audience = expectedNames.join(', ') || 'nobody';

    it(`GET ${path.split('?')[0]} shows the ${description} to ${audience}`, async () => {
      const responses = await Promise.all(clients.map(client => client.get(path, query)));

      const names = CALLERS.filter((name, index) => responses[index].text.includes(text));
      assert.ok(responses.some(response => response.ok));
      assert.deepEqual(names, expectedNames);
    });
  }
});

describe('a realtime event reaches only those who may read the change', () => {
  /** A socket delivers in order, so every earlier event has arrived once this one has. */
  async function flushEvents(connections) {
    server.context.io.emit('changed', { topics: ['barrier'] });
    await waitUntil(() => connections.every(({ topics }) => topics.includes('barrier')));
  }

  for (const [rowTitle, topic, expectedNames] of [
    ['POST /punches/:id/review', 'punches', READERS],
    ['POST /requests (punch correction)', 'requests', READERS],
    ['POST /requests (swap)', 'requests', READERS_AND_TEAMMATE],
    ['PATCH /shifts/:id', 'shifts', READERS],
    ['POST /leave/adjustments', 'balances', READERS],
    ['POST /leave-requests/:id/decide', 'leaveRequests', READERS_AND_TEAMMATE],
    ['POST /leave-requests/:id/decide', 'notifications', ['employee']],
    ['POST /members/:id/progress-notes', 'members', READERS],
    ['POST /threads/:id/messages', 'messages', ['employee', 'manager']],
    ['PATCH /payslips/:id', 'payroll', ['hod', 'admin']],
    ['POST /reports/:type/forward', 'reportShares', ['hod']],
    ['POST /leave/types', 'leaveTypes', ORG_MEMBERS],
    ['PUT /leave/policy', 'policy', ORG_MEMBERS],
    ['POST /holidays', 'holidays', ORG_MEMBERS],
    ['PATCH /orgs/:id', 'org', ORG_MEMBERS],
  ]) {
    it(`${rowTitle} sends ${topic} to ${expectedNames.join(', ')}`, async t => {
      const connections = await Promise.all(
        clients.map(client => connectSocket(t, server, client)),
      );
      const listRecipients = () =>
        CALLERS.filter((name, index) => connections[index].topics.includes(topic));

      await sendRow(rows.find(row => getRowTitle(row) === rowTitle));
      await waitUntil(() => listRecipients().length >= expectedNames.length);
      await flushEvents(connections);

      assert.deepEqual(listRecipients(), expectedNames);
    });
  }
});
