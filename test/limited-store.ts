const MEGABYTE = 1024 * 1024;

/** AsyncStorage with Android's limits: a value over 2 MB is written and cannot be read, and the total is capped. */
export function createLimitedStore(totalBytes = 6 * MEGABYTE, values = new Map()) {
  const sizeOf = (value = '') => Buffer.byteLength(value);
  const store = {
    values,
    /** Called before each write; may throw. */
    beforeWrite: () => undefined,
    async getItem(key) {
      if (sizeOf(values.get(key)) > 2 * MEGABYTE) throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      store.beforeWrite();
      const used = [...values].reduce(
        (sum, [other, stored]) => sum + (other === key ? 0 : sizeOf(stored)),
        0,
      );
      if (used + sizeOf(value) > totalBytes) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async removeItem(key) {
      store.beforeWrite();
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return store;
}
