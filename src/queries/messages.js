import { useApiList, useApiMutation, useApiQuery } from './api';

const WRITE_TOPICS = ['messages'];
// A member's team and manager decide which announcements reach them.
const READ_TOPICS = ['messages', 'members'];

export function useThreads(view) {
  return useApiList('/messages', { params: { view }, topics: READ_TOPICS });
}

export function useUnreadMessageCount() {
  return useApiQuery('/messages/unread-count', { topics: READ_TOPICS }).data?.unreadCount ?? 0;
}

export function useThread(threadId) {
  return useApiQuery(`/threads/${threadId}`, { topics: READ_TOPICS });
}

export function useThreadMessages(threadId, order) {
  return useApiList(`/threads/${threadId}/messages`, { params: { order }, topics: READ_TOPICS });
}

export function useThreadReaders(threadId) {
  return useApiList(`/threads/${threadId}/readers`, { topics: READ_TOPICS });
}

export function useSendMessage() {
  return useApiMutation((api, input) => api.post('/messages', input), { topics: WRITE_TOPICS });
}

export function useSendReply(threadId) {
  return useApiMutation((api, input) => api.post(`/threads/${threadId}/messages`, input), {
    topics: WRITE_TOPICS,
  });
}

export function useMarkThreadRead(threadId) {
  return useApiMutation((api, input) => api.post(`/threads/${threadId}/read`, input), {
    topics: [...WRITE_TOPICS, 'notifications'],
  });
}
