import { groupBy } from '@hourwell/domain/collections';
import { selectPage } from '../../db/pagination.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { memberSortKey, selectMembers } from '../members/lookup.js';

const BATCH_MEMBER_COUNT = 500;

/** Like `iterateMemberHours`, but yields `{ member, leaveDates }` and loads no punch or shift. */
export async function* iterateMemberLeave(context, { where, range, cursor }) {
  let nextCursor = cursor;
  do {
    const page = { limit: BATCH_MEMBER_COUNT, cursor: nextCursor };
    const batch = await selectPage(selectMembers(context), { where, sortKey: memberSortKey, page });
    const memberIds = batch.items.map(member => member.id);
    const leaveDates = await listLeaveDates(context, { memberIds, ...range });
    const datesByMemberId = groupBy(leaveDates, leaveDate => leaveDate.memberId);

    yield* batch.items.map(member => ({
      member,
      leaveDates: datesByMemberId.get(member.id) ?? [],
    }));
    nextCursor = batch.nextCursor;
  } while (nextCursor);
}
