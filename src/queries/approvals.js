import { useApiList, useApiQuery } from './api';

// A change of members can give a request another approver.
const topics = ['leaveRequests', 'members'];

export function useApprovals(params) {
  return useApiList('/approvals', { params, topics: [...topics, 'leaveTypes'] });
}

export function useApprovalCounts() {
  return useApiQuery('/approvals/counts', { topics });
}
