import { deriveSeed } from '@/src/mutation/random';
import type { AppLifecycle, FileExchange, Haptics, RandomSource } from '@/src/services/device';

import { createEmitter } from './emitter';

export const SILENT_HAPTICS: Haptics = {
  playSelection: () => undefined,
  playImpact: () => undefined,
  playWarning: () => undefined,
};

/** Returns the ids `id-1`, `id-2` and so on, and a repeatable sequence of seeds. */
export function createSeededRandomSource(seed: number): RandomSource {
  let idCount = 0;
  let seedCount = 0;
  return { createId: () => `id-${++idCount}`, createSeed: () => deriveSeed(seed, seedCount++) };
}

export interface FakeFiles extends FileExchange {
  sharedFiles: { fileName: string; text: string }[];
  /** The content of the file that the user picks next; `null` cancels the picker. */
  pickedBytes: Uint8Array | null;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    sharedFiles: [],
    pickedBytes: null,
    shareJsonFile(fileName, text) {
      files.sharedFiles.push({ fileName, text });
      return Promise.resolve();
    },
    pickFile() {
      const bytes = files.pickedBytes;
      return Promise.resolve(
        bytes && { byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) },
      );
    },
  };
  return files;
}

export interface FakeLifecycle extends AppLifecycle {
  isKeptAwake: boolean;
  enterBackground: () => void;
  enterForeground: () => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const backgroundEvents = createEmitter();
  const foregroundEvents = createEmitter();
  const lifecycle: FakeLifecycle = {
    isKeptAwake: false,
    onBackground: backgroundEvents.subscribe,
    onForeground: foregroundEvents.subscribe,
    enterBackground: backgroundEvents.emit,
    enterForeground: foregroundEvents.emit,
    setKeepAwake: (isEnabled) => (lifecycle.isKeptAwake = isEnabled),
  };
  return lifecycle;
}
