import { useApiList, useApiMutation, useApiQuery } from './api';
import { CORRECTION_TOPICS } from './punches';

function useReviewMutation(path) {
  return useApiMutation((api, input) => api.post(path, input), { topics: ['punches'] });
}

export function useReviewItems(params) {
  return useApiList('/punch-reviews', { params, topics: CORRECTION_TOPICS });
}

export function useReviewCount() {
  return useApiQuery('/punch-reviews/count', { topics: ['punches', 'requests', 'members'] });
}

export function useReviewPunch(punchId) {
  return useReviewMutation(`/punches/${punchId}/review`);
}

export function useAcceptLateSyncs() {
  return useReviewMutation('/punch-reviews/accept-late-syncs');
}

export function useCorrectPunch() {
  return useReviewMutation('/punch-corrections');
}

export function useDismissConflict(conflictId) {
  return useReviewMutation(`/punch-conflicts/${conflictId}/dismiss`);
}
