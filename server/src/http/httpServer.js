import { createServer } from 'node:http';

// Longer than the 60 s for which proxies keep an idle connection, so none reuses a closed one.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/**
 * `drainConnections` closes each connection as soon as it has no request in flight. Node's `close`
 * alone waits for keep-alive connections, WebSockets and connections that never sent a request.
 */
export function createHttpServer(app) {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const responseBySocket = new Map();

  httpServer.on('connection', socket => {
    responseBySocket.set(socket, null);
    socket.once('close', () => responseBySocket.delete(socket));
  });
  httpServer.on('request', ({ socket }, res) => {
    responseBySocket.set(socket, res);
    res.once('finish', () => {
      if (responseBySocket.get(socket) === res) {
        responseBySocket.set(socket, null);
      }
    });
  });

  function drainConnections() {
    for (const [socket, res] of responseBySocket) {
      if (!res) {
        socket.destroy();
      } else if (res.headersSent) {
        res.once('finish', () => socket.destroySoon());
      } else {
        res.setHeader('Connection', 'close');
      }
    }
  }

  return { httpServer, drainConnections };
}
