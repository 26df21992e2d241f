import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError } from './apiClient';
import { invalidateTopics } from './queryCache';

const PUNCH_STATE_QUERY_KEY = ['/punch-state', {}];
const RETRY_INTERVAL_MS = 15_000;
// Only these replies are about the tap itself. After any other failure it is sent again.
const REFUSAL_STATUSES = [400, 409];

/** Sends the signed-in member's queued taps, one at a time and in order. */
export function createPunchSync({ adapters, api, punchQueue, queryClient, session }) {
  let latestRun = Promise.resolve();
  let isRunWaiting = false;

  async function updatePunchState(punch) {
    await queryClient.cancelQueries({ queryKey: PUNCH_STATE_QUERY_KEY });
    queryClient.setQueryData(PUNCH_STATE_QUERY_KEY, {
      openPunch: punch.status === 'open' ? punch : null,
    });
  }

  /** Returns whether the server accepted or refused the tap. */
  async function sendTap(tap, token) {
    const { clientId, kind, deviceTime, note } = tap;
    const queuedMs = Math.max(0, adapters.clock.now() - new Date(deviceTime));

    try {
      const body = { clientId, kind, deviceTime, note, queuedMs };
      await updatePunchState(await api.post('/punches', body, { token }));
      await punchQueue.removeTap(tap);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (!REFUSAL_STATUSES.includes(error.status)) {
        return false;
      }
      await punchQueue.saveTap({ ...tap, refusal: { code: error.code, details: error.details } });
    }

    invalidateTopics(queryClient, ['punches']);
    return true;
  }

  async function sendPendingTaps() {
    isRunWaiting = false;
    const { token, memberId } = session.store.getState();
    const taps = await punchQueue.load();

    for (const tap of taps.filter(item => item.memberId === memberId && !item.refusal)) {
      if (!(await sendTap(tap, token))) {
        return;
      }
    }
  }

  /** Runs after the run in progress, if any. Calls that arrive meanwhile share one run. */
  function flush() {
    if (!isRunWaiting) {
      isRunWaiting = true;
      latestRun = latestRun.then(sendPendingTaps, sendPendingTaps);
    }
    return latestRun;
  }

  function start() {
    const hasQueuedTaps = () => punchQueue.store.getState().taps.length > 0;
    const retryTimer = setInterval(() => hasQueuedTaps() && flush(), RETRY_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(retryTimer),
      session.store.subscribe(flush),
      onlineManager.subscribe(isOnline => isOnline && flush()),
      focusManager.subscribe(isFocused => isFocused && flush()),
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  return { flush, start };
}
