import { createDatabase } from './connection.js';
import { isConnectionError } from './queryErrors.js';

// Column names and prepared queries belong to a Drizzle instance, so each connection keeps its own.
const databaseByClient = new WeakMap();

/** Given a pool, Drizzle never releases a connection whose BEGIN failed, and reuses a stalled one. */
async function runOnPooledConnection(pool, callback) {
  const client = await pool.connect();
  if (!databaseByClient.has(client)) {
    databaseByClient.set(client, createDatabase(client));
  }
  const db = databaseByClient.get(client);

  try {
    // `db` has only this connection, so its queries are part of the transaction.
    const result = await db.transaction(() => callback(db));
    client.release();
    return result;
  } catch (error) {
    client.release(isConnectionError(error));
    throw error;
  }
}

/**
 * Runs `callback` with a context whose `db` is a transaction. A nested call joins the outer
 * transaction, so one service function can call another.
 */
export async function runTransaction(context, callback) {
  if (context.commitCallbacks) {
    return callback(context);
  }

  const commitCallbacks = [];
  const result = await runOnPooledConnection(context.db.$client, db =>
    callback({ ...context, db, commitCallbacks }),
  );
  commitCallbacks.forEach(commitCallback => commitCallback());
  return result;
}

/** Runs `callback` when the context's transaction commits, or at once outside a transaction. */
export function runAfterCommit(context, callback) {
  if (context.commitCallbacks) {
    context.commitCallbacks.push(callback);
  } else {
    callback();
  }
}
