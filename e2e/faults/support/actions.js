// A release server runs on the system clock, so these actions use the current date.
import { addDaysToDate } from '@hourwell/domain/time';
import { createApiClient, getBody } from '../../../server/testing/apiClient.js';
import { createLeaveFixture, requestLeave } from '../../../server/testing/factories/leave.js';
import { sendTap } from '../../../server/testing/factories/punches.js';
import { waitUntil } from '../../../server/testing/waitUntil.js';

export function getDateFromToday(dayCount) {
  return addDaysToDate(new Date().toISOString().slice(0, 10), dayCount);
}

/** Returns `member` as a client of another server process. */
export function switchServer(member, server) {
  return { ...member, ...createApiClient(server.url, member.token) };
}

export function punchIn(member, tapFields) {
  return sendTap(member, 'in', { deviceTime: new Date().toISOString(), ...tapFields });
}

export async function listPunches(reader) {
  const query = { from: getDateFromToday(-1), to: getDateFromToday(1), limit: 500 };
  return (await getBody(reader.get('/punches', query))).items;
}

/** Creates a company whose employee has a pending leave `request`. */
export async function createDecisionFixture(server, employeeFields) {
  const employee = { workingWeekdays: [0, 1, 2, 3, 4, 5, 6], ...employeeFields };
  const fixture = await createLeaveFixture(server, { employee });
  const dates = { startDate: getDateFromToday(14), endDate: getDateFromToday(15) };
  const request = await getBody(requestLeave(fixture.employee, fixture.leaveType, dates));
  return { ...fixture, request };
}

export function waitForLogLine(server, text) {
  return waitUntil(() => server.logLines.find(line => line.includes(text)));
}
