import { getBody } from '../apiClient.js';
import { createMember } from './company.js';
import { adjustBalance, createApprovedLeave, createLeaveFixture, requestLeave } from './leave.js';
import { listNotifications } from './notifications.js';

/** Monday 8 to Sunday 14 June 2026. */
export const NEXT_WEEK = { startDate: '2026-06-08', endDate: '2026-06-14' };

/** Creates a company whose employee had 10 days available before `request`. */
export async function createPendingFixture(server, requestFields) {
  const fixture = await createLeaveFixture(server);
  const request = await getBody(requestLeave(fixture.employee, fixture.leaveType, requestFields));
  return { ...fixture, request };
}

export async function createApprovedFixture(server, requestFields) {
  const fixture = await createLeaveFixture(server);
  return { ...fixture, request: await createApprovedLeave(fixture, requestFields) };
}

export function grantDays(fixture, member) {
  return getBody(adjustBalance({ ...fixture, employee: member }, 10));
}

/** Adds another report of the fixture's manager, with 10 days available. */
export async function createTeammate(server, fixture, memberFields) {
  const teammate = await createMember(server, fixture.admin, {
    managerId: fixture.manager.id,
    ...memberFields,
  });
  await grantDays(fixture, teammate);
  return teammate;
}

export function cancelLeave(member, request, body) {
  return member.post(`/leave-requests/${request.id}/cancel`, body);
}

export function shortenLeave(member, request, body) {
  return member.post(`/leave-requests/${request.id}/shorten`, body);
}

export function getLeaveDetail(member, request) {
  return getBody(member.get(`/leave-requests/${request.id}`));
}

/** Returns the member's notifications that open `request`, newest first. */
export async function listLeaveNotifications(member, request) {
  const items = await listNotifications(member);
  return items.filter(item => item.link === `/leave/requests/${request.id}`);
}
