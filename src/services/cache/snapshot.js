import { matchQuery } from '@tanstack/react-query';
import { createSerialTask } from '../serialTask';

export const ME_QUERY_KEY = ['/me', {}];
export const PUNCH_STATE_QUERY_KEY = ['/punch-state', {}];
export const REMINDER_SCHEDULE_QUERY_KEY = ['reminder-schedule'];

const QUERY_KEYS = [ME_QUERY_KEY, PUNCH_STATE_QUERY_KEY, REMINDER_SCHEDULE_QUERY_KEY];
const STORAGE_KEY = 'queries:v1';

/**
 * Keeps the few queries that the app needs to start and punch offline. Unlike the persisted query
 * cache, the snapshot is written without delay and does not expire.
 */
export function createSnapshot(queryClient, storage) {
  async function writeSnapshot() {
    const entries = QUERY_KEYS.map(queryKey => ({
      queryKey,
      data: queryClient.getQueryData(queryKey),
    }));
    await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }
  const save = createSerialTask(writeSnapshot);

  async function restore() {
    const entries = JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];
    // `updatedAt` marks the data as stale, so it is fetched again once there is a connection.
    entries.forEach(({ queryKey, data }) =>
      queryClient.setQueryData(queryKey, data, { updatedAt: 0 }),
    );
  }

  async function erase() {
    const keys = await storage.getAllKeys();
    await Promise.all(keys.map(key => storage.removeItem(key)));
  }

  /** Calls `listener` when one of the snapshot's queries receives data. */
  function subscribe(listener) {
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      const isMatch = queryKey => matchQuery({ queryKey }, query);
      if (action?.type === 'success' && QUERY_KEYS.some(isMatch)) {
        listener();
      }
    });
  }

  subscribe(save);
  return { save, restore, erase, subscribe };
}
