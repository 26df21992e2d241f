import { createMemoryStorage } from '../../../e2e/phone/support/memoryStorage';
import { waitUntil } from '../../../server/testing/waitUntil';
import { createCachePersistence } from './cachePersistence';
import { CACHE_LIFETIME_MS, createQueryClient } from './queryCache';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Persists `{ name, data, ageMs }` entries and a new query `latest`, then restores them. */
async function persistAndRestore(entries) {
  const storage = createMemoryStorage();
  const queryClient = createQueryClient();
  entries.forEach(({ name, data, ageMs }) =>
    queryClient.setQueryData([name], data, { updatedAt: Date.now() - ageMs }),
  );
  const stop = createCachePersistence(queryClient, storage).start();
  queryClient.setQueryData(['latest'], 'value');
  stop();
  const storedValue = await waitUntil(async () => {
    const value = await storage.getItem((await storage.getAllKeys())[0]);
    return value?.includes('latest') && value;
  });

  const restoredClient = createQueryClient();
  await createCachePersistence(restoredClient, storage).restore();
  const restoredNames = restoredClient.getQueriesData({}).map(([[name]]) => name);
  return { restoredNames, byteCount: Buffer.byteLength(storedValue) };
}

it('keeps the newest queries within the size that Android reads back', async () => {
  const searches = Array.from({ length: 300 }, (_, index) => ({
    name: `search ${index}`,
    data: '名'.repeat(10_000),
    ageMs: 1000 * (index + 1),
  }));

  const { restoredNames, byteCount } = await persistAndRestore(searches);

  expect(byteCount).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  expect(restoredNames).toContain('search 0');
  expect(restoredNames).not.toContain('search 299');
});

it.each([
  ['an oversized query', { data: 'x'.repeat(ANDROID_MAX_VALUE_BYTES), ageMs: 1000 }],
  ['an expired query', { data: 'value', ageMs: CACHE_LIFETIME_MS }],
])('leaves out %s and keeps the others', async (name, entry) => {
  const olderEntry = { name: 'older', data: 'value', ageMs: 2000 };

  const { restoredNames } = await persistAndRestore([{ name, ...entry }, olderEntry]);

  expect(restoredNames).toEqual(['latest', 'older']);
});
