import { QueryObserver, noop } from '@tanstack/react-query';

/** Keeps a query current with no screen that shows it. Returns the function that stops it. */
export function observeQuery(queryClient, options, onData) {
  const observer = new QueryObserver(queryClient, { ...options, notifyOnChangeProps: ['data'] });
  return observer.subscribe(onData);
}

/**
 * Fetches a query from the background, where a paused fetch or a retry would wait for the
 * foreground. A failure leaves the cached data as it is.
 */
export async function refreshQuery(queryClient, options) {
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient
    .query({ ...options, staleTime: 0, retry: false, networkMode: 'always' })
    .catch(noop);
}
