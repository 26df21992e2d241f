import { isDelayedTap, isTapApplicable } from '@hourwell/domain/punches/conflicts';
import { getTapFlag } from '@hourwell/domain/punches/flags';
import { runTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError } from '../../errors.js';
import { publishMemberChange } from '../../realtime/events.js';
import { lockMemberRow } from '../members/lookup.js';
import { getPunch, serializePunch } from './lookup.js';
import { getTapState, saveConflict, savePunchIn, savePunchOut } from './storage.js';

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
  const member = await lockMemberRow(context, context.actor.id);
  const receivedAt = context.clock.now();
  const tap = { ...input, memberId: member.id, receivedAt };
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

async function applyTap(context, tap, openPunch) {
  const flag = getTapFlag(tap, tap.receivedAt);
  const punch = openPunch
    ? await savePunchOut(context, tap, flag, openPunch)
    : await savePunchIn(context, tap, flag);
  return { punch, isCreated: !openPunch };
}

/** Stores a delayed tap as a conflict, because the member can no longer tap again at that time. */
async function refuseTap(context, tap) {
  if (!isDelayedTap(tap)) {
    const { code, message } = REFUSAL_BY_KIND[tap.kind];
    throw new ConflictError(code, message);
  }

  return { conflictId: await saveConflict(context, tap) };
}
