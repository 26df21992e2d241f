// `topics` name the records that a query reads or a mutation writes. A query is refetched when a
// mutation or a realtime event names one of its topics. A screen below another one refetches only
// once it is focused again.
import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { ApiError } from '../services/apiClient';
import { invalidateTopics } from '../services/cache/queryCache';
import { useServices } from '../services/ServicesContext';

export function buildQueryOptions(api, path, { params = {}, topics, ...options }) {
  return {
    queryKey: [path, params],
    queryFn: () => api.get(path, params),
    meta: { topics },
    ...options,
  };
}

export function useApiQuery(path, options) {
  const { api } = useServices();
  const isFocused = useIsFocused();
  return useQuery({ ...buildQueryOptions(api, path, options), subscribed: isFocused });
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap(page => page.items) };
}

/** Reads a paged list. `data` is the first page's body, with the `items` of all loaded pages. */
export function useApiList(path, { params = {}, topics, ...options }) {
  const { api } = useServices();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    subscribed: isFocused,
    meta: { topics },
    ...options,
  });
}

/** `sendRequest` receives the API client and the mutation's input. */
export function useApiMutation(sendRequest, { topics = [], ...options } = {}) {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn(input) {
      if (!onlineManager.isOnline()) {
        throw new ApiError({ code: 'offline' });
      }
      return sendRequest(api, input);
    },
    // A refusal often means that the cached data is outdated, so failures refetch too.
    onSettled() {
      invalidateTopics(queryClient, topics);
    },
    ...options,
  });
}
