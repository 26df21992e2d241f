import {
  getPermissionScope,
  hasMemberPermission,
  hasPermission,
} from '@hourwell/domain/permissions';
import { and, eq, or, sql } from 'drizzle-orm';
import { matchSubstring } from '../../db/filters.js';
import { ForbiddenError } from '../../errors.js';
import { getMember, getTeam } from './lookup.js';
import { members } from './tables.js';

export function assertPermission({ actor }, permission) {
  if (!hasPermission(actor, permission)) {
    throw new ForbiddenError('forbidden', `Role "${actor.role}" lacks permission ${permission}.`);
  }
}

export function assertMemberPermission({ actor }, permission, member) {
  if (!hasMemberPermission(actor, permission, member)) {
    throw new ForbiddenError(
      'forbidden',
      `Member ${member.id} is outside the caller's scope for ${permission}.`,
    );
  }
}

/** Throws 404 for a member of another organization, and 403 for one outside the caller's scope. */
export async function getPermittedMember(context, permission, memberId) {
  const member = memberId === context.actor.id ? context.actor : await getMember(context, memberId);
  assertMemberPermission(context, permission, member);
  return member;
}

/** Returns the condition on `members` that selects the caller's scope for `permission`. */
export function buildScopeFilter({ actor, org }, permission) {
  const own = eq(members.id, actor.id);
  const team = or(
    eq(members.managerId, actor.id),
    // With `any(array(...))`, unlike `in (...)`, PostgreSQL can use an index for each branch.
    sql`${members.teamId} = any(array(select id from teams where manager_id = ${actor.id}))`,
  );
  const filterByScope = { none: sql`false`, own, team, ownAndTeam: or(own, team), all: undefined };
  return and(eq(members.orgId, org.id), filterByScope[getPermissionScope(actor, permission)]);
}

/** Returns the condition on `members` for a list's optional `teamId` and `search` parameters. */
export async function buildSearchFilter(context, { teamId, search }) {
  const team = teamId && (await getTeam(context, teamId));
  return and(
    team ? eq(members.teamId, team.id) : undefined,
    search
      ? or(matchSubstring(members.fullName, search), matchSubstring(members.jobTitle, search))
      : undefined,
  );
}

/** Returns the condition on `members` for a list: `query.memberId`, or else the caller's scope. */
export async function buildListFilter(context, permission, query) {
  const member = query.memberId && (await getPermittedMember(context, permission, query.memberId));
  return and(
    member ? eq(members.id, member.id) : buildScopeFilter(context, permission),
    await buildSearchFilter(context, query),
  );
}
