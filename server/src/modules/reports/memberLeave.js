import { listLeaveDates } from '../leaveRequests/lookup.js';
import { iterateMemberBatches } from '../timesheets/memberBatches.js';
import { groupByMember } from '../timesheets/recordReaders.js';

async function loadMemberLeave(context, members, range) {
  const memberIds = members.map(member => member.id);
  const getLeaveDates = groupByMember(await listLeaveDates(context, { memberIds, ...range }));
  return members.map(member => ({ member, leaveDates: getLeaveDates(member.id) }));
}

/** Like `iterateMemberHours`, but yields `{ member, leaveDates }` and loads no punch or shift. */
export async function* iterateMemberLeave(context, { where, range, cursor }) {
  const loadBatch = members => loadMemberLeave(context, members, range);
  for await (const batch of iterateMemberBatches(context, { where, cursor }, loadBatch)) {
    yield* batch;
  }
}
