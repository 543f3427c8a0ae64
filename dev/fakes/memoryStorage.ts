import type { KeyValueStorage } from '@/src/services/device';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While `true`, every write and removal is rejected. */
  isFailing: boolean;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  function attemptWrite(applyWrite: () => void): Promise<void> {
    if (storage.isFailing) return Promise.reject(new Error('write failed: isFailing is true'));
    applyWrite();
    return Promise.resolve();
  }

  const storage: MemoryStorage = {
    values,
    isFailing: false,
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...values.keys()]),
    setItem: (key, value) => attemptWrite(() => values.set(key, value)),
    removeItem: (key) => attemptWrite(() => values.delete(key)),
  };
  return storage;
}
