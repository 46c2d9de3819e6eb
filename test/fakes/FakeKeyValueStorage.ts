import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { ServiceError } from '@/services/ServiceError';

export interface FakeKeyValueStorage extends KeyValueStorage {
  setFull(isFull: boolean): void;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  let isFull = false;
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (isFull) {
        throw new ServiceError('storage-full', `no space left to write key ${key}`);
      }
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    setFull(nextIsFull) {
      isFull = nextIsFull;
    },
  };
}
