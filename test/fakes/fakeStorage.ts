/** Pass one instance to two containers to simulate a restart. */
export function createFakeStorage(initialItems: Record<string, string> = {}) {
  const storage = {
    items: new Map(Object.entries(initialItems)),
    /** The keys of each `getItems` and `setItems` call. */
    reads: [] as string[][],
    writes: [] as string[][],
    shouldFailReads: false,
    shouldFailWrites: false,
    shouldFailRemovals: false,

    async getAllKeys() {
      if (storage.shouldFailReads) throw new Error('Storage read failed.');
      // Sorted, because AsyncStorage does not keep insertion order.
      return [...storage.items.keys()].sort();
    },
    async getItems(keys: readonly string[]) {
      if (storage.shouldFailReads) throw new Error('Storage read failed.');
      storage.reads.push([...keys]);
      return keys.map((key): [string, string | null] => [key, storage.items.get(key) ?? null]);
    },
    async setItems(entries: [string, string][]) {
      if (storage.shouldFailWrites) throw new Error('Storage write failed.');
      storage.writes.push(entries.map(([key]) => key));
      for (const [key, value] of entries) storage.items.set(key, value);
    },
    async removeItems(keys: readonly string[]) {
      if (storage.shouldFailRemovals) throw new Error('Storage removal failed.');
      for (const key of keys) storage.items.delete(key);
    },
  };
  return storage;
}

export function createFakeSecureStorage() {
  const secureStorage = {
    items: new Map<string, string>(),
    reads: [] as string[],
    shouldFailReads: false,
    /** Fails removals too. */
    shouldFailWrites: false,

    async getItem(key: string) {
      secureStorage.reads.push(key);
      if (secureStorage.shouldFailReads) throw new Error('SecureStore read failed.');
      return secureStorage.items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (secureStorage.shouldFailWrites) throw new Error('SecureStore write failed.');
      secureStorage.items.set(key, value);
    },
    async removeItem(key: string) {
      if (secureStorage.shouldFailWrites) throw new Error('SecureStore removal failed.');
      secureStorage.items.delete(key);
    },
  };
  return secureStorage;
}
