import { PUNCH_STATE_QUERY_KEY } from '../cache/snapshot';

export function listPendingTaps(taps, memberId) {
  return taps.filter(tap => tap.memberId === memberId && !tap.refusal);
}

/** Returns when the member punched in, or null. A pending tap overrides the server's state. */
export function getPunchedInAt(punchState, pendingTaps) {
  const lastTap = pendingTaps.at(-1);
  if (lastTap) {
    return lastTap.kind === 'in' ? lastTap.deviceTime : null;
  }
  return punchState?.openPunch?.inAt ?? null;
}

/** Returns `getPunchedInAt` for the signed-in member. */
export function readPunchedInAt({ punchQueue, queryClient, session }) {
  const { taps } = punchQueue.store.getState();
  const pendingTaps = listPendingTaps(taps, session.store.getState().memberId);
  return getPunchedInAt(queryClient.getQueryData(PUNCH_STATE_QUERY_KEY), pendingTaps);
}
