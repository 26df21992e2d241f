import { and, eq, getTableColumns } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { requireRecord } from '../../errors.js';
import { members, teams } from './tables.js';

/** The shape of a member everywhere on the server. Needs a left join of `teams`. */
export const memberFields = {
  ...getTableColumns(members),
  teamName: teams.name,
  teamManagerId: teams.managerId,
};

export const memberSortKey = { fullName: members.fullName, id: members.id };

export function selectMembers({ db }) {
  return db.select(memberFields).from(members).leftJoin(teams, eq(teams.id, members.teamId));
}

function selectMembersByIds(context, memberIds) {
  return selectMembers(context).where(
    and(eq(members.orgId, context.org.id), matchAny(members.id, memberIds)),
  );
}

/** Throws 404 for a member of another organization. Checks no permission. */
export async function getMember(context, memberId) {
  const [member] = await selectMembersByIds(context, [memberId]);
  return requireRecord(member, 'Member', memberId);
}

/**
 * Serializes the writes that concern these members until the transaction ends, and returns the
 * members in the order of `memberIds`. Rows are locked in id order, which prevents deadlocks.
 */
export async function lockMembers(context, memberIds) {
  const rows = await selectMembersByIds(context, memberIds)
    .orderBy(members.id)
    .for('no key update', { of: members });
  const memberById = new Map(rows.map(member => [member.id, member]));
  return memberIds.map(id => requireRecord(memberById.get(id), 'Member', id));
}

export async function lockMember(context, memberId) {
  const [member] = await lockMembers(context, [memberId]);
  return member;
}

function selectTeam({ db, org }, teamId) {
  return db
    .select()
    .from(teams)
    .where(and(eq(teams.orgId, org.id), eq(teams.id, teamId)));
}

export async function getTeam(context, teamId) {
  const [team] = await selectTeam(context, teamId);
  return requireRecord(team, 'Team', teamId);
}

/** `strength` 'key share' only prevents deletion. Lock a team before any member. */
export async function lockTeam(context, teamId, strength) {
  const [team] = await selectTeam(context, teamId).for(strength);
  return requireRecord(team, 'Team', teamId);
}
