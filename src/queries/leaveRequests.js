import { useApiList, useApiMutation } from './api';

const topics = ['leaveRequests', 'balances'];

export function useLeaveRequests(params) {
  return useApiList('/leave-requests', { params, topics: ['leaveRequests'] });
}

export function useApprovals() {
  return useApiList('/approvals', { topics: ['leaveRequests'] });
}

export function useSubmitLeaveRequest() {
  return useApiMutation((api, input) => api.post('/leave-requests', input), { topics });
}

export function useDecideLeaveRequest(requestId) {
  return useApiMutation((api, input) => api.post(`/leave-requests/${requestId}/decide`, input), {
    topics,
  });
}
