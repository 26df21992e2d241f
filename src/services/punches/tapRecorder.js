import { ApiError } from '../apiClient';
import { readPunchedInAt } from './punchState';

const DOUBLE_TAP_WINDOW_MS = 1500;

/**
 * Returns a function that stores a tap and resolves to it without waiting for the network. The
 * second press of a double tap resolves to null.
 */
export function createTapRecorder(services) {
  const { adapters, punchQueue, punchSync, session } = services;
  let lastTapMs = -Infinity;

  function throwStorageError({ message }) {
    // The failed press did not count, so the next one is no double tap.
    lastTapMs = -Infinity;
    throw new ApiError({ code: 'tap_not_stored', message });
  }

  return async function recordTap({ kind, note }) {
    const now = adapters.clock.now();
    if (Math.abs(now - lastTapMs) < DOUBLE_TAP_WINDOW_MS) {
      return null;
    }
    if (kind === 'in' && readPunchedInAt(services)) {
      throw new ApiError({ code: 'already_punched_in' });
    }
    lastTapMs = now.getTime();

    const { memberId } = session.store.getState();
    const tap = await punchQueue
      .addTap({ memberId, kind, deviceTime: now.toISOString(), note })
      .catch(throwStorageError);
    punchSync.flush();
    return tap;
  };
}
