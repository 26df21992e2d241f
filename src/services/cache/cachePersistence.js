import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { CACHE_LIFETIME_MS } from './queryCache';

// The cache is one AsyncStorage value. Android writes a value over 2 MB but cannot read it back, and
// a UTF-16 code unit takes up to 3 bytes there.
const MAX_SERIALIZED_LENGTH = 600_000;

function keepFirstPage(data) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Returns the most recently fetched queries that fit in MAX_SERIALIZED_LENGTH. */
function selectNewestQueries(queries) {
  const sortedQueries = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const selectedQueries = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;

  for (const query of sortedQueries) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      selectedQueries.push(query);
      remainingLength -= length;
    }
  }
  return selectedQueries;
}

function serializeClient({ clientState, ...metadata }) {
  // `maxAge` applies to the cache as a whole, and each launch restarts the queries' `gcTime`.
  const unexpiredQueries = clientState.queries.filter(
    query => metadata.timestamp - query.state.dataUpdatedAt < CACHE_LIFETIME_MS,
  );
  const queries = selectNewestQueries(unexpiredQueries);
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

export function createCachePersistence(queryClient, storage) {
  const persister = createAsyncStoragePersister({
    storage,
    serialize: serializeClient,
    retry: removeOldestQuery,
  });
  const options = {
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      serializeData: keepFirstPage,
      // The default drops the data of a query whose latest refetch failed.
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
  };

  return {
    start: () => persistQueryClientSubscribe(options),
    // The library discards an unreadable cache before it rejects, and the data is fetched again.
    restore: () => Promise.allSettled([persistQueryClientRestore(options)]),
    async erase() {
      queryClient.removeQueries();
      await persister.removeClient();
    },
  };
}
