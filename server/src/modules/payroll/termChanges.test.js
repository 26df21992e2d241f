import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getBody } from '../../../testing/apiClient.js';
import { deactivateMember } from '../../../testing/factories/members.js';
import {
  createPayrollFixture,
  getEmployeePayslip,
  recordDailyHours,
} from '../../../testing/factories/payroll.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const SALARIED = { payType: 'salaried', annualSalary: 52_000 };
const RATE_CHANGED = ['rate_changed 2026-06-03'];

async function listPayslipWarnings(fixture) {
  const { id } = await getEmployeePayslip(fixture);
  const { warnings } = await getBody(fixture.admin.get(`/payslips/${id}`));
  return warnings.map(({ code, date }) => `${code} ${date}`);
}

describe('a change of rates', () => {
  const updateOrg = ({ admin, org }, fields) => getBody(admin.patch(`/orgs/${org.id}`, fields));

  /** The defaults date from May. Leaves the clock on 3 June, after 42 h of work. */
  async function createDefaultsFixture(employee) {
    server.clock.set('2026-05-01T09:00:00Z');
    const fixture = await createPayrollFixture(server, { employee });
    await updateOrg(fixture, { taxRatePct: 5, disabilityRatePct: 0.5, overtimeMultiplier: 1.25 });
    await recordDailyHours(server, fixture.employee, [14, 14, 14]);
    return fixture;
  }

  for (const [name, employee, orgFields, expected] of [
    ['the default tax', { taxRatePct: null }, { taxRatePct: 12 }, RATE_CHANGED],
    ['the default disability', { disabilityRatePct: null }, { disabilityRatePct: 2 }, RATE_CHANGED],
    ['the overtime multiplier', {}, { overtimeMultiplier: 2 }, RATE_CHANGED],
    ['the overtime threshold', {}, { overtimeWeeklyHours: 45 }, RATE_CHANGED],
    ['a default that the member overrides', {}, { taxRatePct: 12 }, []],
    ['the multiplier on a salary', SALARIED, { overtimeMultiplier: 2 }, []],
    ['a default saved unchanged', { taxRatePct: null }, { taxRatePct: 5 }, []],
  ]) {
    it(`${expected.length > 0 ? 'warns' : 'does not warn'} of ${name}`, async () => {
      const fixture = await createDefaultsFixture(employee);

      await updateOrg(fixture, orgFields);

      assert.deepEqual(await listPayslipWarnings(fixture), expected);
    });
  }

  it("warns of a member's first own rate when it replaces a default", async () => {
    const fixture = await createDefaultsFixture({ taxRatePct: null });

    await getBody(fixture.admin.patch(`/members/${fixture.employee.id}`, { taxRatePct: 20 }));

    assert.deepEqual(await listPayslipWarnings(fixture), RATE_CHANGED);
  });
});

describe('a salaried member who left on 3 June and returned', () => {
  async function createReturnFixture(returnDate, period) {
    const fixture = await createPayrollFixture(server, { employee: SALARIED, period });
    server.clock.set('2026-06-03T09:00:00Z');
    await deactivateMember(fixture.admin, fixture.employee);
    server.clock.set(`${returnDate}T09:00:00Z`);
    await getBody(fixture.admin.post(`/members/${fixture.employee.id}/reactivate`));
    return fixture;
  }

  it('has a warning for each date', async () => {
    const fixture = await createReturnFixture('2026-06-17', { end: '2026-06-30' });

    assert.deepEqual(await listPayslipWarnings(fixture), ['joined 2026-06-17', 'left 2026-06-03']);
  });

  it('has no payslip for a period in between', async () => {
    const period = { start: '2026-06-04', end: '2026-06-16' };
    const fixture = await createReturnFixture('2026-06-17', period);

    assert.equal(await getEmployeePayslip(fixture), undefined);
  });

  it('has no warning after returning on the next date', async () => {
    assert.deepEqual(await listPayslipWarnings(await createReturnFixture('2026-06-04')), []);
  });
});
