import { keepPreviousData } from '@tanstack/react-query';
import { useApiList, useApiMutation } from './api';

export function useColleagues(params) {
  return useApiList('/colleagues', {
    params,
    topics: ['members'],
    placeholderData: keepPreviousData,
  });
}

export function useTeams(params) {
  return useApiList('/teams', { params, topics: ['members'], placeholderData: keepPreviousData });
}

export function useInviteMember() {
  return useApiMutation((api, input) => api.post('/members', input), { topics: ['members'] });
}
