import { useApiList, useApiQuery } from './api';
import { CORRECTION_TOPICS } from './punches';

// A change of members can give a request another approver.
const topics = ['leaveRequests', 'requests', 'members'];

export function useApprovals(params) {
  return useApiList('/approvals', {
    params,
    topics: [...topics, ...CORRECTION_TOPICS, 'leaveTypes'],
  });
}

export function useApprovalCounts() {
  return useApiQuery('/approvals/counts', { topics });
}
