import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { UnauthorizedError } from '../errors.js';
import { authenticateToken } from '../modules/auth/sessions.js';
import { createAdapterPool } from './adapterPool.js';
import { listSocketRooms } from './rooms.js';

async function joinRooms(context, socket) {
  const identity = await authenticateToken(context, socket.handshake.auth.token);
  if (!identity.actor) {
    throw new UnauthorizedError('no_membership', 'The token acts as no member.');
  }
  socket.join(listSocketRooms(identity));
}

/** Events are not replayed. An app that reconnects is authenticated again, and refetches. */
function closeLocalSockets({ logger }, io) {
  io.of('/').sockets.forEach(socket => socket.conn.close());
  logger.info('Realtime delivery resumed');
}

export function createSocketServer(context, httpServer, pool) {
  const errorHandler = error => context.logger.warn({ error }, 'Realtime delivery failed');
  const adapterPool = createAdapterPool(pool, () => closeLocalSockets(context, io));
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    adapter: createAdapter(adapterPool, { errorHandler }),
  });

  io.use((socket, next) => {
    joinRooms(context, socket).then(next, error => {
      next(new Error(error instanceof UnauthorizedError ? 'unauthorized' : 'unavailable'));
    });
  });
  return io;
}
