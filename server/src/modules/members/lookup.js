import { and, eq, getTableColumns } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { requireRecord } from '../../errors.js';
import { members, teams } from './tables.js';

/** The shape of a member everywhere on the server. Needs a left join of `teams`. */
export const memberFields = {
  ...getTableColumns(members),
  teamName: teams.name,
  teamManagerId: teams.managerId,
};

export const memberSortKey = { fullName: members.fullName, id: members.id };

export function selectMembers({ db }, fields = memberFields) {
  return db.select(fields).from(members).leftJoin(teams, eq(teams.id, members.teamId));
}

function selectMember(context, { memberId }, fields) {
  return selectMembers(context, fields).where(
    and(eq(members.orgId, context.org.id), eq(members.id, memberId)),
  );
}

const queryMember = definePreparedQuery('member', selectMember);

const queryLockedMember = definePreparedQuery('locked_member', (context, values) =>
  selectMember(context, values).for('no key update', { of: members }),
);

const queryLockedIds = definePreparedQuery('locked_member_ids', (context, values) => {
  const { id, managerId, teamManagerId } = memberFields;
  return selectMember(context, values, { id, managerId, teamManagerId }).for('no key update', {
    of: members,
  });
});

const queryLockedMembers = definePreparedQuery('locked_members', (context, { memberIds }) =>
  selectMembers(context)
    .where(and(eq(members.orgId, context.org.id), matchAny(members.id, memberIds)))
    .orderBy(members.id)
    .for('no key update', { of: members }),
);

/** Throws 404 for a member of another organization. Checks no permission. */
export async function getMember(context, memberId) {
  const [member] = await queryMember(context, { memberId });
  return requireRecord(member, 'Member', memberId);
}

/**
 * Serializes the writes that concern these members until the transaction ends, and returns the
 * members in the order of `memberIds`. Rows are locked in id order, which prevents deadlocks.
 */
export async function lockMembers(context, memberIds) {
  const rows = await queryLockedMembers(context, { memberIds });
  const memberById = new Map(rows.map(member => [member.id, member]));
  return memberIds.map(id => requireRecord(memberById.get(id), 'Member', id));
}

export async function lockMember(context, memberId) {
  const [member] = await queryLockedMember(context, { memberId });
  return requireRecord(member, 'Member', memberId);
}

/** Like `lockMember`, but reads only the ids that `publishMemberChange` needs. */
export async function lockMemberRow(context, memberId) {
  const [member] = await queryLockedIds(context, { memberId });
  return requireRecord(member, 'Member', memberId);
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
