import { invalidateQueries, invalidateTopics } from './queryCache';

const BATCH_DELAY_MS = 100;
const REFETCH_INTERVAL_MS = 1000;
const RECONNECT_DELAY_MS = 3000;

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

/** Keeps one socket open for `token`, and returns the function that closes it. */
export function connectSocket({ adapters, queryClient, session }, token) {
  const batcher = createTopicBatcher(queryClient);
  const socket = adapters.createSocket(adapters.apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let reconnectTimer;

  socket.on('changed', batcher.addTopics);
  // Events are not replayed, so anything may have changed while the socket was closed.
  socket.on('connect', () => invalidateQueries(queryClient));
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
    socket.disconnect();
  };
}
