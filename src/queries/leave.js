import { useApiMutation, useApiQuery } from './api';

export function useLeaveTypes() {
  return useApiQuery('/leave/types', { topics: ['leaveTypes'] });
}

export function useCreateLeaveType() {
  return useApiMutation((api, input) => api.post('/leave/types', input), {
    topics: ['leaveTypes'],
  });
}

export function useMemberBalances(memberId) {
  return useApiQuery('/leave/balances', {
    params: { memberId },
    topics: ['balances', 'leaveTypes'],
  });
}

export function useAdjustBalance() {
  return useApiMutation((api, input) => api.post('/leave/adjustments', input), {
    topics: ['balances'],
  });
}
