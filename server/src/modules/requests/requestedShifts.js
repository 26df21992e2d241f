import {
  findStaleCode,
  hasShiftEnded,
  listShiftSnapshots,
} from '@hourwell/domain/requests/shiftRequests';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.js';
import { getShift, getShifts } from '../shifts/lookup.js';

/** Returns a published shift of `member` that has not ended. */
export async function getRequestableShift(context, member, shiftId) {
  const shift = await getShift(context, shiftId);
  if (shift.memberId !== member.id) {
    throw new ForbiddenError(
      'forbidden',
      `Shift ${shiftId} does not belong to member ${member.id}.`,
    );
  }
  if (shift.state !== 'published') {
    throw new NotFoundError('not_found', `Shift ${shiftId} does not exist.`);
  }
  if (hasShiftEnded(shift, context.clock.now())) {
    throw new ConflictError('shift_ended', `The end of shift ${shiftId} is in the past.`);
  }
  return shift;
}

/** Gives each pending request its `staleCode`, which is null while its shifts match its snapshot. */
export async function loadStaleCodes(context, shiftRequests) {
  const pendingRequests = shiftRequests.filter(request => request.state === 'pending');
  const shiftIds = pendingRequests.flatMap(listShiftSnapshots).map(shift => shift.id);
  const shiftById = new Map((await getShifts(context, shiftIds)).map(shift => [shift.id, shift]));

  return pendingRequests.map(request => ({
    id: request.id,
    staleCode: findStaleCode(request, shiftById, context.clock.now()),
  }));
}

export async function assertRequestCurrent(context, pendingRequest) {
  const [{ id, staleCode }] = await loadStaleCodes(context, [pendingRequest]);
  if (staleCode) {
    throw new ConflictError(
      staleCode,
      `A shift of request ${id} has ended or no longer matches the snapshot.`,
    );
  }
}
