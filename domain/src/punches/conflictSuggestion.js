import { LONG_SESSION_MS, getProposedTimes } from './flags.js';

function isSession(first, second) {
  return (
    first?.kind === 'in' &&
    second?.kind === 'out' &&
    second.deviceTime - first.deviceTime <= LONG_SESSION_MS
  );
}

/** Returns `[inConflict, outConflict]`; one is undefined when `conflict` has no counterpart. */
function pairConflict(conflict, conflicts) {
  const previous = conflicts.filter(other => other.deviceTime < conflict.deviceTime).at(-1);
  const next = conflicts.find(other => other.deviceTime > conflict.deviceTime);
  if (conflict.kind === 'in') {
    return [conflict, isSession(conflict, next) ? next : undefined];
  }
  return [isSession(previous, conflict) ? previous : undefined, conflict];
}

/** Returns the punch that the session overlaps, taking an unknown end to be up to 16 h away. */
function findSessionPunch({ inAt, outAt }, punches) {
  const knownAt = inAt ?? outAt;
  const candidates = punches
    .map(punch => ({ id: punch.id, ...getProposedTimes(punch) }))
    .filter(punch => Math.abs(punch.inAt - knownAt) <= LONG_SESSION_MS)
    .filter(punch => punch.inAt < (outAt ?? Infinity))
    .filter(punch => (punch.outAt ?? Infinity) > (inAt ?? -Infinity));
  return inAt ? candidates[0] : candidates.at(-1);
}

/**
 * Returns the change that gives a conflict its device time, as `{ punchId, inAt, outAt,
 * conflictIds }` with null for what is unknown. `conflicts` are the member's pending ones and
 * `punches` the member's punches, both in ascending order.
 */
export function suggestConflictChange(conflict, { conflicts, punches }) {
  const [inConflict, outConflict] = pairConflict(conflict, conflicts);
  const session = { inAt: inConflict?.deviceTime, outAt: outConflict?.deviceTime };
  const punch = findSessionPunch(session, punches);

  return {
    punchId: punch?.id ?? null,
    inAt: session.inAt ?? punch?.inAt ?? null,
    outAt: session.outAt ?? punch?.outAt ?? null,
    conflictIds: [inConflict?.id, outConflict?.id].filter(Boolean),
  };
}
