import { useStore } from 'zustand';
import { usePunchState } from '../queries/punches';
import { ApiError } from '../services/apiClient';
import { useServices } from '../services/ServicesContext';
import { useSessionState } from './session';

export function useQueuedTaps() {
  const { punchQueue } = useServices();
  const { memberId } = useSessionState();
  const taps = useStore(punchQueue.store).taps.filter(tap => tap.memberId === memberId);

  return {
    pendingTaps: taps.filter(tap => !tap.refusal),
    refusedTaps: taps.filter(tap => tap.refusal),
    dismissTap: punchQueue.removeTap,
  };
}

/** Returns when the member punched in, or null. A pending tap overrides the server's state. */
export function usePunchedInAt() {
  const openPunch = usePunchState().data?.openPunch;
  const lastTap = useQueuedTaps().pendingTaps.at(-1);

  if (lastTap) {
    return lastTap.kind === 'in' ? lastTap.deviceTime : null;
  }
  return openPunch?.inAt ?? null;
}

/** Returns a function that stores a tap and resolves without waiting for the network. */
export function useRecordTap() {
  const { punchQueue, punchSync } = useServices();
  const { memberId } = useSessionState();
  const punchedInAt = usePunchedInAt();

  return async function recordTap(kind, note) {
    if (kind === 'in' && punchedInAt) {
      throw new ApiError({ code: 'already_punched_in' });
    }
    const isStored = await punchQueue.addTap({ memberId, kind, note });
    punchSync.flush();
    return isStored;
  };
}
