import { eq } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { memberSortKey } from '../members/lookup.js';
import { members, teams } from '../members/tables.js';

/** Bounds the rows that are decoded at once, and so the memory and the pauses of the event loop. */
export const BATCH_MEMBER_COUNT = 200;

// PostgreSQL reads the following batches while the server calculates one.
const CONCURRENT_BATCH_COUNT = 3;

const BASIC_FIELDS = {
  ...memberSortKey,
  email: members.email,
  teamName: teams.name,
  hireDate: members.hireDate,
  deactivationDate: members.deactivationDate,
};

/** Returns the `fields` of a page of the members who match the condition `where`, in name order. */
export function selectMemberPage({ db }, { fields = BASIC_FIELDS, where, page }) {
  const selection = db.select(fields).from(members).leftJoin(teams, eq(teams.id, members.teamId));
  return selectPage(selection, { where, sortKey: memberSortKey, page });
}

/**
 * Yields the result of `loadBatch(members)` for each batch of the members who match the condition
 * `where`, in name order, starting after `cursor`.
 */
export async function* iterateMemberBatches(context, { fields, where, cursor }, loadBatch) {
  // A transaction has one connection, which runs one query at a time.
  const isInTransaction = Boolean(context.commitCallbacks);
  const pendingResults = [];
  let nextCursor = cursor;

  do {
    const page = { limit: BATCH_MEMBER_COUNT, cursor: nextCursor };
    const batch = await selectMemberPage(context, { fields, where, page });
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
