import { splitIntoBatches } from '@hourwell/domain/collections';
import { getPermissionScope } from '@hourwell/domain/permissions';
import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/transaction.js';
import { ForbiddenError } from '../../errors.js';
import { publishMembersChange } from '../../realtime/events.js';
import { assertPermission, buildListFilter } from '../members/access.js';
import { lockMembers } from '../members/lookup.js';
import { members } from '../members/tables.js';
import { shifts } from './tables.js';

const BATCH_MEMBER_COUNT = 200;

async function buildSchedulingFilter(context, teamId) {
  assertPermission(context, 'team.manage');
  const filter = await buildListFilter(context, 'team.manage', { teamId });

  const hasTeamScope = getPermissionScope(context.actor, 'team.manage') === 'team';
  if (teamId && hasTeamScope && (await context.db.$count(members, filter)) === 0) {
    throw new ForbiddenError('forbidden', `Team ${teamId} has no member in the caller's scope.`);
  }
  return filter;
}

/** Returns the ids of the members whom the caller schedules and who have a matching shift. */
export async function listScheduledMemberIds(context, { teamId, shiftFilter }) {
  const memberFilter = await buildSchedulingFilter(context, teamId);
  const rows = await context.db
    .selectDistinct({ memberId: shifts.memberId })
    .from(shifts)
    .innerJoin(members, eq(members.id, shifts.memberId))
    .where(and(memberFilter, shiftFilter));
  return rows.map(row => row.memberId);
}

/**
 * Calls `writeShifts(txContext, lockedMembers)` for each batch of `memberIds`, and returns the
 * results. Each batch is its own transaction, so a punch never waits for the whole organization.
 */
export async function writeShiftsInBatches(context, memberIds, writeShifts) {
  const results = [];
  for (const batchIds of splitIntoBatches(memberIds, BATCH_MEMBER_COUNT)) {
    await runTransaction(context, async txContext => {
      const lockedMembers = await lockMembers(txContext, batchIds);
      results.push(await writeShifts(txContext, lockedMembers));
      publishMembersChange(txContext, lockedMembers, ['shifts']);
    });
  }
  return results;
}
