import { getChangeAction, getChangedTimes } from '@hourwell/domain/punches/corrections';
import { getDateInZone } from '@hourwell/domain/time';
import { and, eq, sql } from 'drizzle-orm';
import { describePunchTimes } from '../../punches/descriptions.js';
import { loadHoursEffects } from '../../punches/hoursEffects.js';
import { getPunches, serializePunch } from '../../punches/lookup.js';
import { applyPunchChange, validatePunchChange } from '../../punches/revisions.js';
import { cancelPendingRequests } from '../cancellation.js';
import { requests } from '../tables.js';

const PHRASE_BY_ACTION = {
  add: 'add a punch for',
  edit: 'change a punch to',
  close: 'close a punch as',
  void: 'void the punch of',
};

export const pendingCorrectionFilter = and(
  eq(requests.kind, 'punchCorrection'),
  eq(requests.state, 'pending'),
);

/** Selects the pending corrections of `punch`, which is a row or, in a subquery, the table. */
export function buildPunchRequestFilter(punch) {
  return and(
    pendingCorrectionFilter,
    eq(requests.memberId, punch.memberId),
    eq(sql`(${requests.payload} ->> 'punchId')::uuid`, punch.id),
  );
}

/** The payload's instants are stored as JSON strings. */
function parseChange({ payload }) {
  const { inAt, outAt } = payload;
  return { ...payload, inAt: inAt && new Date(inAt), outAt: outAt && new Date(outAt) };
}

async function prepareRequest(context, member, change) {
  const punch = await validatePunchChange(context, member, change);
  return {
    date: getDateInZone(change.isVoid ? punch.inAt : change.inAt, context.org.timezone),
    snapshot: punch && { inAt: punch.inAt, outAt: punch.outAt },
  };
}

/** With two pending corrections of one punch, the later approval would undo the earlier one. */
async function cancelReplacedRequests(context, member, { punchId }) {
  if (punchId) {
    const filter = buildPunchRequestFilter({ id: punchId, memberId: member.id });
    await cancelPendingRequests(context, filter, 'Replaced by a newer request');
  }
}

function applyRequest(context, member, request) {
  const revision = { reason: request.reason, requestId: request.id };
  return applyPunchChange(context, member, parseChange(request), revision);
}

function describeRequest(context, { payload, snapshot }) {
  const phrase = PHRASE_BY_ACTION[getChangeAction(payload, snapshot)];
  return `${phrase} ${describePunchTimes(context, payload.isVoid ? snapshot : payload)}`;
}

/** A pending correction gets its `punch` as it is now, and the `hoursEffect` of approving it. */
async function loadDetails(context, corrections) {
  const pendingRequests = corrections.filter(request => request.state === 'pending');
  const punchIds = pendingRequests.map(request => request.payload.punchId).filter(Boolean);
  const punchById = new Map((await getPunches(context, punchIds)).map(punch => [punch.id, punch]));

  const changes = pendingRequests.map(request => {
    const change = parseChange(request);
    const punch = punchById.get(change.punchId);
    const times = change.isVoid ? null : getChangedTimes(change, punch);
    return { id: request.id, memberId: request.memberId, punch, times };
  });
  const getHoursEffect = await loadHoursEffects(context, changes);

  return changes.map(({ id, punch }) => ({
    id,
    punch: punch && serializePunch(context, punch),
    hoursEffect: getHoursEffect(id),
  }));
}

export const punchCorrection = {
  title: 'Punch correction',
  category: 'punches',
  topics: ['requests', 'punches'],
  prepareRequest,
  cancelReplacedRequests,
  applyRequest,
  describeRequest,
  loadDetails,
};
