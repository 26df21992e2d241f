// Conditions on `members` for the people with whom a member shares a leave calendar.
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { members } from '../members/tables.js';

/** Selects `member` and their team. Without a team, it is those who have the same manager. */
export function buildTeamFilter({ teamId, managerId }) {
  if (teamId) {
    return eq(members.teamId, teamId);
  }
  return managerId
    ? eq(members.managerId, managerId)
    : and(isNull(members.teamId), isNull(members.managerId));
}

export function buildTeammateFilter(member) {
  return and(
    eq(members.orgId, member.orgId),
    buildTeamFilter(member),
    ne(members.id, member.id),
    ne(members.status, 'inactive'),
  );
}

/** The inverse of `buildTeamFilter`: selects the active members whose team includes `member`. */
export function buildViewerFilter(member) {
  const hasSameManager = member.managerId
    ? and(isNull(members.teamId), eq(members.managerId, member.managerId))
    : undefined;
  return and(
    eq(members.orgId, member.orgId),
    or(buildTeamFilter(member), hasSameManager),
    eq(members.status, 'active'),
  );
}
