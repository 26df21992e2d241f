import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from './api';

const PREFERENCES_PATH = '/notifications/preferences';

export function useUpdateOwnProfile() {
  return useApiMutation((api, input) => api.patch('/me', input), { topics: ['members'] });
}

export function useUpdateOrg(orgId) {
  return useApiMutation((api, input) => api.patch(`/orgs/${orgId}`, input), { topics: ['org'] });
}

export function useNotificationPreferences() {
  return useApiQuery(PREFERENCES_PATH, { topics: ['notifications'] });
}

export function useUpdateNotificationPreference(category) {
  const queryClient = useQueryClient();
  return useApiMutation((api, input) => api.patch(`${PREFERENCES_PATH}/${category}`, input), {
    // The mutation stays pending until the refetch ends, so its switch never shows the old value.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [PREFERENCES_PATH] }),
  });
}
