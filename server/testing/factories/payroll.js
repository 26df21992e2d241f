import { HOUR_MS, addDaysToDate } from '@hourwell/domain/time';
import { getBody } from '../apiClient.js';
import { createCompany } from './company.js';
import { createPunch } from './punches.js';

/** Creates the week from Monday 1 June 2026, unless `periodFields` gives other dates. */
export function createPayPeriod(admin, periodFields) {
  return getBody(
    admin.post('/payperiods', { start: '2026-06-01', end: '2026-06-07', ...periodFields }),
  );
}

/** Creates a company and a draft period. The employee earns 20 an hour, less 10 % and 1 %. */
export async function createPayrollFixture(server, { employee, period } = {}) {
  const payFields = {
    hireDate: '2020-01-01',
    hourlyRate: 20,
    taxRatePct: 10,
    disabilityRatePct: 1,
  };
  const company = await createCompany(server, { employee: { ...payFields, ...employee } });
  return { ...company, period: await createPayPeriod(company.admin, period) };
}

/** Punches each of `dailyHours` from 09:00 UTC on consecutive dates, starting on `startDate`. */
export async function recordDailyHours(server, member, dailyHours, startDate = '2026-06-01') {
  const punches = [];
  for (const [index, hours] of dailyHours.entries()) {
    const inMs = Date.parse(`${addDaysToDate(startDate, index)}T09:00:00Z`);
    punches.push(await createPunch(server, member, inMs, inMs + hours * HOUR_MS));
  }
  return punches;
}

export async function listPeriodPayslips({ admin, period }, query) {
  return (await getBody(admin.get(`/payperiods/${period.id}/payslips`, query))).items;
}

export async function getEmployeePayslip(fixture) {
  const payslips = await listPeriodPayslips(fixture);
  return payslips.find(payslip => payslip.memberId === fixture.employee.id);
}

export async function updateEmployeePayslip(fixture, entries) {
  const { id } = await getEmployeePayslip(fixture);
  return fixture.admin.patch(`/payslips/${id}`, entries);
}

export function getPeriodSummary({ admin, period }) {
  return getBody(admin.get(`/payperiods/${period.id}/summary`));
}

export function finalizePeriod({ admin, period }, body = { acknowledgeWarnings: true }) {
  return admin.post(`/payperiods/${period.id}/finalize`, body);
}

/** Finalizes a week in which the employee worked 42 h and got a bonus of 50. */
export async function createFinalizedFixture(server, options) {
  const fixture = await createPayrollFixture(server, options);
  const punches = await recordDailyHours(server, fixture.employee, [14, 14, 14]);
  await getBody(updateEmployeePayslip(fixture, { bonus: 50, bonusDirectDeposit: true }));
  await getBody(finalizePeriod(fixture));
  return { ...fixture, punches, payslip: await getEmployeePayslip(fixture) };
}
