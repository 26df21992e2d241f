import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { usePunchState } from '../queries/punches';
import { getPunchedInAt, listPendingTaps } from '../services/punches/punchState';
import { useServices } from '../services/ServicesContext';
import { useSessionState } from './session';

export function useQueuedTaps() {
  const { punchQueue } = useServices();
  const { memberId } = useSessionState();
  const { taps } = useStore(punchQueue.store);

  return {
    pendingTaps: listPendingTaps(taps, memberId),
    refusedTaps: taps.filter(tap => tap.memberId === memberId && tap.refusal),
    dismissTap: punchQueue.removeTap,
  };
}

/** Returns when the member punched in, or null. A pending tap overrides the server's state. */
export function usePunchedInAt() {
  return getPunchedInAt(usePunchState().data, useQueuedTaps().pendingTaps);
}

/**
 * Returns a mutation that takes `{ kind, note? }` and needs no connection. `onRecorded` receives the
 * stored tap, and is not called for the second press of a double tap.
 */
export function useRecordTap(onRecorded) {
  const { recordTap } = useServices();
  return useMutation({ mutationFn: recordTap, onSuccess: tap => tap && onRecorded(tap) });
}
