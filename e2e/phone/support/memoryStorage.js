export function createMemoryStorage() {
  const valueByKey = new Map();

  return {
    getItem: async key => valueByKey.get(key) ?? null,
    setItem: async (key, value) => valueByKey.set(key, value),
    removeItem: async key => valueByKey.delete(key),
    getAllKeys: async () => [...valueByKey.keys()],
  };
}
