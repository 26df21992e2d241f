import { getPermissionScope } from '@hourwell/domain/permissions';
import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { ForbiddenError } from '../../errors.js';
import { assertPermission } from '../members/access.js';
import { getTeam } from '../members/lookup.js';
import { members, teams } from '../members/tables.js';
import { threads } from './tables.js';

/** Returns the condition on `threads` for those that the caller started or is addressed by. */
export function buildInboxFilter({ actor, org }) {
  const managerIds = [actor.managerId, actor.teamManagerId].filter(Boolean);
  return and(
    eq(threads.orgId, org.id),
    or(
      eq(threads.audience, 'all'),
      eq(threads.authorId, actor.id),
      matchAny(threads.targetId, [actor.id, actor.teamId].filter(Boolean)),
      sql`${threads.targetId} = any(array(select id from teams where manager_id = ${actor.id}))`,
      and(
        eq(threads.audience, 'team'),
        isNull(threads.targetId),
        matchAny(threads.authorId, managerIds),
      ),
    ),
  );
}

/** Announcements to a team are work records, which admins and HODs read. Direct threads are not. */
export function buildTeamAnnouncementFilter({ actor, org }) {
  return getPermissionScope(actor, 'records.read') === 'all'
    ? and(eq(threads.orgId, org.id), eq(threads.audience, 'team'))
    : sql`false`;
}

export async function assertAnnouncementPermission(context, { audience, targetId }) {
  const { actor } = context;
  const team = targetId && (await getTeam(context, targetId));
  assertPermission(context, 'announcements.send');

  const isOwnTeam = audience === 'team' && (!team || team.managerId === actor.id);
  if (!isOwnTeam && getPermissionScope(actor, 'announcements.send') !== 'all') {
    throw new ForbiddenError('forbidden', `Role "${actor.role}" announces only to its own team.`);
  }
}

function buildAudienceFilter({ audience, targetId, authorId }) {
  if (audience === 'all') {
    return undefined;
  }
  if (!targetId) {
    return or(eq(members.managerId, authorId), eq(teams.managerId, authorId));
  }
  const teamManagerId = sql`(select manager_id from teams where id = ${targetId})`;
  return or(eq(members.teamId, targetId), eq(members.id, teamManagerId));
}

/** Returns the ids of the members whom an announcement's `thread` addresses, without its author. */
export async function listAudienceIds({ db, org }, thread) {
  const rows = await db
    .select({ id: members.id })
    .from(members)
    .leftJoin(teams, eq(teams.id, members.teamId))
    .where(
      and(eq(members.orgId, org.id), ne(members.id, thread.authorId), buildAudienceFilter(thread)),
    );
  return rows.map(row => row.id);
}
