const MEGABYTE = 1024 * 1024;

const { byteLength } = Buffer;
const sizeOf = (value = '') => byteLength(value);

export const bytesIn = (values) => [...values.values()].reduce((sum, value) => sum + sizeOf(value), 0);

/** AsyncStorage with Android's limits: a value over 2 MB is written and cannot be read, and the total is capped. */
export function createLimitedStore(totalBytes = 6 * MEGABYTE, values = new Map()) {
  const store = {
    values,
    totalBytes,
    async getItem(key) {
      if (sizeOf(values.get(key)) > 2 * MEGABYTE) throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (bytesIn(values) - sizeOf(values.get(key)) + sizeOf(value) > store.totalBytes)
        throw new Error('database or disk is full');
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
  return store;
}
