const getTime = instant => new Date(instant).getTime();

export function hasShiftEnded({ end }, now) {
  return getTime(end) <= getTime(now);
}

export function hasSameTimes(first, second) {
  return ['start', 'end'].every(field => getTime(first[field]) === getTime(second[field]));
}

export function createShiftSnapshot({ id, memberId, start, end, label }) {
  return { id, memberId, start, end, label };
}

/** Returns the requester's shift, and then the colleague's if they give one in return. */
export function listShiftSnapshots({ snapshot }) {
  return [snapshot.shift, snapshot.returnShift].filter(Boolean);
}

function findShiftStaleCode(shiftSnapshot, shift, now) {
  if (!shift) {
    return 'request_shift_deleted';
  }
  if (shift.memberId !== shiftSnapshot.memberId) {
    return 'request_shift_reassigned';
  }
  if (!hasSameTimes(shift, shiftSnapshot)) {
    return 'request_shift_edited';
  }
  return hasShiftEnded(shift, now) ? 'shift_ended' : null;
}

/** Returns why `request` no longer applies to the current shifts in `shiftById`, or null. */
export function findStaleCode(request, shiftById, now) {
  const codes = listShiftSnapshots(request).map(shiftSnapshot =>
    findShiftStaleCode(shiftSnapshot, shiftById.get(shiftSnapshot.id), now),
  );
  return codes.find(Boolean) ?? null;
}

/** Such a swap has not reached its approver. */
export function isUnacceptedSwap({ kind, acceptedAt }) {
  return kind === 'swap' && !acceptedAt;
}

export function isDeclinedSwap(request) {
  return isUnacceptedSwap(request) && request.state === 'denied';
}

/** Returns the `{ id, memberId }` changes that give each shift of a swap to the other member. */
export function listSwapChanges(request) {
  return listShiftSnapshots(request).map(({ id, memberId }) => ({
    id,
    memberId: memberId === request.memberId ? request.colleagueId : request.memberId,
  }));
}
