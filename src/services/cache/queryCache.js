import { DAY_MS, SECOND_MS } from '@hourwell/domain/time';
import { QueryClient } from '@tanstack/react-query';

export const CACHE_LIFETIME_MS = 14 * DAY_MS;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        staleTime: 30 * SECOND_MS,
        retry: (failureCount, error) => failureCount < 1 && !(error.status < 500),
      },
      // The default mode would pause a write silently while offline.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * A request in flight may predate the change, so it is repeated when it ends. Cancelling it instead
 * would starve a slow connection while changes keep arriving.
 */
export async function invalidateQueries(queryClient, predicate) {
  const queriesInFlight = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' });
  const options = { cancelRefetch: false };

  await queryClient.invalidateQueries({ predicate }, options);
  await queryClient.invalidateQueries(
    { predicate: query => queriesInFlight.includes(query) },
    options,
  );
}

/** Refetches the queries that declare any of `topics` in their `meta`. */
export function invalidateTopics(queryClient, topics) {
  return invalidateQueries(queryClient, query =>
    query.meta?.topics.some(topic => topics.includes(topic)),
  );
}
