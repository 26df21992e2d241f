import { MAX_PAGE_SIZE } from '@hourwell/domain/limits';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiList, useApiMutation, useApiQuery } from './api';

const BALANCE_TOPICS = ['balances', 'leaveTypes', 'members'];
const TYPE_TOPICS = ['leaveTypes'];

export function usePolicy() {
  return useApiQuery('/leave/policy', { topics: ['policy'] });
}

export function useSavePolicy() {
  return useApiMutation((api, input) => api.put('/leave/policy', input), { topics: ['policy'] });
}

export function useLeaveTypes(params) {
  return useApiQuery('/leave/types', { params, topics: TYPE_TOPICS });
}

/** Updates the type `leaveTypeId`, or creates a type when that is undefined. */
export function useSaveLeaveType(leaveTypeId) {
  return useApiMutation(
    (api, input) =>
      leaveTypeId
        ? api.patch(`/leave/types/${leaveTypeId}`, input)
        : api.post('/leave/types', input),
    { topics: TYPE_TOPICS },
  );
}

export function useRemoveLeaveType(leaveTypeId, options) {
  return useApiMutation(api => api.delete(`/leave/types/${leaveTypeId}`), {
    topics: TYPE_TOPICS,
    ...options,
  });
}

export function useAddStarterTypes() {
  return useApiMutation(api => api.post('/leave/starter-types'), { topics: TYPE_TOPICS });
}

export function useMemberBalances(memberId) {
  return useApiQuery('/leave/balances', {
    params: { memberId, limit: MAX_PAGE_SIZE },
    topics: BALANCE_TOPICS,
  });
}

export function useBalance({ memberId, leaveTypeId }) {
  return useApiQuery('/leave/balances', {
    params: { memberId, leaveTypeId },
    topics: BALANCE_TOPICS,
    select: ({ items }) => items[0],
  });
}

export function useTeamBalances(params) {
  return useApiList('/leave/team-balances', {
    params,
    topics: BALANCE_TOPICS,
    placeholderData: keepPreviousData,
  });
}

export function useStatement({ memberId, leaveTypeId }) {
  return useApiList('/leave/ledger', { params: { memberId, leaveTypeId }, topics: BALANCE_TOPICS });
}

export function useProjection({ memberId, leaveTypeId }, date) {
  return useApiQuery('/leave/projection', {
    params: { memberId, leaveTypeId, date },
    topics: BALANCE_TOPICS,
    placeholderData: keepPreviousData,
  });
}

export function useAdjustBalance() {
  return useApiMutation((api, input) => api.post('/leave/adjustments', input), {
    topics: ['balances'],
  });
}

export function useSetMemberRate() {
  return useApiMutation((api, input) => api.put('/leave/member-rates', input), {
    topics: ['balances'],
  });
}
