import { selectPage } from '../../db/pagination.js';
import { memberSortKey, selectMembers } from '../members/lookup.js';

/** Keeps the event loop responsive while a whole organization is calculated. */
export const BATCH_MEMBER_COUNT = 200;

// PostgreSQL reads the following batches while the server calculates one.
const CONCURRENT_BATCH_COUNT = 3;

/** Returns a page of the members who match the condition `where`, in name order. */
export function selectMemberPage(context, where, page) {
  return selectPage(selectMembers(context), { where, sortKey: memberSortKey, page });
}

/**
 * Yields the result of `loadBatch(members)` for each batch of the members who match the condition
 * `where`, in name order, starting after `cursor`.
 */
export async function* iterateMemberBatches(context, { where, cursor }, loadBatch) {
  // A transaction has one connection, which runs one query at a time.
  const isInTransaction = Boolean(context.commitCallbacks);
  const pendingResults = [];
  let nextCursor = cursor;

  do {
    const page = { limit: BATCH_MEMBER_COUNT, cursor: nextCursor };
    const batch = await selectMemberPage(context, where, page);
    nextCursor = batch.nextCursor;

    const pendingResult = loadBatch(batch.items);
    // A failure is thrown in its turn, by `yield`. Until then it must not be an unhandled rejection.
    pendingResult.catch(() => {});
    pendingResults.push(pendingResult);
    if (isInTransaction || pendingResults.length === CONCURRENT_BATCH_COUNT) {
      yield pendingResults.shift();
    }
  } while (nextCursor);
  yield* pendingResults;
}
