/** In-memory storage. Set `rejectsReads` or `rejectsWrites` to make it fail, `readDelayMs` to slow it. */
export function createFakeStorage(initialValues = {}, faults = {}) {
  function assertWritable(key) {
    if (storage.rejectsWrites) {
      throw new Error(`write of key (${key}) rejected`);
    }
  }

  const storage = {
    values: { ...initialValues },
    rejectsReads: false,
    rejectsWrites: false,
    readDelayMs: 0,
    ...faults,

    async getItem(key) {
      if (storage.readDelayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, storage.readDelayMs));
      }
      if (storage.rejectsReads) {
        throw new Error(`read of key (${key}) rejected`);
      }
      return storage.values[key] ?? null;
    },
    async setItem(key, value) {
      assertWritable(key);
      storage.values[key] = value;
    },
    async removeItem(key) {
      assertWritable(key);
      delete storage.values[key];
    },
    getAllKeys: async () => Object.keys(storage.values),
  };
  return storage;
}
