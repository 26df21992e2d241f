import { useApiList, useApiMutation, useApiQuery } from './api';
import { CORRECTION_TOPICS } from './punches';

const topics = ['requests'];

export function useRequests(params) {
  return useApiList('/requests', { params, topics: CORRECTION_TOPICS });
}

export function useRequest(requestId) {
  return useApiQuery(`/requests/${requestId}`, { topics: CORRECTION_TOPICS });
}

export function useSubmitRequest() {
  return useApiMutation((api, input) => api.post('/requests', input), { topics });
}

export function useCancelRequest(requestId) {
  return useApiMutation(api => api.post(`/requests/${requestId}/cancel`), { topics });
}

export function useAcceptSwap(requestId) {
  return useApiMutation((api, input) => api.post(`/requests/${requestId}/accept`, input), {
    topics,
  });
}

export function useDeclineSwap(requestId) {
  return useApiMutation(api => api.post(`/requests/${requestId}/decline`), { topics });
}

export function useDecideRequest(requestId) {
  return useApiMutation((api, input) => api.post(`/requests/${requestId}/decide`, input), {
    topics: ['requests', 'punches', 'shifts'],
  });
}
