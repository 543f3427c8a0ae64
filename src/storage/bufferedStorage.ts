import type { KeyValueStorage } from '@/src/services/device';

import { createTaskQueue } from './taskQueue';

const RETRY_DELAY_MS = 5000;

/**
 * Storage whose writes take effect in memory at once and reach the disk one at a time. A write
 * that fails stays readable and is retried until it succeeds or a later one replaces it.
 */
export interface BufferedStorage {
  readValue: (key: string) => Promise<string | null>;
  listKeys: (prefix: string) => Promise<string[]>;
  writeValue: (key: string, value: string) => void;
  removeValue: (key: string) => void;
  /** Attempts every pending write, and resolves when each has succeeded or failed. */
  flushWrites: () => Promise<void>;
}

/** `null` removes the key. */
type PendingValue = string | null;

export function createBufferedStorage(
  storage: KeyValueStorage,
  onWriteError: (error: unknown) => void,
): BufferedStorage {
  const pendingValues = new Map<string, PendingValue>();
  const enqueueTask = createTaskQueue();
  /** A flush that has not started. Later calls share it, so that a slow disk builds no backlog. */
  let queuedFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isErrorReported = false;

  async function writePendingValues(): Promise<void> {
    queuedFlush = null;
    clearTimeout(retryTimer);
    for (const [key, value] of pendingValues) {
      try {
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
        if (pendingValues.get(key) === value) pendingValues.delete(key);
      } catch (error) {
        if (!isErrorReported) onWriteError(error);
        isErrorReported = true;
      }
    }
    if (pendingValues.size > 0) retryTimer = setTimeout(() => void flushWrites(), RETRY_DELAY_MS);
  }

  function flushWrites(): Promise<void> {
    queuedFlush ??= enqueueTask(writePendingValues);
    return queuedFlush;
  }

  function enqueueValue(key: string, value: PendingValue): void {
    pendingValues.set(key, value);
    isErrorReported = false;
    void flushWrites();
  }

  return {
    async readValue(key) {
      const pendingValue = pendingValues.get(key);
      return pendingValue === undefined ? storage.getItem(key) : pendingValue;
    },

    async listKeys(prefix) {
      // A write that completes during `getAllKeys` is in neither its result nor `pendingValues`.
      const earlierValues = [...pendingValues];
      const storedKeys = await storage.getAllKeys();
      const latestValues = new Map([...earlierValues, ...pendingValues]);
      const keys = new Set([...storedKeys, ...latestValues.keys()]);
      return [...keys].filter((key) => key.startsWith(prefix) && latestValues.get(key) !== null);
    },

    writeValue: enqueueValue,
    removeValue: (key) => enqueueValue(key, null),
    flushWrites,
  };
}
