import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { after } from 'node:test';
import pg from 'pg';

function getSocketAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

function buildProxyUrl(databaseUrl, port) {
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', port);
  return url.href;
}

/** Starts a loopback TCP proxy to `databaseUrl` that injects network faults. */
export async function startDatabaseProxy(databaseUrl) {
  const clientSockets = new Set();
  let fault = null;

  const proxy = createServer({ noDelay: true }, clientSocket => {
    const databaseSocket = connect({ ...getSocketAddress(databaseUrl), noDelay: true });
    function closeSockets() {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      databaseSocket.destroy();
    }

    clientSockets.add(clientSocket);
    clientSocket.on('error', closeSockets).on('close', closeSockets);
    databaseSocket.on('error', closeSockets).pipe(clientSocket);
    clientSocket.on('data', chunk => {
      databaseSocket.write(chunk);
      if (fault && chunk.includes(`${fault.statement}\0`)) {
        databaseSocket.unpipe(clientSocket);
        databaseSocket.once('data', fault.closesConnection ? closeSockets : () => {}).resume();
        fault = null;
      }
    });
  });

  async function listen(port) {
    await once(proxy.listen(port, '127.0.0.1'), 'listening');
    return proxy.address().port;
  }

  /** Drops every connection, and refuses new ones. */
  function stop() {
    proxy.close();
    clientSockets.forEach(socket => socket.destroy());
  }

  const port = await listen(0);
  after(stop);
  return {
    url: buildProxyUrl(databaseUrl, port),
    stop,
    restart: () => listen(port),
    /** The next `statement` is executed, and its connection closes before the reply. */
    dropConnectionAt(statement) {
      fault = { statement, closesConnection: true };
    },
    /** The connection of the next `statement` stays open, and never delivers another reply. */
    discardRepliesFrom(statement) {
      fault = { statement, closesConnection: false };
    },
  };
}
