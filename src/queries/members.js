import { keepPreviousData } from '@tanstack/react-query';
import { useApiList, useApiMutation, useApiQuery } from './api';

const topics = ['members'];
// An edit can recount leave, and a deactivation removes shifts and cancels leave.
const EDIT_TOPICS = [...topics, 'balances', 'leaveRequests', 'shifts'];

export function useColleagues(params) {
  return useApiList('/colleagues', { params, topics, placeholderData: keepPreviousData });
}

export function useMembers(params) {
  return useApiList('/members', { params, topics, placeholderData: keepPreviousData });
}

export function useMember(memberId) {
  return useApiQuery(`/members/${memberId}`, { topics });
}

export function useInviteMember() {
  return useApiMutation((api, input) => api.post('/members', input), { topics });
}

export function useUpdateMember(memberId) {
  return useApiMutation((api, input) => api.patch(`/members/${memberId}`, input), {
    topics: EDIT_TOPICS,
  });
}

/** `action` is 'deactivate', 'reactivate' or 'resend-invitation'. */
export function useMemberAction(memberId, action) {
  return useApiMutation(api => api.post(`/members/${memberId}/${action}`), { topics: EDIT_TOPICS });
}

export function useAddProgressNote(memberId) {
  return useApiMutation((api, input) => api.post(`/members/${memberId}/progress-notes`, input), {
    topics,
  });
}

export function useTeams(params) {
  return useApiList('/teams', { params, topics, placeholderData: keepPreviousData });
}

/** Creates a team when `teamId` is undefined. */
export function useSaveTeam(teamId) {
  return useApiMutation(
    (api, input) => (teamId ? api.patch(`/teams/${teamId}`, input) : api.post('/teams', input)),
    { topics },
  );
}

export function useDeleteTeam(teamId) {
  return useApiMutation(api => api.delete(`/teams/${teamId}`), { topics });
}
