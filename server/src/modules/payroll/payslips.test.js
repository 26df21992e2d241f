import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Papa from 'papaparse';
import { getBody } from '../../../testing/apiClient.js';
import { createMember, createOrg } from '../../../testing/factories/company.js';
import { createApprovedLeave, createLeaveType } from '../../../testing/factories/leave.js';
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
import { startTestServer } from '../../../testing/testServer.js';
import { listEarningLines, listNetLines } from './pdfLines.js';

const server = await startTestServer();

const SECOND_WEEK = { start: '2026-06-08', end: '2026-06-14' };

async function listStatuses(requests) {
  return (await Promise.all(requests)).map(response => response.status);
}

describe('pay periods', () => {
  it('derives periodsPerYear from the dates, and lets the admin change it', async () => {
    const fixture = await createPayrollFixture(server, {
      employee: { payType: 'salaried', annualSalary: 60_000 },
      period: { end: '2026-06-30' },
    });
    assert.equal((await getEmployeePayslip(fixture)).gross, 5000);

    await getBody(fixture.admin.patch(`/payperiods/${fixture.period.id}`, { periodsPerYear: 13 }));

    assert.equal((await getEmployeePayslip(fixture)).gross, 4615.38);
  });

  it('marks the summary of a small period as live', async () => {
    const fixture = await createPayrollFixture(server);

    assert.equal((await getPeriodSummary(fixture)).isLive, true);
  });

  it('creates one of two simultaneous periods that share a date', async () => {
    const { admin } = await createOrg(server);

    const statuses = await listStatuses([
      admin.post('/payperiods', { start: '2026-06-01', end: '2026-06-08' }),
      admin.post('/payperiods', SECOND_WEEK),
    ]);

    assert.deepEqual(statuses.sort(), [201, 409]);
  });

  it('deletes a draft together with its entries', async () => {
    const fixture = await createPayrollFixture(server);
    await getBody(updateEmployeePayslip(fixture, { bonus: 50 }));

    await getBody(fixture.admin.delete(`/payperiods/${fixture.period.id}`));

    const period = await createPayPeriod(fixture.admin);
    assert.equal((await getEmployeePayslip({ ...fixture, period })).bonus, 0);
  });

  for (const fields of [{ end: '2026-06-07' }, { end: '2027-06-30' }, { periodsPerYear: 0 }]) {
    it(`returns 400 for ${JSON.stringify(fields)}`, async () => {
      const { admin } = await createOrg(server);
      assert.equal((await admin.post('/payperiods', { ...SECOND_WEEK, ...fields })).status, 400);
    });
  }
});

describe('draft payslips', () => {
  it('follow the current punches under a stable id', async () => {
    const fixture = await createPayrollFixture(server);
    const { id } = await getBody(updateEmployeePayslip(fixture, { bonus: 50 }));

    await recordDailyHours(server, fixture.employee, [14, 14, 14]);

    const expected = { gross: 860, bonus: 50, tax: 86, disability: 8.6, net: 815.4 };
    const payslip = await getEmployeePayslip(fixture);
    assert.deepEqual(payslip, { ...payslip, id, ...expected });
    assert.deepEqual((await getPeriodSummary(fixture)).totals, expected);
  });

  it("pay a split week's overtime in the period in which the threshold is passed", async () => {
    const fixture = await createPayrollFixture(server, { period: { end: '2026-06-03' } });
    const period = await createPayPeriod(fixture.admin, { start: '2026-06-04' });
    await recordDailyHours(server, fixture.employee, [10, 10, 10, 8, 8]);

    const first = await getEmployeePayslip(fixture);
    const second = await getEmployeePayslip({ ...fixture, period });

    assert.deepEqual([first.regularHours, first.overtimeHours], [30, 0]);
    assert.deepEqual([second.regularHours, second.overtimeHours], [10, 6]);
  });

  it('pay only the days of a leave request that fall in the period', async () => {
    const fixture = await createPayrollFixture(server);
    const leaveType = await createLeaveType(fixture.admin, { requiresBalance: false });
    await createApprovedLeave({ ...fixture, leaveType }, { startDate: '2026-06-05' });

    assert.equal((await getEmployeePayslip(fixture)).leavePay, 160);
  });

  it('exist for a member hired on the last date, and not for one hired later', async () => {
    const fixture = await createPayrollFixture(server);
    await createMember(server, fixture.admin, { fullName: 'New Sunday', hireDate: '2026-06-07' });
    await createMember(server, fixture.admin, { fullName: 'New Monday', hireDate: '2026-06-08' });

    const names = (await listPeriodPayslips(fixture, { search: 'new' })).map(item => item.fullName);

    assert.deepEqual(names, ['New Sunday']);
  });

  it('exist for a leaver up to the period of their last date', async () => {
    const fixture = await createPayrollFixture(server);
    const period = await createPayPeriod(fixture.admin, SECOND_WEEK);

    await getBody(fixture.admin.post(`/members/${fixture.employee.id}/deactivate`));

    assert.equal((await getEmployeePayslip(fixture)).fullName, 'Eve Employee');
    assert.equal(await getEmployeePayslip({ ...fixture, period }), undefined);
  });

  it('pay hours that were punched before the hire date', async () => {
    const fixture = await createPayrollFixture(server, { employee: { hireDate: '2026-07-01' } });
    await recordDailyHours(server, fixture.employee, [8]);

    assert.equal((await getEmployeePayslip(fixture)).gross, 160);
  });
});

describe('PATCH /payslips/:id', () => {
  it('keeps both of two simultaneous updates to different entries', async () => {
    const fixture = await createPayrollFixture(server);

    await Promise.all([
      updateEmployeePayslip(fixture, { bonus: 50, bonusDirectDeposit: true }),
      updateEmployeePayslip(fixture, { grossAdjustment: 100, adjustmentReason: 'Back pay' }),
    ]);

    const { gross, net, bonusDirectDeposit } = await getEmployeePayslip(fixture);
    assert.deepEqual([gross, net, bonusDirectDeposit], [100, 139, true]);
  });

  for (const [entries, expectedField] of [
    [{ grossAdjustment: -10 }, 'adjustmentReason'],
    [{ bonus: -1 }, 'bonus'],
    [{ bonus: 1e20 }, 'bonus'],
    [{ bonus: 'fifty' }, 'bonus'],
  ]) {
    it(`returns 400 for ${JSON.stringify(entries)}`, async () => {
      const { status, body } = await updateEmployeePayslip(
        await createPayrollFixture(server),
        entries,
      );
      assert.deepEqual([status, body.error.details.fields[0].field], [400, expectedField]);
    });
  }
});

describe('access', () => {
  const listReadStatuses = (member, { id }) =>
    listStatuses(
      ['', '/payslips', '/summary', '/export'].map(path => member.get(`/payperiods/${id}${path}`)),
    );
  const listPayslipStatuses = (member, { id }) =>
    listStatuses([member.get(`/payslips/${id}`), member.get(`/payslips/${id}/pdf`)]);

  for (const [role, expectedStatus] of [
    ['employee', 403],
    ['manager', 403],
    ['hod', 200],
  ]) {
    it(`returns ${expectedStatus} to the role ${role} for a period and another member's payslip`, async () => {
      const { admin, manager, period, payslip } = await createFinalizedFixture(server);
      const reader = role === 'manager' ? manager : await createMember(server, admin, { role });

      const statuses = [
        ...(await listReadStatuses(reader, period)),
        ...(await listPayslipStatuses(reader, payslip)),
        (await reader.get('/payperiods')).status,
      ];

      assert.deepEqual(new Set(statuses), new Set([expectedStatus]));
    });
  }

  it('returns 403 for every write by an HOD', async () => {
    const fixture = await createPayrollFixture(server);
    const hod = await createMember(server, fixture.admin, { role: 'hod' });
    const path = `/payperiods/${fixture.period.id}`;

    const statuses = await listStatuses([
      hod.post('/payperiods', SECOND_WEEK),
      hod.patch(path, { periodsPerYear: 53 }),
      hod.delete(path),
      hod.post(`${path}/finalize`),
      updateEmployeePayslip({ ...fixture, admin: hod }, { bonus: 1 }),
    ]);

    assert.deepEqual(statuses, [403, 403, 403, 403, 403]);
  });

  it('returns 404 to another organization', async () => {
    const { period, payslip } = await createFinalizedFixture(server);
    const { admin } = await createOrg(server);

    assert.deepEqual(await listReadStatuses(admin, period), [404, 404, 404, 404]);
    assert.deepEqual(await listPayslipStatuses(admin, payslip), [404, 404]);
  });

  it("hides an employee's own draft", async () => {
    const fixture = await createPayrollFixture(server);
    const payslip = await getEmployeePayslip(fixture);

    assert.deepEqual(await listPayslipStatuses(fixture.employee, payslip), [403, 403]);
    assert.deepEqual((await getBody(fixture.employee.get('/payslips'))).items, []);
  });

  it("pages an employee's own payslips, the latest first", async () => {
    const { admin, employee, payslip } = await createFinalizedFixture(server);
    await getBody(finalizePeriod({ admin, period: await createPayPeriod(admin, SECOND_WEEK) }));

    const { items, nextCursor: cursor } = await getBody(employee.get('/payslips', { limit: 1 }));
    const lastPage = await getBody(employee.get('/payslips', { cursor }));

    assert.equal(items[0].start, SECOND_WEEK.start);
    assert.deepEqual(lastPage, { items: [payslip], nextCursor: null });
  });
});

describe('exports', () => {
  it('lists every payslip in the CSV', async () => {
    const { admin, period } = await createFinalizedFixture(server);

    const { text } = await admin.get(`/payperiods/${period.id}/export`);

    const { data } = Papa.parse(text, { header: true });
    const expected = {
      Name: 'Eve Employee',
      Gross: '860',
      Net: '815.4',
      'Bonus by direct deposit': 'Yes',
    };
    assert.equal(data.length, 3);
    assert.deepEqual(data[1], { ...data[1], ...expected });
  });

  it('embeds a Unicode font in the PDF', async () => {
    const { employee, payslip } = await createFinalizedFixture(server, {
      employee: { fullName: 'Linh Nguyễn' },
    });

    const response = await employee.get(`/payslips/${payslip.id}/pdf`).responseType('blob');

    assert.equal(response.type, 'application/pdf');
    assert.match(response.body.toString('latin1'), /^%PDF.*\+DejaVuSans/s);
  });

  it('returns 409 for the PDF of a draft', async () => {
    const fixture = await createPayrollFixture(server);
    const { id } = await getEmployeePayslip(fixture);

    assert.equal((await fixture.admin.get(`/payslips/${id}/pdf`)).status, 409);
  });

  it('prints the factors of each amount, and how the bonus is paid', async () => {
    const { payslip } = await createFinalizedFixture(server);

    const lines = [...listEarningLines(payslip, 'USD'), ...listNetLines(payslip, 'USD')];

    assert.deepEqual(
      lines.map(({ label, detail = label, amount }) => [detail, amount]),
      [
        ['40:00:00 h × $20.00', 800],
        ['2:00:00 h × $20.00 × 1.5', 60],
        ['Gross pay', 860],
        ['10% of $860.00', -86],
        ['1% of $860.00', -8.6],
        ['Paid by direct deposit', 50],
        ['Net pay', 815.4],
      ],
    );
  });
});
