import { isDelayedTap, isTapApplicable } from '@hourwell/domain/punches/conflicts';
import { getTapFlag } from '@hourwell/domain/punches/flags';
import { max } from 'date-fns/max';
import { startOfSecond } from 'date-fns/startOfSecond';
import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError } from '../../errors.js';
import { publishMemberChange } from '../../realtime/events.js';
import { lockMember } from '../members/lookup.js';
import { members } from '../members/tables.js';
import { getPunch, serializePunch } from './lookup.js';
import { punches, taps } from './tables.js';

const REFUSAL_BY_KIND = {
  in: { code: 'already_punched_in', message: 'Already punched in.' },
  out: { code: 'not_punched_in', message: 'The member had no open punch at the time of the tap.' },
};

/** Opens or closes the caller's punch at server time. Returns `{ punch, isCreated }`. */
export async function recordTap(context, input) {
  assertOwnTap(context, input);

  const { punch, isCreated, conflictId } = await runTransaction(context, txContext =>
    storeTap(txContext, input),
  );
  // Thrown after the commit, which keeps the stored conflict.
  if (conflictId) {
    throw new ConflictError('tap_conflict', REFUSAL_BY_KIND[input.kind].message, { conflictId });
  }
  return { punch: serializePunch(context, punch), isCreated };
}

/** A token can switch to another membership while a tap of the previous one is still queued. */
function assertOwnTap({ actor }, { memberId }) {
  if (memberId && memberId !== actor.id) {
    throw new ForbiddenError('forbidden', `memberId is ${memberId}, expected ${actor.id}.`);
  }
}

async function storeTap(context, input) {
  const member = await lockMember(context, context.actor.id);
  const receivedAt = context.clock.now();
  const tap = { ...input, orgId: member.orgId, memberId: member.id, receivedAt };
  const { storedTap, openPunch } = await getTapState(context, tap);

  if (storedTap) {
    return storedTap.conflictState
      ? { conflictId: storedTap.id }
      : { punch: await getPunch(context, storedTap.punchId), isCreated: false };
  }

  const result = isTapApplicable(tap, openPunch)
    ? await applyTap(context, tap, openPunch)
    : await refuseTap(context, tap);
  publishMemberChange(context, member, ['punches']);
  return result;
}

/** Reads the tap with the same `clientId` and the open punch in one round trip. */
async function getTapState({ db }, { memberId, clientId }) {
  const [state] = await db
    .select({
      storedTap: { id: taps.id, punchId: taps.punchId, conflictState: taps.conflictState },
      openPunch: punches,
    })
    .from(members)
    .leftJoin(taps, and(eq(taps.memberId, members.id), eq(taps.clientId, clientId)))
    .leftJoin(punches, and(eq(punches.memberId, members.id), eq(punches.status, 'open')))
    .where(eq(members.id, memberId));
  return state;
}

async function applyTap(context, tap, openPunch) {
  const flag = getTapFlag(tap, tap.receivedAt);
  const punch = openPunch
    ? await closePunch(context, openPunch, tap.receivedAt, {
        deviceOutAt: tap.deviceTime,
        outFlag: flag,
        note: [openPunch.note, tap.note].filter(Boolean).join('\n'),
      })
    : await insertOpenPunch(context, tap, flag);
  await context.db.insert(taps).values({ ...tap, punchId: punch.id });
  return { punch, isCreated: !openPunch };
}

/** Stores a delayed tap as a conflict, because the member can no longer tap again at that time. */
async function refuseTap({ db }, tap) {
  if (!isDelayedTap(tap)) {
    const { code, message } = REFUSAL_BY_KIND[tap.kind];
    throw new ConflictError(code, message);
  }

  const [result] = await db
    .insert(taps)
    .values({ ...tap, conflictState: 'pending' })
    .returning({ conflictId: taps.id });
  return result;
}

async function insertOpenPunch({ db }, tap, inFlag) {
  const [punch] = await db
    .insert(punches)
    .values({
      orgId: tap.orgId,
      memberId: tap.memberId,
      inAt: startOfSecond(tap.receivedAt),
      deviceInAt: tap.deviceTime,
      inFlag,
      note: tap.note,
      source: 'app',
      status: 'open',
    })
    .returning();
  return punch;
}

export async function closePunch({ db }, openPunch, closedAt, tapFields) {
  const [punch] = await db
    .update(punches)
    .set({
      ...tapFields,
      // The clocks of two servers can differ slightly.
      outAt: max([startOfSecond(closedAt), openPunch.inAt]),
      // A review of the open punch did not cover its final length.
      isLengthReviewed: false,
      status: 'closed',
    })
    .where(eq(punches.id, openPunch.id))
    .returning();
  return punch;
}
