import { useApiList, useApiMutation, useApiQuery } from './api';

/** Every topic that can change a pending correction or its effect on the hours. */
export const CORRECTION_TOPICS = ['punches', 'requests', 'shifts', 'members', 'org'];

export function usePunchState() {
  return useApiQuery('/punch-state', { topics: ['punches', 'shifts'] });
}

export function usePunches(params) {
  return useApiList('/punches', { params, topics: ['punches'] });
}

export function usePunch(punchId) {
  return useApiQuery(`/punches/${punchId}`, { topics: CORRECTION_TOPICS });
}

export function usePunchConflicts(params) {
  return useApiList('/punch-conflicts', { params, topics: ['punches'] });
}

export function useCloseForgottenPunch(punchId) {
  return useApiMutation((api, input) => api.post(`/punches/${punchId}/close-forgotten`, input), {
    topics: ['punches', 'requests'],
  });
}
