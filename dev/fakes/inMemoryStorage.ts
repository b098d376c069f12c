import { sumBy } from 'es-toolkit/math';

import type { KeyValueStorage } from '@/services/systemServices';

export interface InMemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While set, every `setItem` rejects with this error. */
  writeError: Error | null;
  /** `setItem` rejects as Android does when the values would exceed this many characters. */
  capacity: number;
}

export function createInMemoryStorage(): InMemoryStorage {
  const entries = new Map<string, string>();

  function countCharactersExcept(excludedKey: string): number {
    return sumBy([...entries], ([key, value]) => (key === excludedKey ? 0 : value.length));
  }

  const storage: InMemoryStorage = {
    entries,
    writeError: null,
    capacity: Infinity,
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      if (storage.writeError !== null) throw storage.writeError;
      if (countCharactersExcept(key) + value.length > storage.capacity) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      entries.set(key, value);
    },
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiRemove(keys) {
      // Android's module rejects an empty list.
      if (keys.length === 0) throw new Error('Invalid key');
      for (const key of keys) entries.delete(key);
    },
  };
  return storage;
}
