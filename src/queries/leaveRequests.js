import { keepPreviousData } from '@tanstack/react-query';
import { useApiList, useApiMutation, useApiQuery } from './api';

const REQUEST_TOPICS = ['leaveRequests', 'leaveTypes', 'members'];
const CALENDAR_TOPICS = [...REQUEST_TOPICS, 'holidays'];
const IMPACT_TOPICS = [...CALENDAR_TOPICS, 'balances', 'shifts'];

export function useLeaveRequests(params) {
  return useApiList('/leave-requests', { params, topics: REQUEST_TOPICS });
}

export function useLeaveCounts(params) {
  return useApiQuery('/leave-requests/counts', { params, topics: ['leaveRequests'] });
}

export function useLeaveRequest(requestId) {
  return useApiQuery(`/leave-requests/${requestId}`, { topics: CALENDAR_TOPICS });
}

export function useLeaveImpact(requestId) {
  return useApiQuery(`/leave-requests/${requestId}/impact`, { topics: IMPACT_TOPICS });
}

export function useLeavePreview(params, { enabled }) {
  return useApiQuery('/leave-requests/preview', {
    params,
    topics: IMPACT_TOPICS,
    enabled,
    placeholderData: keepPreviousData,
    // Each edit of the form is another query, which would otherwise fill the persisted cache.
    gcTime: 0,
  });
}

export function useLeaveCalendar(params) {
  return useApiQuery('/leave-calendar', { params, topics: CALENDAR_TOPICS });
}

export function useAbsences(params) {
  return useApiList('/leave-calendar/absences', { params, topics: CALENDAR_TOPICS });
}

function useLeaveMutation(path) {
  return useApiMutation((api, input) => api.post(path, input), {
    topics: ['leaveRequests', 'balances'],
  });
}

export function useSubmitLeaveRequest() {
  return useLeaveMutation('/leave-requests');
}

export function useDecideLeaveRequest(requestId) {
  return useLeaveMutation(`/leave-requests/${requestId}/decide`);
}

export function useCancelLeaveRequest(requestId) {
  return useLeaveMutation(`/leave-requests/${requestId}/cancel`);
}

export function useShortenLeaveRequest(requestId) {
  return useLeaveMutation(`/leave-requests/${requestId}/shorten`);
}
