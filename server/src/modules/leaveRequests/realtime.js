import { publishMemberChange, publishPrivateChange } from '../../realtime/events.js';
import { members } from '../members/tables.js';
import { buildViewerFilter } from './teammates.js';

export const LEAVE_TOPICS = ['leaveRequests', 'balances'];

// Each recipient refetches, so a larger team gets no event and refreshes on opening the calendar.
const MAX_VIEWER_COUNT = 200;

/** Teammates see approved leave only, so no other change reaches them. */
export async function publishLeaveChange(context, { request, member, wasApproved }) {
  publishMemberChange(context, member, LEAVE_TOPICS);
  if (wasApproved || request.state === 'approved') {
    await publishToTeammates(context, member);
  }
}

async function publishToTeammates(context, member) {
  const viewers = await context.db
    .select({ id: members.id })
    .from(members)
    .where(buildViewerFilter(member))
    .limit(MAX_VIEWER_COUNT + 1);

  if (viewers.length <= MAX_VIEWER_COUNT) {
    const viewerIds = viewers.map(viewer => viewer.id);
    publishPrivateChange(context, viewerIds, ['leaveRequests']);
  }
}
