import { io } from 'socket.io-client';

/** Connects as `member` for the duration of `testContext`. `topics` collects the received topics. */
export async function connectSocket(testContext, server, member) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: member.token },
    reconnection: false,
    forceNew: true,
  });
  testContext.after(() => socket.disconnect());

  const topics = [];
  socket.on('changed', event => topics.push(...event.topics));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return { socket, topics };
}
