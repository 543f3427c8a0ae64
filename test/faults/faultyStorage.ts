import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { delayResult } from '@/test/library';

/** Returns one process's view of `values`, whose writes can fail, be slow or stop permanently. */
export function createFaultyStorage(values) {
  const memory = createMemoryStorage(values);
  const keysInProgress = new Set();

  /** A `value` of `null` removes the key. */
  async function writeValue(key, value) {
    if (keysInProgress.has(key)) storage.overlappedKeys.push(key);
    keysInProgress.add(key);
    if (storage.writeDelayMs > 0) await delayResult(null, storage.writeDelayMs);
    keysInProgress.delete(key);

    if (storage.isFailing || storage.remainingWriteCount === 0) {
      throw new Error(`write to key ${key} failed`);
    }
    storage.remainingWriteCount--;
    storage.completedWrites.push({ key, value });
    await (value === null ? memory.removeItem(key) : memory.setItem(key, value));
  }

  const storage = {
    ...memory,
    writeDelayMs: 0,
    /** The number of writes that complete before the process is terminated. */
    remainingWriteCount: Infinity,
    completedWrites: [],
    overlappedKeys: [],
    setItem: writeValue,
    removeItem: (key) => writeValue(key, null),
  };
  return storage;
}
