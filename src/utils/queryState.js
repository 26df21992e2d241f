/**
 * Cached data is hidden once access to it is refused. Placeholder data belongs to other parameters,
 * so it only bridges a request that is under way.
 */
export function hasDisplayableData({ data, error, isPlaceholderData, isPaused }) {
  const isRefused = error?.status === 403 || error?.status === 404;
  return data !== undefined && !isRefused && !(isPlaceholderData && isPaused);
}
