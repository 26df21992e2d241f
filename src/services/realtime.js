import { invalidateQueries, invalidateTopics } from './cache/queryCache';

const BATCH_DELAY_MS = 100;
const REFETCH_INTERVAL_MS = 1000;
const RECONNECT_DELAY_MS = 3000;
const MAX_READ_DELAY_MS = 1000;

/** Collects topics and invalidates them together, at most once per REFETCH_INTERVAL_MS. */
function createTopicBatcher(queryClient) {
  const pendingTopics = new Set();
  let timer = null;

  function flushTopics() {
    timer = pendingTopics.size > 0 ? setTimeout(flushTopics, REFETCH_INTERVAL_MS) : null;
    invalidateTopics(queryClient, [...pendingTopics]);
    pendingTopics.clear();
  }

  return {
    addTopics({ topics }) {
      topics.forEach(topic => pendingTopics.add(topic));
      timer ??= setTimeout(flushTopics, BATCH_DELAY_MS);
    },
    stop: () => clearTimeout(timer),
  };
}

/**
 * Events are not replayed, so data that was requested while the socket was closed is fetched again.
 * The first reads wait for the socket, up to MAX_READ_DELAY_MS, so that a launch sends them once.
 */
function refetchOnConnect({ api, queryClient }, socket) {
  let areReadsDelayed = true;
  let resolveReadDelay;
  const timer = setTimeout(resumeReads, MAX_READ_DELAY_MS);

  function resumeReads() {
    areReadsDelayed = false;
    clearTimeout(timer);
    resolveReadDelay();
  }

  api.delayReadsUntil(
    new Promise(resolve => {
      resolveReadDelay = resolve;
    }),
  );
  invalidateQueries(queryClient);
  socket.on('connect', () => (areReadsDelayed ? resumeReads() : invalidateQueries(queryClient)));
  socket.on('connect_error', resumeReads);
  return resumeReads;
}

/** Keeps one socket open for `token`, and returns the function that closes it. */
export function connectSocket(services, token) {
  const { adapters, queryClient, session } = services;
  const batcher = createTopicBatcher(queryClient);
  const socket = adapters.createSocket(adapters.apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  const resumeReads = refetchOnConnect(services, socket);
  let reconnectTimer;

  socket.on('changed', batcher.addTopics);
  // Socket.IO does not reconnect by itself after the server closes or refuses a socket.
  socket.on('disconnect', reason => reason === 'io server disconnect' && socket.connect());
  socket.on('connect_error', error => {
    if (error.message === 'unauthorized') {
      session.clear();
    } else if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(reconnectTimer);
    batcher.stop();
    resumeReads();
    socket.disconnect();
  };
}
