// Every function here expects the member's row to be locked.
import {
  findTimesViolation,
  getChangeAction,
  getChangedTimes,
} from '@hourwell/domain/punches/corrections';
import { getAttendedTimes } from '@hourwell/domain/punches/flags';
import { getDateInZone } from '@hourwell/domain/time';
import { and, desc, eq, gt, isNull, lt, ne, or } from 'drizzle-orm';
import { ConflictError, ForbiddenError } from '../../errors.js';
import { attendedOutAt } from './attendedTimes.js';
import { getPunch } from './lookup.js';
import { punchRevisions, punches } from './tables.js';

/**
 * An unreviewed late sync covers no time after its device time, so offline days can be reviewed in
 * any order. The covered times never overlap each other, so only the last to start can match.
 */
async function findOverlappingPunch({ db, org }, { id, memberId, inAt, outAt }) {
  const [previousPunch] = await db
    .select()
    .from(punches)
    .where(
      and(
        eq(punches.orgId, org.id),
        eq(punches.memberId, memberId),
        id ? ne(punches.id, id) : undefined,
        ne(punches.status, 'voided'),
        or(isNull(punches.outAt), gt(attendedOutAt, punches.inAt)),
        outAt ? lt(punches.inAt, outAt) : undefined,
      ),
    )
    .orderBy(desc(punches.inAt))
    .limit(1);
  const isOverlapping = previousPunch && (getAttendedTimes(previousPunch).outAt ?? Infinity) > inAt;
  return isOverlapping ? previousPunch : undefined;
}

/** `punch` is `{ id?, memberId, inAt, outAt }`, with the times to check. */
export async function assertPunchTimes(context, punch) {
  const now = context.clock.now();
  const violation = findTimesViolation(punch, now);
  if (violation) {
    const times = JSON.stringify({ inAt: punch.inAt, outAt: punch.outAt, now });
    throw new ConflictError(violation, `Expected inAt <= outAt <= now, received ${times}.`);
  }

  const otherPunch = await findOverlappingPunch(context, punch);
  if (otherPunch) {
    throw new ConflictError('punch_overlap', `The times overlap punch ${otherPunch.id}.`, {
      punchId: otherPunch.id,
      date: getDateInZone(otherPunch.inAt, context.org.timezone),
    });
  }
}

export async function getChangeablePunch(context, member, punchId) {
  const punch = await getPunch(context, punchId);
  if (punch.memberId !== member.id) {
    throw new ForbiddenError('forbidden', `Punch ${punchId} is not of member ${member.id}.`);
  }
  if (punch.status === 'voided') {
    throw new ConflictError('punch_voided', `Punch ${punchId} has status "voided".`);
  }
  return punch;
}

/** Throws unless `change` can be applied now. Returns the punch that it changes, if any. */
export async function validatePunchChange(context, member, change) {
  const punch = change.punchId && (await getChangeablePunch(context, member, change.punchId));
  if (!change.isVoid) {
    const times = getChangedTimes(change, punch);
    await assertPunchTimes(context, { id: change.punchId, memberId: member.id, ...times });
  }
  return punch;
}

/** Writes `fields` to `previousPunch`, or to a new punch, and adds the step to its history. */
export async function saveRevision({ db, org, actor, clock }, previousPunch, fields, revision) {
  const [punch] = previousPunch
    ? await db.update(punches).set(fields).where(eq(punches.id, previousPunch.id)).returning()
    : await db
        .insert(punches)
        .values({ ...fields, orgId: org.id, source: 'correction' })
        .returning();

  await db.insert(punchRevisions).values({
    ...revision,
    orgId: org.id,
    punchId: punch.id,
    previousInAt: previousPunch?.inAt,
    previousOutAt: previousPunch?.outAt,
    inAt: punch.inAt,
    outAt: punch.outAt,
    actorId: actor.id,
    isSelfReviewed: actor.id === punch.memberId,
    createdAt: clock.now(),
  });
  return punch;
}

/** A change counts as the review of each end that it sets. */
function buildChangedFields({ inAt, outAt, isVoid }, punch) {
  if (isVoid) {
    return { status: 'voided', inFlag: null, outFlag: null, isLengthReviewed: true };
  }
  if (outAt) {
    return {
      status: 'corrected',
      inAt,
      outAt,
      inFlag: null,
      outFlag: null,
      isLengthReviewed: true,
    };
  }
  return { status: punch.outAt ? 'corrected' : 'open', inAt, inFlag: null };
}

/** Adds, edits, closes or voids a punch. Returns `{ punch, action }`. Checks no permission. */
export async function applyPunchChange(context, member, change, { reason, requestId }) {
  const previousPunch = await validatePunchChange(context, member, change);
  const action = getChangeAction(change, previousPunch);
  const fields = { ...buildChangedFields(change, previousPunch), memberId: member.id };

  const punch = await saveRevision(context, previousPunch, fields, { action, reason, requestId });
  return { punch, action };
}
