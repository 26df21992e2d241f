import { getBody } from '../apiClient.js';
import { createCompany, createMember } from './company.js';
import { recordDailyHours } from './payroll.js';

export const JUNE = { from: '2026-06-01', to: '2026-06-30' };

/** Creates a company with an HOD. The employee worked 42 h from 1 to 3 June 2026. */
export async function createOvertimeFixture(server) {
  const company = await createCompany(server);
  const hod = await createMember(server, company.admin, { fullName: 'Hal Head', role: 'hod' });
  await recordDailyHours(server, company.employee, [14, 14, 14]);
  return { ...company, hod };
}

/** Reads June 2026 unless `query` gives other dates. */
export function getReport(reader, type, query) {
  return getBody(reader.get(`/reports/${type}`, { ...JUNE, ...query }));
}

export function forwardReport(sender, type, recipients, forwardFields) {
  const recipientIds = recipients.map(recipient => recipient.id);
  return sender.post(`/reports/${type}/forward`, { ...JUNE, recipientIds, ...forwardFields });
}
