import { useApiList, useApiMutation, useApiQuery } from './api';

const topics = ['notifications'];

export function useNotifications() {
  return useApiList('/notifications', { topics });
}

export function useUnreadNotificationCount() {
  return useApiQuery('/notifications/unread-count', { topics }).data?.unreadCount ?? 0;
}

export function useMarkNotificationsRead() {
  return useApiMutation((api, input) => api.post('/notifications/read', input), { topics });
}
