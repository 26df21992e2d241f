import { getBody } from '../apiClient.js';
import { createMember } from './company.js';
import { createLeaveFixture } from './leave.js';
import { buildShiftTimes, createPublishedShift, listVisibleShifts } from './shifts.js';

/** The employee has `shift` on Tuesday 2 June, and the colleague `colleagueShift` on Wednesday. */
export async function createShiftFixture(server) {
  const fixture = await createLeaveFixture(server);
  const { admin, manager, employee } = fixture;
  const colleague = await createMember(server, admin, { managerId: manager.id });
  return {
    ...fixture,
    colleague,
    shift: await createPublishedShift(manager, employee, buildShiftTimes('2026-06-02')),
    colleagueShift: await createPublishedShift(manager, colleague, buildShiftTimes('2026-06-03')),
  };
}

export function requestSwap({ employee, colleague, shift }) {
  const payload = { shiftId: shift.id, colleagueId: colleague.id };
  return employee.post('/requests', { kind: 'swap', reason: 'Exam', payload });
}

export function requestChange(
  { employee, shift },
  times = buildShiftTimes('2026-06-02', '11:00', '19:00'),
) {
  const payload = { shiftId: shift.id, ...times };
  return employee.post('/requests', { kind: 'change', reason: 'Dentist', payload });
}

export function acceptSwap(colleague, request, returnShift) {
  return colleague.post(`/requests/${request.id}/accept`, { returnShiftId: returnShift?.id });
}

export async function createAcceptedSwap(fixture) {
  const request = await getBody(requestSwap(fixture));
  return getBody(acceptSwap(fixture.colleague, request, fixture.colleagueShift));
}

export function decideRequest(decider, request, decision = 'approved') {
  return decider.post(`/requests/${request.id}/decide`, { decision });
}

/** Returns the current `memberId` of `shift` and of `colleagueShift`. */
export async function listShiftMemberIds({ admin, shift, colleagueShift }) {
  const shifts = await listVisibleShifts(admin);
  return [shift, colleagueShift].map(({ id }) => shifts.find(item => item.id === id).memberId);
}
