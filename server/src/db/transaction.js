/**
 * Runs `callback` with a context whose `db` is a transaction. A nested call joins the outer
 * transaction, so one service function can call another.
 */
export async function runTransaction(context, callback) {
  if (context.commitCallbacks) {
    return callback(context);
  }

  const commitCallbacks = [];
  const result = await context.db.transaction(db => callback({ ...context, db, commitCallbacks }));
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
