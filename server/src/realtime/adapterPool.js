/**
 * Returns the pool for Socket.IO's PostgreSQL adapter, which calls `connect` only to listen for
 * other servers' events. The adapter replaces a dropped connection without releasing it, which
 * would shrink `pool` with every outage.
 */
export function createAdapterPool(pool, onReconnect) {
  let hasConnected = false;

  async function connect() {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    if (hasConnected) {
      // The client's queue drains when the adapter's LISTEN has been answered.
      client.once('drain', onReconnect);
    }
    hasConnected = true;
    return client;
  }

  return { connect, query: (statement, values) => pool.query(statement, values) };
}
