import { ApiError } from '../apiClient';
import { invalidateTopics } from '../cache/queryCache';
import { refreshQuery } from '../cache/serviceQuery';
import { PUNCH_STATE_QUERY_KEY } from '../cache/snapshot';
import { createSerialTask } from '../serialTask';
import { combineCleanups, subscribeToResume } from '../subscriptions';
import { listPendingTaps } from './punchState';

const RETRY_INTERVAL_MS = 15_000;
// Only these replies are about the tap itself. After any other failure it is sent again.
const REFUSAL_STATUSES = [400, 409];

/** Sends the signed-in member's queued taps, one at a time and in order. */
export function createPunchSync({ adapters, api, punchQueue, queryClient, session, snapshot }) {
  /** Returns `{ punch }`, `{ refusal }`, or null when the server has not decided on the tap. */
  async function postTap({ clientId, memberId, kind, deviceTime, note }, token) {
    const queuedMs = Math.max(0, adapters.clock.now() - new Date(deviceTime));

    try {
      const body = { clientId, memberId, kind, deviceTime, note, queuedMs };
      return { punch: await api.post('/punches', body, { token }) };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { status, code, details } = error;
      return REFUSAL_STATUSES.includes(status) ? { refusal: { code, details } } : null;
    }
  }

  async function savePunchState(punch) {
    await queryClient.cancelQueries({ queryKey: PUNCH_STATE_QUERY_KEY });
    // The member can sign out while their tap is in flight.
    if (punch.memberId === session.store.getState().memberId) {
      const openPunch = punch.status === 'open' ? punch : null;
      queryClient.setQueryData(PUNCH_STATE_QUERY_KEY, state => ({ ...state, openPunch }));
      await snapshot.save();
    }
  }

  async function applyTapOutcome(tap, { punch, refusal }) {
    if (punch) {
      // In this order, a kill between the two writes only repeats the tap, which the server ignores.
      await savePunchState(punch);
      await punchQueue.removeTap(tap);
    } else {
      await punchQueue.saveTap({ ...tap, refusal });
    }
    invalidateTopics(queryClient, ['punches']);
  }

  async function sendPendingTaps() {
    // Both are read for each tap: another runtime can change the queue, and a sign-out the session.
    const taps = await punchQueue.load();
    const { token, memberId } = session.store.getState();
    const [tap] = listPendingTaps(taps, memberId);

    const outcome = tap && (await postTap(tap, token));
    if (outcome) {
      await applyTapOutcome(tap, outcome);
      await sendPendingTaps();
    }
  }
  const flush = createSerialTask(sendPendingTaps);

  function refreshPunchState() {
    return refreshQuery(queryClient, {
      queryKey: PUNCH_STATE_QUERY_KEY,
      queryFn: () => api.get('/punch-state'),
      meta: { topics: ['punches'] },
    });
  }

  function start() {
    const retryTimer = setInterval(flush, RETRY_INTERVAL_MS);
    return combineCleanups([
      () => clearInterval(retryTimer),
      session.store.subscribe(flush),
      subscribeToResume(flush),
    ]);
  }

  return { flush, refreshPunchState, start };
}
