import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { suggestNextPeriod } from '@hourwell/domain/payroll/periods';
import { getBody } from '../../../testing/apiClient.js';
import { createEmail, createMember } from '../../../testing/factories/company.js';
import {
  createApprovedLeave,
  createLeaveType,
  requestLeave,
} from '../../../testing/factories/leave.js';
import { listNotifications } from '../../../testing/factories/notifications.js';
import {
  createFinalizedFixture,
  createPayPeriod,
  createPayrollFixture,
  finalizePeriod,
  getEmployeePayslip,
  getPeriodSummary,
  listPeriodPayslips,
  recordDailyHours,
  updateEmployeePayslip,
} from '../../../testing/factories/payroll.js';
import {
  correctPunch,
  createOfflinePunch,
  requestCorrection,
  reviewPunch,
  sendDelayedTap,
  sendTapAt,
} from '../../../testing/factories/punches.js';
import { startTestServer } from '../../../testing/testServer.js';
import { insertRows } from '../../db/insertion.js';
import { members } from '../members/tables.js';
import { BATCH_MEMBER_COUNT } from '../timesheets/memberBatches.js';

const server = await startTestServer();

const THURSDAY_HOUR = { inAt: '2026-06-04T09:00:00Z', outAt: '2026-06-04T10:00:00Z' };

async function listEmployeeWarnings(fixture) {
  const { warnings } = await getPeriodSummary(fixture);
  return warnings.filter(warning => warning.memberId === fixture.employee.id);
}

describe('POST /payperiods/:id/finalize', () => {
  it('notifies each member with a link to their payslip', async () => {
    const { employee, payslip } = await createFinalizedFixture(server);

    const [{ title, link }] = await listNotifications(employee);

    assert.deepEqual([title, link], ['Your payslip is ready', `/payslips/${payslip.id}`]);
    assert.equal((await getBody(employee.get(link))).net, 815.4);
  });

  it('freezes the payslips against later rates, punches and members', async () => {
    const fixture = await createFinalizedFixture(server);
    const expectedPayslips = await listPeriodPayslips(fixture);

    await getBody(fixture.admin.patch(`/members/${fixture.employee.id}`, { hourlyRate: 30 }));
    await recordDailyHours(server, fixture.employee, [8], '2026-06-05');
    await createMember(server, fixture.admin);

    assert.deepEqual(await listPeriodPayslips(fixture), expectedPayslips);
  });

  it('makes every later write return 409', async () => {
    const fixture = await createFinalizedFixture(server);
    const path = `/payperiods/${fixture.period.id}`;

    const responses = await Promise.all([
      updateEmployeePayslip(fixture, { bonus: 1 }),
      fixture.admin.patch(path, { periodsPerYear: 53 }),
      fixture.admin.delete(path),
    ]);

    for (const { status, body } of responses) {
      assert.deepEqual([status, body.error.code], [409, 'period_finalized']);
    }
  });

  it('applies one of two simultaneous calls', async () => {
    const fixture = await createPayrollFixture(server);

    const responses = await Promise.all([finalizePeriod(fixture), finalizePeriod(fixture)]);

    assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
    assert.equal((await listNotifications(fixture.employee)).length, 1);
  });

  it('either includes a simultaneous bonus or refuses it', async () => {
    const fixture = await createPayrollFixture(server);
    const { id } = await getEmployeePayslip(fixture);

    const [, update] = await Promise.all([
      finalizePeriod(fixture),
      fixture.admin.patch(`/payslips/${id}`, { bonus: 50 }),
    ]);

    const expectedBonus = { 200: 50, 409: 0 }[update.status];
    const { state, bonus, net } = await getEmployeePayslip(fixture);
    assert.deepEqual([state, bonus, net], ['finalized', expectedBonus, expectedBonus]);
  });

  it('covers more members than one batch', async () => {
    const fixture = await createPayrollFixture(server);
    const rows = Array.from({ length: BATCH_MEMBER_COUNT }, () => ({
      orgId: fixture.org.id,
      email: createEmail(),
      fullName: 'Bea Batch',
      hireDate: '2020-01-01',
      payType: 'salaried',
      annualSalary: 52,
      createdAt: server.clock.now(),
    }));
    await insertRows(server.context, members, rows);

    await getBody(finalizePeriod(fixture));

    const { payslipCount, totals } = await getPeriodSummary(fixture);
    assert.deepEqual([payslipCount, totals.gross], [rows.length + 3, rows.length]);
  });
});

describe('warnings', () => {
  async function requestFridayLeave({ admin, employee }) {
    const leaveType = await createLeaveType(admin, { requiresBalance: false });
    return requestLeave(employee, leaveType, { startDate: '2026-06-05' });
  }

  for (const [expectedCode, createCause] of [
    ['open_punch', ({ employee }) => sendTapAt(server, employee, 'in', '2026-06-07T22:00:00Z')],
    [
      'punch_conflict',
      ({ employee }) => sendDelayedTap(server, employee, 'out', THURSDAY_HOUR.outAt),
    ],
    ['pending_request', ({ employee }) => requestCorrection(employee, THURSDAY_HOUR)],
    ['pending_leave', requestFridayLeave],
    [
      'rate_changed',
      ({ admin, employee }) => admin.patch(`/members/${employee.id}`, { hourlyRate: 21 }),
    ],
  ]) {
    it(`refuse finalizing until ${expectedCode} is acknowledged`, async () => {
      const fixture = await createPayrollFixture(server);
      server.clock.set('2026-06-05T09:00:00Z');
      await createCause(fixture);

      const { status, body } = await finalizePeriod(fixture, {});

      const warning = body.error.details.warnings.find(
        item => item.memberId === fixture.employee.id,
      );
      assert.deepEqual([status, warning.code], [409, expectedCode]);
      assert.equal((await getBody(finalizePeriod(fixture))).state, 'finalized');
    });
  }

  it('leave out the records of later dates', async () => {
    const fixture = await createPayrollFixture(server, {
      period: { start: '2026-05-01', end: '2026-05-31' },
    });
    await recordDailyHours(server, fixture.employee, [24]);
    await sendTapAt(server, fixture.employee, 'in', '2026-06-05T09:00:00Z');
    await getBody(requestCorrection(fixture.employee, THURSDAY_HOUR));
    await requestFridayLeave(fixture);

    assert.equal((await finalizePeriod(fixture, {})).status, 200);
  });

  it('block a forgotten punch-out even when acknowledged', async () => {
    const fixture = await createPayrollFixture(server);
    await recordDailyHours(server, fixture.employee, [24]);

    assert.equal((await finalizePeriod(fixture)).body.error.code, 'unreviewed_punches');
  });

  it('block a punch with only its device time in the period, until its review', async () => {
    const fixture = await createPayrollFixture(server);
    server.clock.set('2026-06-09T08:00:00Z');
    const punch = await createOfflinePunch(
      server,
      fixture.employee,
      THURSDAY_HOUR.inAt,
      THURSDAY_HOUR.outAt,
    );
    assert.equal((await finalizePeriod(fixture)).body.error.details.warnings[0].recordId, punch.id);

    await getBody(reviewPunch(fixture.manager, punch));

    assert.equal((await finalizePeriod(fixture)).status, 200);
    assert.equal((await getEmployeePayslip(fixture)).gross, 20);
  });
});

describe('hours that changed after they were finalized', () => {
  const addThursdayHour = ({ manager, employee }) =>
    getBody(correctPunch(manager, employee, THURSDAY_HOUR));

  async function addFridayLeave(fixture) {
    const leaveType = await createLeaveType(fixture.admin, { requiresBalance: false });
    await createApprovedLeave(
      { ...fixture, leaveType },
      { startDate: '2026-06-05', endDate: '2026-06-05' },
    );
  }

  /** Moves the clock and the fixture to the period that follows. */
  async function advancePeriod(fixture) {
    const period = await createPayPeriod(fixture.admin, suggestNextPeriod(fixture.period));
    server.clock.set(period.end);
    return { ...fixture, period };
  }

  async function listDifferences(fixture) {
    return (await listEmployeeWarnings(fixture))
      .filter(warning => warning.code === 'earlier_hours_changed')
      .map(({ start, grossDifference }) => [start, grossDifference]);
  }

  it('are priced at the rates of their payslip', async () => {
    const fixture = await advancePeriod(await createFinalizedFixture(server));
    const settings = { overtimeWeeklyHours: 30, overtimeMultiplier: 2 };
    await getBody(fixture.admin.patch(`/orgs/${fixture.org.id}`, settings));

    await addThursdayHour(fixture);

    assert.deepEqual(await listDifferences(fixture), [['2026-06-01', 30]]);
  });

  it('are reported by one finalized period only', async () => {
    const secondFixture = await advancePeriod(await createFinalizedFixture(server));
    await addThursdayHour(secondFixture);
    await getBody(finalizePeriod(secondFixture));

    assert.deepEqual(await listDifferences(await advancePeriod(secondFixture)), []);
  });

  for (const [cause, changeHours, expectedDifference] of [
    ['a punch', addThursdayHour, 30],
    ['leave', addFridayLeave, 160],
  ]) {
    it(`are found two periods back when ${cause} is added`, async () => {
      const secondFixture = await advancePeriod(await createFinalizedFixture(server));
      await getBody(finalizePeriod(secondFixture));
      const thirdFixture = await advancePeriod(secondFixture);

      await changeHours(thirdFixture);

      assert.deepEqual(await listDifferences(thirdFixture), [['2026-06-01', expectedDifference]]);
    });
  }
});
